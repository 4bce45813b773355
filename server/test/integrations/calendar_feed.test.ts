import ICAL from "ical.js";
import { describe, expect, it } from "vitest";
import { createTestEvent } from "../support/calendar";
import { createIntegratedBusiness, getIntegrations } from "../support/integrations";
import { createClient } from "../support/test_server";

async function connectFeed(business) {
  await business.owner.client.put(`${business.integrationsPath}/calendar-feed`).expect(204);
  const { pathname, search } = new URL((await getIntegrations(business)).calendarFeed.url);
  return pathname + search;
}

async function readFeedEvents(business) {
  const { text } = await createClient()
    .get(await connectFeed(business))
    .expect(200);
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents("vevent")
    .map(component => new ICAL.Event(component));
}

describe("the calendar feed", () => {
  it("gives an independent parser a timed event's instants", async () => {
    const business = await createIntegratedBusiness();
    await createTestEvent(business);
    const [event] = await readFeedEvents(business);
    expect([event.startDate.toString(), event.endDate.toString()]).toEqual([
      "2026-06-16T08:00:00Z",
      "2026-06-16T09:00:00Z"
    ]);
  });

  it("ends an all-day event on the following date", async () => {
    const business = await createIntegratedBusiness();
    await createTestEvent(business, { isAllDay: true, endDate: "2026-06-17" });
    const [event] = await readFeedEvents(business);
    expect([event.startDate.toString(), event.endDate.toString()]).toEqual([
      "2026-06-16",
      "2026-06-18"
    ]);
  });

  it("keeps iCalendar syntax in a title as text", async () => {
    const business = await createIntegratedBusiness();
    const title = "Tea; cake, \\n\nEND:VEVENT";
    await createTestEvent(business, { title });
    expect((await readFeedEvents(business)).map(event => event.summary)).toEqual([title]);
  });

  it("returns 404 for an altered token", async () => {
    expect(
      (await createClient().get(`${await connectFeed(await createIntegratedBusiness())}x`)).status
    ).toBe(404);
  });

  it("keeps a disconnected address revoked after a new connection", async () => {
    const business = await createIntegratedBusiness();
    const revokedPath = await connectFeed(business);
    await business.owner.client.delete(`${business.integrationsPath}/calendar-feed`).expect(204);
    await connectFeed(business);
    expect((await createClient().get(revokedPath)).status).toBe(404);
  });
});
