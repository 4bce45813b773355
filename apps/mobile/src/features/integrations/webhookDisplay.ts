import i18next from "i18next";
import type { ConnectorStatus } from "./connectors";
import type { Delivery, Webhook } from "./queries";

export function getWebhookStatus({ status }: Webhook): ConnectorStatus {
  return status === "working" ? "connected" : status;
}

export function getWebhookName({ url }: Webhook): string {
  return url.replace(/^https?:\/\/(?:[^/@]*@)?([^/?#]+).*$/, "$1");
}

export function describeTopics({ topics }: Webhook): string {
  return topics.map(topic => i18next.t(`integrations.webhooks.topics.${topic}`)).join(", ");
}

export function describeAttempt({ attemptCount, failure, responseStatus }: Delivery): string {
  if (attemptCount === 0) return i18next.t("integrations.webhooks.notSent");
  return i18next.t(`integrations.webhooks.outcomes.${failure ?? "accepted"}`, {
    status: responseStatus
  });
}
