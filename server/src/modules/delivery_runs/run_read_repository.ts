import {
  queryOptionalRow,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import type { TimeKey } from "../../http/pagination";
import type {
  CandidateQuery,
  DeliveryOverview,
  Driver,
  RunFilter,
  RunSummary,
  StopCandidate,
  StopRecord
} from "./run_schemas";

const RUN_SELECT = `
  SELECT run.id, run.location_id, run.date, run.status, run.driver_membership_id,
    driver.name AS driver_name, stop.*
  FROM delivery_runs run
  JOIN memberships membership ON membership.id = run.driver_membership_id
  JOIN users driver ON driver.id = membership.user_id,
  LATERAL (SELECT count(*) FILTER (WHERE status = 'pending')::int AS pending_count,
             count(*) FILTER (WHERE status = 'delivered')::int AS delivered_count,
             count(*) FILTER (WHERE status = 'failed')::int AS failed_count
           FROM delivery_stops WHERE run_id = run.id) stop`;

// An index returns rows in order for `=`, but not for `= ANY`.
const RUN_FILTER = `run.location_id = ANY($1::uuid[]) AND (cardinality($1) > 1 OR run.location_id = $1[1])
  AND ($2::uuid IS NULL OR run.driver_membership_id = $2)`;

const ORDER_NUMBER = "coalesce('#' || market.number, document.number) AS order_number";

// $1 is the business and $2 the location. An invoice moves an order's stock without delivering it,
// so an order counts as delivered only if it also has a delivery.
const ORDER_CANDIDATES = `
  SELECT document.id, document.id AS sales_order_id, NULL::uuid AS failed_stop_id, ${ORDER_NUMBER},
    contact.id AS contact_id, contact.name AS contact_name,
    coalesce(market.address, contact.address) AS address, coalesce(market.note, '') AS instructions,
    has_failed, document.created_at
  FROM (
    SELECT id, number, contact_id, failed_at IS NOT NULL AS has_failed,
      coalesce(failed_at, created_at) AS created_at
    FROM documents document LEFT JOIN (
      SELECT sales_order_id AS id, max(resolved_at) AS failed_at FROM delivery_stops
      WHERE business_id = $1 AND status = 'failed' GROUP BY 1
    ) failure USING (id)
    WHERE business_id = $1 AND side = 'sales' AND kind = 'order' AND location_id = $2
      AND status NOT IN ('draft', 'cancelled') AND NOT is_closed
      AND NOT EXISTS (SELECT FROM delivery_stops WHERE sales_order_id = document.id AND status <> 'failed')
    ORDER BY created_at DESC, id DESC
  ) document
  JOIN contacts contact ON contact.id = document.contact_id
  LEFT JOIN LATERAL (SELECT * FROM market_orders WHERE sales_order_id = document.id LIMIT 1) market ON true
  WHERE CASE WHEN market.id IS NOT NULL
    THEN market.status IN ('confirmed', 'shipped') AND market.fulfilment_method = 'delivery'
    ELSE (SELECT bool_or(moved_qty < qty) FROM document_lines WHERE document_id = document.id)
      OR (SELECT count(*) = 0 FROM deliveries WHERE document_id = document.id) END`;

const RETRY_CANDIDATES = `
  SELECT stop.id, NULL::uuid AS sales_order_id, stop.id AS failed_stop_id, NULL AS order_number,
    contact.id AS contact_id, contact.name AS contact_name, stop.address, stop.instructions,
    true AS has_failed, stop.resolved_at AS created_at
  FROM delivery_stops stop
  JOIN delivery_runs run ON run.id = stop.run_id
  JOIN contacts contact ON contact.id = stop.contact_id
  WHERE stop.business_id = $1 AND run.location_id = $2 AND stop.status = 'failed' AND stop.sales_order_id IS NULL
    AND NOT EXISTS (SELECT FROM delivery_stops retry WHERE retry.failed_stop_id = stop.id)`;

/** Applies `clauses` to each kind. Orders are sorted first, so a LIMIT spares the checks of the rest. */
function buildCandidateSelect(clauses: string): string {
  return [ORDER_CANDIDATES, RETRY_CANDIDATES]
    .map(select => `(SELECT * FROM (${select}) candidate ${clauses})`)
    .join(" UNION ALL ");
}

export function selectRun(
  database: Database,
  businessId: string,
  runId: string
): Promise<RunSummary | null> {
  return queryOptionalRow(database, `${RUN_SELECT} WHERE run.business_id = $1 AND run.id = $2`, [
    businessId,
    runId
  ]);
}

export function selectRunPage(
  database: Database,
  filter: RunFilter,
  isCompleted: boolean,
  afterKey: [date: string, id: string] | null,
  rowLimit: number
): Promise<RunSummary[]> {
  const [comparison, direction] = isCompleted ? ["<", "DESC"] : [">", "ASC"];
  return queryRows(
    database,
    `${RUN_SELECT} WHERE ${RUN_FILTER} AND (run.status = 'completed') = $3
       AND ($4::date IS NULL OR (run.date, run.id) ${comparison} ($4, $5))
     ORDER BY run.date ${direction}, run.id ${direction} LIMIT $6`,
    [
      filter.locationIds,
      filter.driverMembershipId,
      isCompleted,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit
    ]
  );
}

export function selectDayTotals(
  database: Database,
  filter: RunFilter,
  date: string
): Promise<Omit<DeliveryOverview, "retryCount">> {
  return queryRow(
    database,
    `SELECT count(*)::int AS run_count, coalesce(sum(pending_count), 0)::int AS pending_count,
       coalesce(sum(delivered_count), 0)::int AS delivered_count, coalesce(sum(failed_count), 0)::int AS failed_count
     FROM (${RUN_SELECT} WHERE ${RUN_FILTER}
             AND (run.status = 'completed' AND run.date = $3
               OR run.status <> 'completed' AND run.date <= $3)) due_run`,
    [filter.locationIds, filter.driverMembershipId, date]
  );
}

export function selectStops(database: Database, runId: string): Promise<StopRecord[]> {
  return queryRows(
    database,
    `SELECT stop.id, stop.sales_order_id, stop.failed_stop_id, market.id AS market_order_id, ${ORDER_NUMBER},
       stop.contact_id, contact.name AS contact_name, contact.phone, stop.address, stop.instructions,
       stop.status, receiver_name, photo_media_id, failure_reason, outcome_note, resolved_at,
       (SELECT coalesce(json_agg(json_build_object('description', description, 'qty', qty::text)
          ORDER BY line_number), '[]') FROM document_lines WHERE document_id = document.id) AS lines
     FROM delivery_stops stop
     JOIN contacts contact ON contact.id = stop.contact_id
     LEFT JOIN documents document ON document.id = stop.sales_order_id
     LEFT JOIN market_orders market ON market.sales_order_id = stop.sales_order_id
     WHERE stop.run_id = $1 ORDER BY stop.position`,
    [runId]
  );
}

export function selectStopScope(
  database: Database,
  stopId: string
): Promise<{ businessId: string; locationId: string; driverMembershipId: string } | null> {
  return queryOptionalRow(
    database,
    `SELECT run.business_id, location_id, driver_membership_id FROM delivery_stops stop
     JOIN delivery_runs run ON run.id = stop.run_id WHERE stop.id = $1`,
    [stopId]
  );
}

export function selectCandidatePage(
  database: Database,
  businessId: string,
  { locationId, search }: CandidateQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<StopCandidate[]> {
  const pageClause = "ORDER BY created_at DESC, id DESC LIMIT $6";
  const select = buildCandidateSelect(`
    WHERE concat_ws(' ', order_number, contact_name, address) ILIKE $3
      AND ($4::timestamptz IS NULL OR (created_at, id) < ($4, $5)) ${pageClause}`);
  return queryRows(database, `${select} ${pageClause}`, [
    businessId,
    locationId,
    toContainsPattern(search),
    afterKey?.[0],
    afterKey?.[1],
    rowLimit
  ]);
}

export function selectCandidates(
  database: Database,
  businessId: string,
  locationId: string,
  ids: string[]
): Promise<StopCandidate[]> {
  return queryRows(database, buildCandidateSelect("WHERE id = ANY($3)"), [
    businessId,
    locationId,
    ids
  ]);
}

export async function countFailedCandidates(
  database: Database,
  businessId: string,
  locationId: string,
  since: Date
): Promise<number> {
  const { candidateCount } = await queryRow<{ candidateCount: number }>(
    database,
    `WITH failed AS (
       SELECT array_agg(coalesce(sales_order_id, id)) AS ids FROM delivery_stops
       WHERE business_id = $1 AND status = 'failed' AND resolved_at > $3
     )
     SELECT count(*)::int AS candidate_count
     FROM (${buildCandidateSelect("WHERE id = ANY((SELECT ids FROM failed)::uuid[])")}) candidate`,
    [businessId, locationId, since]
  );
  return candidateCount;
}

export function selectDrivers(
  database: Database,
  businessId: string,
  locationId: string
): Promise<Driver[]> {
  return queryRows(
    database,
    `SELECT membership.id AS membership_id, user_id, name FROM memberships membership
     JOIN users ON users.id = user_id
     WHERE business_id = $1 AND status = 'active' AND (location_ids IS NULL OR $2 = ANY(location_ids))
     ORDER BY lower(name), membership.id`,
    [businessId, locationId]
  );
}
