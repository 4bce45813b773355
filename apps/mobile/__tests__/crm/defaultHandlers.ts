import { BUSINESS_PATH } from "../support/fixtures";

export function buildCrmDefaultHandlers() {
  return {
    [`GET ${BUSINESS_PATH}/lead-summary`]: { stages: [], openValue: "0.00", dueFollowUpCount: 0 }
  };
}
