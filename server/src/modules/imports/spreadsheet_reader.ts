import { text } from "node:stream/consumers";
import { MAX_IMPORT_COLUMN_COUNT, MAX_IMPORT_ROW_COUNT } from "@tradehall/shared";
import { readSheet } from "read-excel-file/node";
import yauzl from "yauzl";
import { ApiError } from "../../http/api_error";
import type { Cell } from "./source_table";

const MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024;
// Leaves room for title and blank rows.
export const MAX_PARSED_ROW_COUNT = 3 * MAX_IMPORT_ROW_COUNT;
const MAX_CELL_COUNT = MAX_IMPORT_ROW_COUNT * MAX_IMPORT_COLUMN_COUNT;
const CELL_ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)(\d+)/g;

export function createImportTooLargeError(detail: string): ApiError {
  return new ApiError("IMPORT_TOO_LARGE", detail, {
    parameters: { maxRowCount: String(MAX_IMPORT_ROW_COUNT) }
  });
}

/** The parser allocates every cell up to the farthest one, however few of them hold a value. */
function assertSheetExtent(xml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, columnLetters = "", rowNumber] of xml.matchAll(CELL_ADDRESS_PATTERN)) {
    const columnNumber = [...columnLetters].reduce(
      (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
      0
    );
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, columnNumber);
  }
  if (rowCount > MAX_PARSED_ROW_COUNT || rowCount * columnCount > MAX_CELL_COUNT) {
    throw createImportTooLargeError(`sheet spans ${rowCount} rows and ${columnCount} columns`);
  }
}

/** yauzl fails an entry that inflates past its declared size, so the declared sizes can be trusted. */
async function assertWorkbookSize(filePath: string): Promise<void> {
  const archive = await yauzl.openPromise(filePath);
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_UNCOMPRESSED_BYTES)
      throw createImportTooLargeError(
        `spreadsheet exceeds ${MAX_UNCOMPRESSED_BYTES} bytes uncompressed`
      );
    assertSheetExtent(await text(await archive.openReadStreamPromise(entry)));
  }
}

function toCell(value: unknown): Cell {
  // Spreadsheets show 15 significant digits; the rest is binary floating-point error.
  if (typeof value === "number") return Number(value.toPrecision(15));
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? "");
}

/** Returns the cells of the first sheet of an XLSX file. */
export async function readSpreadsheetRows(filePath: string): Promise<Cell[][]> {
  try {
    await assertWorkbookSize(filePath);
    return (await readSheet(filePath)).map(row => row.map(toCell));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(
          "IMPORT_FORMAT_UNSUPPORTED",
          `spreadsheet could not be read: ${String(error)}`
        );
  }
}
