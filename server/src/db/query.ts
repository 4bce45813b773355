import { createHash } from "node:crypto";
import pg, { type Pool, type PoolClient } from "pg";

/** A client inside `runInTransaction`. */
export type Transaction = PoolClient;
export type Database = Pool | Transaction;

interface PreparedStatement {
  name: string;
  text: string;
}
type Statement = string | PreparedStatement;

/**
 * Names a statement, so that each connection parses and plans it once. Use it on hot paths, but
 * not where the best plan depends on the parameter values, as it does for searches and filters.
 */
export function prepareStatement(text: string): PreparedStatement {
  return { name: createHash("sha1").update(text).digest("hex"), text };
}

// Every query converts its column names, and the source has a bounded number of them.
const propertyNamesByColumn = new Map<string, string>();

function toPropertyName(columnName: string): string {
  let propertyName = propertyNamesByColumn.get(columnName);
  if (propertyName === undefined) {
    propertyName = columnName.replace(/_([a-z])/g, (_match, letter: string) =>
      letter.toUpperCase()
    );
    propertyNamesByColumn.set(columnName, propertyName);
  }
  return propertyName;
}

/** Returns the rows with their snake_case columns as camelCase properties. */
export async function queryRows<Row>(
  database: Database,
  statement: Statement,
  values: unknown[] = []
): Promise<Row[]> {
  const query = typeof statement === "string" ? { text: statement } : statement;
  const result = await database.query({ ...query, values, rowMode: "array" });
  const propertyNames = result.fields.map(field => toPropertyName(field.name));
  return result.rows.map(cells => {
    const row: Record<string, unknown> = {};
    propertyNames.forEach((name, index) => (row[name] = cells[index]));
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  database: Database,
  statement: Statement,
  values: unknown[] = []
): Promise<Row | null> {
  const [row] = await queryRows<Row>(database, statement, values);
  return row ?? null;
}

export async function queryRow<Row>(
  database: Database,
  statement: Statement,
  values: unknown[] = []
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, statement, values);
  if (!row) throw new Error(`expected one row, got none from ${JSON.stringify(statement)}`);
  return row;
}

/** Returns the number of affected rows. */
export async function executeStatement(
  database: Database,
  statement: Statement,
  values: unknown[] = []
): Promise<number> {
  const query = typeof statement === "string" ? { text: statement } : statement;
  const result = await database.query({ ...query, values });
  return result.rowCount ?? 0;
}

/** Transposes rows into one array for each key, as the arguments of `unnest`. */
export function toColumns<Row>(rows: readonly Row[], keys: (keyof Row)[]): unknown[][] {
  return keys.map(key => rows.map(row => row[key]));
}

/** Returns a LIKE pattern that matches `text` literally, anywhere in a value. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, "\\$&")}%`;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
