// The expected figures are worked out by hand from the comments in tradeForOneMonth.
import { randomUUID } from "node:crypto";
import { REPORT_KINDS, sumDecimals } from "@tradehall/shared";
import { beforeAll, describe, expect, it } from "vitest";
import { foldTotals } from "../../src/modules/reports/reports_module";
import { addTestMember, createTestBusiness } from "../support/businesses";
import { createTestContact } from "../support/contacts";
import {
  buildProductLine,
  buildTextLine,
  convertTestDocument,
  createTestDocument,
  postDocumentAction,
  postPayment
} from "../support/documents";
import { buildExpense, buildMovement, postExpense, postMovement } from "../support/finances";
import { expectCleanLedger } from "../support/ledger";
import { createTestProduct } from "../support/products";
import { getAmounts, getDashboard, getReport, requestRecords } from "../support/reports";
import { buildRefund, buildSale, buildSaleLine, postRefund, syncSale } from "../support/sales";
import { clock, context } from "../support/test_server";

const MAY = { startDate: "2026-05-01", endDate: "2026-05-31" };

async function tradeForOneMonth() {
  const business = await createTestBusiness();
  const cashier = await addTestMember(business, "cashier");
  const cafe = await createTestContact(business, { name: "Harbour Café" });
  const roaster = await createTestContact(business, { name: "Roaster", kind: "supplier" });
  let date;
  const setDate = day => clock.setTime(`${(date = `2026-${day}`)}T12:00:00Z`);
  const moveMoney = overrides =>
    postMovement(business, buildMovement(business, { date, ...overrides })).expect(204);
  const payExpense = overrides =>
    postExpense(business, buildExpense(business, { date, ...overrides })).expect(200);
  async function recordSale(lines, overrides = {}, user = business.owner) {
    const sale = buildSale(business, lines, overrides);
    expect((await syncSale(user, sale)).status).toBe("recorded");
    return sale;
  }

  // Opening stock: 50 coffee at 4.00 and 20 bread at 1.00. Sale: 20.00 + 4.00 tax, cost 8.00.
  setDate("04-30");
  const coffee = await createTestProduct(business, {
    name: "Coffee",
    category: "Drinks",
    openingQuantity: "50"
  });
  const bread = await createTestProduct(business, {
    name: "Bread",
    category: "Bakery",
    price: "2.50",
    taxRate: "0",
    cost: "1.00",
    openingQuantity: "20",
    reorderLevel: "15"
  });
  await moveMoney({ kind: "contribution", amount: "1000.00" });
  await recordSale([buildSaleLine(coffee, "2")]);

  // 40.00 + 6.00 tax in cash, cost 16.00.
  setDate("05-03");
  const cashSale = await recordSale([buildSaleLine(coffee, "3"), buildSaleLine(bread, "4")]);
  // 50.00 + 10.00 tax by card, cost 20.00.
  setDate("05-05");
  await recordSale(
    [buildSaleLine(coffee, "5")],
    { tenders: [{ method: "card", amount: "60.00" }], cashReceived: null },
    cashier
  );
  // Refund of 10.00 + 2.00 tax in cash, restocked at 4.00.
  setDate("05-06");
  await postRefund(business, cashSale, buildRefund(cashSale)).expect(204);
  // 15.00 + 2.00 tax on account, cost 6.00, due on 7 June.
  setDate("05-08");
  await recordSale([buildSaleLine(coffee, "1"), buildSaleLine(bread, "2")], {
    contactId: cafe.id,
    tenders: [{ method: "account", amount: "17.00" }],
    cashReceived: null
  });

  // 10 coffee for 65.00 + 13.00 tax, due on 9 June. The cost becomes (160 + 65) / 50 = 4.50.
  setDate("05-10");
  const order = await createTestDocument(
    business,
    roaster,
    [buildProductLine(coffee, "2", { unitsPerPack: "5", unitPrice: "32.50" })],
    { kind: "purchaseOrder" }
  );
  await postDocumentAction(business, order, "receipts", {
    id: randomUUID(),
    lines: [{ lineNumber: 1, qty: "2" }]
  }).expect(200);
  const bill = await convertTestDocument(business, order);

  // 150.00 + 30.00 tax, cost 45.00.
  setDate("05-12");
  const invoice = await createTestDocument(
    business,
    cafe,
    [buildProductLine(coffee, "10"), buildTextLine("50.00", { taxRate: "0.2" })],
    { dueDate: "2026-05-19" }
  );
  // Credit of 20.00 + 4.00 tax, restocked at 9.00.
  setDate("05-14");
  await createTestDocument(
    business,
    cafe,
    [buildProductLine(coffee, "2", { sourceLineNumber: 1 })],
    {
      kind: "creditNote",
      sourceDocumentId: invoice.id,
      returnsStock: true
    }
  );
  setDate("05-16");
  await postPayment(business, invoice, "100.00").expect(200);
  await postPayment(business, bill, "30.00").expect(200);

  setDate("05-20");
  await payExpense({ category: "rent", amount: "300.00", tax: null });
  await payExpense({ accountKey: `cash:${business.locationId}`, amount: "12.00", tax: "2.00" });
  setDate("05-25");
  await moveMoney({
    kind: "transfer",
    accountKey: "card",
    toAccountKey: "bank",
    amount: "60.00",
    fee: "1.00"
  });
  await moveMoney({ kind: "drawing", amount: "50.00" });
  await moveMoney({ kind: "taxPayment", amount: "4.00" });

  // After the month, so May's reports still show it as owed.
  setDate("06-02");
  await postPayment(business, invoice, "56.00").expect(200);
  return business;
}

