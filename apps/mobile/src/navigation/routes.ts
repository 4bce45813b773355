import { businessRoutes } from "../features/business/routes";
import { posRoutes } from "../features/pos/routes";
import { productRoutes } from "../features/products/routes";
import { profileRoutes } from "../features/profile/routes";
import { contactRoutes } from "../features/contacts/routes";
import { importRoutes } from "../features/imports/routes";
import { inventoryRoutes } from "../features/inventory/routes";
import { notificationRoutes } from "../features/notifications/routes";
import { settingsRoutes } from "../features/settings/routes";
import { teamRoutes } from "../features/team/routes";
import { NotFoundScreen } from "./NotFoundScreen";
import type { RouteDefinition, RouteName } from "./types";

export const ROUTES: { [Name in Exclude<RouteName, "Tabs">]: RouteDefinition<Name> } = {
  ...businessRoutes,
  ...posRoutes,
  ...productRoutes,
  ...profileRoutes,
  ...contactRoutes,
  ...importRoutes,
  ...inventoryRoutes,
  ...notificationRoutes,
  ...settingsRoutes,
  ...teamRoutes,
  NotFound: { path: "*", component: NotFoundScreen }
};
