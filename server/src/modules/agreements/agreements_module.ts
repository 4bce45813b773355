import type { ServerModule } from "../server_module";
import { agreementLinkRoutes } from "./agreement_link_router";
import { agreementEmailHandler } from "./agreement_mail";
import { agreementRoutes } from "./agreement_router";

export const agreementsModule: ServerModule = {
  routes: [...agreementRoutes, ...agreementLinkRoutes],
  jobHandlers: [agreementEmailHandler]
};
