export function buildCrmDefaultHandlers() {
  return {};
}
