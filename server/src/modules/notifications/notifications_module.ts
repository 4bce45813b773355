import type { ServerModule } from "../server_module";

export const notificationsModule: ServerModule = { routes: [] };
