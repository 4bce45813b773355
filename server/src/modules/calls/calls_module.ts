import type { ServerModule } from "../server_module";

export const callsModule: ServerModule = { routes: [] };
