import type { ResourceInput, ResourceKind } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { TimeKey } from "../../http/pagination";
import type { MaintenanceListQuery, MaintenanceRequest, Resource } from "./booking_schemas";

const RESOURCE_SELECT =
  "SELECT id, location_id, kind, name, category, rate, tax_rate, is_archived FROM bookable_resources";

export function selectResource(
  database: Database,
  businessId: string,
  resourceId: string
): Promise<Resource | null> {
  return queryOptionalRow(database, `${RESOURCE_SELECT} WHERE business_id = $1 AND id = $2`, [
    businessId,
    resourceId
  ]);
}

export function selectResources(
  database: Database,
  { locationId, kind }: { locationId: string; kind: ResourceKind }
): Promise<Resource[]> {
  return queryRows(database, `${RESOURCE_SELECT} WHERE location_id = $1 AND kind = $2`, [
    locationId,
    kind
  ]);
}

/** Returns false if `id` belongs to another business, location or kind. */
export async function upsertResource(
  transaction: Transaction,
  businessId: string,
  id: string,
  { locationId, kind, name, category, rate, taxRate, isArchived }: ResourceInput
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO bookable_resources AS resource
       (id, business_id, location_id, kind, name, category, rate, tax_rate, is_archived)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE SET name = $5, category = $6, rate = $7, tax_rate = $8, is_archived = $9
     WHERE resource.location_id = $3 AND resource.kind = $4`,
    [id, businessId, locationId, kind, name, category, rate, taxRate, isArchived]
  );
  return rowCount === 1;
}

export async function reserveMaintenanceProjectId(
  database: Database,
  businessId: string
): Promise<string> {
  const { projectId } = await queryRow<{ projectId: string }>(
    database,
    `INSERT INTO maintenance_projects (business_id) VALUES ($1)
     ON CONFLICT (business_id) DO UPDATE SET business_id = $1 RETURNING project_id`,
    [businessId]
  );
  return projectId;
}

export async function insertMaintenanceRequest(
  database: Database,
  businessId: string,
  resourceId: string,
  taskId: string
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO maintenance_requests (task_id, business_id, resource_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [taskId, businessId, resourceId]
  );
}

export function selectMaintenancePage(
  database: Database,
  { locationId, resourceId, status }: MaintenanceListQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<MaintenanceRequest[]> {
  return queryRows(
    database,
    `SELECT task.id, task.title, task.status, task.created_at
     FROM maintenance_requests
     JOIN bookable_resources resource ON resource.id = resource_id
     JOIN tasks task ON task.id = task_id
     WHERE location_id = $1 AND ($2::uuid IS NULL OR resource_id = $2) AND (task.status = 'done') = $3
       AND ($4::timestamptz IS NULL OR (task.created_at, task.id) < ($4, $5))
     ORDER BY task.created_at DESC, task.id DESC LIMIT $6`,
    [locationId, resourceId, status === "done", afterKey?.[0], afterKey?.[1], rowLimit]
  );
}
