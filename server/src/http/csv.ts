import Papa from "papaparse";

// Papa's own pattern misses a formula that spans lines, and would also escape negative numbers.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** The byte order mark makes spreadsheet programs read the file as UTF-8. */
export function formatCsv(fields: string[], data: (string | null | undefined)[][]): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
