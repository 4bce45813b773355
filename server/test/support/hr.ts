import { randomUUID } from "node:crypto";
import { addTestMember, createTestBusiness, setActiveModules } from "./businesses";
import { getMembership } from "./team";
import { clock } from "./test_server";

export const MAY = { startDate: "2026-05-01", endDate: "2026-05-31" };
export const EARLY_JUNE = { startDate: "2026-06-01", endDate: "2026-06-14" };

export async function addEmployee(business, roleKind = "staff", locationIds = null) {
  const user = await addTestMember(business, roleKind, locationIds);
  return { ...user, membershipId: (await getMembership(user)).membershipId };
}

/** Returns a business with payroll switched on, and with one `employee`. */
export async function createEmployer(overrides = {}) {
  const business = await createTestBusiness(overrides);
  await setActiveModules(business, [...business.activeModules, "payroll"]);
  return { ...business, employee: await addEmployee(business) };
}

export async function getResource(business, path, user = business.owner) {
  return (await user.client.get(business.path + path).expect(200)).body;
}

export function postResource(business, path, body?, user = business.owner) {
  return user.client.post(business.path + path).send(body);
}

/** Times must lie before the test's initial time, so that the access tokens stay valid. */
export function clockInAt(business, time, overrides = {}) {
  clock.setTime(time);
  const body = { id: randomUUID(), locationId: business.locationId, position: null, ...overrides };
  return postResource(business, "/time-clock/in", body, business.employee);
}

export function clockOutAt(business, time) {
  clock.setTime(time);
  return postResource(business, "/time-clock/out", undefined, business.employee);
}

export async function getOwnRecords(business, date) {
  const { employee } = business;
  return (
    await getResource(business, `/timesheets/${employee.membershipId}?date=${date}`, employee)
  ).records;
}

function buildTimes(business, date, startTime, endTime) {
  const {
    locationId,
    employee: { membershipId }
  } = business;
  return { membershipId, locationId, date, startTime, endTime, endsNextDay: endTime < startTime };
}

export function putHours(
  business,
  date,
  startTime,
  endTime,
  { id = randomUUID(), ...overrides } = {}
) {
  return business.owner.client.put(`${business.path}/attendance/${id}`).send({
    ...buildTimes(business, date, startTime, endTime),
    breakMinutes: "0",
    reason: "Forgot",
    ...overrides
  });
}

export function putShift(
  business,
  date,
  startTime,
  endTime,
  { id = randomUUID(), ...overrides } = {}
) {
  return business.owner.client
    .put(`${business.path}/rota/shifts/${id}`)
    .send({ ...buildTimes(business, date, startTime, endTime), note: "", ...overrides });
}

export function postLeave(business, startDate, endDate, overrides = {}) {
  const leave = {
    id: randomUUID(),
    locationId: business.locationId,
    startDate,
    endDate,
    isPaid: true,
    dailyHours: "7.5",
    weekdays: [1, 2, 3, 4, 5],
    note: "",
    ...overrides
  };
  return postResource(business, "/leave", leave, business.employee);
}

export function approveLeave(business, leaveId, acceptsShiftOverlap = false) {
  return postResource(business, `/leave/${leaveId}/decision`, {
    status: "approved",
    acceptsShiftOverlap
  });
}

export async function addApprovedLeave(business, startDate, endDate, overrides = {}) {
  const { body } = await postLeave(business, startDate, endDate, overrides).expect(200);
  await approveLeave(business, body.id).expect(204);
  return body;
}

export function postRate(business, rate, effectiveDate = "2026-01-01") {
  return postResource(business, `/members/${business.employee.membershipId}/pay-rates`, {
    rate,
    effectiveDate
  });
}

export async function createDraftRun(business, period = MAY) {
  return (
    await postResource(business, "/payroll-runs", { id: randomUUID(), ...period }).expect(200)
  ).body;
}

export function finaliseRun(business, run) {
  return postResource(business, `/payroll-runs/${run.id}/finalisation`, {
    expectedTotal: run.total
  });
}

export async function createFinalRun(business, period = MAY) {
  const run = await createDraftRun(business, period);
  await finaliseRun(business, run).expect(204);
  return run;
}

/** Returns an employer whose employee worked 8 hours at 15.00 on 4 May, in the record `recordId`. */
export async function createEmployerWithHours() {
  const business = await createEmployer();
  const recordId = randomUUID();
  await postRate(business, "15.00").expect(204);
  await putHours(business, "2026-05-04", "09:00", "17:00", { id: recordId }).expect(204);
  return { ...business, recordId };
}
