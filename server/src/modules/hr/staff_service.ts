import type { NotificationKind } from "@tradehall/shared";
import type { Database, Transaction } from "../../db/query";
import { requireRecord } from "../../http/api_error";
import {
  assertLocationAccess,
  assertModuleActive,
  assertPermission
} from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { notifyUsers } from "../notifications/notification_service";
import type { StaffMember } from "./hr_schemas";
import { selectStaff, selectStaffMember } from "./staff_repository";

/** Admits the record's own member, and managers of its location. */
export function assertRecordAccess(
  member: Member,
  record: { membershipId: string; locationId: string }
): void {
  assertModuleActive(member, "hr");
  if (record.membershipId === member.membershipId) return;
  assertPermission(member, "hr.manage");
  assertLocationAccess(member, record.locationId);
}

export function listStaff(database: Database, businessId: string): Promise<StaffMember[]> {
  return selectStaff(database, businessId);
}

export async function getStaffMember(
  database: Database,
  businessId: string,
  membershipId: string
): Promise<StaffMember> {
  return requireRecord(
    await selectStaffMember(database, businessId, membershipId),
    `membershipId ${membershipId}`
  );
}

export function isActiveAt(staffMember: StaffMember, locationIds: string[]): boolean {
  return (
    staffMember.status === "active" &&
    (staffMember.locationIds?.some(id => locationIds.includes(id)) ?? true)
  );
}

/** Notifies each active member among `userIds` once, except the actor. */
export async function notifyStaff(
  transaction: Transaction,
  actor: Member,
  userIds: string[],
  notification: { kind: NotificationKind; subjectId: string; createdAt: Date }
): Promise<void> {
  const businessId = actor.business.id;
  const recipientIds = (await selectStaff(transaction, businessId))
    .filter(({ userId, status }) => status === "active" && userIds.includes(userId))
    .map(({ userId }) => userId)
    .filter(userId => userId !== actor.userId);
  await notifyUsers(transaction, recipientIds, {
    ...notification,
    businessId,
    actorUserId: actor.userId,
    parameters: {}
  });
}
