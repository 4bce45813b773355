import { randomUUID } from "node:crypto";
import pg from "pg";
import { describe, expect, it, vi } from "vitest";
import { createIngredient, createMadeToOrderProduct, putBill } from "../support/bills_of_materials";
import { setActiveModules } from "../support/businesses";
import {
  buildProductLine,
  convertTestDocument,
  createBusinessWithContact,
  createTestDocument,
  postDocumentAction
} from "../support/documents";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { getProductStock } from "../support/products";
import {
  buildRefund,
  buildSale,
  buildSaleLine,
  buildShift,
  postRefund,
  syncSale
} from "../support/sales";
import { getQuantity } from "../support/stock";

/** A pancake takes 250 g of 10 kg of flour at 2.00, and 100 ml of 5 l of milk at 1.00. */
async function createRestaurant() {
  const { business, contact } = await createBusinessWithContact({ industry: "restaurants" });
  const flour = await createIngredient(business, "Flour", "kg", "10", "2.00");
  const milk = await createIngredient(business, "Milk", "l", "5", "1.00");
  const pancake = await createMadeToOrderProduct(business, "Pancake");
  await putBill(business, pancake, [
    [flour, "250", "g"],
    [milk, "100", "ml"]
  ]).expect(200);
  return {
    business,
    flour,
    milk,
    pancake,
    sellProduct: (product, qty) =>
      syncSale(business.owner, buildSale(business, [buildSaleLine(product, qty)])),
    issueDocument: (qty, overrides = {}) =>
      createTestDocument(business, contact, [buildProductLine(pancake, qty)], overrides)
  };
}

async function expectQuantity(business, product, expectedQuantity) {
  expect(Number(await getQuantity(business, product))).toBe(expectedQuantity);
  await expectCleanLedger(business);
}

describe("a POS sale of a made-to-order product", () => {
  it("takes grams from kilograms and millilitres from litres", async () => {
    const { business, flour, milk, pancake, sellProduct } = await createRestaurant();
    await sellProduct(pancake, "2");
    await expectQuantity(business, flour, 9.5);
    await expectQuantity(business, milk, 4.8);
  });

  it("posts the ingredients' cost", async () => {
    const { business, pancake, sellProduct } = await createRestaurant();
    await sellProduct(pancake, "2");
    expect(await getBalance(business, "costOfGoodsSold")).toBe("1.20");
  });

  it("sells without enough of an ingredient, which becomes oversold", async () => {
    const { business, flour, pancake, sellProduct } = await createRestaurant();
    await sellProduct(pancake, "44");
    expect(await getProductStock(business, flour)).toMatchObject({
      quantity: "0",
      oversoldQuantity: "1"
    });
    await expectCleanLedger(business);
  });

  it("uses the ingredients once when the sale is sent twice", async () => {
    const { business, flour, pancake } = await createRestaurant();
    const sale = buildSale(business, [buildSaleLine(pancake, "2")]);
    await Promise.all([syncSale(business.owner, sale), syncSale(business.owner, sale)]);
    await expectQuantity(business, flour, 9.5);
  });

  it("follows a made-to-order component to its own ingredients, by its yield", async () => {
    const { business, flour, pancake, sellProduct } = await createRestaurant();
    const batter = await createMadeToOrderProduct(business, "Batter", { unit: "l" });
    await putBill(business, batter, [[flour, "1"]], "3").expect(200);
    await putBill(business, pancake, [
      [flour, "10", "g"],
      [batter, "300", "ml"]
    ]).expect(200);
    await sellProduct(pancake, "1");
    await expectQuantity(business, flour, 9.89);
  });

  it("adds up uses below the precision of stock, also from concurrent sales", async () => {
    const { business, pancake, sellProduct } = await createRestaurant();
    const saffron = await createIngredient(business, "Saffron", "kg", "0.1", "5000");
    await putBill(business, pancake, [[saffron, "0.4", "g"]]).expect(200);
    await Promise.all(Array.from({ length: 10 }, () => sellProduct(pancake, "1")));
    await expectQuantity(business, saffron, 0.096);
    expect(await getBalance(business, "costOfGoodsSold")).toBe("20.00");
  });

  it("leaves the ingredients used after a refund with restocking", async () => {
    const { business, flour, pancake } = await createRestaurant();
    const sale = buildSale(business, [buildSaleLine(pancake, "2")]);
    await syncSale(business.owner, sale);
    await postRefund(business, sale, buildRefund(sale, "2")).expect(204);
    await expectQuantity(business, flour, 9.5);
  });

  it("uses nothing while the module is off", async () => {
    const { business, flour, pancake, sellProduct } = await createRestaurant();
    await setActiveModules(business, ["pos", "inventory"]);
    await sellProduct(pancake, "2");
    await expectQuantity(business, flour, 10);
  });
});

describe("a POS sale of a stocked product", () => {
  it("leaves the components of its bill alone", async () => {
    const { business, flour, milk, sellProduct } = await createRestaurant();
    await putBill(business, milk, [[flour, "1"]]).expect(200);
    await sellProduct(milk, "1");
    await expectQuantity(business, flour, 10);
  });

  it("runs as many statements with the module on as with it off", async () => {
    const { business, milk } = await createRestaurant();
    const shift = buildShift(business);
    const sellMilk = () =>
      syncSale(business.owner, buildSale(business, [buildSaleLine(milk)], { shift }));
    await sellMilk();
    async function countSaleStatements() {
      const querySpy = vi.spyOn(pg.Client.prototype, "query");
      await sellMilk();
      const statementCount = querySpy.mock.calls.length;
      querySpy.mockRestore();
      return statementCount;
    }
    const countWithModule = await countSaleStatements();
    await setActiveModules(business, ["pos", "inventory"]);
    expect(countWithModule).toBe(await countSaleStatements());
  });
});

describe("an invoice for a made-to-order product", () => {
  it("uses the ingredients and posts their cost", async () => {
    const { business, flour, issueDocument } = await createRestaurant();
    await issueDocument("2");
    await expectQuantity(business, flour, 9.5);
    expect(await getBalance(business, "costOfGoodsSold")).toBe("1.20");
  });

  it("uses nothing more for what its order already delivered", async () => {
    const { business, flour, issueDocument } = await createRestaurant();
    const order = await issueDocument("4", { kind: "order" });
    const delivery = { id: randomUUID(), lines: [{ lineNumber: 1, qty: "3" }] };
    await postDocumentAction(business, order, "deliveries", delivery).expect(200);
    await convertTestDocument(business, order);
    await expectQuantity(business, flour, 9);
  });

  it("puts back what it used when it is cancelled, even after the recipe changed", async () => {
    const { business, flour, milk, pancake, issueDocument } = await createRestaurant();
    const invoice = await issueDocument("2");
    await putBill(business, pancake, [[milk, "1"]]).expect(200);
    await postDocumentAction(business, invoice, "cancel").expect(200);
    await expectQuantity(business, flour, 10);
    expect(await getBalance(business, "costOfGoodsSold")).toBe("0.00");
  });

  it("leaves the ingredients used after a credit note that returns stock", async () => {
    const { business, flour, issueDocument } = await createRestaurant();
    await issueDocument("2");
    await issueDocument("2", { kind: "creditNote", returnsStock: true });
    await expectQuantity(business, flour, 9.5);
  });
});
