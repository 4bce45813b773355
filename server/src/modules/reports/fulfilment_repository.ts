import { queryRow } from "../../db/query";
import type { Fulfilment } from "./report_schemas";
import type { ReportScope } from "./report_scope";

/** An order that has no location yet counts at every location. */
export function selectFulfilment({
  database,
  business,
  locationIds,
  period
}: ReportScope): Promise<Fulfilment> {
  return queryRow(
    database,
    `WITH market_order AS (
       SELECT id, status, created_at FROM market_orders
       WHERE seller_business_id = $1 AND (seller_location_id IS NULL OR seller_location_id = ANY($2))
     )
     SELECT * FROM (
       SELECT count(*) FILTER (WHERE status = 'placed')::integer AS placed_count,
         count(*) FILTER (WHERE status = 'confirmed')::integer AS confirmed_count,
         count(*) FILTER (WHERE status = 'shipped')::integer AS shipped_count
       FROM market_order) open_orders, (
       SELECT count(*) FILTER (WHERE event.status = 'delivered')::integer AS delivered_count,
         count(*) FILTER (WHERE event.status = 'cancelled')::integer AS cancelled_count,
         round(avg(extract(epoch FROM occurred_at - created_at)) FILTER (WHERE event.status = 'shipped') / 3600)::integer
           AS average_hours_to_ship
       FROM market_order JOIN market_order_events event ON order_id = market_order.id
       WHERE (occurred_at AT TIME ZONE $5)::date BETWEEN $3 AND $4) period_events`,
    [business.id, locationIds, period.startDate, period.endDate, business.timeZone]
  );
}
