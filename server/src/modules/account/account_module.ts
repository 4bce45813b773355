import type { ServerModule } from "../server_module";
import { accountRoutes } from "./account_router";
import { purgeDueAccounts } from "./account_service";

export const accountModule: ServerModule = {
  routes: accountRoutes,
  jobHandlers: [{ name: "purge_due_accounts", schedule: "40 * * * *", run: purgeDueAccounts }]
};
