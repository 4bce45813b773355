import type { ServerModule } from "../server_module";

export const agreementsModule: ServerModule = { routes: [] };
