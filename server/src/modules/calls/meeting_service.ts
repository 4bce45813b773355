import { MAX_PAGE_SIZE, MEETING_REMINDER_MINUTES, type MeetingInput } from "@tradehall/shared";
import { addMinutes, subMinutes } from "date-fns";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { addJob, defineJobHandler, type JobType } from "../../jobs/job";
import { appendMessage, changeCardMessage } from "../chat/message_service";
import { listParticipantUserIds, lockParticipation } from "../chat/participant_service";
import { notifyUsers } from "../notifications/notification_service";
import { addConversations } from "./call_query_service";
import {
  claimReminder,
  insertMeeting,
  selectMeeting,
  selectMeetingsEndingAfter,
  updateCancelled
} from "./meeting_repository";
import type { Meeting } from "./meeting_schemas";

const REMINDER_JOB: JobType<{ meetingId: string }> = {
  name: "remindOfMeeting",
  payloadSchema: z.object({ meetingId: z.uuid() })
};

export async function getMeeting(
  context: ServerContext,
  userId: string,
  meetingId: string
): Promise<Meeting> {
  const record = await selectMeeting(context.pool, meetingId);
  const [meeting] = await addConversations(context, userId, record ? [record] : []);
  return requireRecord(meeting, `meetingId ${meetingId}`);
}

/** Returns the first 100 meetings that end after `time`, in order of their start. */
export async function listMeetingsEndingAfter(
  context: ServerContext,
  userId: string,
  time: Date
): Promise<Meeting[]> {
  return addConversations(
    context,
    userId,
    await selectMeetingsEndingAfter(context.pool, userId, time, MAX_PAGE_SIZE)
  );
}

export async function scheduleMeeting(
  context: ServerContext,
  userId: string,
  conversationId: string,
  input: MeetingInput
): Promise<Meeting> {
  const { id, title, startsAt } = input;
  if (new Date(startsAt) <= context.clock.getNow())
    throw new ApiError("MEETING_IN_PAST", `startsAt ${startsAt} is not in the future`, {
      field: "time"
    });

  await runInTransaction(context.pool, async transaction => {
    const participation = await lockParticipation(transaction, conversationId, userId);
    await appendMessage(transaction, context, participation, {
      id,
      card: { kind: "meeting", id, parameters: { title } }
    });
    const endsAt = addMinutes(startsAt, input.durationMinutes).toISOString();
    await insertMeeting(transaction, {
      id,
      conversationId,
      organizerUserId: userId,
      title,
      startsAt,
      endsAt
    });
    await addJob(
      transaction,
      REMINDER_JOB,
      { meetingId: id },
      { runAt: subMinutes(startsAt, MEETING_REMINDER_MINUTES) }
    );
  });
  return getMeeting(context, userId, id);
}

/** Its organizer, or a group's admin, may cancel a meeting. */
export async function cancelMeeting(
  context: ServerContext,
  userId: string,
  meetingId: string
): Promise<Meeting> {
  const meeting = await getMeeting(context, userId, meetingId);
  await runInTransaction(context.pool, async transaction => {
    const { isAdmin } = await lockParticipation(transaction, meeting.conversationId, userId);
    if (meeting.organizerUserId !== userId && !isAdmin)
      throw new ApiError(
        "PERMISSION_DENIED",
        `userId ${userId} is not the organizer of meetingId ${meetingId}`
      );
    await updateCancelled(transaction, meetingId);
    await changeCardMessage(transaction, context, meetingId, {
      parameters: { title: meeting.title, isCancelled: "true" }
    });
  });
  return { ...meeting, isCancelled: true };
}

export const meetingReminderHandler = defineJobHandler(REMINDER_JOB, (context, { meetingId }) =>
  runInTransaction(context.pool, async transaction => {
    const now = context.clock.getNow();
    const meeting = await claimReminder(transaction, meetingId);
    if (!meeting || new Date(meeting.endsAt) <= now) return;
    await notifyUsers(
      transaction,
      await listParticipantUserIds(transaction, meeting.conversationId),
      {
        kind: "meetingReminder",
        businessId: null,
        subjectId: meeting.conversationId,
        actorUserId: meeting.organizerUserId,
        parameters: { title: meeting.title },
        createdAt: now
      }
    );
  })
);
