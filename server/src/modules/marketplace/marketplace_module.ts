import type { ServerModule } from "../server_module";

export const marketplaceModule: ServerModule = { routes: [] };
