import { saleReviewRoutes } from "./sale_review_router";
import { saleRoutes } from "./sale_router";
import { shiftRoutes } from "./shift_router";
import type { ServerModule } from "../server_module";

export const posModule: ServerModule = {
  routes: [...saleRoutes, ...saleReviewRoutes, ...shiftRoutes]
};
