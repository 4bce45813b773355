import type { ServerModule } from "../server_module";
import { contentReportRoutes } from "./content_report_router";

export const moderationModule: ServerModule = { routes: contentReportRoutes };
