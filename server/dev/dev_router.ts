import { randomUUID } from "node:crypto";
import { json, Router } from "express";
import type { ServerContext } from "../src/context";
import { runInTransaction } from "../src/db/transaction";
import { verifyLedger } from "../src/modules/audit/ledger_audit_service";
import { createSession } from "../src/modules/auth/session_service";
import { createStory } from "../src/modules/feed/post_service";
import { findOrCreateUser, getCurrentUser } from "../src/modules/users/user_service";
import { createPastContext } from "./demo/past_context";
import { listDemoLogins } from "./demo/logins";
import type { Mailbox } from "./mailbox";

export function createDevRouter(context: ServerContext, mailbox: Mailbox): Router {
  const router = Router();
  router.get("/logins", (_request, response) => {
    response.json(listDemoLogins());
  });
  // Signs in without a code, since parallel tests that share a demo user would void each other's.
  router.post("/sessions", json(), async (request, response) => {
    const { email, ...device } = request.body;
    const session = await runInTransaction(context.pool, async transaction => {
      const userId = await findOrCreateUser(transaction, email, context.clock.getNow());
      return createSession(transaction, context, userId, device);
    });
    response.json({ ...session, user: await getCurrentUser(context, session.userId) });
  });
  router.get("/mail", (request, response) => {
    response.json(mailbox.listMail(request.query.to?.toString()));
  });
  router.get("/ledger/:businessId", async (request, response) => {
    response.json(await verifyLedger(context.pool, request.params.businessId));
  });
  // Publishes a story in the past, so that a test need not wait for it to expire.
  router.post("/stories", json(), async (request, response) => {
    const { userId, text, ageHours } = request.body;
    const story = { id: randomUUID(), businessId: null, text, mediaIds: [] };
    await createStory(createPastContext(context, ageHours / 24), userId, story);
    response.json(story);
  });
  return router;
}
