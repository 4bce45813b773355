import { createServerClock } from "../../src/services/serverClock";
import { createMemoryStorage } from "../support/fakeServices";

afterEach(() => jest.useRealTimers());

it("corrects a device clock that is three days slow, also after a restart", () => {
  jest.useFakeTimers({ now: new Date("2026-06-12T12:00:00Z") });
  const storage = createMemoryStorage();
  createServerClock(storage).recordServerTime("2026-06-15T12:00:00.000Z");
  expect(createServerClock(storage).getNow()).toEqual(new Date("2026-06-15T12:00:00Z"));
});
