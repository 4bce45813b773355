import type { Totals } from "@tradehall/shared";
import { executeStatement, toColumns, type Transaction } from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type { RefundInput } from "./refund_schemas";

export interface NewRefund extends RefundInput, Totals {
  saleId: string;
  accountAmount: string;
  lines: (RefundInput["lines"][number] & Totals)[];
  createdAt: Date;
}

/** Returns false if `refund.id` is taken. */
export async function insertRefund(
  transaction: Transaction,
  member: Member,
  refund: NewRefund
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `WITH refund AS (
       INSERT INTO refunds (business_id, user_id, id, sale_id, location_id, shift_id, subtotal, tax, total,
         account_amount, method, restocks_items, note, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
       ON CONFLICT DO NOTHING
       RETURNING business_id, id, sale_id
     )
     INSERT INTO refund_lines (business_id, refund_id, sale_id, line_number, qty, subtotal, tax)
     SELECT refund.*, line.*
     FROM refund, unnest($15::smallint[], $16::numeric[], $17::numeric[], $18::numeric[]) AS line`,
    [
      member.business.id,
      member.userId,
      refund.id,
      refund.saleId,
      refund.shift.locationId,
      refund.shift.id,
      refund.subtotal,
      refund.tax,
      refund.total,
      refund.accountAmount,
      refund.method,
      refund.restocksItems,
      refund.note,
      refund.createdAt,
      ...toColumns(refund.lines, ["lineNumber", "qty", "subtotal", "tax"])
    ]
  );
  return insertedCount > 0;
}
