import type { WorkOrderInput, WorkOrderStatus } from "@tradehall/shared";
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
import type { WorkOrderLine, WorkOrderListQuery, WorkOrderRecord } from "./work_order_schemas";

export type DueKey = [dueDate: string, number: string];

export interface WorkOrderOutcome {
  status: WorkOrderStatus;
  finishedAt: Date;
  producedQty?: string;
  unitCost?: string;
}

const SELECT_WORK_ORDERS = `
  SELECT work.id, work.number, work.location_id, work.product_id, work.status, work.planned_qty,
    work.produced_qty, work.unit_cost, work.due_date, work.note, work.finished_at,
    product.name, product.icon, product.unit AS stock_unit
  FROM work_orders work JOIN products product ON product.id = work.product_id`;

export function selectWorkOrder(
  database: Database,
  businessId: string,
  workOrderId: string
): Promise<WorkOrderRecord | null> {
  return queryOptionalRow(
    database,
    `${SELECT_WORK_ORDERS} WHERE work.business_id = $1 AND work.id = $2`,
    [businessId, workOrderId]
  );
}

export function selectPlannedWorkOrderPage(
  database: Database,
  locationId: string,
  afterKey: DueKey | null,
  rowLimit: number
): Promise<WorkOrderRecord[]> {
  return queryRows(
    database,
    `${SELECT_WORK_ORDERS}
     WHERE work.location_id = $1 AND work.status = 'planned'
       AND ($2::date IS NULL OR (work.due_date, work.number) > ($2, $3))
     ORDER BY work.due_date, work.number
     LIMIT $4`,
    [locationId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectFinishedWorkOrderPage(
  database: Database,
  { locationId, status }: WorkOrderListQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<WorkOrderRecord[]> {
  return queryRows(
    database,
    `${SELECT_WORK_ORDERS}
     WHERE work.location_id = $1 AND work.status = $2
       AND ($3::timestamptz IS NULL OR (work.finished_at, work.id) < ($3, $4))
     ORDER BY work.finished_at DESC, work.id DESC
     LIMIT $5`,
    [locationId, status, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectDueWorkOrders(
  database: Database,
  locationId: string,
  date: string
): Promise<WorkOrderRecord[]> {
  return queryRows(
    database,
    `${SELECT_WORK_ORDERS} WHERE work.location_id = $1 AND work.status = 'planned' AND work.due_date <= $2`,
    [locationId, date]
  );
}

export function selectProductionCounts(
  database: Database,
  locationId: string,
  startOfDay: Date
): Promise<{ hasWorkOrders: boolean; completedTodayCount: number }> {
  return queryRow(
    database,
    `SELECT EXISTS (SELECT FROM work_orders WHERE location_id = $1) AS has_work_orders,
       count(*)::integer AS completed_today_count
     FROM work_orders WHERE location_id = $1 AND status = 'completed' AND finished_at >= $2`,
    [locationId, startOfDay]
  );
}

export async function hasPlannedWorkOrders(
  database: Database,
  businessId: string,
  productId: string
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    "SELECT id FROM work_orders WHERE business_id = $1 AND product_id = $2 AND status = 'planned' LIMIT 1",
    [businessId, productId]
  );
  return row !== null;
}

export function selectUsedLines(database: Database, workOrderId: string): Promise<WorkOrderLine[]> {
  return queryRows(
    database,
    `SELECT product_id, name, icon, unit AS stock_unit, planned_qty, used_qty, unit_cost,
       NULL AS available_qty, '0' AS short_qty
     FROM work_order_lines JOIN products ON products.id = product_id
     WHERE work_order_id = $1 ORDER BY line_number`,
    [workOrderId]
  );
}

/** Returns false if `input.id` is taken. */
export async function insertWorkOrder(
  transaction: Transaction,
  businessId: string,
  input: WorkOrderInput & { number: string; createdAt: Date }
): Promise<boolean> {
  const { id, locationId, number, productId, plannedQty, dueDate, note, createdAt } = input;
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO work_orders (business_id, id, location_id, number, product_id, planned_qty, due_date, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) ON CONFLICT DO NOTHING`,
    [businessId, id, locationId, number, productId, plannedQty, dueDate, note, createdAt]
  );
  return insertedCount === 1;
}

export async function updateWorkOrderOutcome(
  transaction: Transaction,
  workOrderId: string,
  { status, finishedAt, producedQty, unitCost }: WorkOrderOutcome
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE work_orders SET status = $2, finished_at = $3, produced_qty = $4, unit_cost = $5 WHERE id = $1",
    [workOrderId, status, finishedAt, producedQty, unitCost]
  );
}

export async function insertUsedLines(
  transaction: Transaction,
  businessId: string,
  workOrderId: string,
  lines: Pick<WorkOrderLine, "productId" | "plannedQty" | "usedQty" | "unitCost">[]
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO work_order_lines (business_id, work_order_id, product_id, planned_qty, used_qty, unit_cost, line_number)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::numeric[], $5::numeric[], $6::numeric[]) WITH ORDINALITY`,
    [
      businessId,
      workOrderId,
      ...toColumns(lines, ["productId", "plannedQty", "usedQty", "unitCost"])
    ]
  );
}
