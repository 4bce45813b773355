import { userRoutes } from "./user_router";
import type { ServerModule } from "../server_module";

export const usersModule: ServerModule = { routes: [...userRoutes] };
