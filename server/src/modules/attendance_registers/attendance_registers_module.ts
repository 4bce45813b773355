import type { ServerModule } from "../server_module";

export const attendanceRegistersModule: ServerModule = { routes: [] };
