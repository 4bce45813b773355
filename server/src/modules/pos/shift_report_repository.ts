import { TENDER_METHODS } from "@tradehall/shared";
import { queryOptionalRow, queryRows, type Database } from "../../db/query";
import type { ShiftReport, ShiftSummary } from "./shift_schemas";
import type { TimeKey } from "../../http/pagination";

const SUMMARY_SELECT = `
  SELECT shift.id, shift.location_id, shift.user_id, shift.state, shift.open_float, shift.opened_at,
    shift.closed_at, shift.counted_cash, cashier.name AS cashier_name, cash.expected_cash,
    shift.counted_cash - cash.expected_cash AS cash_difference,
    (SELECT count(*)::int FROM sales WHERE shift_id = shift.id) AS sale_count,
    (SELECT coalesce(sum(tip), 0) FROM sales WHERE shift_id = shift.id) AS tip_total,
    (SELECT coalesce(sum(total), 0) FROM sales WHERE shift_id = shift.id)
      - (SELECT coalesce(sum(total), 0) FROM refunds WHERE shift_id = shift.id) AS net_total
  FROM shifts shift
  JOIN shift_cash cash ON cash.shift_id = shift.id
  JOIN users cashier ON cashier.id = shift.user_id`;

export function selectShiftSummary(
  database: Database,
  businessId: string,
  shiftId: string
): Promise<ShiftSummary | null> {
  return queryOptionalRow(
    database,
    `${SUMMARY_SELECT} WHERE shift.business_id = $1 AND shift.id = $2`,
    [businessId, shiftId]
  );
}

/** A null `userId` selects every member's shifts. */
export function selectShiftPage(
  database: Database,
  filter: { locationId: string; userId: string | null },
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<ShiftSummary[]> {
  return queryRows(
    database,
    `${SUMMARY_SELECT}
     WHERE shift.location_id = $1 AND ($2::uuid IS NULL OR shift.user_id = $2)
       AND ($3::timestamptz IS NULL OR (shift.opened_at, shift.id) < ($3, $4))
     ORDER BY shift.opened_at DESC, shift.id DESC
     LIMIT $5`,
    [filter.locationId, filter.userId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectMethodTotals(
  database: Database,
  shiftId: string
): Promise<ShiftReport["methodTotals"]> {
  return queryRows(
    database,
    `SELECT input.method,
       coalesce(sum(amount) FILTER (WHERE amount > 0), 0) AS sales_total,
       coalesce(-sum(amount) FILTER (WHERE amount < 0), 0) AS refunds_total
     FROM unnest($2::text[]) WITH ORDINALITY AS input (method, index)
     LEFT JOIN shift_payments payment ON payment.method = input.method AND payment.shift_id = $1
     GROUP BY input.method, input.index
     ORDER BY input.index`,
    [shiftId, TENDER_METHODS]
  );
}

export function selectCashMovements(
  database: Database,
  shiftId: string
): Promise<ShiftReport["cashMovements"]> {
  return queryRows(
    database,
    "SELECT id, amount, note, created_at FROM cash_movements WHERE shift_id = $1 ORDER BY created_at, id",
    [shiftId]
  );
}
