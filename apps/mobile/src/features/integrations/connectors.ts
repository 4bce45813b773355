import type { IconName } from "../../components/ui";
import type { PlainRouteName } from "../../navigation/types";
import type { Tone } from "../../styles/theme";
import type { Integrations } from "./queries";

export type ConnectorStatus = "disconnected" | "connected" | "untested" | "failing";

interface Connector {
  icon: IconName;
  tone: Tone;
  route: PlainRouteName;
  getStatus(integrations: Integrations): ConnectorStatus;
}

export const CONNECTORS = {
  webhooks: {
    icon: "webhook",
    tone: "violet",
    route: "WebhookList",
    getStatus({ webhooks }) {
      if (webhooks.length === 0) return "disconnected";
      if (webhooks.some(webhook => webhook.status === "failing")) return "failing";
      return webhooks.some(webhook => webhook.status === "working") ? "connected" : "untested";
    }
  },
  apiKeys: {
    icon: "key-outline",
    tone: "orange",
    route: "ApiKeyList",
    getStatus({ apiKeys }) {
      if (apiKeys.length === 0) return "disconnected";
      return apiKeys.every(key => key.isWorking) ? "connected" : "failing";
    }
  },
  calendarFeed: {
    icon: "calendar-sync-outline",
    tone: "amber",
    route: "CalendarFeed",
    getStatus: ({ calendarFeed }) => (calendarFeed ? "connected" : "disconnected")
  },
  journalExport: {
    icon: "email-arrow-right-outline",
    tone: "blue",
    route: "JournalExport",
    getStatus({ journalExport }) {
      if (!journalExport) return "disconnected";
      return journalExport.isFailing ? "failing" : "connected";
    }
  }
} satisfies Record<string, Connector>;

export type ConnectorName = keyof typeof CONNECTORS;
