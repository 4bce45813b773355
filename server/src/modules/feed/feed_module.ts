import type { ServerModule } from "../server_module";

export const feedModule: ServerModule = { routes: [] };
