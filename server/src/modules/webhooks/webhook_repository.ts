import type { WebhookInput } from "@tradehall/shared";
import {
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Attempt, Delivery, PendingDelivery, Webhook } from "./webhook_schemas";
import type { TimeKey } from "../../http/pagination";

const DELIVERY_COLUMNS = `delivery.id, delivery.event_type, delivery.status, delivery.attempt_count,
  delivery.response_status, delivery.failure, delivery.created_at`;

const ACTIVE_WEBHOOKS = `webhooks webhook JOIN businesses business
  ON business.id = webhook.business_id AND business.closed_at IS NULL AND 'integrations' = ANY(business.active_modules)`;

export function selectWebhooks(database: Database, businessId: string): Promise<Webhook[]> {
  return queryRows(
    database,
    `SELECT id, url, secret, topics, coalesce((
       SELECT CASE WHEN failure IS NULL THEN 'working' ELSE 'failing' END FROM webhook_deliveries
       WHERE webhook_id = webhooks.id AND attempted_at IS NOT NULL ORDER BY attempted_at DESC LIMIT 1), 'untested') AS status
     FROM webhooks WHERE business_id = $1 ORDER BY created_at, id`,
    [businessId]
  );
}

export async function insertWebhook(
  transaction: Transaction,
  businessId: string,
  webhook: WebhookInput & { secret: string },
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO webhooks (id, business_id, url, secret, topics, created_at) VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING",
    [webhook.id, businessId, webhook.url, webhook.secret, webhook.topics, now]
  );
}

export async function deleteWebhook(
  database: Database,
  businessId: string,
  webhookId: string
): Promise<void> {
  await executeStatement(database, "DELETE FROM webhooks WHERE business_id = $1 AND id = $2", [
    businessId,
    webhookId
  ]);
}

export interface NewDelivery {
  eventType: string;
  body: string;
  createdAt: Date;
}

// The lock skips a webhook that is being deleted, whose foreign key would fail the caller's sale.
const INSERT_DELIVERIES = prepareStatement(
  `INSERT INTO webhook_deliveries (webhook_id, event_type, body, created_at)
   SELECT webhook.id, $2, $3, $4 FROM ${ACTIVE_WEBHOOKS}
   WHERE webhook.business_id = $1 AND split_part($2, '.', 1) = ANY(webhook.topics) FOR KEY SHARE OF webhook
   RETURNING id`
);

/** Adds one delivery for each of the business's webhooks that has the event's topic. */
export function insertDeliveries(
  transaction: Transaction,
  businessId: string,
  delivery: NewDelivery
): Promise<{ id: string }[]> {
  return queryRows(transaction, INSERT_DELIVERIES, [
    businessId,
    delivery.eventType,
    delivery.body,
    delivery.createdAt
  ]);
}

export function insertDelivery(
  database: Database,
  webhookId: string,
  delivery: NewDelivery
): Promise<{ id: string }> {
  return queryRow(
    database,
    "INSERT INTO webhook_deliveries (webhook_id, event_type, body, created_at) VALUES ($1, $2, $3, $4) RETURNING id",
    [webhookId, delivery.eventType, delivery.body, delivery.createdAt]
  );
}

/** `isActive` is false while the business is closed or its module is off. */
export function selectPendingDelivery(
  database: Database,
  deliveryId: string
): Promise<(PendingDelivery & { isActive: boolean }) | null> {
  return queryOptionalRow(
    database,
    `SELECT ${DELIVERY_COLUMNS}, delivery.body, webhooks.url, webhooks.secret,
       EXISTS (SELECT 1 FROM ${ACTIVE_WEBHOOKS} WHERE webhook.id = webhooks.id) AS is_active
     FROM webhook_deliveries delivery JOIN webhooks ON webhooks.id = delivery.webhook_id
     WHERE delivery.id = $1 AND delivery.status = 'pending'`,
    [deliveryId]
  );
}

export async function updateAttempt(
  database: Database,
  delivery: Pick<Delivery, "id" | "status" | "attemptCount"> & Attempt,
  attemptedAt: Date
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE webhook_deliveries SET status = $2, attempt_count = $3, response_status = $4, failure = $5, attempted_at = $6 WHERE id = $1",
    [
      delivery.id,
      delivery.status,
      delivery.attemptCount,
      delivery.responseStatus,
      delivery.failure,
      attemptedAt
    ]
  );
}

export async function updateAbandoned(database: Database, deliveryId: string): Promise<void> {
  await executeStatement(
    database,
    "UPDATE webhook_deliveries SET status = 'failed' WHERE id = $1",
    [deliveryId]
  );
}

export function selectDeliveries(
  database: Database,
  webhookId: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<Delivery[]> {
  return queryRows(
    database,
    `SELECT ${DELIVERY_COLUMNS} FROM webhook_deliveries delivery
     WHERE webhook_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
     ORDER BY created_at DESC, id DESC LIMIT $4`,
    [webhookId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export async function deleteDeliveriesBefore(database: Database, time: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM webhook_deliveries WHERE created_at < $1", [time]);
}
