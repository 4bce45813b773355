import type { ServerModule } from "../server_module";

export const crmModule: ServerModule = { routes: [] };
