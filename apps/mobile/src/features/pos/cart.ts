import {
  calculateDocumentTotals,
  type DocumentTotals,
  type ProductQuantity
} from "@tradehall/shared";
import type { Schemas } from "../../services/api/types";
import type { RegisterProduct } from "./catalogStore";

export interface PricedCart extends Omit<DocumentTotals, "lines"> {
  lines: Schemas["SaleLine"][];
  itemCount: number;
}

/** Prices the cart from the catalogue, so that it always charges the latest known prices. */
export function priceCart(
  cartLines: ProductQuantity[],
  productsById: ReadonlyMap<string, RegisterProduct>,
  business: Schemas["Business"]
): PricedCart {
  const lines = cartLines.flatMap(({ productId, qty }) => {
    const product = productsById.get(productId);
    if (!product) return [];
    const taxRate = business.isTaxRegistered ? product.taxRate : "0";
    return {
      productId,
      qty,
      description: product.name,
      unitPrice: product.price,
      taxRate,
      discountPct: "0",
      discountAmount: "0"
    };
  });
  const itemCount = lines.reduce((count, line) => count + Math.ceil(Number(line.qty)), 0);
  return { ...calculateDocumentTotals({ ...business, lines }), lines, itemCount };
}
