import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  createTestResource,
  createTestStay,
  getTestBooking,
  getTestFigures,
  postBookingStep,
  putBooking,
  putResource
} from "../support/bookings";
import { addTestLocation, addTestMember } from "../support/businesses";
import { getResource } from "../support/crm";
import { buildTextLine, createTestDocument, postDocumentAction } from "../support/documents";
import { expectCleanLedger } from "../support/ledger";
import { createTestProduct, getProductStock } from "../support/products";

function putCharge({ business, booking }, overrides = {}, chargeId = randomUUID()) {
  return business.owner.client
    .put(`${business.path}/bookings/${booking.id}/charges/${chargeId}`)
    .send({
      description: "Breakfast",
      qty: "2",
      unitPrice: "12.50",
      taxRate: "0.2",
      discountPct: "0",
      ...overrides
    });
}

/** Checks in a one-night stay, whose bill is 120.00. */
async function createCurrentStay(overrides = {}) {
  const stay = await createTestStay({ endDate: "2026-06-15", ...overrides });
  await postBookingStep(stay, "check-in").expect(204);
  return stay;
}

function postCheckOut(stay, expectedTotal, invoiceId = randomUUID()) {
  return postBookingStep(stay, "check-out", { invoiceId, expectedTotal });
}

function getAvailability(business, startDate, endDate) {
  return getResource(business, "/availability", {
    locationId: business.locationId,
    kind: "room",
    startDate,
    endDate
  });
}

describe("booking a room", () => {
  it("returns 409 RESOURCE_ALREADY_BOOKED for a night that is taken", async () => {
    const { business, booking } = await createTestStay();
    const response = await putBooking(business, {
      ...booking,
      id: randomUUID(),
      startDate: "2026-06-17",
      endDate: "2026-06-20"
    });
    expect(response.body).toMatchObject({ code: "RESOURCE_ALREADY_BOOKED", field: "resourceId" });
  });

  it("accepts an arrival on the previous guest's departure day", async () => {
    const { business, booking } = await createTestStay();
    await putBooking(business, {
      ...booking,
      id: randomUUID(),
      startDate: "2026-06-18",
      endDate: "2026-06-18"
    }).expect(204);
  });

  it("accepts one of several concurrent requests for the same nights", async () => {
    const { business, booking } = await createTestStay();
    const july = { ...booking, startDate: "2026-07-01", endDate: "2026-07-03" };
    const responses = await Promise.all(
      [1, 2, 3, 4].map(() => putBooking(business, { ...july, id: randomUUID() }))
    );
    expect(responses.map(response => response.status).sort()).toEqual([204, 409, 409, 409]);
  });

  it("frees the nights of a cancelled booking", async () => {
    const stay = await createTestStay();
    await postBookingStep(stay, "cancellation").expect(204);
    await putBooking(stay.business, { ...stay.booking, id: randomUUID() }).expect(204);
  });

  it("refuses to cancel a stay that has charges", async () => {
    const stay = await createCurrentStay();
    await putCharge(stay).expect(204);
    expect((await postBookingStep(stay, "cancellation")).body.code).toBe("BOOKING_HAS_CHARGES");
  });

  it.each([
    [null, "VALIDATION_FAILED"],
    ["2026-06-14", "END_BEFORE_START"],
    ["2028-01-01", "PERIOD_TOO_LONG"]
  ])("refuses endDate %s with %s", async (endDate, code) => {
    const { business, booking } = await createTestStay();
    expect((await putBooking(business, { ...booking, endDate })).body).toMatchObject({
      code,
      field: "endDate"
    });
  });

  it("refuses the id of another business's booking", async () => {
    const [first, second] = [await createTestStay(), await createTestStay()];
    const booking = {
      ...second.booking,
      id: first.booking.id,
      startDate: "2026-08-01",
      endDate: "2026-08-01"
    };
    expect((await putBooking(second.business, booking)).body.code).toBe("ID_CONFLICT");
  });

  it("hides a booking from a member of another location", async () => {
    const { business, booking } = await createTestStay();
    const manager = await addTestMember(business, "manager", [await addTestLocation(business)]);
    await manager.client.get(`${business.path}/bookings/${booking.id}`).expect(403);
  });
});

