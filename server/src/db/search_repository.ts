// A search such as `title ILIKE … OR contact.name ILIKE …` spans a join, so no index can serve it.
// Instead, a few matching names are listed by id, and many are looked up row by row, which soon
// fills a page.
import { queryRows, toContainsPattern, type Database } from "./query";

const MAX_LISTED_ID_COUNT = 100;

type NamedTable = "contacts" | "projects" | "bookable_resources";

/** Returns the ids of the rows whose name contains `search`, or null if there are many. */
export async function selectIdsByName(
  database: Database,
  table: NamedTable,
  businessId: string,
  search: string
): Promise<string[] | null> {
  if (!search) return null;
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM ${table} WHERE business_id = $1 AND name ILIKE $2 LIMIT $3`,
    [businessId, toContainsPattern(search), MAX_LISTED_ID_COUNT + 1]
  );
  return rows.length > MAX_LISTED_ID_COUNT ? null : rows.map(row => row.id);
}

/**
 * Returns the SQL condition that `column` refers to a row of `table` with a matching name. `ids`
 * and `pattern` name the parameters that hold the results of `selectIdsByName` and `toContainsPattern`.
 */
export function buildNameCondition(
  column: string,
  table: NamedTable,
  { ids, pattern }: { ids: `$${number}`; pattern: `$${number}` }
): string {
  return `(${column} = ANY(${ids}::uuid[])
    OR ${ids} IS NULL AND (SELECT name FROM ${table} WHERE id = ${column}) ILIKE ${pattern})`;
}
