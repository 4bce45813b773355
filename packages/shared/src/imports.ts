export const IMPORT_KINDS = ["products", "contacts"] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_ROW_COUNT = 50_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;

/** The fields that a file's columns can be matched to. */
export const IMPORT_FIELDS = {
  products: [
    "name",
    "variant",
    "price",
    "sku",
    "barcode",
    "category",
    "cost",
    "taxRate",
    "stock",
    "reorderLevel",
    "unit",
    "type"
  ],
  contacts: [
    "name",
    "firstName",
    "middleName",
    "lastName",
    "company",
    "kind",
    "email",
    "phone",
    "address",
    "city",
    "postcode",
    "taxNumber",
    "tags"
  ]
} as const;
export type ImportField<Kind extends ImportKind = ImportKind> =
  (typeof IMPORT_FIELDS)[Kind][number];

export const IMPORT_SKIP_REASONS = [
  "missing",
  "invalid",
  "ambiguous",
  "tooLong",
  "scientific",
  "duplicate",
  "taken",
  "extraCells",
  "total"
] as const;
export type ImportSkipReason = (typeof IMPORT_SKIP_REASONS)[number];
