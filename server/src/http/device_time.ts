import { min } from "date-fns";
import { z } from "zod";

export const deviceTimeSchema = z.iso
  .datetime()
  .refine(text => text >= "1970", "expected a time in 1970 or later")
  .describe("The device's clock plus its last known offset from the server.");

/** The server accepts no time in the future. */
export function clampDeviceTime(deviceTime: string, now: Date): Date {
  return min([deviceTime, now]);
}
