import type { ServerModule } from "../server_module";
import { integrationRoutes } from "./integration_router";
import { sendDueJournals } from "./journal_export_service";
import { webhookRoutes } from "./webhook_router";

export const integrationsModule: ServerModule = {
  routes: [...integrationRoutes, ...webhookRoutes],
  jobHandlers: [{ name: "sendDueJournals", schedule: "40 * * * *", run: sendDueJournals }]
};
