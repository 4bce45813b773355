import type { ImportKind } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  type Database,
  type Transaction
} from "../../db/query";
import type { ImportCounts, ImportSettings, ImportStatus } from "./import_schemas";
import type { SourceTable } from "./source_table";

/** An import belongs to the member who uploaded it. */
export interface ImportKey {
  importId: string;
  businessId: string;
  userId: string;
}

export interface ImportRecord extends Pick<ImportStatus, "status"> {
  kind: ImportKind;
  sourceTable: SourceTable;
  settings: ImportSettings | null;
}

function toKeyValues({ importId, businessId, userId }: ImportKey): string[] {
  return [importId, businessId, userId];
}

/** Replaces the member's earlier uploads that were never started. */
export async function insertImport(
  database: Database,
  key: ImportKey,
  kind: ImportKind,
  table: SourceTable,
  createdAt: Date
): Promise<void> {
  await executeStatement(
    database,
    `WITH abandoned AS (DELETE FROM imports WHERE business_id = $2 AND user_id = $3 AND kind = $4 AND status = 'uploaded')
     INSERT INTO imports (id, business_id, user_id, kind, source_table, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [...toKeyValues(key), kind, JSON.stringify(table), createdAt]
  );
}

export function selectImport(database: Database, key: ImportKey): Promise<ImportRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT kind, source_table, settings, status FROM imports
     WHERE id = $1 AND business_id = $2 AND user_id = $3`,
    toKeyValues(key)
  );
}

export function selectImportStatus(
  database: Database,
  key: ImportKey
): Promise<(ImportStatus & { kind: ImportKind }) | null> {
  return queryOptionalRow(
    database,
    `SELECT kind, status, progress, counts FROM imports
     WHERE id = $1 AND business_id = $2 AND user_id = $3`,
    toKeyValues(key)
  );
}

/** Returns false if the import is running or done. */
export async function markImportRunning(
  transaction: Transaction,
  importId: string,
  settings: ImportSettings
): Promise<boolean> {
  const updatedCount = await executeStatement(
    transaction,
    `UPDATE imports SET status = 'running', progress = 0, settings = $2
     WHERE id = $1 AND status IN ('uploaded', 'failed')`,
    [importId, settings]
  );
  return updatedCount === 1;
}

export async function updateImportProgress(
  database: Database,
  importId: string,
  progress: number
): Promise<void> {
  await executeStatement(database, "UPDATE imports SET progress = $2 WHERE id = $1", [
    importId,
    progress
  ]);
}

export async function markImportDone(
  transaction: Transaction,
  importId: string,
  counts: ImportCounts
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE imports SET status = 'done', progress = 1, counts = $2 WHERE id = $1",
    [importId, counts]
  );
}

export async function markImportFailed(database: Database, importId: string): Promise<void> {
  await executeStatement(
    database,
    "UPDATE imports SET status = 'failed' WHERE id = $1 AND status = 'running'",
    [importId]
  );
}

export async function deleteImportsBefore(database: Database, cutoff: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM imports WHERE created_at < $1", [cutoff]);
}
