import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { issueRentInvoices } from "../../src/modules/bookings/rent_service";
import {
  createTestLease,
  getTestBooking,
  getTestFigures,
  postBookingStep,
  putBooking
} from "../support/bookings";
import {
  addMemberWithPermissions,
  addTestMember,
  removeTestMember,
  setActiveModules
} from "../support/businesses";
import { getResource } from "../support/crm";
import { getTestDocument, postPayment } from "../support/documents";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { context } from "../support/test_server";

function runRentJob(date) {
  return issueRentInvoices({ ...context, clock: { getNow: () => new Date(`${date}T06:00:00Z`) } });
}

async function listRents(lease) {
  const { invoices } = await getTestBooking(lease);
  return invoices.map(({ issueDate, total }) => `${issueDate} ${total}`).sort();
}

describe("rent", () => {
  it("is invoiced when a lease starts today", async () => {
    expect(await listRents(await createTestLease())).toEqual(["2026-06-15 900.00"]);
  });

  it("is not invoiced before a lease starts", async () => {
    expect(await listRents(await createTestLease({ startDate: "2026-06-16" }))).toEqual([]);
  });

  it("returns to the 31st after shorter months, and catches up after downtime", async () => {
    const lease = await createTestLease({ startDate: "2026-12-31" });
    await runRentJob("2027-04-30");
    expect(await listRents(lease)).toEqual(
      ["2026-12-31", "2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"].map(
        date => `${date} 900.00`
      )
    );
    await expectCleanLedger(lease.business);
  });

  it("is invoiced once by concurrent runs of the job", async () => {
    const lease = await createTestLease();
    await Promise.all([runRentJob("2026-07-15"), runRentJob("2026-07-15")]);
    expect(await listRents(lease)).toEqual(["2026-06-15 900.00", "2026-07-15 900.00"]);
  });

  it("is invoiced once when the lease is saved again", async () => {
    const lease = await createTestLease();
    await putBooking(lease.business, lease.booking).expect(204);
    expect(await listRents(lease)).toHaveLength(1);
  });

  it("charges the first and last part months by the day", async () => {
    const lease = await createTestLease({ rentDay: 1, endDate: "2026-08-10" });
    await runRentJob("2026-12-01");
    expect(await listRents(lease)).toEqual([
      "2026-06-15 480.00",
      "2026-07-01 900.00",
      "2026-08-01 290.32"
    ]);
  });

  it("starts at rentStartDate for a tenant who moved in earlier", async () => {
    const lease = await createTestLease({ startDate: "2020-03-01", rentStartDate: "2026-06-01" });
    expect(await listRents(lease)).toEqual(["2026-06-01 900.00"]);
  });

  it("is refused for more than a year back", async () => {
    const { business, booking } = await createTestLease({ startDate: "2026-07-01" });
    const response = await putBooking(business, { ...booking, startDate: "2020-03-01" });
    expect(response.body.code).toBe("RENT_START_OUT_OF_RANGE");
  });

  it("takes a new rate from the next period", async () => {
    const lease = await createTestLease();
    await putBooking(lease.business, { ...lease.booking, rate: "950" }).expect(204);
    await runRentJob("2026-07-15");
    expect(await listRents(lease)).toEqual(["2026-06-15 900.00", "2026-07-15 950.00"]);
  });

  it("continues after the member who saved the lease is removed", async () => {
    const lease = await createTestLease({ startDate: "2026-07-01" });
    const manager = await addTestMember(lease.business, "manager");
    await putBooking(lease.business, lease.booking, manager).expect(204);
    await removeTestMember(lease.business, manager);
    await runRentJob("2026-07-01");
    expect(await listRents(lease)).toHaveLength(1);
  });

  it("waits while the sales module is inactive", async () => {
    const lease = await createTestLease();
    await setActiveModules(lease.business, ["bookings"]);
    await runRentJob("2026-07-15");
    expect(await listRents(lease)).toHaveLength(1);
  });

  it("is not invoiced for a cancelled lease", async () => {
    const lease = await createTestLease({ startDate: "2026-07-01" });
    await postBookingStep(lease, "cancellation").expect(204);
    await runRentJob("2026-07-01");
    expect(await listRents(lease)).toEqual([]);
  });
});

