import type { BillingScheduleInput, ProgressInvoiceKind } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  toColumns,
  type Database,
  type Transaction
} from "../../db/query";
import type { TimeKey } from "../../http/pagination";
import type { BillingTotals, ProgressInvoice, ScheduleRecord, Stage } from "./schedule_schemas";

export interface NewProgressInvoice {
  id: string;
  projectId: string;
  kind: ProgressInvoiceKind;
  charges: { stageId: string; amount: string }[];
}

const ACTIVE_CHARGES =
  "stage_charges charge JOIN documents invoice ON invoice.id = document_id AND invoice.status <> 'cancelled'";

const SELECT_SCHEDULES = `
  SELECT project.id, project.name, project.status, contact.name AS contact_name, schedule.location_id,
    retention_pct, schedule.tax_rate, schedule.created_at, retention.*,
    (SELECT sum(price) FROM billing_stages WHERE project_id = project.id) AS price,
    (SELECT coalesce(sum(amount), 0) FROM ${ACTIVE_CHARGES} WHERE project_id = project.id) AS billed_amount
  FROM billing_schedules schedule
  JOIN projects project ON project.id = schedule.project_id
  LEFT JOIN contacts contact ON contact.id = project.contact_id
  CROSS JOIN LATERAL (
    SELECT coalesce(-sum(line.subtotal) FILTER (WHERE line.subtotal < 0), 0) AS retained_amount,
      coalesce(-sum(line.subtotal), 0) AS held_amount
    FROM document_lines line
    WHERE retention_project_id = project.id
      AND (SELECT status <> 'cancelled' FROM documents WHERE id = line.document_id)
  ) retention
  WHERE schedule.business_id = $1`;

export function selectSchedule(
  database: Database,
  businessId: string,
  projectId: string
): Promise<ScheduleRecord | null> {
  return queryOptionalRow(database, `${SELECT_SCHEDULES} AND schedule.project_id = $2`, [
    businessId,
    projectId
  ]);
}

export function selectSchedulePage(
  database: Database,
  businessId: string,
  locationIds: string[],
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<ScheduleRecord[]> {
  return queryRows(
    database,
    `${SELECT_SCHEDULES} AND schedule.location_id = ANY($2)
       AND ($3::timestamptz IS NULL OR (schedule.created_at, schedule.project_id) < ($3, $4))
     ORDER BY schedule.created_at DESC, schedule.project_id DESC LIMIT $5`,
    [businessId, locationIds, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectBillingTotals(
  database: Database,
  businessId: string,
  locationIds: string[]
): Promise<BillingTotals> {
  return queryRow(
    database,
    `SELECT count(*)::integer AS schedule_count, coalesce(sum(held_amount), 0) AS held_amount,
       coalesce(sum(price - billed_amount) FILTER (WHERE status = 'active'), 0) AS unbilled_amount,
       coalesce(sum((SELECT sum(total - paid_amount) FROM progress_invoices JOIN documents ON documents.id = document_id
                     WHERE project_id = listed.id AND documents.status <> 'cancelled')), 0) AS open_amount
     FROM (${SELECT_SCHEDULES} AND schedule.location_id = ANY($2)) listed`,
    [businessId, locationIds]
  );
}

export function selectStages(database: Database, projectId: string): Promise<Stage[]> {
  return queryRows(
    database,
    `SELECT id, name, price,
       (SELECT coalesce(sum(amount), 0) FROM ${ACTIVE_CHARGES}
        WHERE charge.project_id = $1 AND stage_id = stage.id) AS billed_amount
     FROM billing_stages stage WHERE project_id = $1 ORDER BY line_number`,
    [projectId]
  );
}

export function selectProgressInvoices(
  database: Database,
  projectId: string
): Promise<ProgressInvoice[]> {
  return queryRows(
    database,
    `SELECT id, progress.kind, number, status, issue_date, contact_id, total
     FROM progress_invoices progress JOIN documents ON id = document_id
     WHERE project_id = $1 ORDER BY created_at DESC, number DESC`,
    [projectId]
  );
}

/** Deletes the stages that `input` leaves out. */
export async function upsertSchedule(
  transaction: Transaction,
  businessId: string,
  projectId: string,
  input: BillingScheduleInput,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH schedule AS (
       INSERT INTO billing_schedules (business_id, project_id, location_id, retention_pct, tax_rate, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (project_id) DO UPDATE SET location_id = $3, retention_pct = $4, tax_rate = $5
     ), removed AS (
       DELETE FROM billing_stages WHERE project_id = $2 AND id <> ALL($7::uuid[])
     )
     INSERT INTO billing_stages (business_id, project_id, id, name, price, line_number)
     SELECT $1, $2, * FROM unnest($7::uuid[], $8::text[], $9::numeric[]) WITH ORDINALITY
     ON CONFLICT (project_id, id)
     DO UPDATE SET name = excluded.name, price = excluded.price, line_number = excluded.line_number`,
    [
      businessId,
      projectId,
      input.locationId,
      input.retentionPct,
      input.taxRate,
      now,
      ...toColumns(input.stages, ["id", "name", "price"])
    ]
  );
}

export async function insertProgressInvoice(
  transaction: Transaction,
  businessId: string,
  { id, projectId, kind, charges }: NewProgressInvoice
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH invoice AS (
       INSERT INTO progress_invoices (business_id, project_id, document_id, kind) VALUES ($1, $2, $3, $4)
     )
     INSERT INTO stage_charges (project_id, document_id, stage_id, amount)
     SELECT $2, $3, * FROM unnest($5::uuid[], $6::numeric[])`,
    [businessId, projectId, id, kind, ...toColumns(charges, ["stageId", "amount"])]
  );
}
