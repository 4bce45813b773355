import type { ServerModule } from "../server_module";

export const deliveryRunsModule: ServerModule = { routes: [] };
