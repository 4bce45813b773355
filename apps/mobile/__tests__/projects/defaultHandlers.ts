export function buildProjectsDefaultHandlers() {
  return {};
}
