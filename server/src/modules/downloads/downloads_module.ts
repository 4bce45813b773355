import { downloadRoutes } from "./download_router";
import type { ServerModule } from "../server_module";

export const downloadsModule: ServerModule = { routes: [...downloadRoutes] };
