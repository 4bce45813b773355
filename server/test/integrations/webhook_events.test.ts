import { describe, expect, it } from "vitest";
import { createTestLead, moveTestLead } from "../support/crm";
import {
  buildTextLine,
  createTestDocument,
  postDocumentAction,
  postPayment
} from "../support/documents";
import { createSubscribedBusiness, listReceivedEvents } from "../support/integrations";
import {
  advanceOrder,
  createMarket,
  createTestListing,
  placeTestOrder
} from "../support/marketplace";
import { createTestCustomer } from "../support/sales";
import { runPendingJobs } from "../support/test_server";

async function listEventTypes(receiver) {
  await runPendingJobs();
  return listReceivedEvents(receiver)
    .map(event => event.type)
    .sort();
}

async function issueInvoice(business) {
  return createTestDocument(business, await createTestCustomer(business), [
    buildTextLine("100.00", { taxRate: "0" })
  ]);
}

describe("webhook events", () => {
  it("reports an invoice as paid only after its last payment", async () => {
    const { business, receiver } = await createSubscribedBusiness(["invoice"]);
    const invoice = await issueInvoice(business);
    await postPayment(business, invoice, "40.00").expect(200);
    expect(await listEventTypes(receiver)).toEqual(["invoice.issued"]);
    await postPayment(business, invoice, "60.00").expect(200);
    expect(await listEventTypes(receiver)).toEqual(["invoice.issued", "invoice.paid"]);
  });

  it("reports a cancelled invoice", async () => {
    const { business, receiver } = await createSubscribedBusiness(["invoice"]);
    await postDocumentAction(business, await issueInvoice(business), "cancel").expect(200);
    expect(await listEventTypes(receiver)).toEqual(["invoice.cancelled", "invoice.issued"]);
  });

  it("reports a lead's creation and move", async () => {
    const { business, receiver } = await createSubscribedBusiness(["lead"]);
    await moveTestLead(business, await createTestLead(business), "won");
    expect(await listEventTypes(receiver)).toEqual(["lead.created", "lead.moved"]);
  });

  it("reports each step of an order to its seller", async () => {
    const { business: seller, receiver } = await createSubscribedBusiness(["order"]);
    const market = { ...(await createMarket()), seller, listing: await createTestListing(seller) };
    await advanceOrder(seller, await placeTestOrder(market), "confirmation");
    expect(await listEventTypes(receiver)).toEqual(["order.confirmed", "order.placed"]);
  });
});
