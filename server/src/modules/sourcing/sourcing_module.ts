import type { ServerModule } from "../server_module";

export const sourcingModule: ServerModule = { routes: [] };
