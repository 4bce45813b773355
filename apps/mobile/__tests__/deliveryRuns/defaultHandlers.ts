export function buildDeliveryRunsDefaultHandlers() {
  return {};
}