describe("rooms", () => {
  it("sorts names by their numbers", async () => {
    const { business } = await createTestStay();
    await createTestResource(business, { name: "Room 10" });
    await createTestResource(business, { name: "Room 9" });
    const rows = await getAvailability(business, "2026-06-15", "2026-06-21");
    expect(rows.map(row => row.name)).toEqual(["Room 1", "Room 9", "Room 10"]);
  });

  it.each([
    ["2026-06-17", 1],
    ["2026-06-18", 0]
  ])("from %s lists %i bookings", async (startDate, expectedCount) => {
    const { business } = await createTestStay();
    expect((await getAvailability(business, startDate, "2026-06-30"))[0].bookings).toHaveLength(
      expectedCount
    );
  });

  it("refuses a name that differs only by case", async () => {
    const { business, resource } = await createTestStay();
    const response = await putResource(business, { ...resource, id: randomUUID(), name: "ROOM 1" });
    expect(response.body.code).toBe("RESOURCE_NAME_TAKEN");
  });

  it("refuses to archive a room with an open booking", async () => {
    const { business, resource } = await createTestStay();
    expect((await putResource(business, { ...resource, isArchived: true })).body.code).toBe(
      "RESOURCE_IN_USE"
    );
  });

  it("counts today's arrivals, departures and booked rooms", async () => {
    const { business, booking } = await createCurrentStay({
      startDate: "2026-06-14",
      endDate: "2026-06-14"
    });
    await createTestResource(business, { name: "Room 2" });
    await putBooking(business, {
      ...booking,
      id: randomUUID(),
      startDate: "2026-06-15",
      endDate: "2026-06-16"
    }).expect(204);
    expect(await getTestFigures(business)).toMatchObject({
      roomCount: 2,
      bookedRoomCount: 1,
      arrivalCount: 1,
      departureCount: 1
    });
  });
});

describe("checking in", () => {
  it("refuses a guest before the arrival day", async () => {
    const stay = await createTestStay({ startDate: "2026-06-16" });
    expect((await postBookingStep(stay, "check-in")).body.code).toBe("CHECK_IN_TOO_EARLY");
  });

  it("refuses while the previous guest has not checked out", async () => {
    const { business, booking } = await createCurrentStay({
      startDate: "2026-06-14",
      endDate: "2026-06-14"
    });
    const next = { ...booking, id: randomUUID(), startDate: "2026-06-15", endDate: "2026-06-15" };
    await putBooking(business, next).expect(204);
    expect((await postBookingStep({ business, booking: next }, "check-in")).body.code).toBe(
      "ROOM_STILL_OCCUPIED"
    );
  });
});

describe("checking out", () => {
  it("invoices the nights and the charges", async () => {
    const stay = await createCurrentStay({ startDate: "2026-06-12", endDate: "2026-06-14" });
    await putCharge(stay).expect(204);
    await postCheckOut(stay, "390.00").expect(204);
    expect(await getTestBooking(stay)).toMatchObject({
      stage: "ended",
      invoices: [{ total: "390.00", status: "sent" }]
    });
    await expectCleanLedger(stay.business);
  });

  it("takes a charged product out of stock", async () => {
    const stay = await createCurrentStay();
    const product = await createTestProduct(stay.business, { openingQuantity: "5" });
    await putCharge(stay, { productId: product.id }).expect(204);
    await postCheckOut(stay, "150.00").expect(204);
    expect(Number((await getProductStock(stay.business, product)).quantity)).toBe(3);
    await expectCleanLedger(stay.business);
  });

  it("bills only the nights stayed on an early departure", async () => {
    const stay = await createCurrentStay({ startDate: "2026-06-13", endDate: "2026-06-19" });
    await postCheckOut(stay, "240.00").expect(204);
    expect((await getTestBooking(stay)).endDate).toBe("2026-06-14");
  });

  it("issues one invoice for concurrent check-outs", async () => {
    const stay = await createCurrentStay();
    await Promise.all([postCheckOut(stay, "120"), postCheckOut(stay, "120")]);
    expect((await getTestBooking(stay)).invoices).toHaveLength(1);
  });

  it("accepts a retry with the same invoiceId", async () => {
    const [stay, invoiceId] = [await createCurrentStay(), randomUUID()];
    await postCheckOut(stay, "120", invoiceId).expect(204);
    await postCheckOut(stay, "120", invoiceId).expect(204);
  });

  it("refuses the id of an unrelated invoice", async () => {
    const stay = await createCurrentStay();
    const invoice = await createTestDocument(stay.business, stay.contact, [buildTextLine("1")]);
    expect((await postCheckOut(stay, "120", invoice.id)).body.code).toBe("ID_CONFLICT");
  });

  it("refuses a total that a later charge has changed", async () => {
    const stay = await createCurrentStay();
    await putCharge(stay).expect(204);
    expect((await postCheckOut(stay, "120")).body.code).toBe("BOOKING_TOTAL_CHANGED");
  });

  it("refuses a charge after the invoice", async () => {
    const stay = await createCurrentStay();
    await postCheckOut(stay, "120").expect(204);
    expect((await putCharge(stay)).body.code).toBe("BOOKING_STAGE_CHANGED");
  });

  it("refuses a charge for an unknown product", async () => {
    const response = await putCharge(await createCurrentStay(), { productId: randomUUID() });
    expect(response.body.code).toBe("PRODUCT_UNKNOWN");
  });

  it("invoices the stay again after its invoice is cancelled", async () => {
    const [stay, id] = [await createCurrentStay(), randomUUID()];
    await postCheckOut(stay, "120", id).expect(204);
    await postDocumentAction(stay.business, { id, side: "sales" }, "cancel").expect(200);
    await postCheckOut(stay, "120").expect(204);
    await expectCleanLedger(stay.business);
  });
});
