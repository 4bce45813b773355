import { createHmac } from "node:crypto";
import { addMinutes, getUnixTime, subDays } from "date-fns";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import { addJob, defineJobHandler, type JobHandler, type JobType } from "../../jobs/job";
import { sendOutboundRequest } from "./outbound_request";
import {
  deleteDeliveriesBefore,
  insertDeliveries,
  insertDelivery,
  selectPendingDelivery,
  updateAbandoned,
  updateAttempt,
  type NewDelivery
} from "./webhook_repository";
import type { Delivery, PendingDelivery, WebhookEvent } from "./webhook_schemas";

export const SECRET_PREFIX = "whsec_";
const RETRY_DELAYS_MINUTES = [1, 5, 30, 120, 360, 1440];
const LOG_LIFETIME_DAYS = 30;

// A slow receiver must not hold up sign-in codes and call timeouts.
const DELIVERY_JOB: JobType<{ deliveryId: string }> = {
  name: "deliverWebhook",
  payloadSchema: z.object({ deliveryId: z.uuid() }),
  priority: 10
};

function buildDelivery({
  businessId,
  type,
  data,
  occurredAt
}: Omit<WebhookEvent, "type"> & { type: string }): NewDelivery {
  return {
    eventType: type,
    body: JSON.stringify({ type, timestamp: occurredAt, businessId, data }),
    createdAt: occurredAt
  };
}

/** The event is delivered only if `transaction` commits. */
export async function emitWebhookEvent(
  transaction: Transaction,
  event: WebhookEvent
): Promise<void> {
  for (const { id } of await insertDeliveries(transaction, event.businessId, buildDelivery(event)))
    await addJob(transaction, DELIVERY_JOB, { deliveryId: id });
}

/** The headers follow the Standard Webhooks specification. */
function createSignedHeaders(
  { id, body, secret }: PendingDelivery,
  now: Date
): Record<string, string> {
  const timestamp = String(getUnixTime(now));
  const key = Buffer.from(secret.slice(SECRET_PREFIX.length), "base64");
  return {
    "content-type": "application/json",
    "user-agent": "Tradehall-Webhooks",
    "webhook-id": id,
    "webhook-timestamp": timestamp,
    "webhook-signature": `v1,${createHmac("sha256", key).update(`${id}.${timestamp}.${body}`).digest("base64")}`
  };
}

/** Sends the delivery once. After a failure it is tried again in `retryDelayMinutes`, if that is given. */
async function attemptDelivery(
  context: ServerContext,
  pending: PendingDelivery,
  retryDelayMinutes?: number
): Promise<Delivery> {
  const now = context.clock.getNow();
  const attempt = await sendOutboundRequest(context.config, pending.url, {
    method: "POST",
    headers: createSignedHeaders(pending, now),
    body: pending.body
  });
  const runAt = attempt.failure && retryDelayMinutes ? addMinutes(now, retryDelayMinutes) : null;
  const finalStatus = attempt.failure ? "failed" : "delivered";
  const delivery: Delivery = {
    ...pending,
    ...attempt,
    attemptCount: pending.attemptCount + 1,
    status: runAt ? "pending" : finalStatus
  };
  await runInTransaction(context.pool, async transaction => {
    await updateAttempt(transaction, delivery, now);
    if (runAt) await addJob(transaction, DELIVERY_JOB, { deliveryId: delivery.id }, { runAt });
  });
  return delivery;
}

export async function sendTestEvent(
  context: ServerContext,
  businessId: string,
  webhookId: string
): Promise<Delivery> {
  const event = { businessId, type: "test", data: {}, occurredAt: context.clock.getNow() };
  const { id } = await insertDelivery(context.pool, webhookId, buildDelivery(event));
  return attemptDelivery(
    context,
    requireRecord(await selectPendingDelivery(context.pool, id), `deliveryId ${id}`)
  );
}

export const deliveryJobHandlers: JobHandler[] = [
  defineJobHandler(DELIVERY_JOB, async (context, { deliveryId }) => {
    const pending = await selectPendingDelivery(context.pool, deliveryId);
    if (pending?.isActive)
      await attemptDelivery(context, pending, RETRY_DELAYS_MINUTES[pending.attemptCount]);
    else if (pending) await updateAbandoned(context.pool, deliveryId);
  }),
  {
    name: "deleteOldWebhookDeliveries",
    schedule: "20 3 * * *",
    run: context =>
      deleteDeliveriesBefore(context.pool, subDays(context.clock.getNow(), LOG_LIFETIME_DAYS))
  }
];
