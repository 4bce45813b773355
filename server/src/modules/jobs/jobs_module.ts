import type { ServerModule } from "../server_module";

export const jobsModule: ServerModule = { routes: [] };
