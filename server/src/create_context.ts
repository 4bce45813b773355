import { pino } from "pino";
import type { Config } from "./config";
import { systemClock, type ServerContext } from "./context";
import { createPool } from "./db/pool";
import { createSmtpMailer } from "./mail/smtp_mailer";
import { createRedisClient } from "./redis/redis_client";
import { createDiskStorage } from "./storage/disk_storage";
import type { FileStorage } from "./storage/file_storage";
import { createS3Storage } from "./storage/s3_storage";
import { createRedisSocketHub } from "./websocket/redis_socket_hub";
import { createLocalSocketHub } from "./websocket/socket_hub";

function createStorage(config: Config): FileStorage {
  if (!config.S3_BUCKET_URL) return createDiskStorage(config.STORAGE_DIRECTORY);
  return createS3Storage({
    bucketUrl: config.S3_BUCKET_URL,
    region: config.S3_REGION,
    accessKey: config.S3_ACCESS_KEY,
    secretKey: config.S3_SECRET_KEY
  });
}

export function createServerContext(config: Config): ServerContext {
  const logger = pino({ level: config.LOG_LEVEL });
  const redis = config.REDIS_URL ? createRedisClient(config.REDIS_URL, logger) : null;
  return {
    config,
    logger,
    redis,
    clock: systemClock,
    pool: createPool(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    storage: createStorage(config),
    socketHub: redis
      ? createRedisSocketHub(redis, createRedisClient(config.REDIS_URL, logger))
      : createLocalSocketHub()
  };
}

export async function closeServerContext(context: ServerContext): Promise<void> {
  context.socketHub.stop();
  context.redis?.disconnect();
  await context.pool.end();
}
