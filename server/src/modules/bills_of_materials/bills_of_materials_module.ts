import type { ServerModule } from "../server_module";

export const billsOfMaterialsModule: ServerModule = { routes: [] };
