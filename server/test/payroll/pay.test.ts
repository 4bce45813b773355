import { describe, expect, it } from "vitest";
import { runInTransaction } from "../../src/db/transaction";
import { setPayRate } from "../../src/modules/payroll/pay_rate_service";
import { addTestLocation, removeTestMember } from "../support/businesses";
import {
  addApprovedLeave,
  clockInAt,
  clockOutAt,
  createDraftRun,
  createEmployer,
  createEmployerWithHours,
  createFinalRun,
  EARLY_JUNE,
  getOwnRecords,
  getResource,
  postResource,
  postRate,
  putHours
} from "../support/hr";
import { expectCleanLedger, getBalance } from "../support/ledger";
import { inviteUser } from "../support/team";
import { clock, context } from "../support/test_server";
import { createTestUser } from "../support/users";

describe("pay for hours worked", () => {
  it("is 190.00 for one record from 18:30 to 07:10 at 15.00", async () => {
    const business = await createEmployer();
    await postRate(business, "15.00");
    await clockInAt(business, "2026-05-04T18:30+01:00");
    await clockOutAt(business, "2026-05-05T07:10+01:00");
    expect(await getOwnRecords(business, "2026-05-04")).toMatchObject([{ workedMinutes: 760 }]);
    expect((await createDraftRun(business)).total).toBe("190.00");
  });

  it("is 135.00 for the 9 hours of 22:00–06:00 when Berlin's clocks go back", async () => {
    clock.setTime("2026-11-02T12:00:00Z");
    const business = await createEmployer({ timeZone: "Europe/Berlin" });
    await postRate(business, "15.00");
    await putHours(business, "2026-10-24", "22:00", "06:00").expect(204);
    const run = await createDraftRun(business, { startDate: "2026-10-01", endDate: "2026-10-31" });
    expect(run.members[0].lines).toMatchObject([{ workedMinutes: 540, gross: "135.00" }]);
  });

  it("is 120.00, once, for a shift from 31 May into 1 June", async () => {
    const business = await createEmployer();
    await postRate(business, "15.00");
    await putHours(business, "2026-05-31", "22:00", "06:00").expect(204);
    const runs = [await createFinalRun(business), await createDraftRun(business, EARLY_JUNE)];
    expect(runs.map(run => run.total)).toEqual(["120.00", "0.00"]);
  });

  it("is rounded once for a line, across locations", async () => {
    const business = await createEmployer();
    await postRate(business, "10.00");
    await putHours(business, "2026-05-04", "09:00", "09:20");
    await putHours(business, "2026-05-05", "09:00", "09:20", {
      locationId: await addTestLocation(business)
    });
    await createFinalRun(business);
    expect(await getBalance(business, "wages")).toBe("6.67");
    await expectCleanLedger(business);
  });

  it("uses a new rate from its date", async () => {
    const business = await createEmployerWithHours();
    await postRate(business, "16.25", "2026-05-05");
    await putHours(business, "2026-05-05", "09:00", "11:00");
    expect((await createDraftRun(business)).members[0].lines).toMatchObject([
      { rate: "15", gross: "120.00" },
      { rate: "16.25", gross: "32.50" }
    ]);
  });

  it("reaches a member who has since left", async () => {
    const business = await createEmployerWithHours();
    await removeTestMember(business, business.employee);
    expect((await createDraftRun(business)).members).toMatchObject([{ gross: "120.00" }]);
  });
});

describe("a forgotten clock-out", () => {
  it("is counted on the draft and left out of its pay", async () => {
    const business = await createEmployerWithHours();
    await clockInAt(business, "2026-05-06T08:00:00Z");
    clock.resetTime();
    expect(await createDraftRun(business)).toMatchObject({
      total: "120.00",
      flaggedRecordCount: 1
    });
  });

  it("is paid by the next run if it is corrected after its own", async () => {
    const business = await createEmployerWithHours();
    const { body } = await clockInAt(business, "2026-05-06T08:00:00Z");
    clock.resetTime();
    await createFinalRun(business);
    await putHours(business, "2026-05-06", "09:00", "11:00", { id: body.record.id }).expect(204);
    expect(await createFinalRun(business, EARLY_JUNE)).toMatchObject({
      total: "30.00",
      carriedMinutes: 120
    });
    await expectCleanLedger(business);
  });
});

describe("pay for leave", () => {
  it("covers the chosen weekdays, each in its own run", async () => {
    const business = await createEmployer();
    await postRate(business, "10");
    await addApprovedLeave(business, "2026-05-28", "2026-06-01");
    const runs = [await createFinalRun(business), await createDraftRun(business, EARLY_JUNE)];
    expect(runs.map(run => run.total)).toEqual(["150.00", "75.00"]);
  });

  it("is nothing for unpaid leave", async () => {
    const business = await createEmployerWithHours();
    await addApprovedLeave(business, "2026-05-11", "2026-05-12", { isPaid: false });
    expect((await createDraftRun(business)).total).toBe("120.00");
  });

  it("is nothing for cancelled leave", async () => {
    const business = await createEmployerWithHours();
    const { id } = await addApprovedLeave(business, "2026-05-11", "2026-05-12");
    await postResource(business, `/leave/${id}/cancellation`).expect(204);
    expect((await createDraftRun(business)).total).toBe("120.00");
  });
});

it("sets the rate of an invited membership", async () => {
  const business = await createEmployer();
  const { body: invitation } = await inviteUser(business, await createTestUser());
  const rate = { rate: "12.5", effectiveDate: "2026-07-01" };
  await runInTransaction(context.pool, transaction =>
    setPayRate(transaction, business.id, invitation.id, rate)
  );
  expect(await getResource(business, `/members/${invitation.id}/pay-rates`)).toEqual([rate]);
});
