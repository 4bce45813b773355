export function buildBillsOfMaterialsDefaultHandlers() {
  return {};
}
