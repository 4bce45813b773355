import { randomUUID } from "node:crypto";
import {
  buildProductLine,
  createBusinessWithContact,
  createTestDocument,
  postDocumentAction
} from "./documents";
import { getBalance } from "./ledger";
import { createTestProduct, getTestProduct } from "./products";

/** A business with a supplier and one product, which has no stock unless `productOverrides` gives some. */
export async function createPurchasingBusiness(productOverrides = {}, businessOverrides = {}) {
  const { business, contact: supplier } = await createBusinessWithContact(businessOverrides, {
    name: "Mill Lane",
    kind: "supplier"
  });
  const product = await createTestProduct(business, { openingQuantity: null, ...productOverrides });
  const createPurchase = (kind, qty, unitPrice, lineOverrides = {}, overrides = {}) =>
    createTestDocument(
      business,
      supplier,
      [buildProductLine(product, qty, { unitPrice, ...lineOverrides })],
      {
        kind,
        ...overrides
      }
    );
  return {
    business,
    supplier,
    product,
    createPurchase,
    /** Creates the next document of the chain from the first line of `source`. */
    continuePurchase: (source, kind, qty, unitPrice, overrides = {}) =>
      createPurchase(
        kind,
        qty,
        unitPrice,
        { sourceLineNumber: 1 },
        { sourceDocumentId: source.id, ...overrides }
      ),
    async getHolding() {
      const { stock, cost } = await getTestProduct(business, product);
      return { quantity: Number(stock[0]?.quantity ?? 0), cost: Number(cost) };
    }
  };
}

export function postReceipt(business, order, qty, id = randomUUID()) {
  return postDocumentAction(business, order, "receipts", { id, lines: [{ lineNumber: 1, qty }] });
}

/** Returns the accounts that purchases post to, as debits less credits, without those at zero. */
export async function getPurchaseBalances(business) {
  const balances = {};
  for (const key of [
    "inventory",
    "goodsReceivedNotBilled",
    "costOfGoodsSold",
    "taxPaid",
    "payables"
  ]) {
    const balance = await getBalance(business, key);
    if (balance !== "0.00") balances[key] = balance;
  }
  return balances;
}
