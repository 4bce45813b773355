import { expect, it } from "vitest";
import {
  addApprovedLeave,
  addEmployee,
  approveLeave,
  createEmployer,
  getResource,
  postLeave,
  postResource,
  putShift
} from "../support/hr";
import { describeResponse, listNotifications } from "../support/team";

async function createPendingLeave() {
  const business = await createEmployer();
  const { body } = await postLeave(business, "2026-06-22", "2026-06-23").expect(200);
  return { business, leaveId: body.id };
}

function cancelLeave(business, leaveId, user = business.employee) {
  return postResource(business, `/leave/${leaveId}/cancellation`, undefined, user);
}

it("notifies the managers of a request", async () => {
  const { business, leaveId } = await createPendingLeave();
  expect(await listNotifications(business.owner)).toMatchObject([
    { kind: "leaveRequested", subjectId: leaveId }
  ]);
});

it.each([
  ["409 LEAVE_OVERLAP", "2026-06-23", "2026-06-24"],
  ["422 END_BEFORE_START", "2026-07-02", "2026-07-01"],
  ["422 PERIOD_TOO_LONG", "2026-07-01", "2027-07-02"],
  ["422 LEAVE_WITHOUT_PAID_DAYS", "2026-06-27", "2026-06-28"]
])("refuses a request with %s", async (expected, startDate, endDate) => {
  const { business } = await createPendingLeave();
  expect(describeResponse(await postLeave(business, startDate, endDate))).toBe(expected);
});

it("approves over a night shift only once the overlap is accepted", async () => {
  const { business, leaveId } = await createPendingLeave();
  await putShift(business, "2026-06-21", "22:00", "04:00").expect(204);
  expect(describeResponse(await approveLeave(business, leaveId))).toBe("409 LEAVE_OVERLAPS_SHIFTS");
  await approveLeave(business, leaveId, true).expect(204);
});

it("shows approved leave on the rota", async () => {
  const { business, leaveId } = await createPendingLeave();
  await approveLeave(business, leaveId);
  const rota = await getResource(
    business,
    `/rota?locationId=${business.locationId}&date=2026-06-22`
  );
  expect(rota.leave).toMatchObject([{ id: leaveId }]);
});

it("notifies the member of a rejection", async () => {
  const { business, leaveId } = await createPendingLeave();
  await postResource(business, `/leave/${leaveId}/decision`, {
    status: "rejected",
    acceptsShiftOverlap: false
  }).expect(204);
  expect(await listNotifications(business.employee)).toMatchObject([{ kind: "leaveRejected" }]);
});

it("refuses a manager's approval of their own request", async () => {
  const business = await createEmployer();
  const manager = await addEmployee(business, "manager");
  const { body } = await postLeave({ ...business, employee: manager }, "2026-06-22", "2026-06-23");
  const decision = { status: "approved", acceptsShiftOverlap: false };
  const response = await postResource(business, `/leave/${body.id}/decision`, decision, manager);
  expect(describeResponse(response)).toBe("403 PERMISSION_DENIED");
});

it("lets an owner approve their own request", async () => {
  const business = await createEmployer();
  const { body } = await postLeave(
    { ...business, employee: business.owner },
    "2026-06-22",
    "2026-06-23"
  );
  expect((await approveLeave(business, body.id)).status).toBe(204);
});

it("refuses to approve a cancelled request", async () => {
  const { business, leaveId } = await createPendingLeave();
  await cancelLeave(business, leaveId).expect(204);
  expect(describeResponse(await approveLeave(business, leaveId))).toBe("409 LEAVE_ALREADY_DECIDED");
});

it("lets only a manager cancel leave that has started", async () => {
  const business = await createEmployer();
  const { id } = await addApprovedLeave(business, "2026-06-15", "2026-06-16");
  expect(describeResponse(await cancelLeave(business, id))).toBe("409 LEAVE_ALREADY_STARTED");
  await cancelLeave(business, id, business.owner).expect(204);
});

it("keeps a request from a colleague", async () => {
  const { business, leaveId } = await createPendingLeave();
  const colleague = await addEmployee(business);
  const responses = await Promise.all([
    colleague.client.get(`${business.path}/leave/${leaveId}`),
    colleague.client.get(`${business.path}/leave?scope=team`),
    cancelLeave(business, leaveId, colleague)
  ]);
  expect(responses.map(response => response.status)).toEqual([403, 403, 403]);
});
