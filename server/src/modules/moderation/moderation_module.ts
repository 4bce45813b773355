import type { ServerModule } from "../server_module";

export const moderationModule: ServerModule = { routes: [] };
