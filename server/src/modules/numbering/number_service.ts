import { TZDate } from "@date-fns/tz";
import { formatDocumentNumber, type NumberedKind } from "@tradehall/shared";
import type { Transaction } from "../../db/query";
import type { Business } from "../businesses/business_schemas";
import { incrementNumberCounter } from "./number_repository";

/**
 * Returns the next number of `kind` in the business's year. A rollback releases the number, so the
 * sequence has no gaps. The counter stays locked until commit: call this last in a transaction.
 */
export async function allocateDocumentNumber(
  transaction: Transaction,
  business: Business,
  kind: Exclude<NumberedKind, "sale">,
  issuedAt: Date
): Promise<string> {
  const year = new TZDate(issuedAt, business.timeZone).getFullYear();
  const sequence = await incrementNumberCounter(transaction, business.id, kind, year);
  return formatDocumentNumber({ prefix: business.numberPrefixes[kind], year, sequence });
}
