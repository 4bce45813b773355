import { defineJobHandler } from "../../jobs/job";
import { documentChangedJob } from "../documents/document_jobs";
import type { ServerModule } from "../server_module";
import { syncOrderPartyJob, tradeChangedEvent } from "./order_events";
import { orderRoutes } from "./order_router";
import { tradeRoutes } from "./trade_router";
import { syncLinkedDocument, syncOrderParty } from "./trade_sync_service";

export const ordersModule: ServerModule = {
  routes: [...orderRoutes, ...tradeRoutes],
  jobHandlers: [
    defineJobHandler(syncOrderPartyJob, syncOrderParty),
    defineJobHandler(documentChangedJob, syncLinkedDocument)
  ],
  serverEvents: [tradeChangedEvent]
};
