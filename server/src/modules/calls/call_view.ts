import { differenceInSeconds } from "date-fns";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { requireRecord } from "../../http/api_error";
import { createThumbnailUrl } from "../uploads/media_link_service";
import { selectCallLabels, selectPeople } from "./call_repository";
import type { Call, CallRecord } from "./call_schemas";
import { findParticipant, listParticipants } from "./call_state";

/** Returns a function that gives each user's copy of the call. Who else it rings for stays private. */
export async function loadCallView(
  database: Database,
  context: ServerContext,
  call: CallRecord
): Promise<(userId: string) => Call> {
  const joined = listParticipants(call, "joined");
  const labels = requireRecord(
    await selectCallLabels(database, call.conversationId),
    `conversationId ${call.conversationId}`
  );
  const people = await selectPeople(
    database,
    joined.map(participant => participant.userId)
  );
  const participants = joined.map(({ userId, joinVersion }) => {
    const person = requireRecord(
      people.find(candidate => candidate.userId === userId),
      `userId ${userId}`
    );
    return {
      userId,
      joinVersion: joinVersion ?? 0,
      name: person.name,
      avatarUrl: createThumbnailUrl(context, person.avatarMediaId)
    };
  });
  return userId => ({
    ...call,
    ...labels,
    participants,
    isRinging: findParticipant(call, userId)?.status === "ringing"
  });
}

export async function toCall(
  database: Database,
  context: ServerContext,
  call: CallRecord,
  userId: string
): Promise<Call> {
  return (await loadCallView(database, context, call))(userId);
}

/** Returns what the call's entry in the conversation shows. */
export function toCardParameters({
  type,
  state,
  isMeeting,
  endReason,
  answeredAt,
  endedAt
}: CallRecord): Record<string, string> {
  return {
    type,
    state,
    isMeeting: String(isMeeting),
    endReason: endReason ?? "",
    durationSeconds: answeredAt && endedAt ? String(differenceInSeconds(endedAt, answeredAt)) : ""
  };
}
