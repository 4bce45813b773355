import type { ServerModule } from "../server_module";

export const campaignsModule: ServerModule = { routes: [] };
