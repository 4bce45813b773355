import { Webhook } from "standardwebhooks";
import { describe, expect, it } from "vitest";
import { addMemberWithPermissions, setActiveModules } from "../support/businesses";
import {
  createIntegratedBusiness,
  createSubscribedBusiness,
  getIntegrations,
  listReceivedEvents,
  postWebhook,
  startReceiver
} from "../support/integrations";
import { createTestProduct } from "../support/products";
import { buildSale, buildSaleLine, syncSale } from "../support/sales";
import { context, runPendingJobs } from "../support/test_server";

async function sellOneItem(business) {
  const sale = buildSale(business, [buildSaleLine(await createTestProduct(business))]);
  await syncSale(business.owner, sale);
  return sale;
}

async function listDeliveries({ business, webhookPath }) {
  return (await business.owner.client.get(`${webhookPath}/deliveries`).expect(200)).body.items;
}

async function sendTest({ business, webhookPath }) {
  return (await business.owner.client.post(`${webhookPath}/test`).expect(200)).body;
}

describe("delivery", () => {
  it("sends a sale once, although it is synced twice", async () => {
    const { business, receiver } = await createSubscribedBusiness();
    const sale = await sellOneItem(business);
    await syncSale(business.owner, sale);
    await runPendingJobs();
    expect(listReceivedEvents(receiver)).toMatchObject([
      { type: "sale.created", data: { id: sale.id, total: "12.00" } }
    ]);
  });

  it("leaves costs out of a sale", async () => {
    const { business, receiver } = await createSubscribedBusiness();
    await sellOneItem(business);
    await runPendingJobs();
    expect(receiver.requests[0].body).not.toMatch(/cost/i);
  });

  it("signs as the Standard Webhooks library does", async () => {
    const subscription = await createSubscribedBusiness();
    await sendTest(subscription);
    const [{ headers, body }] = subscription.receiver.requests;
    const sentAt = new Date(headers["webhook-timestamp"] * 1000);
    expect(headers["webhook-signature"]).toBe(
      new Webhook(subscription.webhook.secret).sign(headers["webhook-id"], sentAt, body)
    );
  });

  it("sends nothing for another topic", async () => {
    const { business, receiver } = await createSubscribedBusiness(["lead"]);
    await sellOneItem(business);
    await runPendingJobs();
    expect(receiver.requests).toEqual([]);
  });

  it("makes seven attempts under one id before it gives up", async () => {
    const subscription = await createSubscribedBusiness();
    subscription.receiver.responseStatus = 500;
    await sellOneItem(subscription.business);
    await runPendingJobs();
    const [delivery] = await listDeliveries(subscription);
    expect(delivery).toMatchObject({ status: "failed", attemptCount: 7, responseStatus: 500 });
    expect(subscription.receiver.requests.map(request => request.headers["webhook-id"])).toEqual(
      Array(7).fill(delivery.id)
    );
  });

  it("reports the webhook as failing after a failed attempt", async () => {
    const subscription = await createSubscribedBusiness();
    subscription.receiver.responseStatus = 401;
    await sendTest(subscription);
    expect((await getIntegrations(subscription.business)).webhooks).toMatchObject([
      { status: "failing" }
    ]);
  });

  it("drops a pending delivery when the webhook is removed", async () => {
    const { business, receiver, webhookPath } = await createSubscribedBusiness();
    await sellOneItem(business);
    await business.owner.client.delete(webhookPath).expect(204);
    await runPendingJobs();
    expect(receiver.requests).toEqual([]);
  });

  it("drops a pending delivery when the module is switched off", async () => {
    const { business, receiver } = await createSubscribedBusiness();
    await sellOneItem(business);
    await setActiveModules(business, business.activeModules);
    await runPendingJobs();
    expect(receiver.requests).toEqual([]);
  });
});

describe("the address guard", () => {
  it.each(["127.0.0.1", "localhost"])("refuses %s without connecting", async hostname => {
    const receiver = await startReceiver();
    context.config.WEBHOOK_ALLOWED_ADDRESSES = [];
    const response = await postWebhook(
      await createIntegratedBusiness(),
      `https://${hostname}:${receiver.port}/`
    );
    expect(response.body.code).toBe("WEBHOOK_ADDRESS_REFUSED");
    expect(receiver.connectionCount).toBe(0);
  });

  it("checks the address again at each delivery", async () => {
    const subscription = await createSubscribedBusiness();
    context.config.WEBHOOK_ALLOWED_ADDRESSES = [];
    expect(await sendTest(subscription)).toMatchObject({
      status: "failed",
      failure: "addressRefused"
    });
  });

  it("follows no redirect", async () => {
    const subscription = await createSubscribedBusiness();
    const otherReceiver = await startReceiver();
    Object.assign(subscription.receiver, {
      responseStatus: 307,
      responseHeaders: { location: otherReceiver.url }
    });
    expect((await sendTest(subscription)).failure).toBe("redirect");
    expect(otherReceiver.connectionCount).toBe(0);
  });

  it("refuses plain HTTP to a host that the operator has not allowed", async () => {
    const receiver = await startReceiver();
    expect(
      (await postWebhook(await createIntegratedBusiness(), `http://localhost:${receiver.port}/`))
        .body.code
    ).toBe("WEBHOOK_NOT_HTTPS");
  });
});

describe("access", () => {
  it("refuses a topic whose records the member may not read", async () => {
    const business = await createIntegratedBusiness();
    const member = await addMemberWithPermissions(business, ["integrations.manage"]);
    expect(
      (await postWebhook(business, (await startReceiver()).url, ["invoice"], member)).body.code
    ).toBe("INTEGRATION_EXCEEDS_ACCESS");
  });

  it("returns 404 for another business's webhook", async () => {
    const { webhook } = await createSubscribedBusiness();
    const otherBusiness = await createIntegratedBusiness();
    expect(
      (
        await otherBusiness.owner.client.get(
          `${otherBusiness.integrationsPath}/webhooks/${webhook.id}/deliveries`
        )
      ).status
    ).toBe(404);
  });
});
