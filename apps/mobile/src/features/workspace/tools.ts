import type { Tool } from "../business/workspaceEntries";
import { DOCUMENT_TOOLS } from "../documents/workspaceEntries";
import { PURCHASE_TOOLS } from "../purchases/workspaceEntries";
import { FINANCE_TOOLS } from "../expenses/workspaceEntries";
import { POS_TOOLS } from "../pos/workspaceEntries";
import { PRODUCT_TOOLS } from "../products/workspaceEntries";
import { TEAM_TOOLS } from "../team/workspaceEntries";
import { HR_TOOLS } from "../hr/workspaceEntries";
import { JOBS_TOOLS } from "../jobs/workspaceEntries";
import { CRM_TOOLS } from "../crm/workspaceEntries";
import { MARKETPLACE_TOOLS } from "../marketplace/workspaceEntries";
import { PROJECTS_TOOLS } from "../projects/workspaceEntries";
import { FORMS_TOOLS } from "../forms/workspaceEntries";
import { CALENDAR_TOOLS } from "../calendar/workspaceEntries";
import { INTEGRATIONS_TOOLS } from "../integrations/workspaceEntries";
import { SOURCING_TOOLS } from "../sourcing/workspaceEntries";
import { WEBSITE_TOOLS } from "../website/workspaceEntries";
import { AGREEMENT_TOOLS } from "../agreements/workspaceEntries";
import { BILLS_OF_MATERIALS_TOOLS } from "../billsOfMaterials/workspaceEntries";
import { PROGRESS_BILLING_TOOLS } from "../progressBilling/workspaceEntries";
import { OPEN_ORDERS_TOOLS } from "../openOrders/workspaceEntries";
import { BOOKINGS_TOOLS } from "../bookings/workspaceEntries";
import { ATTENDANCE_REGISTERS_TOOLS } from "../attendanceRegisters/workspaceEntries";
import { DELIVERY_RUNS_TOOLS } from "../deliveryRuns/workspaceEntries";

export const TOOLS: Tool[] = [
  ...OPEN_ORDERS_TOOLS,
  ...ATTENDANCE_REGISTERS_TOOLS,
  ...BOOKINGS_TOOLS,
  ...BILLS_OF_MATERIALS_TOOLS,
  ...DELIVERY_RUNS_TOOLS,
  ...PROGRESS_BILLING_TOOLS,
  ...POS_TOOLS,
  ...DOCUMENT_TOOLS,
  ...PRODUCT_TOOLS,
  ...PURCHASE_TOOLS,
  ...FINANCE_TOOLS,
  ...MARKETPLACE_TOOLS,
  ...SOURCING_TOOLS,
  ...CRM_TOOLS,
  ...FORMS_TOOLS,
  ...WEBSITE_TOOLS,
  ...PROJECTS_TOOLS,
  ...AGREEMENT_TOOLS,
  ...CALENDAR_TOOLS,
  ...HR_TOOLS,
  ...JOBS_TOOLS,
  ...INTEGRATIONS_TOOLS,
  ...TEAM_TOOLS
];
