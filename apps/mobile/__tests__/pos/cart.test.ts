import { requiresDiscountPermission } from "@tradehall/shared";
import { priceCart } from "../../src/features/pos/cart";
import { buildPayment } from "../../src/features/pos/payment";
import {
  findProductByCode,
  mergeProducts,
  searchProducts
} from "../../src/features/pos/productIndex";
import { buildMember } from "../support/fixtures";
import { buildProduct } from "../support/productFixtures";

const { business } = buildMember();
const cream = buildProduct({
  id: "a",
  name: "Crème fraîche",
  sku: "CF-1",
  price: "0.05",
  barcode: "036000291452"
});
const bread = buildProduct({
  id: "b",
  name: "Brown bread",
  sku: "BB-1",
  price: "3.00",
  category: "Bakery"
});
const catalog = mergeProducts(new Map(), [cream, bread]);

function searchNames(productsById, search, category?) {
  return searchProducts(productsById, search, category).map(product => product.name);
}

describe("the product index", () => {
  it("ignores case, accents and word order", () => {
    expect(searchNames(catalog, "FRAICHE creme")).toEqual(["Crème fraîche"]);
  });

  it("lists products in name order", () => {
    expect(searchNames(catalog, "")).toEqual(["Brown bread", "Crème fraîche"]);
  });

  it("filters by category", () => {
    expect(searchNames(catalog, "", "Bakery")).toEqual(["Brown bread"]);
  });

  it.each(["0036000291452", " cf-1 "])("finds a product by code %s", code => {
    expect(findProductByCode(catalog, code)).toBe(cream);
  });

  it("returns a changed stock level", () => {
    searchProducts(catalog, "");
    expect(
      searchProducts(mergeProducts(catalog, [{ ...bread, stockLevel: "1" }]), "bread")[0].stockLevel
    ).toBe("1");
  });

  it("drops a product once it is archived", () => {
    searchProducts(catalog, "");
    expect(searchNames(mergeProducts(catalog, [{ ...bread, isArchived: true }]), "")).toEqual([
      "Crème fraîche"
    ]);
  });
});

describe("priceCart", () => {
  it("limits an amount discount to the line", () => {
    const cartLines = [{ productId: "b", qty: "1", discount: { kind: "amount", value: "5" } }];
    expect(priceCart({ cartLines, cartDiscount: null }, catalog, business).total).toBe("0.00");
  });

  it("applies a cart percentage after the line's own discount", () => {
    const discount = { kind: "percent", value: "50" };
    const cart = { cartLines: [{ productId: "b", qty: "4", discount }], cartDiscount: discount };
    expect(priceCart(cart, catalog, business).subtotal).toBe("3.00");
  });

  it("keeps 10% off the cart within a cashier's limit when it rounds", () => {
    const cart = {
      cartLines: [{ productId: "a", qty: "1" }],
      cartDiscount: { kind: "percent", value: "10" }
    };
    expect(requiresDiscountPermission(priceCart(cart, catalog, business).lines, "GBP")).toBe(false);
  });
});

it("builds no tender for a zero total", () => {
  expect(buildPayment("0.00", { cash: "0.00" }, "GBP")).toEqual({
    tenders: [],
    cashReceived: null
  });
});
