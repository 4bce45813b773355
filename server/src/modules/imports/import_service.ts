import { randomUUID } from "node:crypto";
import type { ImportKind } from "@tradehall/shared";
import { subHours } from "date-fns";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import { addJob, type JobType } from "../../jobs/job";
import { assertPermission, getActiveMember } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { contactImporter } from "./contact_importer";
import { matchHeaders } from "./header_matching";
import {
  deleteImportsBefore,
  insertImport,
  markImportDone,
  markImportFailed,
  markImportRunning,
  selectImport,
  selectImportStatus,
  updateImportProgress,
  type ImportKey
} from "./import_repository";
import type {
  ImportCounts,
  ImportPreview,
  ImportSettings,
  ImportStatus,
  PreviewRow,
  UploadedImport
} from "./import_schemas";
import type { Importer } from "./importer";
import { productImporter } from "./product_importer";
import { readSourceTable } from "./table_reader";

const IMPORTERS: Record<ImportKind, Importer> = {
  products: productImporter,
  contacts: contactImporter
};
const MAX_PREVIEW_ROWS_PER_ACTION = 500;
const IMPORT_LIFETIME_HOURS = 24;

export const runImportJob: JobType<ImportKey> = {
  name: "run_import",
  payloadSchema: z.object({ importId: z.uuid(), businessId: z.uuid(), userId: z.uuid() })
};

function toImportKey(member: Member, importId: string): ImportKey {
  return { importId, businessId: member.business.id, userId: member.userId };
}

function summarizeRows(rows: PreviewRow[]): ImportPreview {
  const counts: ImportCounts = { create: 0, update: 0, unchanged: 0, skip: 0 };
  return { counts, rows: rows.filter(row => ++counts[row.action] <= MAX_PREVIEW_ROWS_PER_ACTION) };
}

export function assertImportPermission(member: Member, kind: ImportKind): void {
  assertPermission(member, IMPORTERS[kind].permission);
}

export async function uploadImport(
  context: ServerContext,
  member: Member,
  kind: ImportKind,
  filePath: string
): Promise<UploadedImport> {
  const table = await readSourceTable(kind, filePath);
  const id = randomUUID();
  await insertImport(context.pool, toImportKey(member, id), kind, table, context.clock.getNow());
  const columns = table.headers.map((header, index) => {
    const example = table.rows.find(row => (row.cells[index] ?? "") !== "")?.cells[index] ?? "";
    return { header, example: String(example).slice(0, 80) };
  });
  // An empty column is passed over, so that a filled one with a lesser header is matched instead.
  return {
    id,
    rowCount: table.rows.length,
    columns,
    mapping: matchHeaders(kind, table.headers, index => columns[index]?.example !== "")
  };
}

export async function previewImport(
  context: ServerContext,
  member: Member,
  importId: string,
  settings: ImportSettings
): Promise<ImportPreview> {
  const { kind, sourceTable } = requireRecord(
    await selectImport(context.pool, toImportKey(member, importId)),
    `importId ${importId}`
  );
  assertImportPermission(member, kind);
  const plan = await IMPORTERS[kind].createPlan(context.pool, {
    importId,
    member,
    table: sourceTable,
    settings
  });
  return summarizeRows(plan.rows);
}

export async function getImportStatus(
  context: ServerContext,
  member: Member,
  importId: string
): Promise<ImportStatus> {
  const status = requireRecord(
    await selectImportStatus(context.pool, toImportKey(member, importId)),
    `importId ${importId}`
  );
  assertImportPermission(member, status.kind);
  return status;
}

/** Starting an import that is running or done changes nothing, which makes a retry safe. */
export async function startImport(
  context: ServerContext,
  member: Member,
  importId: string,
  settings: ImportSettings
): Promise<ImportStatus> {
  await getImportStatus(context, member, importId);
  await runInTransaction(context.pool, async transaction => {
    if (await markImportRunning(transaction, importId, settings))
      await addJob(transaction, runImportJob, toImportKey(member, importId));
  });
  return getImportStatus(context, member, importId);
}

async function applyImport(
  transaction: Transaction,
  context: ServerContext,
  key: ImportKey
): Promise<void> {
  const { importId, businessId, userId } = key;
  // Imports into one business run in turn, so that each sees the records of the one before.
  await acquireTransactionLock(transaction, `import:${businessId}`);
  const record = await selectImport(transaction, key);
  if (record?.status !== "running" || !record.settings) return;

  const member = await getActiveMember(transaction, businessId, userId);
  const plan = await IMPORTERS[record.kind].createPlan(transaction, {
    importId,
    member,
    table: record.sourceTable,
    settings: record.settings
  });
  // Progress is written outside the transaction, so that it is visible before the commit.
  await plan.apply(transaction, context.clock.getNow(), fraction =>
    updateImportProgress(context.pool, importId, fraction)
  );
  await markImportDone(transaction, importId, summarizeRows(plan.rows).counts);
}

/** Writes every planned row in one transaction, or none. */
export async function runImport(context: ServerContext, key: ImportKey): Promise<void> {
  try {
    await runInTransaction(context.pool, transaction => applyImport(transaction, context, key));
  } catch (error) {
    context.logger.error({ err: error, ...key }, "import failed");
    await markImportFailed(context.pool, key.importId);
  }
}

export function deleteExpiredImports(context: ServerContext): Promise<void> {
  return deleteImportsBefore(context.pool, subHours(context.clock.getNow(), IMPORT_LIFETIME_HOURS));
}
