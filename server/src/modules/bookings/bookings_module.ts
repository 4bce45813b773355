import type { ServerModule } from "../server_module";

export const bookingsModule: ServerModule = { routes: [] };
