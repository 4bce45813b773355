export function buildJobsDefaultHandlers() {
  return {};
}
