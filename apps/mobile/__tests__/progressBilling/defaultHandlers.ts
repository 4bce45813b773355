export function buildProgressBillingDefaultHandlers() {
  return {};
}
