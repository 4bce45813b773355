export function buildOpenOrdersDefaultHandlers() {
  return {};
}
