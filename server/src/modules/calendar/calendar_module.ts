import type { ServerModule } from "../server_module";

export const calendarModule: ServerModule = { routes: [] };
