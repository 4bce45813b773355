import { createExcerpt, hasPermission, type ContactActivityInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import {
  loadPage,
  timeKeySchema,
  type Page,
  type PageQuery,
  type TimeKey
} from "../../http/pagination";
import { findMember } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { requireContact, runOperation } from "../documents/document_access";
import { notifyUsers, withdrawNotifications } from "../notifications/notification_service";
import {
  claimDueFollowUps,
  deleteManualActivity,
  insertActivity,
  selectActivityBusinessId,
  selectOpenFollowUps,
  updateFollowUpCompletion
} from "./activity_repository";
import { type FollowUp } from "./crm_schemas";
import { getLockedLead } from "./lead_service";
import { updateLead } from "./lead_write_repository";

function assertDueAt({ kind, dueAt }: ContactActivityInput, now: Date): void {
  const extras = { field: "dueAt" };
  if ((kind === "followUp") !== (dueAt !== null))
    throw new ApiError("VALIDATION_FAILED", "dueAt is required exactly on kind followUp", extras);
  if (dueAt !== null && new Date(dueAt) <= now)
    throw new ApiError("FOLLOW_UP_IN_PAST", `dueAt ${dueAt} is not in the future`, extras);
}

/** A retry with the same `input.id` changes nothing. */
export function addActivity(
  context: ServerContext,
  member: Member,
  input: ContactActivityInput
): Promise<void> {
  const businessId = member.business.id;
  const { id, contactId, leadId } = input;
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    const ownerId = await selectActivityBusinessId(transaction, id);
    if (ownerId === businessId) return;
    if (ownerId) throw new ApiError("ID_CONFLICT", `id ${id} belongs to another business`);
    assertDueAt(input, now);
    await requireContact(operation, contactId);
    if (leadId) {
      if ((await getLockedLead(operation, leadId)).contactId !== contactId)
        throw new ApiError("NOT_FOUND", `leadId ${leadId} is not a lead of contactId ${contactId}`);
      await updateLead(transaction, leadId, {}, now);
    }
    await insertActivity(transaction, {
      ...input,
      businessId,
      userId: member.userId,
      createdAt: now
    });
  });
}

export async function setFollowUpCompleted(
  context: ServerContext,
  member: Member,
  activityId: string,
  isCompleted: boolean
): Promise<void> {
  const completedAt = isCompleted ? context.clock.getNow() : null;
  requireRecord(
    await updateFollowUpCompletion(context.pool, member.business.id, activityId, completedAt),
    `activityId ${activityId}`
  );
}

export function deleteActivity(
  context: ServerContext,
  member: Member,
  activityId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    requireRecord(
      await deleteManualActivity(transaction, member.business.id, activityId),
      `activityId ${activityId}`
    );
    await withdrawNotifications(transaction, { subjectId: activityId, kinds: ["followUpDue"] });
  });
}

export function listFollowUps(
  context: ServerContext,
  member: Member,
  query: PageQuery
): Promise<Page<FollowUp>> {
  return loadPage<FollowUp, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: followUp => [followUp.dueAt, followUp.id],
    selectRows: (afterKey, rowLimit) =>
      selectOpenFollowUps(context.pool, member.business.id, afterKey, rowLimit)
  });
}

/** Notifies the author of each follow-up that has come due, once, if they may still see it. */
export function sendFollowUpReminders(context: ServerContext): Promise<void> {
  const now = context.clock.getNow();
  return runInTransaction(context.pool, async transaction => {
    for (const { id, businessId, userId, text } of await claimDueFollowUps(transaction, now)) {
      const author = await findMember(transaction, businessId, userId);
      if (author?.status !== "active" || !hasPermission(author, "crm.manage")) continue;
      await notifyUsers(transaction, [userId], {
        kind: "followUpDue",
        businessId,
        subjectId: id,
        parameters: { text: createExcerpt(text) },
        createdAt: now
      });
    }
  });
}
