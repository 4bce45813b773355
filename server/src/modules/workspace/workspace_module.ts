import { workspaceRoutes } from "./workspace_router";
import type { ServerModule } from "../server_module";

export const workspaceModule: ServerModule = { routes: [...workspaceRoutes] };
