import { Logger, runMigrations } from "graphile-worker";
import { runner } from "node-pg-migrate";

/** Applies the pending files of migrations/, then the job queue's own. Returns the files' names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: "migrations",
    direction: "up",
    migrationsTable: "schema_migrations",
    advisoryLockMode: "wait",
    log: () => undefined
  });
  await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => undefined) });
  return migrations.map(migration => migration.name);
}
