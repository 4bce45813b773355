import type { ServerModule } from "../server_module";

export const reportsModule: ServerModule = { routes: [] };
