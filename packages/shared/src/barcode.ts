const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const GTIN_LENGTH = 14;

function hasValidCheckDigit(gtin: string): boolean {
  const weightedSum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0
  );
  return weightedSum % 10 === 0;
}

export function isValidGtin(text: string): boolean {
  return GTIN_PATTERN.test(text) && hasValidCheckDigit(text.padStart(GTIN_LENGTH, "0"));
}

/**
 * Returns the form in which barcodes are compared. A valid GTIN is padded to 14 digits, because
 * scanners report one UPC-A symbol with 12 or 13 digits. Any other code is only trimmed.
 */
export function normalizeBarcode(code: string): string {
  const text = code.trim();
  return isValidGtin(text) ? text.padStart(GTIN_LENGTH, "0") : text;
}
