import type { LibraryFileInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toContainsPattern,
  type Database,
  type Transaction
} from "../../db/query";
import { buildNameCondition, selectIdsByName } from "../../db/search_repository";
import type { TimeKey } from "../../http/pagination";
import type { LibraryFileRecord, LibraryQuery } from "./library_schemas";

const FILE_SELECT = `
  SELECT file.id, file.business_id, title, notes, project_id, project.name AS project_name, media_id, file.created_at
  FROM library_files file LEFT JOIN projects project ON project.id = project_id`;

export function selectLibraryFile(
  database: Database,
  fileId: string
): Promise<LibraryFileRecord | null> {
  return queryOptionalRow(database, `${FILE_SELECT} WHERE file.id = $1`, [fileId]);
}

/** Each word of the search must be in the file's own text or in its project's name. */
export async function selectLibraryPage(
  database: Database,
  businessId: string,
  { search, projectId }: LibraryQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<LibraryFileRecord[]> {
  const values: unknown[] = [businessId, projectId, afterKey?.[0], afterKey?.[1], rowLimit];
  const wordConditions: string[] = [];
  for (const word of new Set(search.split(/\s+/))) {
    values.push(
      await selectIdsByName(database, "projects", businessId, word),
      toContainsPattern(word)
    );
    const parameters = { ids: `$${values.length - 1}`, pattern: `$${values.length}` } as const;
    const projectCondition = buildNameCondition("file.project_id", "projects", parameters);
    wordConditions.push(`(search_text ILIKE ${parameters.pattern} OR ${projectCondition})`);
  }
  return queryRows(
    database,
    `${FILE_SELECT}
     WHERE file.business_id = $1 AND ($2::uuid IS NULL OR project_id = $2) AND ${wordConditions.join(" AND ")}
       AND ($3::timestamptz IS NULL OR (file.created_at, file.id) < ($3, $4))
     ORDER BY file.created_at DESC, file.id DESC LIMIT $5`,
    values
  );
}

/** Returns false if `file.id` belongs to another business. */
export async function upsertLibraryFile(
  transaction: Transaction,
  businessId: string,
  file: LibraryFileInput & { id: string },
  now: Date
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO library_files (id, business_id, project_id, title, notes, media_id, created_at, search_text)
     VALUES ($1, $2, $3, $4, $5, $6, $7,
       concat_ws(' ', $4::text, $5::text, (SELECT file_name FROM media WHERE id = $6)))
     ON CONFLICT (id) DO UPDATE
     SET project_id = $3, title = $4, notes = $5, media_id = $6, search_text = excluded.search_text
     WHERE library_files.business_id = $2`,
    [file.id, businessId, file.projectId, file.title, file.notes, file.mediaId, now]
  );
  return rowCount === 1;
}

export async function deleteLibraryFile(transaction: Transaction, fileId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM library_files WHERE id = $1", [fileId]);
}
