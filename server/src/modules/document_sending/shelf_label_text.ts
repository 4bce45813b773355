import type { ProductUnit } from "@tradehall/shared";

/** The words on shelf labels. */
export const SHELF_LABEL_TEXT = {
  title: "Shelf labels",
  beforeTax: "plus tax",
  perUnit: {
    each: "",
    kg: "per kg",
    g: "per g",
    lb: "per lb",
    l: "per litre",
    ml: "per ml",
    m: "per metre",
    hour: "per hour"
  } satisfies Record<ProductUnit, string>
};
