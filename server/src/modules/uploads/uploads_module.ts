import type { ServerModule } from "../server_module";
import { deleteUnusedMedia } from "./media_service";
import { uploadRoutes } from "./upload_router";

export const uploadsModule: ServerModule = {
  routes: uploadRoutes,
  jobHandlers: [{ name: "delete_unused_media", schedule: "30 * * * *", run: deleteUnusedMedia }]
};
