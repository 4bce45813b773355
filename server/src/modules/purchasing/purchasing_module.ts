import type { ServerModule } from "../server_module";

export const purchasingModule: ServerModule = { routes: [] };
