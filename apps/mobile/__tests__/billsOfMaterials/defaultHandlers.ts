import { BUSINESS_PATH } from "../support/fixtures";

export function buildBillsOfMaterialsDefaultHandlers() {
  return { [`GET ${BUSINESS_PATH}/production-summary`]: { hasWorkOrders: false } };
}
