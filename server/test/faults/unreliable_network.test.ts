import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import supertest from "supertest";
import { expect, it, onTestFinished } from "vitest";
import { buildTextLine, createBusinessWithContact, createTestDocument } from "../support/documents";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { createTestProduct } from "../support/products";
import { buildRefund, buildSale, buildSaleLine, syncSale } from "../support/sales";

/** Returns a client whose requests reach the server twice at once, and whose responses are lost. */
async function createUnreliableClient(user) {
  const proxy = createServer(async (request, response) => {
    const body = JSON.parse((await buffer(request)).toString());
    await Promise.all([1, 2].map(() => user.client.post(request.url).send(body)));
    response.destroy();
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void proxy.close());
  return supertest(proxy);
}

const DATE = "2026-06-15";

// Each write returns its path and body, and the balance that one such write leaves in an account.
const WRITES = {
  async sale({ business }) {
    const sales = [buildSale(business, [buildSaleLine(await createTestProduct(business))])];
    return { path: "/sales/sync", body: { sales }, account: "sales", expectedBalance: "-10.00" };
  },
  async refund({ business }) {
    const sale = buildSale(business, [buildSaleLine(await createTestProduct(business), "4")]);
    await syncSale(business.owner, sale);
    return {
      path: `${business.path}/sales/${sale.id}/refunds`,
      body: buildRefund(sale),
      account: "sales",
      expectedBalance: "-30.00"
    };
  },
  async invoice({ business: { path, locationId }, contact }) {
    const body = {
      id: randomUUID(),
      kind: "invoice",
      locationId,
      contactId: contact.id,
      lines: [buildTextLine("50.00")],
      shouldIssue: true
    };
    return { path: `${path}/documents/sales`, body, account: "sales", expectedBalance: "-50.00" };
  },
  async payment({ business, contact }) {
    const invoice = await createTestDocument(business, contact, [buildTextLine("100.00")]);
    const amount = "20.00";
    const body = {
      id: randomUUID(),
      locationId: business.locationId,
      contactId: contact.id,
      accountKey: "bank",
      amount,
      allocations: [{ itemId: invoice.id, amount }]
    };
    return {
      path: `${business.path}/payments/sales`,
      body,
      account: "bank",
      expectedBalance: amount
    };
  },
  async expense({ business: { path, locationId } }) {
    const body = {
      id: randomUUID(),
      locationId,
      accountKey: "bank",
      category: "rent",
      description: "",
      date: DATE,
      amount: "30.00",
      tax: null,
      receiptMediaId: null
    };
    return { path: `${path}/expenses`, body, account: "bank", expectedBalance: "-30.00" };
  }
};

it.each(Object.keys(WRITES))(
  "posts one %s when its request is duplicated, its response lost, and it is retried",
  async name => {
    const fixture = await createBusinessWithContact();
    const { business } = fixture;
    const { path, body, account, expectedBalance } = await WRITES[name](fixture);

    const unreliableClient = await createUnreliableClient(business.owner);
    await expect(unreliableClient.post(path).send(body)).rejects.toThrow("socket hang up");
    const retry = await business.owner.client.post(path).send(body);

    expect(retry.ok).toBe(true);
    expect(await getBalance(business, account)).toBe(expectedBalance);
    await expectCleanLedger(business);
  }
);
