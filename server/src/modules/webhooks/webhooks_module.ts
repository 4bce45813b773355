import type { ServerModule } from "../server_module";
import { deliveryJobHandlers } from "./delivery_service";

export const webhooksModule: ServerModule = { routes: [], jobHandlers: deliveryJobHandlers };
