import type { ServerModule } from "../server_module";
import { bookingRoutes } from "./booking_router";
import { issueRentInvoices } from "./rent_service";
import { resourceRoutes } from "./resource_router";

export const bookingsModule: ServerModule = {
  routes: [...resourceRoutes, ...bookingRoutes],
  jobHandlers: [{ name: "issue_rent_invoices", schedule: "10 * * * *", run: issueRentInvoices }]
};
