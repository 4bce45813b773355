export function buildMarketplaceDefaultHandlers() {
  return {};
}
