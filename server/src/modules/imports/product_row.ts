import {
  PRODUCT_UNITS,
  productInputSchema,
  quantitySchema,
  unitPriceSchema,
  type ImportField,
  type ProductUnit
} from "@tradehall/shared";
import Big from "big.js";
import type { z } from "zod";
import { requireValue } from "./importer";
import { SkippedRow, type RowReader } from "./row_reader";

const { shape } = productInputSchema;

// The names that other tills give to the only variant of a product.
const DEFAULT_VARIANT_PATTERN = /^(default title|default|regular)$/i;
// A spreadsheet program shows a long number as 5.01235E+12, and saves it that way, digits lost.
const SCIENTIFIC_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const TOTAL_ROW_PATTERN = /^(grand |sub-?)?total(s|es)?:?$/i;
const UNIT_ALIASES: Record<string, ProductUnit> = {
  item: "each",
  unit: "each",
  piece: "each",
  pc: "each",
  ea: "each",
  ud: "each",
  kilogram: "kg",
  kilo: "kg",
  gram: "g",
  pound: "lb",
  litre: "l",
  liter: "l",
  millilitre: "ml",
  metre: "m",
  meter: "m",
  hr: "hour",
  h: "hour"
};

/** The values of one row. A field is undefined where its cell is empty. */
export interface ProductRow {
  name: string;
  sku?: string;
  barcode?: string;
  category?: string;
  unit?: ProductUnit;
  price?: string;
  taxRate?: string;
  reorderLevel?: string;
  cost?: string;
  stock?: string;
  isService: boolean;
}

function readCode(reader: RowReader, field: "sku" | "barcode"): string | undefined {
  const code = reader.readText(field);
  if (SCIENTIFIC_PATTERN.test(code))
    throw new SkippedRow({ reason: "scientific", field, value: code });
  return reader.validateField(field, shape[field], code) || undefined;
}

function readAmount(
  reader: RowReader,
  field: ImportField,
  schema: z.ZodType<string>
): string | undefined {
  const value = reader.readDecimal(field);
  return value === null ? undefined : reader.validateField(field, schema, value);
}

function readUnit(reader: RowReader): ProductUnit | undefined {
  const text = reader
    .readText("unit")
    .toLowerCase()
    .replace(/s?\.?$/, "");
  if (!text) return undefined;
  return reader.validateField(
    "unit",
    shape.unit,
    PRODUCT_UNITS.find(unit => unit === text) ?? UNIT_ALIASES[text]
  );
}

/** "20%" and "20" are percentages. A bare value below 1, as in a spreadsheet's percent cell, is a fraction. */
function readTaxRate(reader: RowReader): string | undefined {
  const value = reader.readDecimal("taxRate");
  if (value === null) return undefined;
  const isFraction = new Big(value).lt(1) && !reader.readText("taxRate").includes("%");
  return reader.validateField(
    "taxRate",
    shape.taxRate,
    isFraction ? value : new Big(value).div(100).toFixed()
  );
}

/** Other tills export oversold stock as negative. Opening stock cannot be, so it starts at 0. */
function readStock(reader: RowReader): string | undefined {
  const value = reader.readDecimal("stock");
  return value === null
    ? undefined
    : reader.validateField("stock", quantitySchema, value.startsWith("-") ? "0" : value);
}

/** A variant's row can leave the name empty, and then takes `previousName`. */
function readName(reader: RowReader, previousName: string): string {
  const variant = reader.readText("variant");
  const name = requireValue("name", reader.readText("name") || (variant && previousName));
  const hasVariant = variant !== "" && !DEFAULT_VARIANT_PATTERN.test(variant);
  return reader.validateField("name", shape.name, hasVariant ? `${name}, ${variant}` : name);
}

export function readProductRow(reader: RowReader, previousName: string): ProductRow {
  const hasCode = reader.readText("sku") || reader.readText("barcode");
  if (!hasCode && TOTAL_ROW_PATTERN.test(reader.readText("name")))
    throw new SkippedRow({ reason: "total" });
  // A shop's export lists categories as "Clothing > Hoodies, Sale"; the first one's leaf is used.
  const categoryText = reader.readText("category");
  const category = categoryText.includes(">")
    ? categoryText.split(",")[0]?.split(">").at(-1)
    : categoryText;
  return {
    name: readName(reader, previousName),
    sku: readCode(reader, "sku"),
    barcode: readCode(reader, "barcode"),
    category: reader.validateField("category", shape.category, category) || undefined,
    unit: readUnit(reader),
    price: readAmount(reader, "price", unitPriceSchema),
    taxRate: readTaxRate(reader),
    reorderLevel: readAmount(reader, "reorderLevel", quantitySchema),
    cost: readAmount(reader, "cost", unitPriceSchema),
    stock: readStock(reader),
    isService: /^servic/i.test(reader.readText("type"))
  };
}
