import type { DateRange } from "@tradehall/shared";
import {
  executeStatement,
  queryRows,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { HoursItem, PayItem } from "./payroll_schemas";

/** $1 is the business and $2 the first day of the period. */
function buildHoursQuery(condition: string): string {
  return `
    SELECT membership_id, rate, location_id, kind, sum(minutes)::integer AS minutes,
      coalesce(sum(minutes) FILTER (WHERE date < $2), 0)::integer AS carried_minutes
    FROM payable_hours hours
    LEFT JOIN LATERAL (
      SELECT rate FROM pay_rates
      WHERE membership_id = hours.membership_id AND effective_date <= hours.date
      ORDER BY effective_date DESC LIMIT 1
    ) current_rate ON true
    WHERE business_id = $1 AND ${condition}
    GROUP BY membership_id, rate, location_id, kind
    ORDER BY membership_id, rate, kind DESC, location_id`;
}

/** Returns the hours in `periods` (daterange literals) that no final run includes. */
export function selectUnassignedHours(
  database: Database,
  businessId: string,
  startDate: string,
  periods: string[]
): Promise<HoursItem[]> {
  return queryRows(
    database,
    // The bounds add no condition, but unlike <@ they can use the index.
    buildHoursQuery(`payroll_run_id IS NULL AND date <@ ANY($3::daterange[])
      AND date >= (SELECT min(lower(period)) FROM unnest($3::daterange[]) period)
      AND date < (SELECT max(upper(period)) FROM unnest($3::daterange[]) period)`),
    [businessId, startDate, periods]
  );
}

export function selectHoursInRange(
  database: Database,
  businessId: string,
  locationIds: string[],
  { startDate, endDate }: DateRange
): Promise<HoursItem[]> {
  return queryRows(database, buildHoursQuery("date BETWEEN $2 AND $3 AND location_id = ANY($4)"), [
    businessId,
    startDate,
    endDate,
    locationIds
  ]);
}

export function selectPayItems(database: Database, runId: string): Promise<PayItem[]> {
  return queryRows(
    database,
    `SELECT membership_id, rate, location_id, kind, minutes, carried_minutes, amount
     FROM payroll_items WHERE run_id = $1 ORDER BY membership_id, rate`,
    [runId]
  );
}

export async function insertPayItems(
  transaction: Transaction,
  businessId: string,
  runId: string,
  items: PayItem[]
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH item AS (
       INSERT INTO payroll_items (business_id, run_id, membership_id, rate, location_id, kind,
         minutes, carried_minutes, amount)
       SELECT $1, $2, * FROM unnest($3::uuid[], $4::numeric[], $5::uuid[], $6::text[],
         $7::integer[], $8::integer[], $9::numeric[])
       RETURNING location_id, amount
     )
     INSERT INTO wage_postings (business_id, run_id, location_id, amount)
     SELECT $1, $2, location_id, sum(amount) FROM item GROUP BY location_id`,
    [
      businessId,
      runId,
      ...toColumns(items, [
        "membershipId",
        "rate",
        "locationId",
        "kind",
        "minutes",
        "carriedMinutes",
        "amount"
      ])
    ]
  );
}

export function selectWagePostings(
  database: Database,
  runId: string
): Promise<{ id: string; locationId: string; amount: string }[]> {
  return queryRows(
    database,
    "SELECT id, location_id, amount FROM wage_postings WHERE run_id = $1",
    [runId]
  );
}
