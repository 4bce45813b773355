import { readFile } from "node:fs/promises";
import {
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type DecimalSeparator,
  type ImportKind
} from "@tradehall/shared";
import { fileTypeFromFile } from "file-type";
import Papa from "papaparse";
import { ApiError } from "../../http/api_error";
import { findHeaderRow } from "./header_matching";
import type { Cell, SourceTable } from "./source_table";
import {
  createImportTooLargeError,
  MAX_PARSED_ROW_COUNT,
  readSpreadsheetRows
} from "./spreadsheet_reader";
import { readVcardTable } from "./vcard_reader";

const DELIMITERS = [",", ";", "\t", "|"];

function cleanCell(cell: Cell): Cell {
  if (typeof cell === "number") return cell;
  // Exports write ="0012" to keep leading zeros, and a leading apostrophe to disarm a formula.
  return cell
    .trim()
    .replace(/^="(.*)"$/, "$1")
    .replace(/^'(?=[=+\-@]|\d+$)/, "")
    .normalize();
}

function toTable(
  kind: ImportKind,
  rawRows: Cell[][],
  defaultSeparator: DecimalSeparator
): SourceTable {
  const rows = rawRows.map((cells, index) => ({
    rowNumber: index + 1,
    cells: cells.map(cleanCell)
  }));
  const filledRows = rows.filter(row => row.cells.some(cell => cell !== ""));
  const { index } = findHeaderRow(
    kind,
    filledRows.map(row => row.cells)
  );
  return {
    headers: filledRows[index]?.cells.map(String) ?? [],
    rows: filledRows.slice(index + 1),
    defaultSeparator
  };
}

/** Returns the delimiter under which a header row is recognised, or "" to let the parser guess. */
function findDelimiter(kind: ImportKind, text: string): string {
  const candidates = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: 40,
      skipEmptyLines: "greedy"
    });
    return { delimiter, ...findHeaderRow(kind, data) };
  });
  const [best] = candidates.sort((a, b) => b.matchCount - a.matchCount);
  return best?.matchCount ? best.delimiter : "";
}

function readCsvTable(kind: ImportKind, text: string): SourceTable {
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(kind, text),
    preview: MAX_PARSED_ROW_COUNT
  });
  if (data.length >= MAX_PARSED_ROW_COUNT)
    throw createImportTooLargeError(`file exceeds ${MAX_PARSED_ROW_COUNT} lines`);
  const quoteError = errors.find(error => error.type === "Quotes");
  if (quoteError) {
    const rowNumber = String((quoteError.row ?? 0) + 1);
    throw new ApiError("IMPORT_UNCLOSED_QUOTE", `row ${rowNumber}: ${quoteError.message}`, {
      parameters: { rowNumber }
    });
  }
  return toTable(kind, data, meta.delimiter === ";" ? "," : ".");
}

async function readText(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    if (text.includes("\0")) throw new TypeError("text contains NUL characters");
    return text.replace(/\r+\n?/g, "\n");
  } catch (error) {
    throw new ApiError(
      "IMPORT_FORMAT_UNSUPPORTED",
      `file is neither XLSX nor UTF-8 text: ${String(error)}`
    );
  }
}

async function readTable(kind: ImportKind, filePath: string): Promise<SourceTable> {
  if ((await fileTypeFromFile(filePath))?.ext === "xlsx")
    return toTable(kind, await readSpreadsheetRows(filePath), ".");
  const text = await readText(filePath);
  return kind === "contacts" && /^\s*BEGIN:VCARD/i.test(text)
    ? readVcardTable(text)
    : readCsvTable(kind, text);
}

/** Reads a CSV, XLSX or vCard file, whichever its content is. */
export async function readSourceTable(kind: ImportKind, filePath: string): Promise<SourceTable> {
  const table = await readTable(kind, filePath);
  if (table.rows.length === 0)
    throw new ApiError("IMPORT_EMPTY", "file has no rows below its header");
  if (table.rows.length > MAX_IMPORT_ROW_COUNT || table.headers.length > MAX_IMPORT_COLUMN_COUNT) {
    throw createImportTooLargeError(
      `file has ${table.rows.length} rows and ${table.headers.length} columns; limits are ${MAX_IMPORT_ROW_COUNT} and ${MAX_IMPORT_COLUMN_COUNT}`
    );
  }
  return table;
}
