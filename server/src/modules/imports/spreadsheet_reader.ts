import { finished } from "node:stream/promises";
import { MAX_IMPORT_ROW_COUNT } from "@tradehall/shared";
import { readSheet } from "read-excel-file/node";
import yauzl from "yauzl";
import { ApiError } from "../../http/api_error";
import type { Cell } from "./source_table";

const MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024;

export function createImportTooLargeError(detail: string): ApiError {
  return new ApiError("IMPORT_TOO_LARGE", detail, {
    parameters: { maxRowCount: MAX_IMPORT_ROW_COUNT.toLocaleString("en") }
  });
}

/** yauzl fails an entry that inflates past its declared size, so the declared sizes can be trusted. */
async function assertUncompressedSize(filePath: string): Promise<void> {
  const archive = await yauzl.openPromise(filePath);
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    byteCount += entry.uncompressedSize;
    if (byteCount > MAX_UNCOMPRESSED_BYTES)
      throw createImportTooLargeError(
        `spreadsheet exceeds ${MAX_UNCOMPRESSED_BYTES} bytes uncompressed`
      );
    await finished((await archive.openReadStreamPromise(entry)).resume());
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
    await assertUncompressedSize(filePath);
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
