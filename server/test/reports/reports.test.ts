import { describe, expect, it } from "vitest";
import { foldTotals } from "../../src/modules/reports/reports_module";
import {
  addMemberWithPermissions,
  addTestLocation,
  addTestMember,
  createTestBusiness
} from "../support/businesses";
import {
  buildTextLine,
  createBusinessWithContact,
  createTestDocument,
  postDocumentAction,
  postPayment,
  postReversal
} from "../support/documents";
import { createTestProduct } from "../support/products";
import {
  getAmounts,
  getDashboard,
  getReport,
  JUNE,
  requestRecords,
  requestReport,
  sellProduct
} from "../support/reports";
import { context } from "../support/test_server";

async function createShop(overrides = {}, productOverrides = {}) {
  const business = await createTestBusiness(overrides);
  return { business, product: await createTestProduct(business, productOverrides) };
}

function toPeriod(startDate, endDate = startDate) {
  return { startDate, endDate };
}

describe("days", () => {
  it("splits sales at midnight in the business's time zone", async () => {
    const { business, product } = await createShop({ timeZone: "America/Guatemala" });
    await sellProduct(business, product, "10.00", "2025-10-01T00:01:00Z");
    await sellProduct(business, product, "7.00", "2025-10-01T16:00:00Z");
    await sellProduct(business, product, "5.00", "2025-10-02T00:01:00Z");

    expect((await getDashboard(business, toPeriod("2025-10-01"))).netSales).toEqual({
      amount: "12.00",
      previousAmount: "10.00"
    });
  });

  it("adds a back-dated sale to a day that is already folded", async () => {
    const { business, product } = await createShop();
    await sellProduct(business, product, "10.00", "2026-06-03T10:00:00Z");
    await foldTotals(context);
    await sellProduct(business, product, "5.00", "2026-06-03T09:00:00Z");
    await foldTotals(context);

    expect(getAmounts(await getReport(business, "sales"))).toMatchObject({
      byDay: { "2026-06-03": "15.00" },
      byProduct: { "Oat milk": "15.00" }
    });
  });

  it("moves folded sales to their new day when the time zone changes", async () => {
    const { business, product } = await createShop();
    await sellProduct(business, product, "10.00", "2026-05-31T20:00:00Z");
    await foldTotals(context);
    await context.pool.query("UPDATE businesses SET time_zone = 'Asia/Tokyo' WHERE id = $1", [
      business.id
    ]);
    await foldTotals(context);

    const report = await getReport(business, "sales");
    expect(getAmounts(report).byDay).toEqual({ "2026-06-01": "10.00" });
    expect(report.sections[0].total).toEqual({ amount: "10.00", previousAmount: "0.00" });
  });

  it("joins a whole month with the days on either side of it", async () => {
    const { business, product } = await createShop();
    for (const [day, price] of [
      ["04-29", "1.00"],
      ["04-30", "2.00"],
      ["05-15", "4.00"],
      ["06-01", "8.00"],
      ["06-02", "16.00"]
    ])
      await sellProduct(business, product, price, `2026-${day}T12:00:00Z`);
    await foldTotals(context);

    const { sections } = await getReport(business, "sales", toPeriod("2026-04-30", "2026-06-01"));
    expect(sections[0].rows).toMatchObject([{ amount: "14.00", previousAmount: "1.00" }]);
  });

  it.each([
    [toPeriod("2026-03-01", "2026-03-31"), toPeriod("2026-02-01", "2026-02-28")],
    [toPeriod("2026-04-01", "2026-06-30"), toPeriod("2026-01-01", "2026-03-31")],
    [toPeriod("2026-03-02", "2026-03-08"), toPeriod("2026-02-23", "2026-03-01")]
  ])("compares %o with %o", async (period, expectedPeriod) => {
    expect((await getDashboard(await createTestBusiness(), period)).previousPeriod).toEqual(
      expectedPeriod
    );
  });

  it("joins whole weeks with the days on either side of them", async () => {
    const { business, product } = await createShop();
    // 4 May 2026 is a Monday.
    for (const [day, price] of [
      ["02", "1.00"],
      ["03", "2.00"],
      ["04", "4.00"],
      ["17", "8.00"],
      ["18", "16.00"],
      ["19", "32.00"]
    ])
      await sellProduct(business, product, price, `2026-05-${day}T12:00:00Z`);
    await foldTotals(context);

    const { bestSellers } = await getDashboard(business, toPeriod("2026-05-03", "2026-05-18"));
    expect(bestSellers).toMatchObject([{ amount: "30.00", quantity: "4" }]);
  });

  it("charts a year by month", async () => {
    const { business, product } = await createShop();
    await sellProduct(business, product, "10.00");

    const { series } = await getDashboard(business, toPeriod("2026-01-01", "2026-12-31"));
    expect(series).toHaveLength(12);
    expect(series[5]).toEqual({ ...JUNE, amount: "10.00" });
  });

  it.each([
    toPeriod("2026-06-02", "2026-06-01"),
    toPeriod("2020-01-01", "2026-01-01"),
    toPeriod("0000-01-01"),
    toPeriod("2026-02-30")
  ])("returns 422 for %o", async period => {
    await requestReport(await createTestBusiness(), "sales", period).expect(422);
  });
});

