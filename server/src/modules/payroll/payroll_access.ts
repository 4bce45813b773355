import { ApiError } from "../../http/api_error";
import { assertModuleActive, assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";

/** A run covers the entire business, so payroll also needs access to every location. */
export function assertPayrollAccess(member: Member): void {
  assertPermission(member, "payroll.manage");
  if (!member.hasAllLocations)
    throw new ApiError("LOCATION_DENIED", `userId ${member.userId} lacks some locations`);
}

export function assertCanViewPay(member: Member, membershipId: string): void {
  assertModuleActive(member, "payroll");
  if (membershipId !== member.membershipId) assertPayrollAccess(member);
}
