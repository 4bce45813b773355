import { describe, expect, it } from "vitest";
import { createBusinessWithContact, postPayment } from "../support/documents";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { readPdfPages } from "../support/pdf";
import { createTestProduct, getProductStock } from "../support/products";
import { buildSale, buildSaleLine, syncSale } from "../support/sales";

const ACCOUNT_TENDER = { tenders: [{ method: "account", amount: "24.00" }], cashReceived: null };

async function createSale(overrides = {}) {
  const { business, contact } = await createBusinessWithContact();
  const product = await createTestProduct(business);
  const sale = buildSale(business, [buildSaleLine(product, "2")], {
    contactId: contact.id,
    ...overrides
  });
  await syncSale(business.owner, sale);
  return { business, contact, product, sale };
}

function requestInvoice(business, sale) {
  return business.owner.client.get(`/businesses/${business.id}/sales/${sale.id}/invoice`);
}

async function readInvoice(business, sale) {
  const [page] = await readPdfPages((await requestInvoice(business, sale).expect(200)).body);
  return page;
}

function paySale(business, sale, amount) {
  const item = { ...sale, side: "sales", locationId: sale.shift.locationId };
  return postPayment(business, item, amount).expect(200);
}

describe("a POS sale's invoice", () => {
  it("prints the receipt's number, the customer and the total", async () => {
    const { business, contact, sale } = await createSale(ACCOUNT_TENDER);
    const page = await readInvoice(business, sale);
    expect(page).toContain(`Invoice ${sale.number}`);
    expect(page).toContain(contact.name);
    expect(page).toMatch(/Total \D24\.00/);
  });

  it("prints what is left to pay after a part payment", async () => {
    const { business, sale } = await createSale(ACCOUNT_TENDER);
    await paySale(business, sale, "10.00");
    expect(await readInvoice(business, sale)).toMatch(/Partly paid.*Left to pay \D14\.00/);
  });

  it("prints a cash sale as paid", async () => {
    const { business, sale } = await createSale();
    expect(await readInvoice(business, sale)).toMatch(/Paid.*Left to pay \D0\.00/);
  });

  it("moves revenue and stock once when printed and later paid", async () => {
    const { business, product, sale } = await createSale(ACCOUNT_TENDER);
    await readInvoice(business, sale);
    await paySale(business, sale, "24.00");
    expect(await getBalance(business, "sales")).toBe("-20.00");
    expect(Number((await getProductStock(business, product)).quantity)).toBe(3);
    await expectCleanLedger(business);
  });

  it("does not exist for a sale without a customer", async () => {
    const { business, sale } = await createSale({ contactId: null });
    await requestInvoice(business, sale).expect(404);
  });
});
