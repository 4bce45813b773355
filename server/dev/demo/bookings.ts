import { randomUUID } from "node:crypto";
import { addCalendarDays, type ResourceKind } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { getBooking } from "../../src/modules/bookings/booking_query_service";
import { saveBooking } from "../../src/modules/bookings/booking_service";
import { requestMaintenance, saveResource } from "../../src/modules/bookings/resource_service";
import { checkIn, checkOut, saveCharge } from "../../src/modules/bookings/stay_service";
import { toBusinessDate } from "../../src/modules/businesses/business_time";
import { recordPayment } from "../../src/modules/documents/payment_service";
import type { DemoBusiness } from "./businesses";
import { addDemoCustomer } from "./customers";
import { createIndustryBusiness } from "./industries";

/** The first and last days count from today. */
type DemoBooking = [name: string, firstDay: number, lastDay: number | null, unpaidCount?: number];
type DemoResource = [name: string, category: string, rate: string, ...bookings: DemoBooking[]];

const ROOMS: DemoResource[] = [
  ["Room 1", "Single", "85", ["Tomas Novak", -2, -1], ["Ingrid Larsen", 2, 4]],
  ["Room 2", "Double", "120", ["Amelia Hart", -1, 2], ["Kwame Mensah", 4, 8]],
  ["Room 3", "Double", "120", ["Joan Whitlock", -5, -3], ["Rafael Costa", 0, 1]],
  ["Room 4", "Twin", "115", ["Yuki Mori", 1, 5]],
  ["Room 5", "Family", "165", ["Daniel Osei", -3, 3]],
  ["Room 6", "Double, bridge view", "145", ["Clara Dumont", 0, 2], ["Peter Lindqvist", 5, 6]],
  ["Room 7", "Double, bridge view", "145"],
  ["The Brunel Suite", "Suite", "240", ["Nadia Rahman", 3, 5]]
];

const UNITS: DemoResource[] = [
  ["Flat 1, Elm Court", "One bedroom", "950", ["Marcus Bell", -75, null, 2]],
  ["Flat 2, Elm Court", "Two bedrooms", "1250", ["Sofia Marin", -50, 70], ["Leo Grant", 100, null]],
  ["Flat 3, Elm Court", "Studio", "780"],
  ["12 Cotham Vale", "Three-bedroom house", "1800", ["Hannah Doyle", -40, 324, 1]],
  ["The Old Bakery", "Shop", "1400", ["Pip & Pear Florists", -20, null]]
];

const CHARGES = [
  { description: "Breakfast", qty: "2", unitPrice: "14.50" },
  { description: "Parking", qty: "1", unitPrice: "12" }
];

async function startStay(
  context: ServerContext,
  { owner }: DemoBusiness,
  bookingId: string,
  hasLeft: boolean
): Promise<void> {
  await checkIn(context, owner, bookingId);
  for (const charge of CHARGES) {
    const line = { ...charge, productId: null, taxRate: "0.2", discountPct: "0" };
    await saveCharge(context, owner, { bookingId, chargeId: randomUUID() }, line);
  }
  const { checkOutBill } = await getBooking(context, owner, bookingId);
  if (hasLeft && checkOutBill)
    await checkOut(context, owner, bookingId, {
      invoiceId: randomUUID(),
      expectedTotal: checkOutBill.total
    });
}

async function payInvoices(
  context: ServerContext,
  { owner, locationId }: DemoBusiness,
  bookingId: string,
  unpaidCount: number
): Promise<void> {
  const { contactId, invoices } = await getBooking(context, owner, bookingId);
  for (const { id: itemId, total: amount } of invoices.slice(unpaidCount)) {
    const payment = {
      id: randomUUID(),
      locationId,
      contactId,
      amount,
      reference: "",
      isRefund: false
    };
    await recordPayment(context, owner, "sales", {
      ...payment,
      accountKey: "bank",
      allocations: [{ itemId, amount }]
    });
  }
}

/** Returns the resource's id. */
async function createResource(
  context: ServerContext,
  business: DemoBusiness,
  kind: ResourceKind,
  [name, category, rate, ...bookings]: DemoResource
): Promise<string> {
  const { owner, locationId } = business;
  const today = toBusinessDate(owner.business, context.clock.getNow());
  const resourceId = randomUUID();
  const taxRate = kind === "room" ? "0.2" : "0";
  await saveResource(context, owner, resourceId, {
    locationId,
    kind,
    name,
    category,
    rate,
    taxRate,
    isArchived: false
  });
  for (const [contactName, firstDay, lastDay, unpaidCount = 0] of bookings) {
    const bookingId = randomUUID();
    await saveBooking(context, owner, bookingId, {
      resourceId,
      rate,
      contactId: await addDemoCustomer(context, owner, { name: contactName }),
      startDate: addCalendarDays(today, firstDay),
      endDate: lastDay === null ? null : addCalendarDays(today, lastDay),
      notes: "",
      rentDay: null,
      rentStartDate: null
    });
    if (kind === "room" && firstDay < 0)
      await startStay(context, business, bookingId, Number(lastDay) < -1);
    await payInvoices(context, business, bookingId, unpaidCount);
  }
  return resourceId;
}

export async function createDemoBookings(context: ServerContext): Promise<void> {
  const hotel = await createIndustryBusiness(context, "hospitality");
  for (const room of ROOMS) await createResource(context, hotel, "room", room);

  const agency = await createIndustryBusiness(context, "property");
  const repairTitles = ["Boiler loses pressure", "Kitchen tap drips"];
  for (const unit of UNITS) {
    const unitId = await createResource(context, agency, "unit", unit);
    const title = repairTitles.shift();
    if (title)
      await requestMaintenance(context, agency.owner, unitId, {
        id: randomUUID(),
        title,
        description: ""
      });
  }
}
