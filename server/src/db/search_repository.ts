import { queryRows, toContainsPattern, type Database } from "./query";

const MAX_LISTED_ID_COUNT = 100;

/** A column that refers to one of a business's named rows, such as a document's contact. */
interface NamedReference {
  column: string;
  table: "contacts" | "projects" | "bookable_resources";
  businessId: string;
}

/**
 * Returns an SQL condition: the name that `column` refers to contains `search`. `patternParameter`,
 * such as `$3`, must hold `toContainsPattern(search)` in the statement that uses the condition.
 *
 * A join would keep the planner from using an index for `title ILIKE … OR name ILIKE …`. So a few
 * matches are listed by id, and many are looked up row by row, which soon fills a page.
 */
export async function buildNameCondition(
  database: Database,
  { column, table, businessId }: NamedReference,
  search: string,
  patternParameter: string
): Promise<string> {
  if (!search) return "true";
  const matches = await queryRows<{ id: string }>(
    database,
    `SELECT id FROM ${table} WHERE business_id = $1 AND name ILIKE $2 LIMIT $3`,
    [businessId, toContainsPattern(search), MAX_LISTED_ID_COUNT + 1]
  );
  if (matches.length === 0) return "false";
  if (matches.length > MAX_LISTED_ID_COUNT)
    return `(SELECT name FROM ${table} WHERE id = ${column}) ILIKE ${patternParameter}`;
  return `${column} = ANY('{${matches.map(match => match.id).join()}}'::uuid[])`;
}
