import cors from "cors";
import express from "express";
import { createApiServer } from "../src/api_server";
import type { Config } from "../src/config";
import { createServerContext } from "../src/create_context";
import { migrateDatabase } from "../src/db/migrate";
import { startServer, type RunningServer } from "../src/lifecycle";
import { moveTokenToHeader } from "./browser_socket_token";
import { loadDemoDataOnce } from "./demo";
import { createDevMessageRouter } from "./dev_message_router";
import { createDevRouter } from "./dev_router";
import { createMailbox } from "./mailbox";

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The real server with a mailbox in place of SMTP, demo data, and CORS for the browser preview. */
export async function startDevServer(config: Config): Promise<RunningServer> {
  await migrateDatabase(config.DATABASE_URL);
  const mailbox = createMailbox();
  const context = { ...createServerContext(config), mailer: mailbox };
  await loadDemoDataOnce(context);

  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: "*", maxAge: 600 }));
  app.use("/dev", createDevRouter(context, mailbox), createDevMessageRouter(context));
  app.use(createApiServer(context));
  const server = await startServer(context, app);
  server.httpServer.prependListener("upgrade", moveTokenToHeader);
  return server;
}
