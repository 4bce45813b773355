import { uploadRoutes } from "./upload_router";
import type { ServerModule } from "../server_module";

export const uploadsModule: ServerModule = { routes: [...uploadRoutes] };
