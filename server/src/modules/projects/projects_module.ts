import type { ServerModule } from "../server_module";

export const projectsModule: ServerModule = { routes: [] };
