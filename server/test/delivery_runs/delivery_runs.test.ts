import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addTestMember, createTestBusiness, setActiveModules } from "../support/businesses";
import { createTestContact } from "../support/contacts";
import { buildProductLine, createTestDocument } from "../support/documents";
import { expectCleanLedger } from "../support/ledger";
import {
  advanceOrder,
  createMarket,
  getTestOrder,
  listNotificationKinds,
  placeTestOrder
} from "../support/marketplace";
import { uploadPhoto } from "../support/media";
import { createTestProduct, getProductStock } from "../support/products";
import { getBusinessResource } from "../support/sales";

const PROOF = { receiverName: "Ada", photoMediaId: null, note: "" };
const FAILURE = { reason: "nobodyIn", note: "" };

async function listCandidates(business) {
  return (
    await getBusinessResource(business, `/delivery-candidates?locationId=${business.locationId}`)
  ).items;
}

function buildStop(subject) {
  return {
    salesOrderId: null,
    failedStopId: null,
    instructions: "",
    ...subject,
    id: randomUUID(),
    address: subject.address || "2 Quay Street"
  };
}

async function addDriver(business) {
  await setActiveModules(business, [...business.activeModules, "deliveryRuns"]);
  const user = await addTestMember(business, "staff");
  const drivers = await getBusinessResource(business, `/drivers?locationId=${business.locationId}`);
  return { ...user, ...drivers.find(driver => driver.userId === user.userId) };
}

function putRun({ business, driver }, stops, runId = randomUUID()) {
  return business.owner.client.put(`${business.path}/delivery-runs/${runId}`).send({
    locationId: business.locationId,
    date: "2026-06-15",
    driverMembershipId: driver.membershipId,
    stops
  });
}

/** Plans a run of `subjects`, or of everything that waits for one. */
async function planRun(business, subjects?) {
  const driver = await addDriver(business);
  const stops = (subjects ?? (await listCandidates(business))).map(buildStop);
  const runId = randomUUID();
  await putRun({ business, driver }, stops, runId).expect(204);
  const path = `${business.path}/delivery-runs/${runId}`;
  return {
    business,
    driver,
    stops,
    runId,
    path,
    startRun: () => driver.client.post(`${path}/start`).expect(204),
    getRun: async () => (await driver.client.get(path).expect(200)).body,
    postOutcome: (kind, body, index = 0) =>
      driver.client.post(`${path}/stops/${stops[index].id}/${kind}`).send(body)
  };
}

async function planPlainRun(stopCount = 1) {
  const business = await createTestBusiness();
  const contact = await createTestContact(business);
  return planRun(business, Array(stopCount).fill({ contactId: contact.id }));
}

/** The product has a stock of 5. */
async function createSalesOrder(qty = "2") {
  const business = await createTestBusiness();
  const product = await createTestProduct(business);
  await createTestDocument(
    business,
    await createTestContact(business),
    [buildProductLine(product, qty)],
    { kind: "order" }
  );
  return { business, product };
}

async function planMarketRun() {
  const market = await createMarket();
  const order = await advanceOrder(market.seller, await placeTestOrder(market), "confirmation");
  return { ...market, ...(await planRun(market.seller)), order };
}

describe("a marketplace order", () => {
  it("ships when the run starts", async () => {
    const { startRun, buyer, order, driver } = await planMarketRun();
    await startRun();
    expect(await getTestOrder(buyer, order)).toMatchObject({
      status: "shipped",
      trackingNote: `Out for delivery with ${driver.name}.`
    });
  });

  it("is delivered by the proof, which notifies the buyer", async () => {
    const { startRun, postOutcome, buyer, order } = await planMarketRun();
    await startRun();
    await postOutcome("proof", PROOF).expect(204);
    expect(await getTestOrder(buyer, order)).toMatchObject({
      status: "delivered",
      trackingNote: "Delivered. Received by Ada."
    });
    expect(await listNotificationKinds(buyer)).toContain("orderDelivered");
  });

  it("shows the buyer why a stop failed", async () => {
    const { startRun, postOutcome, buyer, order } = await planMarketRun();
    await startRun();
    await postOutcome("failure", FAILURE).expect(204);
    expect((await getTestOrder(buyer, order)).trackingNote).toBe("Not delivered: nobody was in.");
  });

  it("moves its stock once across a failed and a successful run", async () => {
    const first = await planMarketRun();
    const getQuantity = async () =>
      Number((await getProductStock(first.seller, first.listing.product)).quantity);
    const quantityBefore = await getQuantity();
    await first.startRun();
    await first.postOutcome("failure", FAILURE).expect(204);
    const second = await planRun(first.seller);
    await second.startRun();
    await second.postOutcome("proof", PROOF).expect(204);
    expect(await getQuantity()).toBe(quantityBefore - 10);
    await expectCleanLedger(first.seller);
  });

  it("fails its stop at the start if the buyer has cancelled it", async () => {
    const { startRun, getRun, buyer, order } = await planMarketRun();
    await buyer.client
      .post(`/market-orders/${order.id}/cancellation`)
      .send({ note: "" })
      .expect(200);
    await startRun();
    expect(await getRun()).toMatchObject({
      status: "completed",
      stops: [{ failureReason: "orderCancelled" }]
    });
  });
});

