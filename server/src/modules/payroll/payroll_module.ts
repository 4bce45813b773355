import type { ServerModule } from "../server_module";

export const payrollModule: ServerModule = { routes: [] };
