import { randomUUID } from "node:crypto";
import { createTestBusiness } from "./businesses";
import { createTestContact } from "./contacts";
import { getResource } from "./crm";

export function putResource(business, resource) {
  return business.owner.client
    .put(`${business.path}/bookable-resources/${resource.id}`)
    .send(resource);
}

export async function createTestResource(business, overrides = {}) {
  const resource = {
    id: randomUUID(),
    locationId: business.locationId,
    kind: "room",
    name: "Room 1",
    category: "",
    rate: "100",
    taxRate: "0.2",
    isArchived: false,
    ...overrides
  };
  await putResource(business, resource).expect(204);
  return resource;
}

export function putBooking(business, booking, user = business.owner) {
  return user.client.put(`${business.path}/bookings/${booking.id}`).send(booking);
}

async function createSite(industry, resourceOverrides, bookingOverrides) {
  const business = await createTestBusiness({ industry });
  const resource = await createTestResource(business, resourceOverrides);
  const contact = await createTestContact(business);
  const booking = {
    id: randomUUID(),
    resourceId: resource.id,
    contactId: contact.id,
    startDate: "2026-06-15",
    rate: resource.rate,
    notes: "",
    rentDay: null,
    rentStartDate: null,
    ...bookingOverrides
  };
  await putBooking(business, booking).expect(204);
  return { business, resource, contact, booking };
}

/** Books three nights from today at 100 plus 20% tax. */
export function createTestStay(overrides = {}) {
  return createSite("hospitality", {}, { endDate: "2026-06-17", ...overrides });
}

/** Lets a unit from today, without an end, at 900 a month without tax. */
export function createTestLease(overrides = {}) {
  const unit = { kind: "unit", name: "Flat 1", rate: "900", taxRate: "0" };
  return createSite("property", unit, { endDate: null, ...overrides });
}

export function getTestBooking({ business, booking }) {
  return getResource(business, `/bookings/${booking.id}`);
}

export function postBookingStep({ business, booking }, step, body?) {
  return business.owner.client.post(`${business.path}/bookings/${booking.id}/${step}`).send(body);
}

export function getTestFigures(business) {
  return getResource(business, "/booking-figures", { locationId: business.locationId });
}
