import type { ServerModule } from "../server_module";

export const stockControlModule: ServerModule = { routes: [] };
