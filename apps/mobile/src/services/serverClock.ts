import type { KeyValueStorage } from "../platform/storage";

const OFFSET_KEY = "serverOffsetMs";
// Smaller differences are network latency, and are not worth a write.
const MIN_OFFSET_CHANGE_MS = 500;

/** The device's clock plus its last known offset from the server's. */
export interface ServerClock {
  getNow(): Date;
  recordServerTime(serverTime: string | undefined): void;
}

export function createServerClock(storage: KeyValueStorage): ServerClock {
  let offsetMs = Number(storage.getItem(OFFSET_KEY));
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    recordServerTime(serverTime) {
      if (!serverTime) return;
      const measuredOffsetMs = Date.parse(serverTime) - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) < MIN_OFFSET_CHANGE_MS) return;
      offsetMs = measuredOffsetMs;
      storage.setItem(OFFSET_KEY, String(offsetMs));
    }
  };
}
