import type { ServerModule } from "../server_module";

export const teamModule: ServerModule = { routes: [] };
