import { businessRoutes } from "../features/business/routes";
import { workspaceRoutes } from "../features/workspace/routes";
import { posRoutes } from "../features/pos/routes";
import { productRoutes } from "../features/products/routes";
import { profileRoutes } from "../features/profile/routes";
import { contactRoutes } from "../features/contacts/routes";
import { importRoutes } from "../features/imports/routes";
import { inventoryRoutes } from "../features/inventory/routes";
import { notificationRoutes } from "../features/notifications/routes";
import { settingsRoutes } from "../features/settings/routes";
import { teamRoutes } from "../features/team/routes";
import { documentRoutes } from "../features/documents/routes";
import { purchaseRoutes } from "../features/purchases/routes";
import { sendingRoutes } from "../features/sending/routes";
import { expenseRoutes } from "../features/expenses/routes";
import { accountRoutes } from "../features/accounts/routes";
import { reportRoutes } from "../features/reports/routes";
import { NotFoundScreen } from "./NotFoundScreen";
import type { RouteDefinition, RouteName } from "./types";
import { socialRoutes } from "../features/social/routes";
import { feedRoutes } from "../features/feed/routes";
import { chatRoutes } from "../features/chat/routes";
import { callsRoutes } from "../features/calls/routes";
import { hrRoutes } from "../features/hr/routes";
import { payrollRoutes } from "../features/payroll/routes";
import { jobsRoutes } from "../features/jobs/routes";
import { crmRoutes } from "../features/crm/routes";
import { marketplaceRoutes } from "../features/marketplace/routes";
import { ordersRoutes } from "../features/orders/routes";
import { campaignsRoutes } from "../features/campaigns/routes";
import { projectsRoutes } from "../features/projects/routes";
import { agreementsRoutes } from "../features/agreements/routes";
import { formsRoutes } from "../features/forms/routes";
import { websiteRoutes } from "../features/website/routes";
import { calendarRoutes } from "../features/calendar/routes";
import { integrationsRoutes } from "../features/integrations/routes";
import { sourcingRoutes } from "../features/sourcing/routes";
import { openOrdersRoutes } from "../features/openOrders/routes";
import { billsOfMaterialsRoutes } from "../features/billsOfMaterials/routes";
import { bookingsRoutes } from "../features/bookings/routes";
import { attendanceRegistersRoutes } from "../features/attendanceRegisters/routes";
import { progressBillingRoutes } from "../features/progressBilling/routes";
import { deliveryRunsRoutes } from "../features/deliveryRuns/routes";

export const ROUTES: { [Name in Exclude<RouteName, "Tabs">]: RouteDefinition<Name> } = {
  ...businessRoutes,
  ...workspaceRoutes,
  ...posRoutes,
  ...productRoutes,
  ...profileRoutes,
  ...contactRoutes,
  ...importRoutes,
  ...inventoryRoutes,
  ...notificationRoutes,
  ...settingsRoutes,
  ...teamRoutes,
  ...documentRoutes,
  ...purchaseRoutes,
  ...sendingRoutes,
  ...expenseRoutes,
  ...accountRoutes,
  ...reportRoutes,
  ...socialRoutes,
  ...feedRoutes,
  ...chatRoutes,
  ...callsRoutes,
  ...hrRoutes,
  ...payrollRoutes,
  ...jobsRoutes,
  ...crmRoutes,
  ...marketplaceRoutes,
  ...ordersRoutes,
  ...campaignsRoutes,
  ...projectsRoutes,
  ...agreementsRoutes,
  ...formsRoutes,
  ...websiteRoutes,
  ...calendarRoutes,
  ...integrationsRoutes,
  ...sourcingRoutes,
  ...openOrdersRoutes,
  ...billsOfMaterialsRoutes,
  ...bookingsRoutes,
  ...attendanceRegistersRoutes,
  ...progressBillingRoutes,
  ...deliveryRunsRoutes,
  NotFound: { path: "*", getComponent: () => NotFoundScreen }
};