describe("access", () => {
  async function createTwoLocationShop() {
    const { business, product } = await createShop();
    const branchId = await addTestLocation(business);
    await sellProduct(business, product, "24.00");
    await sellProduct({ ...business, locationId: branchId }, product, "50.00");
    return { business, branchId };
  }

  it("limits all locations to the member's own", async () => {
    const { business } = await createTwoLocationShop();
    const manager = await addTestMember(business, "manager", [business.locationId]);

    expect((await getDashboard(business, JUNE, manager)).netSales.amount).toBe("24.00");
  });

  it("filters by one location", async () => {
    const { business, branchId } = await createTwoLocationShop();

    const dashboard = await getDashboard(business, { ...JUNE, locationId: branchId });
    expect(dashboard.netSales.amount).toBe("50.00");
  });

  it("omits profit and stock value without products.viewCost", async () => {
    const { business } = await createShop();
    const member = await addMemberWithPermissions(business, ["reports.view"]);

    expect(await getDashboard(business, JUNE, member)).toMatchObject({
      grossProfit: null,
      stockValue: null
    });
  });

  it.each(["purchases", "inventory", "profitAndLoss", "balanceSheet", "balanceSheet/csv"])(
    "returns 403 for %s without products.viewCost",
    async kind => {
      const business = await createTestBusiness();
      const member = await addMemberWithPermissions(business, ["reports.view"]);

      await requestReport(business, kind, JUNE, member).expect(403);
    }
  );

  it("returns 403 for the records of costs without products.viewCost", async () => {
    const business = await createTestBusiness();
    const member = await addMemberWithPermissions(business, ["reports.view"]);

    await requestRecords(business, { type: "account", key: "costOfGoodsSold" }, member).expect(403);
  });
});

describe("invoices and payments", () => {
  async function createInvoice(total, overrides = {}) {
    const { business, contact } = await createBusinessWithContact();
    const invoice = await createTestDocument(business, contact, [buildTextLine(total)], overrides);
    return { business, invoice };
  }

  it("leaves a reversed payment out of every report", async () => {
    const { business, invoice } = await createInvoice("120.00");
    await postPayment(business, invoice, "50.00").expect(200);
    const { body: payment } = await postPayment(business, invoice, "70.00").expect(200);
    await foldTotals(context);
    await postReversal(business, payment).expect(200);

    const getSections = async kind => getAmounts(await getReport(business, kind));
    expect((await getSections("sales")).byPaymentMethod).toEqual({ bank: "50.00" });
    expect((await getSections("balanceSheet")).assets).toEqual({
      bank: "50.00",
      receivables: "70.00"
    });
    expect((await getSections("receivables")).byCustomer).toEqual({ "Grace Hopper": "70.00" });
  });

  it("leaves a cancelled invoice out of sales", async () => {
    const { business, invoice } = await createInvoice("120.00");
    await foldTotals(context);
    await postDocumentAction(business, invoice, "cancel").expect(200);

    expect(getAmounts(await getReport(business, "sales"))).toMatchObject({
      byProduct: expect.not.objectContaining({ freeText: expect.anything() }),
      byDay: { "2026-06-15": "0.00" }
    });
  });

  it("shows an overpayment as credit in aged receivables", async () => {
    const { business, invoice } = await createInvoice("850.00");
    await postPayment(business, invoice, "850.00", { amount: "1000.00" }).expect(200);

    expect(getAmounts(await getReport(business, "receivables")).byCustomer).toEqual({
      unappliedCredit: "-150.00"
    });
  });

  it.each([
    ["2026-06-30", "notDue"],
    ["2026-06-29", "overdue1To30"],
    ["2026-05-31", "overdue1To30"],
    ["2026-05-30", "overdue31To60"],
    ["2026-04-01", "overdue61To90"],
    ["2026-03-31", "overdueOver90"]
  ])("ages an invoice due on %s as %s on 30 June", async (dueDate, age) => {
    const { business } = await createInvoice("10.00", { issueDate: "2026-03-01", dueDate });

    expect(getAmounts(await getReport(business, "receivables")).byAge[age]).toBe("10.00");
  });
});

describe("records and export", () => {
  it("pages the records of a figure, newest first", async () => {
    const { business, product } = await createShop();
    await sellProduct(business, product, "1.00", "2026-06-01T10:00:00Z");
    await sellProduct(business, product, "3.00", "2026-06-02T11:00:00Z");
    await sellProduct(business, product, "2.00", "2026-06-02T10:00:00Z");
    const query = { type: "product", key: product.id, limit: 2 };

    const { body: firstPage } = await requestRecords(business, query).expect(200);
    const { body: secondPage } = await requestRecords(business, {
      ...query,
      cursor: firstPage.nextCursor
    }).expect(200);

    expect([...firstPage.items, ...secondPage.items].map(record => record.amount)).toEqual([
      "3.00",
      "2.00",
      "1.00"
    ]);
  });

  it("exports a row with both periods, and a formula as text", async () => {
    const { business, product } = await createShop({}, { name: "=1+1" });
    await sellProduct(business, product, "10.00");

    const { text } = await requestReport(business, "sales/csv").expect(200);
    expect(text).toContain(`By product,"'=1+1",1,,10.00,0.00`);
  });
});
