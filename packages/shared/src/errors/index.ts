import { ACCOUNT_ERRORS } from "./account";
import { BUSINESS_ERRORS } from "./business";
import { COMMON_ERRORS } from "./common";
import { CONTACT_ERRORS } from "./contact";
import { DOCUMENT_ERRORS } from "./document";
import { FINANCE_ERRORS } from "./finance";
import { PURCHASE_ERRORS } from "./purchase";
import { IMPORT_ERRORS } from "./import";
import { INVENTORY_ERRORS } from "./inventory";
import { MEDIA_ERRORS } from "./media";
import { POS_ERRORS } from "./pos";
import { PRODUCT_ERRORS } from "./product";
import { SOCIAL_ERRORS } from "./social";
import { CHAT_ERRORS } from "./chat";
import { CALLS_ERRORS } from "./calls";
import { HR_ERRORS } from "./hr";
import { JOBS_ERRORS } from "./jobs";
import { CRM_ERRORS } from "./crm";
import { MARKETPLACE_ERRORS } from "./marketplace";
import { PROJECTS_ERRORS } from "./projects";
import { FORMS_ERRORS } from "./forms";
import { CALENDAR_ERRORS } from "./calendar";
import { INTEGRATIONS_ERRORS } from "./integrations";
import { SOURCING_ERRORS } from "./sourcing";
import { AGREEMENT_ERRORS } from "./agreements";
import { OPEN_ORDERS_ERRORS } from "./open_orders";
import { BILLS_OF_MATERIALS_ERRORS } from "./bills_of_materials";
import { BOOKINGS_ERRORS } from "./bookings";
import { ATTENDANCE_REGISTERS_ERRORS } from "./attendance_registers";
import { PROGRESS_BILLING_ERRORS } from "./progress_billing";
import { DELIVERY_RUNS_ERRORS } from "./delivery_runs";

/** Every error code of the API, with its HTTP status. The app translates each code. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  ...ACCOUNT_ERRORS,
  ...BUSINESS_ERRORS,
  ...COMMON_ERRORS,
  ...CONTACT_ERRORS,
  ...DOCUMENT_ERRORS,
  ...FINANCE_ERRORS,
  ...PURCHASE_ERRORS,
  ...IMPORT_ERRORS,
  ...INVENTORY_ERRORS,
  ...SOCIAL_ERRORS,
  ...CHAT_ERRORS,
  ...CALLS_ERRORS,
  ...HR_ERRORS,
  ...JOBS_ERRORS,
  ...CRM_ERRORS,
  ...MARKETPLACE_ERRORS,
  ...PROJECTS_ERRORS,
  ...FORMS_ERRORS,
  ...CALENDAR_ERRORS,
  ...INTEGRATIONS_ERRORS,
  ...SOURCING_ERRORS,
  ...AGREEMENT_ERRORS,
  ...OPEN_ORDERS_ERRORS,
  ...BILLS_OF_MATERIALS_ERRORS,
  ...BOOKINGS_ERRORS,
  ...ATTENDANCE_REGISTERS_ERRORS,
  ...PROGRESS_BILLING_ERRORS,
  ...DELIVERY_RUNS_ERRORS,
  ...MEDIA_ERRORS,
  ...POS_ERRORS,
  ...PRODUCT_ERRORS
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;
