import { toAmountString } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { runInSnapshot } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { getContact } from "../contacts/contact_service";
import type { Statement } from "./payment_schemas";
import {
  selectOpeningBalance,
  selectStatementEntries,
  type StatementScope
} from "./statement_repository";

const MAX_STATEMENT_ENTRY_COUNT = 1000;

/** Reads the contact's receivables or payables from the journal, with a running balance. */
export async function getStatement(
  context: ServerContext,
  member: Member,
  query: Omit<StatementScope, "locationIds" | "timeZone">
): Promise<Statement> {
  if (query.to < query.from) {
    throw new ApiError("VALIDATION_FAILED", `to ${query.to} is before from ${query.from}`, {
      field: "to"
    });
  }
  const { currency, timeZone } = member.business;
  const contact = await getContact(context, member, query.contactId);
  const scope = { ...query, timeZone, locationIds: getLocationIds(member) };
  return runInSnapshot(context.pool, async transaction => {
    const openingBalance = toAmountString(await selectOpeningBalance(transaction, scope), currency);
    const rows = await selectStatementEntries(transaction, scope, MAX_STATEMENT_ENTRY_COUNT + 1);
    if (rows.length > MAX_STATEMENT_ENTRY_COUNT) {
      throw new ApiError(
        "STATEMENT_TOO_LONG",
        `${query.from} to ${query.to} has more than ${MAX_STATEMENT_ENTRY_COUNT} entries`,
        {
          parameters: { maximum: String(MAX_STATEMENT_ENTRY_COUNT) }
        }
      );
    }
    let balance = openingBalance;
    const entries = rows.map(row => {
      balance = toAmountString(new Big(balance).plus(row.amount), currency);
      return { ...row, amount: toAmountString(row.amount, currency), balance };
    });
    return { contactName: contact.name, openingBalance, entries, closingBalance: balance };
  });
}
