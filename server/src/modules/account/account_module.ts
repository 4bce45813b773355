import type { ServerModule } from "../server_module";

export const accountModule: ServerModule = { routes: [] };
