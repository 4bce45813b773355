import { PERMISSION_BY_WEBHOOK_TOPIC, webhookInputSchema } from "@tradehall/shared";
import type { Config } from "../../config";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import type { RateLimit } from "../../http/rate_limit";
import { defineRoute } from "../../http/route";
import { sendTestEvent } from "../webhooks/delivery_service";
import { deliverySchema, webhookSchema } from "../webhooks/webhook_schemas";
import {
  createWebhook,
  getWebhook,
  listDeliveries,
  removeWebhook
} from "../webhooks/webhook_service";
import { assertWithinAccess } from "./integration_access";

function getRateLimit(config: Config): RateLimit {
  return { limit: config.CONNECTOR_TESTS_PER_IP_PER_HOUR, windowSeconds: 3600 };
}

export const webhookRoutes = [
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/integrations/webhooks",
    operationId: "createWebhook",
    summary: "Subscribe an address to events",
    access: "integrations.manage",
    body: webhookInputSchema,
    response: webhookSchema,
    getRateLimit,
    handle({ context, member, body }) {
      const permissions = body.topics.map(topic => PERMISSION_BY_WEBHOOK_TOPIC[topic]);
      assertWithinAccess(member, { permissions, locationIds: null });
      return createWebhook(context, member.business.id, body);
    }
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/integrations/webhooks/{webhookId}",
    operationId: "removeWebhook",
    summary: "Remove a webhook, with its pending deliveries",
    access: "integrations.manage",
    handle: ({ context, params }) => removeWebhook(context, params.businessId, params.webhookId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/integrations/webhooks/{webhookId}/test",
    operationId: "testWebhook",
    summary: "Send a test event once, and return the outcome",
    access: "integrations.manage",
    response: deliverySchema,
    getRateLimit,
    async handle({ context, params }) {
      const webhook = await getWebhook(context.pool, params.businessId, params.webhookId);
      return sendTestEvent(context, params.businessId, webhook.id);
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/integrations/webhooks/{webhookId}/deliveries",
    operationId: "listWebhookDeliveries",
    summary: "List a webhook's deliveries of the last 30 days",
    access: "integrations.manage",
    query: pageQuerySchema,
    response: createPageSchema(deliverySchema),
    handle: async ({ context, params, query }) =>
      listDeliveries(
        context,
        await getWebhook(context.pool, params.businessId, params.webhookId),
        query
      )
  })
];
