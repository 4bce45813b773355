import { randomUUID } from "node:crypto";

function buildEvent(overrides = {}) {
  return {
    title: "Stocktake",
    venue: "",
    notes: "",
    isAllDay: false,
    startDate: "2026-06-16",
    startTime: "09:00",
    endDate: overrides.startDate ?? "2026-06-16",
    endTime: "10:00",
    repeat: "never",
    repeatUntil: null,
    reminderMinutes: null,
    attendeeMembershipIds: [],
    ...overrides
  };
}

export function putEvent(
  business,
  overrides = {},
  { user = business.owner, eventId = randomUUID() } = {}
) {
  return user.client.put(`${business.path}/calendar/events/${eventId}`).send(buildEvent(overrides));
}

export async function createTestEvent(business, overrides?, options?) {
  return (await putEvent(business, overrides, options).expect(200)).body;
}
