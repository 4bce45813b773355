import type { ServerModule } from "../server_module";

export const socialModule: ServerModule = { routes: [] };
