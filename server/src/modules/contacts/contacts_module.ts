import type { ServerModule } from "../server_module";
import { contactRoutes } from "./contact_router";

export const contactsModule: ServerModule = { routes: contactRoutes };
