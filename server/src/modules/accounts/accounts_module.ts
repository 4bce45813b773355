import type { ServerModule } from "../server_module";

export const accountsModule: ServerModule = { routes: [] };