describe("a sales order", () => {
  it("moves its stock once when the proof is sent twice at once", async () => {
    const { business, product } = await createSalesOrder();
    const { startRun, postOutcome } = await planRun(business);
    await startRun();
    await Promise.all([1, 2].map(() => postOutcome("proof", PROOF).expect(204)));
    expect((await getProductStock(business, product)).quantity).toBe("3");
    await expectCleanLedger(business);
  });

  it("takes the proof when the recorded stock is too low", async () => {
    const { business } = await createSalesOrder("6");
    const { startRun, postOutcome } = await planRun(business);
    await startRun();
    expect((await postOutcome("proof", PROOF)).status).toBe(204);
    await expectCleanLedger(business);
  });

  it("goes on only one of two runs that are planned at once", async () => {
    const { business } = await createSalesOrder();
    const driver = await addDriver(business);
    const [candidate] = await listCandidates(business);
    const responses = await Promise.all(
      [1, 2].map(() => putRun({ business, driver }, [buildStop(candidate)]))
    );
    expect(responses.map(response => response.body.code).sort()).toEqual([
      "STOP_UNAVAILABLE",
      undefined
    ]);
  });

  it("returns STOP_UNAVAILABLE when a run lists it twice", async () => {
    const { business } = await createSalesOrder();
    const run = await planRun(business);
    const response = await putRun(run, [run.stops[0], buildStop(run.stops[0])], run.runId);
    expect(response.body.code).toBe("STOP_UNAVAILABLE");
  });

  it("waits for a run again once its run is deleted", async () => {
    const { business } = await createSalesOrder();
    const { path } = await planRun(business);
    await business.owner.client.delete(path).expect(204);
    expect(await listCandidates(business)).toHaveLength(1);
  });
});

describe("a run", () => {
  it("notifies its driver", async () => {
    const { driver } = await planPlainRun();
    expect(await listNotificationKinds(driver)).toEqual(["deliveryRunAssigned"]);
  });

  it("keeps a delivered stop first when the others are reordered", async () => {
    const run = await planPlainRun(3);
    const [first, second, third] = run.stops;
    await run.startRun();
    await run.postOutcome("proof", PROOF).expect(204);
    await putRun(run, [third, second, first], run.runId).expect(204);
    expect((await run.getRun()).stops).toMatchObject([
      { id: first.id, status: "delivered" },
      { id: third.id },
      { id: second.id }
    ]);
  });

  it("offers a failed plain stop until it is on another run", async () => {
    const run = await planPlainRun();
    await run.startRun();
    await run.postOutcome("failure", FAILURE).expect(204);
    const overviewPath = `/delivery-overview?locationId=${run.business.locationId}`;
    expect((await getBusinessResource(run.business, overviewPath)).retryCount).toBe(1);
    await planRun(run.business);
    expect(await listCandidates(run.business)).toEqual([]);
  });

  it("returns RUN_NOT_STARTED for a proof before the start", async () => {
    const { postOutcome } = await planPlainRun();
    expect((await postOutcome("proof", PROOF)).body.code).toBe("RUN_NOT_STARTED");
  });

  it("returns STOP_RESOLVED for a failure after the proof", async () => {
    const { startRun, postOutcome } = await planPlainRun();
    await startRun();
    await postOutcome("proof", PROOF).expect(204);
    expect((await postOutcome("failure", FAILURE)).body.code).toBe("STOP_RESOLVED");
  });

  it("returns DRIVER_UNKNOWN for a member of another business", async () => {
    const [run, otherRun] = [await planPlainRun(), await planPlainRun()];
    const response = await putRun({ ...run, driver: otherRun.driver }, run.stops, run.runId);
    expect(response.body.code).toBe("DRIVER_UNKNOWN");
  });
});

describe("access", () => {
  it("returns PERMISSION_DENIED to a member who is not the driver", async () => {
    const { business, path, stops } = await planPlainRun();
    const { client } = await addTestMember(business, "staff");
    const responses = [
      await client.get(path),
      await client.post(`${path}/start`),
      await client.post(`${path}/stops/${stops[0].id}/proof`).send(PROOF)
    ];
    expect(responses.map(response => response.body.code)).toEqual(
      Array(3).fill("PERMISSION_DENIED")
    );
  });

  it("lists only the member's own runs", async () => {
    const run = await planPlainRun();
    await planRun(run.business, run.stops);
    const { body } = await run.driver.client.get(`${run.business.path}/my-delivery-runs`);
    expect(body.items.map(({ id }) => id)).toEqual([run.runId]);
  });

  it("returns MODULE_INACTIVE to the driver while the module is off", async () => {
    const { business, driver, path } = await planPlainRun();
    await setActiveModules(business, []);
    expect((await driver.client.get(path)).body.code).toBe("MODULE_INACTIVE");
  });

  it("shows the photo to the driver and planners only", async () => {
    const { business, driver, startRun, postOutcome } = await planPlainRun();
    const photo = await uploadPhoto(driver);
    await startRun();
    await postOutcome("proof", { ...PROOF, photoMediaId: photo.id }).expect(204);
    const users = [
      driver,
      business.owner,
      await addTestMember(business, "staff"),
      (await createTestBusiness()).owner
    ];
    const responses = await Promise.all(users.map(user => user.client.get(`/media/${photo.id}`)));
    expect(responses.map(response => response.status)).toEqual([200, 200, 404, 404]);
  });
});
