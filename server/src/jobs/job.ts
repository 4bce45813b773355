import type { z } from "zod";
import type { ServerContext } from "../context";
import { executeStatement, type Transaction } from "../db/query";

/** A job's name and payload. The module that adds a job declares it; a later one may handle it. */
export interface JobType<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Defaults to graphile-worker's 25 attempts, with exponential backoff. */
  maxAttempts?: number;
  /** Of the jobs that are due, those with the lowest number run first. The default is 0. */
  priority?: number;
}

export interface JobHandler {
  name: string;
  /** A crontab expression, in UTC. */
  schedule?: string;
  run(context: ServerContext, payload: unknown): Promise<void>;
}

/** A job runs at least once, so `run` must be safe to repeat. */
export function defineJobHandler<Payload>(
  type: JobType<Payload>,
  run: (context: ServerContext, payload: Payload) => Promise<void>
): JobHandler {
  return {
    name: type.name,
    run: (context, payload) => run(context, type.payloadSchema.parse(payload))
  };
}

/** The job becomes visible to the runner only if `transaction` commits. */
export async function addJob<Payload>(
  transaction: Transaction,
  type: JobType<Payload>,
  payload: Payload,
  options: { runAt?: Date; /** Replaces a pending job with the same key. */ jobKey?: string } = {}
): Promise<void> {
  await executeStatement(
    transaction,
    "SELECT 1 FROM graphile_worker.add_job($1, $2, run_at => $3, max_attempts => $4, job_key => $5, priority => $6)",
    [
      type.name,
      JSON.stringify(payload),
      options.runAt,
      type.maxAttempts,
      options.jobKey,
      type.priority
    ]
  );
}
