import type { DocumentLine, StoredDocument } from "../documents/document_schemas";

export type PrintableLine = Pick<
  DocumentLine,
  | "description"
  | "qty"
  | "unitsPerPack"
  | "unitPrice"
  | "discountPct"
  | "taxRate"
  | "subtotal"
  | "tax"
  | "total"
> & {
  /** Only a POS sale's line has one. */
  discountAmount?: string;
};

/** The fields that a view needs, which a stored document and a POS sale can both supply. */
export type PrintableDocument = Pick<
  StoredDocument,
  | "side"
  | "kind"
  | "number"
  | "status"
  | "issueDate"
  | "dueDate"
  | "overdueDayCount"
  | "supplierReference"
  | "pricesIncludeTax"
  | "subtotal"
  | "tax"
  | "total"
  | "paidAmount"
  | "openAmount"
  | "notes"
> & { lines: PrintableLine[] };
