import type { ServerModule } from "../server_module";
import { formLinkRoutes } from "./form_link_router";
import { formRoutes } from "./form_router";

export const formsModule: ServerModule = { routes: [...formRoutes, ...formLinkRoutes] };
