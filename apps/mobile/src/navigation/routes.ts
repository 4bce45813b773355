import { businessRoutes } from "../features/business/routes";
import { posRoutes } from "../features/pos/routes";
import { productRoutes } from "../features/products/routes";
import { profileRoutes } from "../features/profile/routes";
import { NotFoundScreen } from "./NotFoundScreen";
import type { RouteDefinition, RouteName } from "./types";

export const ROUTES: { [Name in Exclude<RouteName, "Tabs">]: RouteDefinition<Name> } = {
  ...businessRoutes,
  ...posRoutes,
  ...productRoutes,
  ...profileRoutes,
  NotFound: { path: "*", component: NotFoundScreen }
};
