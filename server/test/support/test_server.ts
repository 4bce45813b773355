// Each test file gets its own database, storage directory, mailbox, clock and server.
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { SOCKET_PATH } from "@tradehall/shared";
import { runOnce } from "graphile-worker";
import supertest from "supertest";
import { inject } from "vitest";
import { createTemporaryDatabase, dropTemporaryDatabase } from "../../dev/database";
import { createDevConfig } from "../../dev/dev_config";
import { createMailbox } from "../../dev/mailbox";
import { createApiServer } from "../../src/api_server";
import { closeServerContext, createServerContext } from "../../src/create_context";
import { createRunnerOptions } from "../../src/jobs/job_runner";
import { JOB_HANDLERS, SOCKET_CONTRACT } from "../../src/modules";
import { attachSocketServer } from "../../src/websocket/socket_server";

const INITIAL_TIME = "2026-06-15T12:00:00.000Z";
let now = new Date(INITIAL_TIME);

export const clock = {
  getNow: () => now,
  setTime: time => (now = new Date(time)),
  advanceMinutes: minutes => (now = new Date(now.getTime() + minutes * 60_000)),
  resetTime() {
    now = new Date(INITIAL_TIME);
  }
};
export const mailbox = createMailbox();

const config = createDevConfig({
  DATABASE_URL: await createTemporaryDatabase(inject("templateUrl")),
  DATABASE_POOL_SIZE: "5",
  STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), "tradehall-storage-")),
  LOG_LEVEL: "error"
});
export const context = { ...createServerContext(config), clock, mailer: mailbox };

const httpServer = createApiServer(context).listen(0, "127.0.0.1");
export const socketServer = attachSocketServer(context, httpServer, SOCKET_CONTRACT);
await once(httpServer, "listening");
export const socketUrl = `ws://127.0.0.1:${httpServer.address().port}${SOCKET_PATH}`;

/** Returns a supertest agent, with the bearer token if one is given. */
export function createClient(accessToken?) {
  const agent = supertest.agent(httpServer);
  return accessToken ? agent.auth(accessToken, { type: "bearer" }) : agent;
}

/** Returns a client of a second server on the same database, with some dependencies replaced. */
export function createClientWith(contextOverrides) {
  return supertest.agent(createApiServer({ ...context, ...contextOverrides }));
}

export function runPendingJobs() {
  return runOnce(createRunnerOptions(context, JOB_HANDLERS));
}

export async function stopTestServer() {
  await socketServer.stop();
  await once(httpServer.close(), "close");
  await closeServerContext(context);
  await dropTemporaryDatabase(config.DATABASE_URL);
  await rm(config.STORAGE_DIRECTORY, { recursive: true });
}
