import type { ServerModule } from "../server_module";

export const progressBillingModule: ServerModule = { routes: [] };
