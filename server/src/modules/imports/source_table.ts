import type { DecimalSeparator, ImportField } from "@tradehall/shared";

/** Only a spreadsheet has number cells. They need no interpretation of separators. */
export type Cell = string | number;

export interface SourceRow {
  /** The row's position in the file, from 1, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: Cell[];
}

export interface SourceTable {
  headers: string[];
  rows: SourceRow[];
  /** What the file's format suggests, for when none of its numbers settles the question. */
  defaultSeparator: DecimalSeparator;
}

/** The index of the column that holds each field. */
export type ColumnMapping = Partial<Record<ImportField, number>>;
