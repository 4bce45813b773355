import type { ServerModule } from "../server_module";

export const openOrdersModule: ServerModule = { routes: [] };
