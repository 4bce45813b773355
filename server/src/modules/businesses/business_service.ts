import {
  applyTaxRegistration,
  getDefaultModules,
  MAX_OWNED_BUSINESS_COUNT,
  type NewBusinessInput
} from "@tradehall/shared";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { insertBuiltInRoles, insertBusiness, insertLocation } from "./business_repository";
import {
  insertActiveMembership,
  selectActiveMembersOfUser,
  type NewMembership
} from "./member_repository";

export function addActiveMember(
  transaction: Transaction,
  membership: NewMembership
): Promise<void> {
  return insertActiveMembership(transaction, membership);
}

/**
 * Creates the business with its roles, owner and first location, and returns that location's id.
 * Returns null if `ownerId` has already created it, which makes a retry safe.
 */
export async function createBusiness(
  transaction: Transaction,
  ownerId: string,
  input: NewBusinessInput,
  now: Date
): Promise<string | null> {
  await acquireTransactionLock(transaction, `createBusiness:${ownerId}`);
  const ownerships = (await selectActiveMembersOfUser(transaction, ownerId)).filter(
    member => member.roleKind === "owner"
  );
  if (ownerships.some(member => member.business.id === input.id)) return null;
  if (ownerships.length >= MAX_OWNED_BUSINESS_COUNT) {
    throw new ApiError(
      "BUSINESS_LIMIT_REACHED",
      `limit is ${MAX_OWNED_BUSINESS_COUNT} businesses for one owner`,
      {
        parameters: { limit: String(MAX_OWNED_BUSINESS_COUNT) }
      }
    );
  }

  const business = applyTaxRegistration(input);
  if (!(await insertBusiness(transaction, business, getDefaultModules(input.industry), now))) {
    throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another business`);
  }
  await insertBuiltInRoles(transaction, input.id);
  await addActiveMember(transaction, {
    businessId: input.id,
    userId: ownerId,
    roleKind: "owner",
    locationIds: null,
    joinedAt: now
  });
  return insertLocation(transaction, input.id, input.location, now);
}
