import { WEBHOOK_TOPICS, type WebhookTopic } from "@tradehall/shared";
import { z } from "zod";

export interface WebhookEvent {
  businessId: string;
  type: `${WebhookTopic}.${string}`;
  data: Record<string, unknown>;
  occurredAt: Date;
}

export const webhookSchema = z
  .object({
    id: z.uuid(),
    url: z.string(),
    secret: z.string(),
    topics: z.array(z.enum(WEBHOOK_TOPICS)),
    status: z.enum(["untested", "working", "failing"]).describe("Follows the latest attempt.")
  })
  .meta({ id: "Webhook" });
export type Webhook = z.infer<typeof webhookSchema>;

const attemptSchema = z.object({
  responseStatus: z.int().nullable(),
  failure: z
    .enum(["addressRefused", "timeout", "unreachable", "redirect", "errorStatus"])
    .nullable()
});
export type Attempt = z.infer<typeof attemptSchema>;

export const deliverySchema = attemptSchema
  .extend({
    id: z.uuid(),
    eventType: z.string(),
    status: z.enum(["pending", "delivered", "failed"]),
    attemptCount: z.int(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "WebhookDelivery" });
export type Delivery = z.infer<typeof deliverySchema>;

export type PendingDelivery = Delivery & Pick<Webhook, "url" | "secret"> & { body: string };