const NO_OVERDUE = {
  overdue1To30: "0.00",
  overdue31To60: "0.00",
  overdue61To90: "0.00",
  overdueOver90: "0.00"
};
const EXPENSES = {
  "expense:rent": "300.00",
  "expense:supplies": "10.00",
  "expense:bankFees": "1.00"
};

/** The headline, the previous period's headline, and the sections of each report. */
const EXPECTED_REPORTS = {
  sales: [
    "225.00",
    "20.00",
    {
      byProduct: { Coffee: "160.00", freeText: "50.00", Bread: "15.00" },
      byCategory: { Drinks: "160.00", noCategory: "50.00", Bakery: "15.00" },
      byMember: { "Test Owner": "175.00", "Test User": "50.00" },
      byPaymentMethod: { bank: "100.00", card: "60.00", cash: "34.00" },
      byDay: {
        "2026-05-03": "40.00",
        "2026-05-05": "50.00",
        "2026-05-06": "-10.00",
        "2026-05-08": "15.00",
        "2026-05-12": "150.00",
        "2026-05-14": "-20.00"
      },
      summary: { sales: "225.00", taxCollected: "42.00" }
    }
  ],
  purchases: [
    "65.00",
    "0.00",
    { bySupplier: { Roaster: "65.00" }, byProduct: { Coffee: "65.00" } }
  ],
  inventory: [
    "203.00",
    null,
    {
      byProduct: { Coffee: "189.00", Bread: "14.00" },
      lowStock: { Bread: "14.00" },
      byCategory: { Drinks: "189.00", Bakery: "14.00" },
      stockChanges: { openingValue: "212.00", changeInValue: "-9.00" }
    }
  ],
  expenses: ["311.00", "0.00", { byCategory: EXPENSES }],
  profitAndLoss: [
    "-160.00",
    "12.00",
    { grossProfit: { sales: "225.00", costOfGoodsSold: "-74.00" }, expenses: EXPENSES }
  ],
  balanceSheet: [
    "1022.00",
    "1232.00",
    {
      assets: {
        Main: "46.00",
        bank: "775.00",
        receivables: "73.00",
        inventory: "203.00",
        taxPaid: "15.00"
      },
      liabilities: { payables: "48.00", taxCollected: "46.00", taxSettlements: "-4.00" },
      equity: { ownersEquity: "1220.00", ownersDrawings: "-50.00", profitToDate: "-148.00" }
    }
  ],
  tax: [
    "27.00",
    "4.00",
    {
      taxForPeriod: { taxCollected: "42.00", taxPaid: "-15.00" },
      taxByRate: { "0.2": "42.00", "0": "0.00" },
      taxBalance: { taxCollected: "46.00", taxPaid: "-15.00", taxSettlements: "-4.00" }
    }
  ],
  receivables: [
    "73.00",
    "0.00",
    {
      byAge: { ...NO_OVERDUE, notDue: "17.00", overdue1To30: "56.00" },
      byCustomer: { "Harbour Café": "73.00" }
    }
  ],
  payables: [
    "48.00",
    "0.00",
    { byAge: { ...NO_OVERDUE, notDue: "48.00" }, bySupplier: { Roaster: "48.00" } }
  ]
};

// The payroll tests cover the labour report.
const TRADING_REPORT_KINDS = REPORT_KINDS.filter(kind => kind !== "labour");

describe.each(["unfolded", "folded"])("a month of mixed trading, %s", state => {
  let business;
  beforeAll(async () => {
    clock.resetTime();
    business = await tradeForOneMonth();
    if (state === "folded") await foldTotals(context);
  });

  it("passes the ledger audit", () => expectCleanLedger(business));

  it.each(TRADING_REPORT_KINDS)("matches the %s report", async kind => {
    const report = await getReport(business, kind, MAY);

    expect([report.headline.amount, report.headline.previousAmount, getAmounts(report)]).toEqual(
      EXPECTED_REPORTS[kind]
    );
  });

  it("matches the dashboard", async () => {
    expect(await getDashboard(business, MAY)).toMatchObject({
      netSales: { amount: "225.00", previousAmount: "20.00" },
      grossProfit: { amount: "151.00", previousAmount: "12.00" },
      expenses: { amount: "311.00" },
      receivables: { amount: "73.00" },
      stockValue: "203.00",
      bestSellers: [{ label: "Coffee", quantity: "16" }, {}, { label: "Bread", quantity: "6" }]
    });
  });

  it.each(TRADING_REPORT_KINDS)("lists records that add up to each figure of %s", async kind => {
    const report = await getReport(business, kind, MAY);
    const figures = [
      { ...report.headline, records: report.records },
      ...report.sections.flatMap(section => section.rows)
    ].filter(figure => figure.records);

    expect(figures).not.toEqual([]);
    for (const { records, labelType, label, amount } of figures) {
      const period = labelType === "day" ? { startDate: label, endDate: label } : MAY;
      const { body } = await requestRecords(business, { ...period, ...records }).expect(200);
      // A report negates an account that it subtracts, such as the cost of goods sold.
      const total = sumDecimals(body.items.map(record => record.amount)).abs();
      expect(total.toFixed(2), JSON.stringify(records)).toBe(amount.replace("-", ""));
    }
  });
});
