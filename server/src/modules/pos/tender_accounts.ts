import type { TenderMethod } from "@tradehall/shared";
import type Big from "big.js";
import { getCashAccountKey } from "../ledger/chart_of_accounts";
import type { JournalLine } from "../ledger/ledger_schemas";
import { debitAccount } from "../ledger/ledger_service";
import type { Shift } from "./shift_schemas";

/** Debits the account that receives a payment by `method`. A refund passes a negative `amount`. */
export function buildTenderLine(
  shift: Shift,
  contactId: string | null,
  method: TenderMethod,
  amount: Big.BigSource
): JournalLine {
  if (method === "account") return { ...debitAccount("receivables", amount), contactId };
  if (method === "card") return debitAccount("card", amount);
  // The count of a closed shift already posted this cash, as a surplus that the sale now explains.
  if (shift.countedCash !== null) return debitAccount("cashDifferences", amount);
  return debitAccount(getCashAccountKey(shift.locationId), amount);
}
