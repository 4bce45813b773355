import type { ServerModule } from "../server_module";
import { progressBillingRoutes } from "./progress_billing_router";

export const progressBillingModule: ServerModule = { routes: progressBillingRoutes };
