import { BUSINESS_PATH } from "../support/fixtures";

export function buildHrDefaultHandlers() {
  return { [`GET ${BUSINESS_PATH}/hr-summary`]: { pendingLeaveCount: 0, flaggedRecordCount: 0 } };
}
