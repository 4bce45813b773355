import { expect, it } from "vitest";
import { purgeDueAccounts } from "../../src/modules/account/account_service";
import { clockInAt, clockOutAt, createEmployer, createFinalRun, postRate } from "../support/hr";
import { clock, context } from "../support/test_server";

async function createEmployerWithPaidShift() {
  const business = await createEmployer();
  await postRate(business, "15");
  await clockInAt(business, "2026-05-04T08:00:00Z", { position: { latitude: 51, longitude: -2 } });
  await clockOutAt(business, "2026-05-04T16:00:00Z");
  clock.resetTime();
  await createFinalRun(business);
  return business;
}

it("exports a member's hours and pay", async () => {
  const { employee } = await createEmployerWithPaidShift();
  expect((await employee.client.get("/me/export").expect(200)).body).toMatchObject({
    attendance: [{ businessName: "Corner Shop", latitude: 51 }],
    pay: [{ endDate: "2026-05-31", amount: "120.00" }]
  });
});

it("purges the position of locked hours, and keeps the hours", async () => {
  const business = await createEmployerWithPaidShift();
  await business.employee.client.post("/me/deletion").send({ confirmation: "DELETE" });
  clock.advanceMinutes(29 * 24 * 60);
  await purgeDueAccounts(context);
  const { rows } = await context.pool.query(
    "SELECT latitude, worked_minutes FROM attendance_records WHERE business_id = $1",
    [business.id]
  );
  expect(rows).toEqual([{ latitude: null, worked_minutes: 480 }]);
});
