import { findButton, findField, findText } from "../../support/device";
import { startReceiver } from "../../support/integrations";

export const captures = [
  { name: "integrations", route: "Integrations", login: "Owner", path: "/integrations" },
  {
    name: "integrations-webhooks",
    route: "WebhookList",
    login: "Owner",
    path: "/integrations/webhooks"
  },
  {
    name: "integrations-webhook-new",
    route: "NewWebhook",
    login: "Owner",
    path: "/integrations/webhooks/new"
  },
  {
    name: "integrations-keys",
    route: "ApiKeyList",
    login: "Owner",
    path: "/integrations/api-keys"
  },
  {
    name: "integrations-key-new",
    route: "NewApiKey",
    login: "Owner",
    path: "/integrations/api-keys/new"
  },
  {
    name: "integrations-calendar",
    route: "CalendarFeed",
    login: "Owner",
    path: "/integrations/calendar"
  },
  {
    name: "integrations-journal",
    route: "JournalExport",
    login: "Owner",
    path: "/integrations/journal"
  },
  {
    name: "integrations-journal-address",
    route: "AccountantAddress",
    login: "Owner",
    path: "/integrations/journal/address"
  },
  {
    name: "integrations-webhook",
    route: "Webhook",
    login: "Owner",
    path: "/integrations/webhooks/new",
    async prepare(page) {
      await findField(page, "Address").fill(await startReceiver());
      await findButton(page, "Connect").click();
      await findButton(page, "Send a test").click();
      await findText(page, "Delivered").waitFor();
    }
  }
];
