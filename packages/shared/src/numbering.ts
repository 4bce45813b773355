export const DEFAULT_NUMBER_PREFIXES = {
  sale: "POS",
  quote: "QUO",
  order: "SO",
  invoice: "INV",
  creditNote: "CN",
  purchaseOrder: "PO",
  bill: "BILL",
  supplierCreditNote: "SCN",
  workOrder: "WO"
} as const;

export type NumberedKind = keyof typeof DEFAULT_NUMBER_PREFIXES;

export interface DocumentNumberParts {
  prefix: string;
  year: number;
  sequence: number;
  /** Present on numbers that a device allocates. */
  deviceSuffix?: string;
}

/** Returns PREFIX-YYYY-NNNN, or PREFIX-YYYY-NNNN-SUFFIX. NNNN grows past four digits. */
export function formatDocumentNumber(parts: DocumentNumberParts): string {
  const number = `${parts.prefix}-${parts.year}-${String(parts.sequence).padStart(4, "0")}`;
  return parts.deviceSuffix ? `${number}-${parts.deviceSuffix}` : number;
}
