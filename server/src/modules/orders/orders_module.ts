import type { ServerModule } from "../server_module";

export const ordersModule: ServerModule = { routes: [] };
