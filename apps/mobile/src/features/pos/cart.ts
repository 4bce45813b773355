import {
  calculateDocumentTotals,
  calculateLineAmount,
  spreadDiscount,
  toAmountString,
  type ProductQuantity,
  type Totals
} from "@tradehall/shared";
import Big from "big.js";
import type { Schemas } from "../../services/api/types";
import type { ProductsById } from "./productIndex";

type SaleLine = Schemas["SaleLine"];

export interface Discount {
  kind: "percent" | "amount";
  value: string;
}

export interface CartLine extends ProductQuantity {
  discount?: Discount | null;
}

export interface Cart {
  cartLines: CartLine[];
  cartDiscount: Discount | null;
  customer: { id: string; name: string } | null;
}

export const EMPTY_CART: Cart = { cartLines: [], cartDiscount: null, customer: null };

export interface PricedCart extends Totals {
  lines: SaleLine[];
  itemCount: number;
}

/** Adds `discount` to whatever discounts the lines already have. */
function applyDiscount(
  lines: SaleLine[],
  discount: Discount | null | undefined,
  currency: string
): SaleLine[] {
  if (!discount) return lines;
  const addDiscountAmount = (line: SaleLine, amount: Big.BigSource): SaleLine => ({
    ...line,
    discountAmount: toAmountString(new Big(amount).plus(line.discountAmount), currency)
  });
  if (discount.kind === "percent") {
    return lines.map(line =>
      new Big(line.discountPct).eq(0) && new Big(line.discountAmount).eq(0)
        ? { ...line, discountPct: discount.value }
        : addDiscountAmount(
            line,
            calculateLineAmount(line, currency).times(discount.value).div(100)
          )
    );
  }
  const shares = spreadDiscount(
    discount.value,
    lines.map(line => calculateLineAmount(line, currency)),
    currency
  );
  return lines.map((line, index) => addDiscountAmount(line, shares[index] ?? 0));
}

/** Prices the cart from the catalogue, so that it always charges the latest known prices. */
export function priceCart(
  cart: Pick<Cart, "cartLines" | "cartDiscount">,
  productsById: ProductsById,
  business: Pick<Schemas["Business"], "currency" | "isTaxRegistered" | "pricesIncludeTax">
): PricedCart {
  const discountedLines = cart.cartLines.flatMap(({ productId, qty, discount }) => {
    const product = productsById.get(productId);
    if (!product) return [];
    const line = {
      productId,
      qty,
      description: product.name,
      unitPrice: product.price,
      taxRate: business.isTaxRegistered ? product.taxRate : "0",
      discountPct: "0",
      discountAmount: "0"
    };
    return applyDiscount([line], discount, business.currency);
  });
  const lines = applyDiscount(discountedLines, cart.cartDiscount, business.currency);
  // A measured line is one item, whatever it weighs.
  const itemCount = lines.reduce(
    (count, line) =>
      count + (productsById.get(line.productId)?.unit === "each" ? Math.ceil(Number(line.qty)) : 1),
    0
  );
  return { ...calculateDocumentTotals({ ...business, lines }), lines, itemCount };
}

export function replaceCartLine(cartLines: CartLine[], newLine: CartLine): CartLine[] {
  return cartLines.map(line => (line.productId === newLine.productId ? newLine : line));
}
