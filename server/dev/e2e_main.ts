// Serves the API from a temporary database on PORT, and the exported preview on PORT + 1.
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import express from "express";
import { stopOnSignal } from "../src/lifecycle";
import { createTemporaryDatabase, dropTemporaryDatabase } from "./database";
import { createDevConfig } from "./dev_config";
import { startDevServer } from "./dev_server";

const PREVIEW_DIRECTORY = path.resolve("../apps/mobile/dist/preview");

const config = createDevConfig({
  PORT: process.env.PORT,
  WEBHOOK_ALLOWED_ADDRESSES: "127.0.0.1",
  DATABASE_URL: await createTemporaryDatabase(),
  STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), "tradehall-storage-"))
});
const apiServer = await startDevServer(config);
const previewServer = express()
  .use(express.static(PREVIEW_DIRECTORY))
  .use((_request, response) => response.sendFile("index.html", { root: PREVIEW_DIRECTORY }))
  .listen(config.PORT + 1, config.HOST);

stopOnSignal({
  async stop() {
    await Promise.all([apiServer.stop(), once(previewServer.close(), "close")]);
    await dropTemporaryDatabase(config.DATABASE_URL);
    await rm(config.STORAGE_DIRECTORY, { recursive: true });
  }
});
