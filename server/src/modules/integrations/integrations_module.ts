import type { ServerModule } from "../server_module";

export const integrationsModule: ServerModule = { routes: [] };
