export function buildHrDefaultHandlers() {
  return {};
}
