import type { ImportField, Permission } from "@tradehall/shared";
import type { Database, Transaction } from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type { ImportSettings, PreviewRow } from "./import_schemas";
import { createRowReaderFactory, SkippedRow, type RowReader } from "./row_reader";
import type { SourceTable } from "./source_table";

export interface ImportInput {
  importId: string;
  member: Member;
  table: SourceTable;
  settings: ImportSettings;
}

export interface ImportPlan {
  rows: PreviewRow[];
  /** Writes the planned changes. `onProgress` receives the finished fraction. */
  apply(
    transaction: Transaction,
    now: Date,
    onProgress: (fraction: number) => Promise<void>
  ): Promise<void>;
}

/** The rules for importing one kind of record. The preview and the import use the same plan. */
export interface Importer {
  permission: Permission;
  createPlan(database: Database, input: ImportInput): Promise<ImportPlan>;
}

const BATCH_SIZE = 2500;

/** Plans each row in order. A row whose planner throws SkippedRow becomes a skipped row. */
export function planRows(
  { table, settings }: ImportInput,
  planRow: (reader: RowReader, rowNumber: number) => Omit<PreviewRow, "rowNumber">
): PreviewRow[] {
  const createRowReader = createRowReaderFactory(table, settings.mapping);
  return table.rows.map(row => {
    const { rowNumber } = row;
    try {
      return { rowNumber, ...planRow(createRowReader(row), rowNumber) };
    } catch (error) {
      if (!(error instanceof SkippedRow)) throw error;
      const nameCell = row.cells[settings.mapping.name ?? settings.mapping.firstName ?? -1];
      return {
        rowNumber,
        action: "skip",
        name: String(nameCell ?? "").slice(0, 120),
        problem: error.problem
      };
    }
  });
}

export function requireValue<Value>(field: ImportField, value: Value | null | undefined): Value {
  if (value == null || value === "") throw new SkippedRow({ reason: "missing", field });
  return value;
}

/** Skips the row if an earlier row already stands for the same record. */
export function assertNotDuplicate(earlierRowNumber: number | undefined): void {
  if (earlierRowNumber !== undefined)
    throw new SkippedRow({ reason: "duplicate", value: String(earlierRowNumber) });
}

export function addToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export async function writeInBatches<Item>(
  items: Item[],
  writeBatch: (batch: Item[]) => Promise<void>,
  onProgress: (fraction: number) => Promise<void>
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await onProgress(startIndex / items.length);
    await writeBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}
