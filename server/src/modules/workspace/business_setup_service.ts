import type { NewBusinessInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { runInTransaction } from "../../db/transaction";
import { getActiveMember } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { createBusiness } from "../businesses/business_service";
import { createBuiltInAccounts, createCashAccount } from "../ledger/ledger_service";
import { selectSetupProgress } from "./setup_progress_repository";
import type { SetupProgress } from "./workspace_schemas";

/** Creates a business with its books, and returns the owner's membership. */
export function setUpBusiness(
  context: ServerContext,
  ownerId: string,
  input: NewBusinessInput
): Promise<Member> {
  return runInTransaction(context.pool, async transaction => {
    const locationId = await createBusiness(transaction, ownerId, input, context.clock.getNow());
    if (locationId) {
      await createBuiltInAccounts(transaction, input.id);
      await createCashAccount(transaction, input.id, locationId);
    }
    return getActiveMember(transaction, input.id, ownerId);
  });
}

export function getSetupProgress(context: ServerContext, member: Member): Promise<SetupProgress> {
  return selectSetupProgress(context.pool, member.business.id);
}
