import type { DeliveryRunInput, DeliveryStopInput } from "@tradehall/shared";
import { executeStatement, toColumns, type Transaction } from "../../db/query";
import type { StopOutcome } from "./run_schemas";

/** Returns false if `runId` belongs to another location. */
export async function upsertRun(
  transaction: Transaction,
  businessId: string,
  runId: string,
  { locationId, date, driverMembershipId }: DeliveryRunInput
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO delivery_runs (business_id, id, location_id, date, driver_membership_id)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET date = $4, driver_membership_id = $5 WHERE delivery_runs.location_id = $3`,
    [businessId, runId, locationId, date, driverMembershipId]
  );
  return rowCount === 1;
}

export async function deletePendingStops(transaction: Transaction, runId: string): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM delivery_stops WHERE run_id = $1 AND status = 'pending'",
    [runId]
  );
}

/** Appends `stops` to the run. Returns how many were inserted: an unknown contact or a taken id is skipped. */
export function insertStops(
  transaction: Transaction,
  businessId: string,
  runId: string,
  stops: DeliveryStopInput[]
): Promise<number> {
  return executeStatement(
    transaction,
    `INSERT INTO delivery_stops (business_id, run_id, position, id, sales_order_id, failed_stop_id, contact_id, address, instructions)
     SELECT $1, $2, index + (SELECT coalesce(max(position), 0) FROM delivery_stops WHERE run_id = $2),
       stop.id, sales_order_id, failed_stop_id, contact_id, stop.address, instructions
     FROM unnest($3::uuid[], $4::uuid[], $5::uuid[], $6::uuid[], $7::text[], $8::text[]) WITH ORDINALITY
       AS stop (id, sales_order_id, failed_stop_id, contact_id, address, instructions, index)
     JOIN contacts contact ON contact.business_id = $1 AND contact.id = contact_id
     ON CONFLICT (id) DO NOTHING`,
    [
      businessId,
      runId,
      ...toColumns(stops, [
        "id",
        "salesOrderId",
        "failedStopId",
        "contactId",
        "address",
        "instructions"
      ])
    ]
  );
}

/** Makes the run active, or completed if each of its stops has an outcome. */
export async function updateRunProgress(transaction: Transaction, runId: string): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE delivery_runs SET status = CASE
       WHEN EXISTS (SELECT FROM delivery_stops WHERE run_id = $1 AND status = 'pending') THEN 'active'
       ELSE 'completed' END
     WHERE id = $1`,
    [runId]
  );
}

export async function updateStopOutcome(
  transaction: Transaction,
  stopId: string,
  outcome: StopOutcome,
  resolvedAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE delivery_stops SET status = $2, receiver_name = $3, photo_media_id = $4, failure_reason = $5,
       outcome_note = $6, resolved_at = $7
     WHERE id = $1`,
    [
      stopId,
      outcome.status,
      outcome.receiverName,
      outcome.photoMediaId,
      outcome.failureReason,
      outcome.outcomeNote,
      resolvedAt
    ]
  );
}

export async function deleteRun(transaction: Transaction, runId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM delivery_runs WHERE id = $1", [runId]);
}
