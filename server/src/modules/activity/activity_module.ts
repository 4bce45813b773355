import type { ServerModule } from "../server_module";

export const activityModule: ServerModule = { routes: [] };
