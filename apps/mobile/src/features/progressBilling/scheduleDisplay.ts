import { calculateBilledPct, type BilledStage } from "@tradehall/shared";
import Big from "big.js";

export const SCHEDULE_ICON_STYLE = { icon: "stairs-up", tone: "blue" } as const;

export function getBilledFraction(stage: BilledStage): Big {
  return new Big(calculateBilledPct(stage)).div(100);
}
