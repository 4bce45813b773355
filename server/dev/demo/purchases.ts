import { randomUUID } from "node:crypto";
import { newDocumentInputSchema, paymentInputSchema } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { getDocumentDetail } from "../../src/modules/documents/document_query_service";
import { addDocument, convertDocument } from "../../src/modules/documents/draft_service";
import { receiveGoods } from "../../src/modules/documents/goods_receipt_service";
import { recordPayment } from "../../src/modules/documents/payment_service";
import { getProduct } from "../../src/modules/catalog/catalog_service";
import type { DemoData } from "./demo_data";
import { createPastContext } from "./past_context";

const SIDE = "purchases";

type LineRow = [name: string, qty: string, unitsPerPack: string, unitPrice: string];

/** Orders from the preferred supplier of the first line's product, and returns the order's id. */
async function placeOrder(
  context: ServerContext,
  demo: DemoData,
  rows: LineRow[]
): Promise<string> {
  const { owner, locationId } = demo.grocery;
  const lines = await Promise.all(
    rows.map(async ([name, qty, unitsPerPack, unitPrice]) => {
      const productId = demo.groceryProducts.find(product => product.name === name)?.id;
      if (!productId) throw new Error(`demo product ${name} does not exist`);
      const product = await getProduct(context, owner, productId);
      return { ...product, productId, description: name, qty, unitsPerPack, unitPrice };
    })
  );
  const id = randomUUID();
  const contactId = lines[0]?.preferredSupplier?.id;
  const input = { id, kind: "purchaseOrder", locationId, contactId, lines, shouldIssue: true };
  await addDocument(context, owner, SIDE, newDocumentInputSchema.parse(input));
  return id;
}

export async function createDemoPurchases(context: ServerContext, demo: DemoData): Promise<void> {
  const { owner } = demo.grocery;
  const goBackDays = (dayCount: number): ServerContext => createPastContext(context, dayCount);

  function receiveOrder(dayCount: number, orderId: string, quantities: string[]): Promise<void> {
    const lines = quantities.map((qty, index) => ({ lineNumber: index + 1, qty }));
    return receiveGoods(goBackDays(dayCount), owner, orderId, { id: randomUUID(), lines });
  }

  async function billOrder(dayCount: number, orderId: string): Promise<string> {
    const id = randomUUID();
    await convertDocument(
      goBackDays(dayCount),
      owner,
      { side: SIDE, id: orderId },
      { id, shouldIssue: true }
    );
    return id;
  }

  const bakeryOrderId = await placeOrder(goBackDays(8), demo, [
    ["Sourdough", "4", "6", "11.40"],
    ["Croissant", "3", "12", "7.80"]
  ]);
  await receiveOrder(7, bakeryOrderId, ["4", "3"]);
  const bill = await getDocumentDetail(context, owner, {
    side: SIDE,
    id: await billOrder(7, bakeryOrderId)
  });
  const payment = paymentInputSchema.parse({
    ...bill,
    id: randomUUID(),
    accountKey: "bank",
    amount: bill.total,
    allocations: [{ itemId: bill.id, amount: bill.total }]
  });
  await recordPayment(goBackDays(4), owner, SIDE, payment);

  const produceOrderId = await placeOrder(goBackDays(5), demo, [
    ["Apples", "2", "10", "14.00"],
    ["Grapes", "12", "1", "1.50"]
  ]);
  await receiveOrder(4, produceOrderId, ["2", "12"]);
  await billOrder(3, produceOrderId);

  const dairyOrderId = await placeOrder(goBackDays(2), demo, [
    ["Whole milk 1 L", "5", "12", "11.04"],
    ["Cheddar", "2", "8", "25.60"],
    ["Eggs, six", "20", "1", "1.55"]
  ]);
  await receiveOrder(1, dairyOrderId, ["3", "1"]);
}
