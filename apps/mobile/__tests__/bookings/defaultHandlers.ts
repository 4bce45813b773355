export function buildBookingsDefaultHandlers() {
  return {};
}
