import { randomBytes } from "node:crypto";
import { MAX_WEBHOOK_COUNT, type WebhookInput } from "@tradehall/shared";
import type { Config } from "../../config";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadTimePage, type Page, type PageQuery } from "../../http/pagination";
import { SECRET_PREFIX } from "./delivery_service";
import { sendOutboundRequest } from "./outbound_request";
import {
  deleteWebhook,
  insertWebhook,
  selectDeliveries,
  selectWebhooks
} from "./webhook_repository";
import type { Delivery, Webhook } from "./webhook_schemas";

export function listWebhooks(database: Database, businessId: string): Promise<Webhook[]> {
  return selectWebhooks(database, businessId);
}

export async function getWebhook(
  database: Database,
  businessId: string,
  webhookId: string
): Promise<Webhook> {
  const webhooks = await selectWebhooks(database, businessId);
  return requireRecord(
    webhooks.find(webhook => webhook.id === webhookId),
    `webhookId ${webhookId}`
  );
}

/** Plain HTTP is for the receivers on the operator's own network. */
async function assertAcceptableUrl(config: Config, url: string): Promise<void> {
  const { protocol, hostname } = new URL(url);
  if (protocol !== "https:" && !config.WEBHOOK_ALLOWED_ADDRESSES.includes(hostname))
    throw new ApiError("WEBHOOK_NOT_HTTPS", `url has protocol ${protocol}`, { field: "url" });
  // The probe meets the guard that each delivery meets. A receiver that is not up yet passes.
  if ((await sendOutboundRequest(config, url, { method: "HEAD" })).failure === "addressRefused")
    throw new ApiError("WEBHOOK_ADDRESS_REFUSED", `hostname ${hostname} is not a public address`, {
      field: "url"
    });
}

export async function createWebhook(
  context: ServerContext,
  businessId: string,
  input: WebhookInput
): Promise<Webhook> {
  await assertAcceptableUrl(context.config, input.url);
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `webhooks:${businessId}`);
    const secret = SECRET_PREFIX + randomBytes(32).toString("base64");
    await insertWebhook(transaction, businessId, { ...input, secret }, context.clock.getNow());
    if ((await selectWebhooks(transaction, businessId)).length > MAX_WEBHOOK_COUNT) {
      throw new ApiError("INTEGRATION_LIMIT_REACHED", `limit is ${MAX_WEBHOOK_COUNT} webhooks`, {
        parameters: { limit: String(MAX_WEBHOOK_COUNT) }
      });
    }
    return getWebhook(transaction, businessId, input.id);
  });
}

/** Its log and its pending deliveries go with it. */
export function removeWebhook(
  context: ServerContext,
  businessId: string,
  webhookId: string
): Promise<void> {
  return deleteWebhook(context.pool, businessId, webhookId);
}

export function listDeliveries(
  context: ServerContext,
  webhook: Webhook,
  query: PageQuery
): Promise<Page<Delivery>> {
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectDeliveries(context.pool, webhook.id, afterKey, rowLimit)
  );
}
