import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import {
  Logger,
  parseCronItems,
  run,
  type RunnerOptions,
  type WorkerEvents
} from "graphile-worker";
import type { ServerContext } from "../context";
import type { JobHandler } from "./job";
import { releaseSilentRunners, upsertRunnerHeartbeat } from "./job_runner_repository";

const JOB_CONCURRENCY = 4;
const HEARTBEAT_INTERVAL_MS = 10_000;
const RUNNER_TIMEOUT_SECONDS = 60;
const RESTART_DELAY_MS = 2000;

export interface JobRunner {
  /** Finishes the jobs in progress. */
  stop(): Promise<void>;
}

export function createRunnerOptions(
  context: ServerContext,
  handlers: readonly JobHandler[]
): RunnerOptions {
  return {
    // The runner keeps its own pool, so that jobs waiting for work hold no request connection.
    connectionString: context.config.DATABASE_URL,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(scope => (level, message) => {
      context.logger[level === "warning" ? "warn" : level](scope, message);
    }),
    taskList: Object.fromEntries(
      handlers.map(handler => [handler.name, (payload: unknown) => handler.run(context, payload)])
    )
  };
}

/**
 * graphile-worker keeps a killed process's jobs locked for four hours. Each runner therefore sends
 * heartbeats, and releases the jobs of any runner that has stopped sending them.
 */
async function startRunnerWithHeartbeat(
  context: ServerContext,
  handlers: readonly JobHandler[]
): Promise<JobRunner & { finished: Promise<void> }> {
  const { pool, logger } = context;
  let heartbeatTimer: NodeJS.Timeout | undefined;
  let lastHeartbeat = Promise.resolve();

  function sendHeartbeat(runnerId: string): void {
    lastHeartbeat = upsertRunnerHeartbeat(pool, runnerId)
      .then(() => releaseSilentRunners(pool, RUNNER_TIMEOUT_SECONDS))
      .catch(error => logger.warn({ err: error }, "job runner heartbeat failed"));
  }

  const events: WorkerEvents = new EventEmitter();
  events.once("pool:create", ({ workerPool }) => {
    sendHeartbeat(workerPool.id);
    heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS, workerPool.id);
  });
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? { task: name, match: schedule } : []
  );
  const runner = await run({
    ...createRunnerOptions(context, handlers),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
    events,
    // Without batching, a failure to record a result is an unhandled rejection that ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } }
  });
  const finished = runner.promise
    .catch(error => logger.error({ err: error }, "job runner failed"))
    .then(() => {
      clearInterval(heartbeatTimer);
      return lastHeartbeat;
    });
  return {
    finished,
    async stop() {
      // It rejects if the runner has already stopped by itself.
      await runner.stop().catch(() => undefined);
      await finished;
    }
  };
}

/** graphile-worker stops for good when it cannot record a job's result, so this restarts it. */
export async function startJobRunner(
  context: ServerContext,
  handlers: readonly JobHandler[]
): Promise<JobRunner> {
  let runner = await startRunnerWithHeartbeat(context, handlers);
  let isStopping = false;

  async function restartUntilStopped(): Promise<void> {
    await runner.finished;
    while (!isStopping) {
      await sleep(RESTART_DELAY_MS);
      try {
        runner = await startRunnerWithHeartbeat(context, handlers);
        await (isStopping ? runner.stop() : runner.finished);
      } catch (error) {
        context.logger.error({ err: error }, "job runner did not restart");
      }
    }
  }

  const supervision = restartUntilStopped();
  return {
    async stop() {
      isStopping = true;
      await runner.stop();
      await supervision;
    }
  };
}
