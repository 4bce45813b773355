import type { ServerModule } from "../server_module";

export const documentsModule: ServerModule = { routes: [] };
