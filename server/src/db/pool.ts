import pg, { type Pool } from "pg";
import type { Logger } from "pino";

const CONNECTION_TIMEOUT_MS = 10_000;
// Compiling a statement takes longer than any request runs it, and the default page cost is that
// of a spinning disk, which makes the planner scan whole tables in place of an index.
const PLANNER_OPTIONS = "-c jit=off -c random_page_cost=1.1";
const { DATE, TIMESTAMPTZ } = pg.types.builtins;

// Rows hold what the API returns: ISO 8601 strings, and calendar dates without a time zone.
const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(TIMESTAMPTZ, text => parseTimestamp(text).toISOString());
types.setTypeParser(DATE, text => text);

export function createPool(connectionString: string, poolSize: number, logger: Logger): Pool {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    options: PLANNER_OPTIONS,
    types
  });
  // An "error" event without a listener ends the process. The pool emits it for idle clients only.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, "database connection failed");
  pool.on("error", logConnectionError);
  pool.on("connect", client => client.on("error", logConnectionError));
  return pool;
}
