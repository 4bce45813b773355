import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { sendDueEventReminders } from "../../src/modules/calendar/event_service";
import { createTestBusiness, setActiveModules } from "../support/businesses";
import { createTestEvent, putEvent } from "../support/calendar";
import { openConversation } from "../support/chat";
import { addStaffMember } from "../support/projects";
import { context } from "../support/test_server";

const JUNE = { startDate: "2026-06-01", endDate: "2026-06-30" };

async function listItems(business, query = JUNE, user = business.owner) {
  return (await user.client.get(`${business.path}/calendar`).query(query).expect(200)).body;
}

async function listStartDates(business, query?) {
  return (await listItems(business, query)).map(item => item.startDate);
}

async function listNotificationKinds(user) {
  return (await user.client.get("/me/notifications")).body.items.map(
    notification => notification.kind
  );
}

function sendRemindersAt(time) {
  return sendDueEventReminders({ ...context, clock: { getNow: () => new Date(time) } });
}

describe("repeats", () => {
  it("keeps a weekly event's hour across daylight saving", async () => {
    const business = await createTestBusiness();
    await createTestEvent(business, { startDate: "2026-10-19", repeat: "weekly" });
    const items = await listItems(business, { startDate: "2026-10-19", endDate: "2026-10-26" });
    expect(items.map(item => item.startsAt)).toEqual([
      "2026-10-19T08:00:00.000Z",
      "2026-10-26T09:00:00.000Z"
    ]);
  });

  it("returns to the 31st after a short month", async () => {
    const business = await createTestBusiness();
    await createTestEvent(business, { startDate: "2020-01-31", repeat: "monthly" });
    expect(
      await listStartDates(business, { startDate: "2027-02-01", endDate: "2027-03-31" })
    ).toEqual(["2027-02-28", "2027-03-31"]);
  });

  it("stops after repeatUntil", async () => {
    const business = await createTestBusiness();
    await createTestEvent(business, { repeat: "daily", repeatUntil: "2026-06-17" });
    expect(await listStartDates(business)).toEqual(["2026-06-16", "2026-06-17"]);
  });

  it("includes an occurrence that began before the range", async () => {
    const business = await createTestBusiness();
    await createTestEvent(business, {
      isAllDay: true,
      startDate: "2025-05-30",
      endDate: "2025-06-02",
      repeat: "yearly"
    });
    expect(await listItems(business)).toMatchObject([
      { startDate: "2026-05-30", endDate: "2026-06-02", startsAt: null }
    ]);
  });

  it("deletes one occurrence and keeps the others", async () => {
    const business = await createTestBusiness();
    const event = await createTestEvent(business, { repeat: "weekly" });
    await business.owner.client
      .delete(`${business.path}/calendar/events/${event.id}?date=2026-06-23`)
      .expect(204);
    expect(await listStartDates(business)).toEqual(["2026-06-16", "2026-06-30"]);
  });
});

describe("bad input", () => {
  it.each([
    [{ endTime: "08:00" }, "END_BEFORE_START"],
    [{ endDate: "2026-06-15" }, "END_BEFORE_START"],
    [{ endDate: "2026-06-18", repeat: "daily" }, "EVENT_OVERLAPS_REPEAT"],
    [{ attendeeMembershipIds: [randomUUID()] }, "EVENT_ATTENDEE_UNKNOWN"]
  ])("refuses %j with %s", async (overrides, expectedCode) => {
    expect((await putEvent(await createTestBusiness(), overrides)).body.code).toBe(expectedCode);
  });
});

