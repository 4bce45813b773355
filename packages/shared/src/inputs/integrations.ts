import { z } from "zod";
import { API_KEY_PERMISSIONS, WEBHOOK_TOPICS } from "../integrations_rules";
import { emailSchema, idSchema, nameSchema } from "./primitives";

export const webhookInputSchema = z.object({
  id: idSchema,
  url: z
    .string()
    .trim()
    .max(2000)
    .check(z.url({ protocol: /^https?$/ })),
  topics: z.array(z.enum(WEBHOOK_TOPICS)).min(1).max(WEBHOOK_TOPICS.length)
});
export type WebhookInput = z.infer<typeof webhookInputSchema>;

export const apiKeyInputSchema = z.object({
  name: nameSchema,
  permissions: z.array(z.enum(API_KEY_PERMISSIONS)).min(1).max(API_KEY_PERMISSIONS.length)
});
export type ApiKeyInput = z.infer<typeof apiKeyInputSchema>;

export const journalExportInputSchema = z.object({ email: emailSchema });
