import { Redis } from "ioredis";
import type { Logger } from "pino";

const RECONNECT_DELAY_MS = 100;
const COMMAND_TIMEOUT_MS = 500;
const SOCKET_TIMEOUT_MS = 5000;

/** Redis holds nothing durable, so a command fails quickly instead of waiting for it to return. */
export function createRedisClient(url: string, logger: Logger): Redis {
  const client = new Redis(url, {
    retryStrategy: () => RECONNECT_DELAY_MS,
    maxRetriesPerRequest: 0,
    commandTimeout: COMMAND_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
    autoResubscribe: false
  });
  // Every failed reconnection emits an error. Only the first of an outage is logged.
  let isOutageLogged = false;
  client.on("ready", () => (isOutageLogged = false));
  client.on("error", error => {
    if (!isOutageLogged) logger.warn({ err: error }, "Redis connection failed");
    isOutageLogged = true;
  });
  return client;
}
