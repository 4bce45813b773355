import { BUSINESS_PATH } from "../support/fixtures";

export function buildProgressBillingDefaultHandlers() {
  return { [`GET ${BUSINESS_PATH}/billing-schedules/totals`]: { scheduleCount: 0 } };
}
