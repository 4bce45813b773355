import Big from "big.js";

export type DecimalSeparator = "." | ",";

export type DecimalParseResult =
  { isValid: true; value: string } | { isValid: false; reason: "malformed" | "ambiguous" };

// "1,250" is either 1250 or 1.25.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPED_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+(,\d+)?$/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d+)?$/;

function normalizeDigits(text: string): string | null {
  if (UNGROUPED_PATTERN.test(text)) return text.replace(",", ".");
  if (COMMA_GROUPED_PATTERN.test(text)) return text.replaceAll(",", "");
  if (POINT_GROUPED_PATTERN.test(text)) return text.replaceAll(".", "").replace(",", ".");
  if (SPACE_GROUPED_PATTERN.test(text)) return text.replace(/[\s'’]/g, "").replace(",", ".");
  return null;
}

/**
 * Converts a typed number to a decimal string. Either separator is accepted wherever only one
 * reading is possible; `localeSeparator` decides the rest, or the text is refused as ambiguous.
 */
export function parseDecimalInput(
  text: string,
  localeSeparator: DecimalSeparator
): DecimalParseResult {
  const trimmedText = text.trim();
  const unsignedText = trimmedText.replace(/^[-−]/, "");
  if (AMBIGUOUS_PATTERN.test(unsignedText) && !unsignedText.includes(localeSeparator)) {
    return { isValid: false, reason: "ambiguous" };
  }
  const digits = normalizeDigits(unsignedText);
  if (digits === null) return { isValid: false, reason: "malformed" };
  const sign = unsignedText === trimmedText ? 1 : -1;
  return { isValid: true, value: new Big(digits).times(sign).toFixed() };
}
