import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from "graphile-worker";
import type { ServerContext } from "../context";
import type { JobHandler } from "./job";

const JOB_CONCURRENCY = 4;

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

export function startJobRunner(
  context: ServerContext,
  handlers: readonly JobHandler[]
): Promise<Runner> {
  const cronItems = handlers.flatMap(({ name, schedule }) =>
    schedule ? { task: name, match: schedule } : []
  );
  return run({
    ...createRunnerOptions(context, handlers),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems)
  });
}
