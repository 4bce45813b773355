import { defineJobHandler } from "../../jobs/job";
import type { ServerModule } from "../server_module";
import { authRoutes } from "./auth_router";
import { deviceRoutes } from "./device_router";
import { deleteExpiredRefreshTokens } from "./session_service";
import { deleteExpiredSignInRecords, sendSignInCode, sendSignInCodeJob } from "./sign_in_service";

export const authModule: ServerModule = {
  routes: [...authRoutes, ...deviceRoutes],
  jobHandlers: [
    defineJobHandler(sendSignInCodeJob, sendSignInCode),
    {
      name: "delete_expired_sign_in_records",
      schedule: "10 * * * *",
      run: deleteExpiredSignInRecords
    },
    {
      name: "delete_expired_refresh_tokens",
      schedule: "20 3 * * *",
      run: deleteExpiredRefreshTokens
    }
  ]
};
