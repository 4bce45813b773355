import { describe, expect, it } from "vitest";
import {
  addTestMember,
  createTestBusiness,
  removeTestMember,
  setActiveModules
} from "../support/businesses";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct, getProductStock } from "../support/products";
import {
  buildSale,
  buildSaleLine,
  buildShift,
  listTestSales,
  syncSale,
  syncSales
} from "../support/sales";
import { clock, context } from "../support/test_server";

async function createShop(productOverrides = {}) {
  const business = await createTestBusiness();
  const product = await createTestProduct(business, productOverrides);
  const buildCompletedSale = (qty = "1", overrides = {}) =>
    buildSale(business, [buildSaleLine(product, qty)], { isCompleted: true, ...overrides });
  return {
    business,
    product,
    buildCompletedSale,
    cashier: await addTestMember(business, "cashier")
  };
}

async function getFlagReasons(sale) {
  const { rows } = await context.pool.query(
    "SELECT reasons FROM flagged_sales WHERE sale_id = $1",
    [sale.id]
  );
  return rows[0]?.reasons;
}

describe("a completed sale", () => {
  it("keeps its own price after the product's price changes", async () => {
    const { business, product, cashier, buildCompletedSale } = await createShop({
      price: "10.00",
      taxRate: "0.2"
    });
    const sale = buildCompletedSale("2");
    await business.owner.client
      .put(`${business.path}/products/${product.id}`)
      .send({ ...product, price: "12.00" })
      .expect(200);
    await syncSale(cashier, sale);
    expect(await listTestSales(business)).toMatchObject([{ total: "24.00" }]);
  });

  it("is recorded as oversold when another register sold the last unit", async () => {
    const { business, product, cashier, buildCompletedSale } = await createShop({
      openingQuantity: "1"
    });
    await syncSale(business.owner, buildCompletedSale());
    await syncSale(cashier, buildCompletedSale());
    expect(await getProductStock(business, product)).toMatchObject({
      quantity: "0",
      oversoldQuantity: "1"
    });
    await expectCleanLedger(business);
  });

  it("notifies only managers when it is flagged", async () => {
    const { business, cashier, buildCompletedSale } = await createShop({ openingQuantity: "1" });
    const sale = buildCompletedSale("2");
    await syncSale(cashier, sale);
    const { rows } = await context.pool.query(
      "SELECT user_id, kind FROM notifications WHERE subject_id = $1",
      [sale.id]
    );
    expect(rows).toEqual([{ user_id: business.owner.userId, kind: "saleFlagged" }]);
  });

  it("is flagged when the pos module was turned off", async () => {
    const { business, cashier, buildCompletedSale } = await createShop();
    const sale = buildCompletedSale();
    await setActiveModules(business, []);
    await syncSale(cashier, sale);
    expect(await getFlagReasons(sale)).toEqual(["MODULE_INACTIVE"]);
  });

  it("posts a shortfall in its tenders to cash differences", async () => {
    const { business, cashier, buildCompletedSale } = await createShop({
      price: "10.00",
      taxRate: "0.2"
    });
    await syncSale(
      cashier,
      buildCompletedSale("1", { tenders: [{ method: "cash", amount: "11.99" }] })
    );
    expect(await getBalance(business, "cashDifferences")).toBe("0.01");
  });

  it("is a separate sale from another with the same number", async () => {
    const { business, cashier, buildCompletedSale } = await createShop();
    await syncSales(
      cashier,
      [1, 2].map(() => buildCompletedSale("1", { number: "POS-2026-0007-K3" }))
    );
    expect(await listTestSales(business)).toHaveLength(2);
  });

  it("does not block its batch when it is invalid", async () => {
    const { cashier, buildCompletedSale } = await createShop();
    const results = await syncSales(cashier, [
      buildCompletedSale(),
      buildCompletedSale("1", { lines: [] }),
      buildCompletedSale()
    ]);
    expect(results).toMatchObject([
      { status: "recorded" },
      { status: "refused", problem: { field: "lines" } },
      { status: "recorded" }
    ]);
  });

  it("is dated at its arrival when the device stamped it in the future", async () => {
    const { business, cashier, buildCompletedSale } = await createShop();
    await syncSale(cashier, buildCompletedSale("1", { createdAt: "2030-01-01T00:00:00.000Z" }));
    expect(await listTestSales(business)).toMatchObject([
      { createdAt: clock.getNow().toISOString() }
    ]);
  });

  it("is recorded in its own shift after a later shift opened", async () => {
    const { business, cashier, buildCompletedSale } = await createShop();
    const sale = buildCompletedSale("1", {
      shift: buildShift(business, { openedAt: "2026-06-14T08:00:00.000Z" })
    });
    await cashier.client.post(`${business.path}/shifts`).send(buildShift(business)).expect(200);
    await syncSale(cashier, sale);
    const { rows } = await context.pool.query(
      "SELECT shifts.id, state FROM sales JOIN shifts ON shifts.id = shift_id WHERE sales.id = $1",
      [sale.id]
    );
    expect(rows).toEqual([{ id: sale.shift.id, state: "closed" }]);
  });

  it("is held without posting when its cashier was removed", async () => {
    const { business, cashier, buildCompletedSale } = await createShop();
    await removeTestMember(business, cashier);
    expect((await syncSale(cashier, buildCompletedSale())).status).toBe("held");
    expect(await getBalance(business, "sales")).toBe("0.00");
  });

  it("is not held when it was recorded before its cashier was removed", async () => {
    const { business, cashier, buildCompletedSale } = await createShop();
    const sale = buildCompletedSale();
    await syncSale(cashier, sale);
    await removeTestMember(business, cashier);
    expect((await syncSale(cashier, sale)).status).toBe("recorded");
  });
});
