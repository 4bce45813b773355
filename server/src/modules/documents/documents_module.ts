import { DOCUMENT_SIDES } from "@tradehall/shared";
import type { ServerModule } from "../server_module";
import { createDocumentRoutes } from "./document_router";
import { createPaymentRoutes } from "./payment_router";
import { issueRecurringInvoices } from "./recurrence_service";
import { salesRoutes } from "./sales_router";

export const documentsModule: ServerModule = {
  routes: [
    ...DOCUMENT_SIDES.flatMap(createDocumentRoutes),
    ...DOCUMENT_SIDES.flatMap(createPaymentRoutes),
    ...salesRoutes
  ],
  jobHandlers: [
    { name: "issue_recurring_invoices", schedule: "5 * * * *", run: issueRecurringInvoices }
  ]
};