describe("changing a lease", () => {
  it("credits the invoiced days after an earlier end", async () => {
    const { business, booking } = await createTestLease({ startDate: "2026-05-01" });
    await putBooking(business, { ...booking, endDate: "2026-05-20" }).expect(204);
    expect(await getBalance(business, "receivables")).toBe("580.65");
    await expectCleanLedger(business);
  });

  it("credits each day once when the end moves earlier twice", async () => {
    const { business, booking } = await createTestLease({ startDate: "2026-06-01" });
    for (const endDate of ["2026-06-20", "2026-06-20", "2026-06-10"])
      await putBooking(business, { ...booking, endDate }).expect(204);
    expect(await getBalance(business, "receivables")).toBe("300.00");
  });

  it("invoices the credited days again when the lease is extended", async () => {
    const { business, booking } = await createTestLease({ startDate: "2026-06-01" });
    await putBooking(business, { ...booking, endDate: "2026-06-10" }).expect(204);
    await putBooking(business, booking).expect(204);
    expect(await getBalance(business, "receivables")).toBe("900.00");
    await expectCleanLedger(business);
  });

  it("keeps the first day once rent is invoiced", async () => {
    const { business, booking } = await createTestLease();
    const response = await putBooking(business, { ...booking, startDate: "2026-06-01" });
    expect(response.body).toMatchObject({ code: "BOOKING_FIELD_LOCKED", field: "startDate" });
  });

  it("refuses a second lease after an open-ended one starts", async () => {
    const { business, booking } = await createTestLease();
    const response = await putBooking(business, {
      ...booking,
      id: randomUUID(),
      startDate: "2040-01-01"
    });
    expect(response.body.code).toBe("RESOURCE_ALREADY_BOOKED");
  });

  it("needs sales.manage", async () => {
    const { business, booking } = await createTestLease();
    await putBooking(
      business,
      booking,
      await addMemberWithPermissions(business, ["bookings.manage"])
    ).expect(403);
  });
});

describe("arrears", () => {
  function listArrears(business) {
    return getResource(business, "/bookings", {
      locationId: business.locationId,
      kind: "unit",
      view: "arrears"
    });
  }

  it("lists what is left to pay of overdue rent, by tenant and unit", async () => {
    const lease = await createTestLease({ startDate: "2026-05-01" });
    const { business } = lease;
    const [june] = (await getTestBooking(lease)).invoices;
    await postPayment(
      business,
      await getTestDocument(business, { ...june, side: "sales" }),
      "250"
    ).expect(200);
    expect((await listArrears(business)).items).toMatchObject([
      {
        contactName: "Grace Hopper",
        resourceName: "Flat 1",
        arrearsAmount: "1550.00",
        overdueSince: "2026-05-01"
      }
    ]);
  });

  it("leaves out rent that is due today", async () => {
    expect((await listArrears((await createTestLease()).business)).items).toEqual([]);
  });

  it("totals arrears and the coming rent in today's figures", async () => {
    const { business } = await createTestLease({ startDate: "2026-05-01" });
    expect(await getTestFigures(business)).toMatchObject({
      arrearsAmount: "1800.00",
      rentDueAmount: "900.00",
      vacantUnitCount: 0
    });
  });
});

describe("maintenance requests", () => {
  function postRepair({ business, resource }, id = randomUUID()) {
    return business.owner.client
      .post(`${business.path}/bookable-resources/${resource.id}/maintenance-requests`)
      .send({ id, title: "Leaking tap", description: "" });
  }

  it("creates a task that names the unit", async () => {
    const [lease, id] = [await createTestLease(), randomUUID()];
    await postRepair(lease, id).expect(204);
    expect(await getResource(lease.business, `/tasks/${id}`)).toMatchObject({
      title: "Flat 1: Leaking tap",
      projectName: "Maintenance"
    });
  });

  it("creates one project for concurrent first requests", async () => {
    const lease = await createTestLease();
    await Promise.all([postRepair(lease).expect(204), postRepair(lease).expect(204)]);
    expect((await getResource(lease.business, "/projects")).items).toHaveLength(1);
  });

  it("counts a retried request once", async () => {
    const [lease, id] = [await createTestLease(), randomUUID()];
    await postRepair(lease, id).expect(204);
    await postRepair(lease, id).expect(204);
    expect((await getTestFigures(lease.business)).openRepairCount).toBe(1);
  });
});
