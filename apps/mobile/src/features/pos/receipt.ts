import { calculateDocumentTotals, sumDecimals } from "@tradehall/shared";
import Big from "big.js";
import type { Schemas } from "../../services/api/types";

/** A sale from the server, or one that only this device knows and that has no cashier's name. */
export type Receipt = Omit<Schemas["Sale"], "userId" | "cashierName"> & { cashierName?: string };

export function toReceipt(sale: Schemas["SaleInput"], currency: string): Receipt {
  const { subtotal, tax, total } = calculateDocumentTotals({ ...sale, currency });
  return { ...sale, locationId: sale.shift.locationId, subtotal, tax, total };
}

export function calculateChange({ tenders, cashReceived }: Receipt): Big {
  const cashDue = sumDecimals(
    tenders.filter(tender => tender.method === "cash").map(tender => tender.amount)
  );
  return new Big(cashReceived ?? cashDue).minus(cashDue);
}
