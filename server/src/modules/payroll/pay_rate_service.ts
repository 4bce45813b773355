import type { PayRateInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { recordActivity } from "../activity/activity_service";
import type { Member } from "../businesses/business_schemas";
import { acquireHoursLock, runWithHoursLock } from "../hr/hours_service";
import { getStaffMember } from "../hr/staff_service";
import {
  deletePayRate,
  selectLastLockedDate,
  selectPayRates,
  upsertPayRate
} from "./pay_rate_repository";
import { assertCanViewPay, assertPayrollAccess } from "./payroll_access";
import type { PayRate } from "./payroll_schemas";

export async function listPayRates(
  context: ServerContext,
  member: Member,
  membershipId: string
): Promise<PayRate[]> {
  assertCanViewPay(member, membershipId);
  await getStaffMember(context.pool, member.business.id, membershipId);
  return selectPayRates(context.pool, membershipId);
}

async function assertRateUnlocked(
  transaction: Transaction,
  membershipId: string,
  effectiveDate: string
): Promise<void> {
  const lockedDate = await selectLastLockedDate(transaction, membershipId, effectiveDate);
  if (!lockedDate) return;
  throw new ApiError(
    "PAY_RATE_LOCKED",
    `effectiveDate ${effectiveDate} would reprice hours of ${lockedDate}, which are in a final run`,
    { field: "effectiveDate" }
  );
}

/** Sets the hourly rate of a membership in any status. The caller checks access. */
export async function setPayRate(
  transaction: Transaction,
  businessId: string,
  membershipId: string,
  input: PayRateInput
): Promise<void> {
  await acquireHoursLock(transaction, businessId);
  await assertRateUnlocked(transaction, membershipId, input.effectiveDate);
  await upsertPayRate(transaction, businessId, membershipId, input);
}

/** The log omits the rate, because members without payroll access can read it. */
function runRateChange(
  context: ServerContext,
  member: Member,
  membershipId: string,
  applyChange: (transaction: Transaction) => Promise<void>
): Promise<void> {
  assertPayrollAccess(member);
  return runWithHoursLock(context, member, async transaction => {
    const { userId } = await getStaffMember(transaction, member.business.id, membershipId);
    await applyChange(transaction);
    await recordActivity(transaction, member, {
      kind: "payRateChanged",
      subjectId: userId,
      parameters: {},
      occurredAt: context.clock.getNow()
    });
  });
}

export function changePayRate(
  context: ServerContext,
  member: Member,
  membershipId: string,
  input: PayRateInput
): Promise<void> {
  return runRateChange(context, member, membershipId, transaction =>
    setPayRate(transaction, member.business.id, membershipId, input)
  );
}

export function removePayRate(
  context: ServerContext,
  member: Member,
  membershipId: string,
  effectiveDate: string
): Promise<void> {
  return runRateChange(context, member, membershipId, async transaction => {
    await assertRateUnlocked(transaction, membershipId, effectiveDate);
    await deletePayRate(transaction, membershipId, effectiveDate);
  });
}
