import { Router } from "express";
import type { ServerContext } from "../src/context";
import { verifyLedger } from "../src/modules/audit/ledger_audit_service";
import { listDemoLogins } from "./demo/people";
import type { Mailbox } from "./mailbox";

export function createDevRouter(context: ServerContext, mailbox: Mailbox): Router {
  const router = Router();
  router.get("/logins", (_request, response) => {
    response.json(listDemoLogins());
  });
  router.get("/mail", (request, response) => {
    response.json(mailbox.listMail(request.query.to?.toString()));
  });
  router.get("/ledger/:businessId", async (request, response) => {
    response.json(await verifyLedger(context.pool, request.params.businessId));
  });
  return router;
}
