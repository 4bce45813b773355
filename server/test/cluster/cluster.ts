import { Redis } from "ioredis";
import { afterAll, beforeEach, inject } from "vitest";
import { findFreePort, startChildProcess } from "../../dev/child_process";
import { startInstance } from "../support/instances";
import { startSmtpServer } from "../support/smtp";
import { clock, context } from "../support/test_server";

function startRedis(port) {
  return startChildProcess(
    ["redis-server", "--bind", "127.0.0.1", "--port", String(port), "--save", ""],
    async () => {
      const client = new Redis(port, "127.0.0.1", { retryStrategy: () => null });
      client.on("error", () => undefined);
      return (await client.ping().finally(() => client.disconnect())) === "PONG";
    }
  );
}

/** Starts Redis, an SMTP server and two production instances on this test file's database. */
export async function startCluster(configOverrides = {}) {
  const redisPort = await findFreePort();
  let redis = await startRedis(redisPort);
  const smtpServer = await startSmtpServer();
  const config = {
    ...context.config,
    ...inject("s3Settings"),
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    SMTP_URL: smtpServer.url,
    ...configOverrides
  };
  const [first, second] = await Promise.all([startInstance(config), startInstance(config)]);

  beforeEach(() => void clock.setTime(Date.now()));
  afterAll(async () => {
    await Promise.all([first.stop(), second.stop()]);
    await Promise.all([redis.stop(), smtpServer.stop()]);
  });

  return {
    first,
    second,
    deliveries: smtpServer.deliveries,
    async runWithoutRedis(operation) {
      await redis.stop("SIGKILL");
      try {
        return await operation();
      } finally {
        redis = await startRedis(redisPort);
      }
    }
  };
}
