import { BUSINESS_PATH } from "../support/fixtures";

export function buildProjectsDefaultHandlers() {
  return { [`GET ${BUSINESS_PATH}/due-task-count`]: { count: 0 } };
}
