import type { ServerModule } from "../server_module";

export const documentSendingModule: ServerModule = { routes: [] };
