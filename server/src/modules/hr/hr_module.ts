import type { ServerModule } from "../server_module";

export const hrModule: ServerModule = { routes: [] };
