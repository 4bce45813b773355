import type { ServerModule } from "../server_module";

export const chatModule: ServerModule = { routes: [] };
