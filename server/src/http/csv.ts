import Papa from "papaparse";

// Papa's own pattern misses a formula that spans lines, and would also escape negative numbers.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** The byte order mark makes spreadsheet programs read the file as UTF-8. */
export function formatCsv(fields: string[], data: (string | null | undefined)[][]): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

/** Turns "costOfGoodsSold" into "Cost of goods sold", and "expense:bankFees" into "Bank fees". */
export function formatTerm(term: string): string {
  return term
    .replace(/^\w+:/, "")
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`)
    .replace(/^./, letter => letter.toUpperCase());
}
