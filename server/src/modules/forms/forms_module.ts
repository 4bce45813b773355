import type { ServerModule } from "../server_module";

export const formsModule: ServerModule = { routes: [] };
