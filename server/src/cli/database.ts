import type { Pool } from "pg";
import { pino } from "pino";
import { configSchema } from "../config";
import { createPool } from "../db/pool";

export function getDatabaseUrl(): string {
  const result = configSchema.shape.DATABASE_URL.safeParse(process.env.DATABASE_URL);
  if (!result.success) throw new Error("DATABASE_URL must be a postgres:// address");
  return result.data;
}

export async function runWithPool<Result>(
  operation: (pool: Pool) => Promise<Result>
): Promise<Result> {
  const pool = createPool(getDatabaseUrl(), 1, pino());
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}
