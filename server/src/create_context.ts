import { pino } from "pino";
import type { Config } from "./config";
import { systemClock, type ServerContext } from "./context";
import { createPool } from "./db/pool";
import { createSmtpMailer } from "./mail/smtp_mailer";
import { createDiskStorage } from "./storage/disk_storage";
import { createLocalSocketHub } from "./websocket/socket_hub";

export function createServerContext(config: Config): ServerContext {
  const logger = pino({ level: config.LOG_LEVEL });
  return {
    config,
    logger,
    clock: systemClock,
    pool: createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    storage: createDiskStorage(config.STORAGE_DIRECTORY),
    socketHub: createLocalSocketHub()
  };
}
