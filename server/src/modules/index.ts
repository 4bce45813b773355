import { createSocketContract } from "../websocket/socket_contract";
import { authModule } from "./auth/auth_module";
import { businessesModule } from "./businesses/businesses_module";
import { catalogModule } from "./catalog/catalog_module";
import { downloadsModule } from "./downloads/downloads_module";
import { posModule } from "./pos/pos_module";
import { importsModule } from "./imports/imports_module";
import { notificationsModule } from "./notifications/notifications_module";
import { activityModule } from "./activity/activity_module";
import { contactsModule } from "./contacts/contacts_module";
import { teamModule } from "./team/team_module";
import { stockControlModule } from "./stock_control/stock_control_module";
import { accountModule } from "./account/account_module";
import { accountsModule } from "./accounts/accounts_module";
import { documentsModule } from "./documents/documents_module";
import { purchasingModule } from "./purchasing/purchasing_module";
import { documentSendingModule } from "./document_sending/document_sending_module";
import { expensesModule } from "./expenses/expenses_module";
import { reportsModule } from "./reports/reports_module";
import type { ServerModule } from "./server_module";
import { uploadsModule } from "./uploads/uploads_module";
import { usersModule } from "./users/users_module";
import { workspaceModule } from "./workspace/workspace_module";
import { socialModule } from "./social/social_module";
import { feedModule } from "./feed/feed_module";
import { chatModule } from "./chat/chat_module";
import { callsModule } from "./calls/calls_module";
import { hrModule } from "./hr/hr_module";
import { payrollModule } from "./payroll/payroll_module";
import { moderationModule } from "./moderation/moderation_module";
import { jobsModule } from "./jobs/jobs_module";
import { crmModule } from "./crm/crm_module";
import { marketplaceModule } from "./marketplace/marketplace_module";
import { ordersModule } from "./orders/orders_module";
import { campaignsModule } from "./campaigns/campaigns_module";
import { webhooksModule } from "./webhooks/webhooks_module";
import { projectsModule } from "./projects/projects_module";
import { agreementsModule } from "./agreements/agreements_module";
import { formsModule } from "./forms/forms_module";
import { websiteModule } from "./website/website_module";
import { calendarModule } from "./calendar/calendar_module";
import { integrationsModule } from "./integrations/integrations_module";
import { sourcingModule } from "./sourcing/sourcing_module";
import { openOrdersModule } from "./open_orders/open_orders_module";
import { billsOfMaterialsModule } from "./bills_of_materials/bills_of_materials_module";
import { bookingsModule } from "./bookings/bookings_module";
import { attendanceRegistersModule } from "./attendance_registers/attendance_registers_module";
import { progressBillingModule } from "./progress_billing/progress_billing_module";
import { deliveryRunsModule } from "./delivery_runs/delivery_runs_module";

const MODULES: ServerModule[] = [
  uploadsModule,
  usersModule,
  authModule,
  businessesModule,
  notificationsModule,
  activityModule,
  contactsModule,
  teamModule,
  catalogModule,
  stockControlModule,
  posModule,
  importsModule,
  accountsModule,
  documentsModule,
  purchasingModule,
  documentSendingModule,
  expensesModule,
  socialModule,
  feedModule,
  chatModule,
  callsModule,
  hrModule,
  payrollModule,
  moderationModule,
  jobsModule,
  crmModule,
  marketplaceModule,
  ordersModule,
  campaignsModule,
  webhooksModule,
  projectsModule,
  agreementsModule,
  formsModule,
  websiteModule,
  calendarModule,
  integrationsModule,
  sourcingModule,
  openOrdersModule,
  billsOfMaterialsModule,
  bookingsModule,
  attendanceRegistersModule,
  progressBillingModule,
  deliveryRunsModule,
  reportsModule,
  workspaceModule,
  accountModule,
  downloadsModule
];

export const ROUTES = MODULES.flatMap(module => module.routes);
export const SOCKET_CONTRACT = createSocketContract(MODULES);
export const JOB_HANDLERS = MODULES.flatMap(module => module.jobHandlers ?? []);
