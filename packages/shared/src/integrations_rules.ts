import { PERMISSIONS, type Permission } from "./permissions";

export const MAX_WEBHOOK_COUNT = 10;
export const MAX_API_KEY_COUNT = 20;

/** A member may subscribe only to events whose records they may read. */
export const PERMISSION_BY_WEBHOOK_TOPIC = {
  sale: "pos.manage",
  invoice: "sales.view",
  order: "marketplace.sell",
  lead: "crm.manage"
} as const satisfies Record<string, Permission>;
export type WebhookTopic = keyof typeof PERMISSION_BY_WEBHOOK_TOPIC;
export const WEBHOOK_TOPICS = Object.keys(PERMISSION_BY_WEBHOOK_TOPIC) as WebhookTopic[];

type ApiKeyPermission = Exclude<Permission, `${"business" | "team" | "integrations"}.${string}`>;

/** A key cannot administer the business, so it can never widen its own access. */
export const API_KEY_PERMISSIONS = PERMISSIONS.filter(
  (permission): permission is ApiKeyPermission =>
    !/^(business|team|integrations)\./.test(permission)
);
