import {
  parseDecimalInput,
  type DecimalSeparator,
  type ImportField,
  type ImportSkipReason
} from "@tradehall/shared";
import Big from "big.js";
import type { z } from "zod";
import type { Cell, ColumnMapping, SourceRow, SourceTable } from "./source_table";

export interface RowProblem {
  reason: ImportSkipReason;
  field?: ImportField;
  value?: string;
}

/** Thrown while a row is read, to skip that row. It is not an Error: a stack trace would be waste. */
export class SkippedRow {
  constructor(readonly problem: RowProblem) {}
}

export interface RowReader {
  /** Returns "" for an empty cell or a field without a column. */
  readText(field: ImportField): string;
  /** Returns a decimal string, or null for an empty cell. */
  readDecimal(field: ImportField): string | null;
  /** Returns `value` as `schema` parses it, or skips the row. */
  validateField<Value>(field: ImportField, schema: z.ZodType<Value>, value: unknown): Value;
}

const NUMERIC_FIELDS: ImportField[] = ["price", "cost", "taxRate", "stock", "reorderLevel"];

function getCell(row: SourceRow, mapping: ColumnMapping, field: ImportField): Cell {
  return row.cells[mapping[field] ?? -1] ?? "";
}

/** Removes currency signs and codes and the percent sign, and reads (5) as -5. */
function stripUnits(text: string): string {
  return text
    .replace(/[A-Z]{0,2}\p{Sc}|\b[A-Z]{3}\b|%/gu, "")
    .trim()
    .replace(/^\((.*)\)$/, "-$1")
    .replace(/^\+/, "");
}

/** Returns the decimal separators that the file's unambiguous numbers use. */
function findUsedSeparators(table: SourceTable, mapping: ColumnMapping): DecimalSeparator[] {
  const texts = table.rows
    .flatMap(row => NUMERIC_FIELDS.map(field => getCell(row, mapping, field)))
    .filter(cell => typeof cell === "string");
  const patterns = {
    ".": /\.(\d{1,2}|\d{4,})\D*$|,\d{3}\./,
    ",": /,(\d{1,2}|\d{4,})\D*$|\.\d{3},/
  };
  return ([".", ","] as const).filter(separator =>
    texts.some(text => patterns[separator].test(text))
  );
}

/** Returns a function that reads one row of `table`, with the number format of the entire file. */
export function createRowReaderFactory(
  table: SourceTable,
  mapping: ColumnMapping
): (row: SourceRow) => RowReader {
  const usedSeparators = findUsedSeparators(table, mapping);
  const provenSeparator = usedSeparators.length === 1 ? usedSeparators[0] : undefined;

  function parseNumber(field: ImportField, text: string): string {
    const digits = stripUnits(text);
    const result = parseDecimalInput(digits, provenSeparator ?? table.defaultSeparator);
    if (result.isValid) return result.value;
    // In a file that proves its decimal separator, the other one groups thousands.
    if (result.reason === "ambiguous" && provenSeparator) return digits.replace(/[.,]/, "");
    throw new SkippedRow({
      reason: result.reason === "ambiguous" ? "ambiguous" : "invalid",
      field,
      value: text
    });
  }

  return row => {
    // An unquoted delimiter inside a value shifts every later cell into the wrong column.
    if (row.cells.slice(table.headers.length).some(cell => cell !== ""))
      throw new SkippedRow({ reason: "extraCells" });
    const readText = (field: ImportField): string =>
      String(getCell(row, mapping, field)).replace(/\s+/g, " ");
    return {
      readText,
      readDecimal(field) {
        const cell = getCell(row, mapping, field);
        if (cell === "") return null;
        return typeof cell === "number" ? new Big(cell).toFixed() : parseNumber(field, cell);
      },
      validateField(field, schema, value) {
        const result = schema.safeParse(value);
        if (result.success) return result.data;
        const reason = result.error.issues[0]?.code === "too_big" ? "tooLong" : "invalid";
        throw new SkippedRow({ reason, field, value: readText(field).slice(0, 60) });
      }
    };
  };
}
