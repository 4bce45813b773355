import type { Redis } from "ioredis";
import type { Pool } from "pg";
import type { Logger } from "pino";
import type { Config } from "./config";
import type { Mailer } from "./mail/mailer";
import type { FileStorage } from "./storage/file_storage";
import type { SocketHub } from "./websocket/socket_hub";

export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

/** The dependencies that an entry point passes to every route and job. */
export interface ServerContext {
  config: Config;
  pool: Pool;
  /** Null when this is the only instance. */
  redis: Redis | null;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  storage: FileStorage;
  socketHub: SocketHub;
}
