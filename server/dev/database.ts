import { randomUUID } from "node:crypto";
import pg from "pg";

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/tradehall_dev";

export function replaceDatabaseName(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function queryMaintenanceDatabase(
  text: string,
  values: string[] = []
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName("postgres"),
    connectionTimeoutMillis: 5000
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const { host } = new URL(DEV_DATABASE_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL.`
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await queryMaintenanceDatabase(
    "SELECT 1 FROM pg_database WHERE datname = $1",
    [getDatabaseName(databaseUrl)]
  );
  return rowCount !== 0;
}

export async function renameDatabase(databaseUrl: string, newDatabaseUrl: string): Promise<void> {
  await queryMaintenanceDatabase(
    `ALTER DATABASE ${quoteDatabaseName(databaseUrl)} RENAME TO ${quoteDatabaseName(newDatabaseUrl)}`
  );
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  if (!(await checkDatabaseExists(DEV_DATABASE_URL)))
    await queryMaintenanceDatabase(`CREATE DATABASE ${quoteDatabaseName(DEV_DATABASE_URL)}`);
}

/** Creates a database with a random name on the dev database's server, and returns its address. */
export async function createTemporaryDatabase(
  templateUrl = replaceDatabaseName("template1")
): Promise<string> {
  const databaseUrl = replaceDatabaseName(`tradehall_test_${randomUUID().replaceAll("-", "")}`);
  await queryMaintenanceDatabase(
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${quoteDatabaseName(templateUrl)}`
  );
  return databaseUrl;
}

export async function dropTemporaryDatabase(databaseUrl: string): Promise<void> {
  await queryMaintenanceDatabase(`DROP DATABASE ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`);
}
