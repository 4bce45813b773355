import type { RouteTable } from "../../navigation/types";

declare module "../../navigation/types" {
  interface RouteParams {
    Integrations: undefined;
    WebhookList: undefined;
    NewWebhook: undefined;
    Webhook: { webhookId: string };
    ApiKeyList: undefined;
    NewApiKey: undefined;
    CalendarFeed: undefined;
    JournalExport: undefined;
    AccountantAddress: undefined;
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const integrationsRoutes = {
  Integrations: {
    path: "integrations",
    getComponent: () => loadScreens().IntegrationsScreen,
    access: "integrations.manage"
  },
  WebhookList: {
    path: "integrations/webhooks",
    getComponent: () => loadScreens().WebhookListScreen,
    access: "integrations.manage"
  },
  NewWebhook: {
    path: "integrations/webhooks/new",
    getComponent: () => loadScreens().NewWebhookScreen,
    access: "integrations.manage"
  },
  Webhook: {
    path: "integrations/webhooks/:webhookId",
    getComponent: () => loadScreens().WebhookScreen,
    access: "integrations.manage"
  },
  ApiKeyList: {
    path: "integrations/api-keys",
    getComponent: () => loadScreens().ApiKeyListScreen,
    access: "integrations.manage"
  },
  NewApiKey: {
    path: "integrations/api-keys/new",
    getComponent: () => loadScreens().NewApiKeyScreen,
    access: "integrations.manage"
  },
  CalendarFeed: {
    path: "integrations/calendar",
    getComponent: () => loadScreens().CalendarFeedScreen,
    access: "integrations.manage"
  },
  JournalExport: {
    path: "integrations/journal",
    getComponent: () => loadScreens().JournalExportScreen,
    access: "integrations.manage"
  },
  AccountantAddress: {
    path: "integrations/journal/address",
    getComponent: () => loadScreens().AccountantAddressScreen,
    access: "integrations.manage"
  }
} satisfies RouteTable;
