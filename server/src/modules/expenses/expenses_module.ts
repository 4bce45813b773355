import type { ServerModule } from "../server_module";

export const expensesModule: ServerModule = { routes: [] };
