import type { ServerModule } from "../server_module";
import { billRoutes } from "./bill_router";
import { workOrderRoutes } from "./work_order_router";

export const billsOfMaterialsModule: ServerModule = { routes: [...billRoutes, ...workOrderRoutes] };
