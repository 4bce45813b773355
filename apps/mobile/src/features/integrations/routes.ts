import type { RouteTable } from "../../navigation/types";
import { AccountantAddressScreen } from "./screens/AccountantAddressScreen";
import { ApiKeyListScreen } from "./screens/ApiKeyListScreen";
import { CalendarFeedScreen } from "./screens/CalendarFeedScreen";
import { IntegrationsScreen } from "./screens/IntegrationsScreen";
import { JournalExportScreen } from "./screens/JournalExportScreen";
import { NewApiKeyScreen } from "./screens/NewApiKeyScreen";
import { NewWebhookScreen } from "./screens/NewWebhookScreen";
import { WebhookScreen } from "./screens/WebhookScreen";
import { WebhookListScreen } from "./screens/WebhookListScreen";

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

export const integrationsRoutes = {
  Integrations: {
    path: "integrations",
    component: IntegrationsScreen,
    access: "integrations.manage"
  },
  WebhookList: {
    path: "integrations/webhooks",
    component: WebhookListScreen,
    access: "integrations.manage"
  },
  NewWebhook: {
    path: "integrations/webhooks/new",
    component: NewWebhookScreen,
    access: "integrations.manage"
  },
  Webhook: {
    path: "integrations/webhooks/:webhookId",
    component: WebhookScreen,
    access: "integrations.manage"
  },
  ApiKeyList: {
    path: "integrations/api-keys",
    component: ApiKeyListScreen,
    access: "integrations.manage"
  },
  NewApiKey: {
    path: "integrations/api-keys/new",
    component: NewApiKeyScreen,
    access: "integrations.manage"
  },
  CalendarFeed: {
    path: "integrations/calendar",
    component: CalendarFeedScreen,
    access: "integrations.manage"
  },
  JournalExport: {
    path: "integrations/journal",
    component: JournalExportScreen,
    access: "integrations.manage"
  },
  AccountantAddress: {
    path: "integrations/journal/address",
    component: AccountantAddressScreen,
    access: "integrations.manage"
  }
} satisfies RouteTable;
