import { defineJobHandler } from "../../jobs/job";
import type { ServerModule } from "../server_module";
import { importRoutes } from "./import_router";
import { deleteExpiredImports, runImport, runImportJob } from "./import_service";

export const importsModule: ServerModule = {
  routes: importRoutes,
  jobHandlers: [
    defineJobHandler(runImportJob, runImport),
    { name: "delete_expired_imports", schedule: "40 * * * *", run: deleteExpiredImports }
  ]
};
