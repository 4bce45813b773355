import { isValidGtin } from "@tradehall/shared";
import bwipjs from "bwip-js/node";

export interface BarcodeSymbol {
  symbology: string;
  text: string;
  /** The widths of alternating bars and spaces, in modules, starting with a bar. */
  widths: number[];
}

const GTIN_SYMBOLOGIES: Record<number, string> = { 8: "ean8", 12: "upca", 13: "ean13" };
const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

/** Encodes a valid GTIN as EAN or UPC, and other text as Code 128. Returns null unless it is ASCII. */
export function encodeBarcode(text: string): BarcodeSymbol | null {
  if (!PRINTABLE_ASCII_PATTERN.test(text)) return null;
  const symbology = (isValidGtin(text) && GTIN_SYMBOLOGIES[text.length]) || "code128";
  const [symbol] = bwipjs.raw(symbology, text, {});
  return symbol && "sbs" in symbol ? { symbology, text, widths: symbol.sbs } : null;
}
