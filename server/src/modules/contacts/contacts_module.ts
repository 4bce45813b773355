import type { ServerModule } from "../server_module";

export const contactsModule: ServerModule = { routes: [] };
