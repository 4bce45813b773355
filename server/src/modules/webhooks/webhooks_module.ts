import type { ServerModule } from "../server_module";

export const webhooksModule: ServerModule = { routes: [] };
