import { subHours } from "date-fns";
import type { ServerContext } from "../../src/context";

/** Returns `context` with a clock that runs `dayCount` days behind. */
export function createPastContext(context: ServerContext, dayCount: number): ServerContext {
  return { ...context, clock: { getNow: () => subHours(context.clock.getNow(), dayCount * 24) } };
}