describe("access", () => {
  it("shows an event to its attendee", async () => {
    const business = await createTestBusiness();
    const attendee = await addStaffMember(business);
    await createTestEvent(business, { attendeeMembershipIds: [attendee.membershipId] });
    expect(await listItems(business, JUNE, attendee)).toMatchObject([{ title: "Stocktake" }]);
  });

  it("returns 404 to a member who does not attend", async () => {
    const business = await createTestBusiness();
    const event = await createTestEvent(business);
    expect(
      (
        await (
          await addStaffMember(business)
        ).client.get(`${business.path}/calendar/events/${event.id}`)
      ).status
    ).toBe(404);
  });

  it("returns 403 when an attendee edits it", async () => {
    const business = await createTestBusiness();
    const attendee = await addStaffMember(business);
    const event = await createTestEvent(business, {
      attendeeMembershipIds: [attendee.membershipId]
    });
    expect((await putEvent(business, {}, { user: attendee, eventId: event.id })).status).toBe(403);
  });

  it("returns 404 when another business saves the same id", async () => {
    const event = await createTestEvent(await createTestBusiness());
    expect((await putEvent(await createTestBusiness(), {}, { eventId: event.id })).status).toBe(
      404
    );
  });

  it("lists everyone's events only with calendar.manage", async () => {
    const business = await createTestBusiness();
    const staffMember = await addStaffMember(business);
    await createTestEvent(business, {}, { user: staffMember });
    const query = { ...JUNE, scope: "everyone" };
    expect(await listItems(business, query)).toHaveLength(1);
    expect((await staffMember.client.get(`${business.path}/calendar`).query(query)).status).toBe(
      403
    );
  });

  it("returns 403 while the module is off", async () => {
    const business = await createTestBusiness();
    await setActiveModules(business, []);
    expect((await putEvent(business)).body.code).toBe("MODULE_INACTIVE");
  });
});

describe("notifications", () => {
  it("tells an attendee once of an event that is saved twice", async () => {
    const business = await createTestBusiness();
    const attendee = await addStaffMember(business);
    const input = { attendeeMembershipIds: [attendee.membershipId] };
    const event = await createTestEvent(business, input);
    await createTestEvent(business, input, { eventId: event.id });
    expect(await listNotificationKinds(attendee)).toEqual(["eventInvited"]);
  });

  it("sends one reminder for each occurrence", async () => {
    const business = await createTestBusiness();
    await createTestEvent(business, {
      repeat: "daily",
      repeatUntil: "2026-06-17",
      reminderMinutes: 30
    });
    const reminderCounts = [];
    for (const time of [
      "2026-06-16T07:29Z",
      "2026-06-16T07:30Z",
      "2026-06-16T07:31Z",
      "2026-06-17T07:30Z",
      "2026-06-18T07:30Z"
    ]) {
      await sendRemindersAt(time);
      reminderCounts.push((await listNotificationKinds(business.owner)).length);
    }
    expect(reminderCounts).toEqual([0, 1, 1, 2, 2]);
  });
});

describe("other items", () => {
  it("shows the member's published shift", async () => {
    const business = await createTestBusiness();
    const staffMember = await addStaffMember(business);
    const week = { locationId: business.locationId, date: "2026-06-17" };
    const shift = {
      ...week,
      membershipId: staffMember.membershipId,
      startTime: "22:00",
      endTime: "04:00",
      endsNextDay: true,
      note: ""
    };
    await business.owner.client.put(`${business.path}/rota/shifts/${randomUUID()}`).send(shift);
    await business.owner.client.post(`${business.path}/rota/publication`).send(week);
    expect(await listItems(business, JUNE, staffMember)).toMatchObject([
      { kind: "shift", startDate: "2026-06-17", endDate: "2026-06-18" }
    ]);
  });

  it("shows the member's scheduled meeting", async () => {
    const business = await createTestBusiness();
    const conversationId = await openConversation(business.owner, {
      userId: (await addStaffMember(business)).userId
    });
    const meeting = {
      id: randomUUID(),
      title: "Review",
      startsAt: "2026-06-18T23:30:00.000Z",
      durationMinutes: 30
    };
    await business.owner.client
      .post(`/conversations/${conversationId}/meetings`)
      .send(meeting)
      .expect(200);
    expect(await listItems(business)).toMatchObject([
      { kind: "meeting", subjectId: conversationId, startDate: "2026-06-19" }
    ]);
  });
});
