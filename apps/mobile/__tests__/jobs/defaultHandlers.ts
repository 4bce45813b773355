import { buildPage, BUSINESS_PATH } from "../support/fixtures";

export function buildJobsDefaultHandlers() {
  return {
    "GET /vacancies": buildPage([]),
    [`GET ${BUSINESS_PATH}/recruitment-summary`]: { newApplicationCount: 0 }
  };
}
