import type { ActivityKind, NotificationKind, Permission } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { recordActivity } from "../activity/activity_service";
import { assertPermission, getActiveMember } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { notifyUsers } from "../notifications/notification_service";
import { lockBusinessRows } from "./business_settings_repository";

/** One change to a business's team or settings, made while the business row is locked. */
export interface Administration {
  transaction: Transaction;
  /** Loaded after the lock, so a concurrent demotion or removal is already visible. */
  actor: Member;
  businessId: string;
  now: Date;
}

export function lockBusinesses(transaction: Transaction, businessIds: string[]): Promise<void> {
  return lockBusinessRows(transaction, businessIds);
}

/** Serialises a business's changes, so that plan limits and the last-owner rule hold under races. */
export function runAdministration<Result>(
  context: ServerContext,
  member: Member,
  access: Permission | "member",
  operation: (administration: Administration) => Promise<Result>
): Promise<Result> {
  const businessId = member.business.id;
  return runInTransaction(context.pool, async transaction => {
    await lockBusinesses(transaction, [businessId]);
    const actor = await getActiveMember(transaction, businessId, member.userId);
    if (access !== "member") assertPermission(actor, access);
    return operation({ transaction, actor, businessId, now: context.clock.getNow() });
  });
}

export function logChange(
  { transaction, actor, now }: Administration,
  kind: ActivityKind,
  subjectId: string,
  parameters: Record<string, string> = {}
): Promise<void> {
  return recordActivity(transaction, actor, { kind, subjectId, parameters, occurredAt: now });
}

/** Notifies `userIds`, except for the actor. */
export function notifyOfChange(
  { transaction, actor, businessId, now }: Administration,
  userIds: string[],
  kind: NotificationKind,
  subjectId: string
): Promise<void> {
  return notifyUsers(
    transaction,
    userIds.filter(userId => userId !== actor.userId),
    { kind, businessId, subjectId, actorUserId: actor.userId, parameters: {}, createdAt: now }
  );
}
