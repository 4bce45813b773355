import { DOCUMENT_SIDES } from "@tradehall/shared";
import type { ServerModule } from "../server_module";
import { sendDocumentEmailHandler } from "./email_job";
import { publicRoutes } from "./public_router";
import { createSendingRoutes, saleInvoiceRoute } from "./sending_router";
import { shelfLabelRoute } from "./shelf_label_router";

export const documentSendingModule: ServerModule = {
  routes: [
    ...DOCUMENT_SIDES.flatMap(createSendingRoutes),
    saleInvoiceRoute,
    shelfLabelRoute,
    ...publicRoutes
  ],
  jobHandlers: [sendDocumentEmailHandler]
};
