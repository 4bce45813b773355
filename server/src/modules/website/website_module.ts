import type { ServerModule } from "../server_module";

export const websiteModule: ServerModule = { routes: [] };
