import { buildMember, buildPage, buildUser, BUSINESS_PATH } from "./fixtures";
import { buildProduct } from "./productFixtures";
import { buildSocialDefaultHandlers } from "../social/defaultHandlers";
import { buildChatDefaultHandlers } from "../chat/defaultHandlers";
import { buildHrDefaultHandlers } from "../hr/defaultHandlers";
import { buildCallsDefaultHandlers } from "../calls/defaultHandlers";
import { buildJobsDefaultHandlers } from "../jobs/defaultHandlers";
import { buildCrmDefaultHandlers } from "../crm/defaultHandlers";
import { buildMarketplaceDefaultHandlers } from "../marketplace/defaultHandlers";
import { buildProjectsDefaultHandlers } from "../projects/defaultHandlers";
import { buildBillsOfMaterialsDefaultHandlers } from "../billsOfMaterials/defaultHandlers";
import { buildProgressBillingDefaultHandlers } from "../progressBilling/defaultHandlers";

/** What the app requests after sign-in, whichever screen is open. */
export function buildDefaultHandlers() {
  return {
    ...buildSocialDefaultHandlers(),
    ...buildChatDefaultHandlers(),
    ...buildHrDefaultHandlers(),
    ...buildCallsDefaultHandlers(),
    ...buildJobsDefaultHandlers(),
    ...buildCrmDefaultHandlers(),
    ...buildMarketplaceDefaultHandlers(),
    ...buildProjectsDefaultHandlers(),
    ...buildBillsOfMaterialsDefaultHandlers(),
    ...buildProgressBillingDefaultHandlers(),
    "GET /me": buildUser(),
    "GET /me/invitations": [],
    "GET /me/notifications/unread-count": { unreadCount: 0 },
    [`GET ${BUSINESS_PATH}/setup-progress`]: {
      hasDetails: true,
      hasProducts: true,
      hasSales: true,
      hasInvoices: true,
      hasTeammates: true
    },
    "GET /me/memberships": [buildMember()],
    [`GET ${BUSINESS_PATH}/workspace`]: { dailySales: null, lastWeekTotal: null, lowStockCount: 0 },
    [`GET ${BUSINESS_PATH}/stock/summary`]: { productCount: 0, lowStockCount: 0, soldOutCount: 0 },
    [`GET ${BUSINESS_PATH}/awaited-orders`]: { awaitedCount: 0, dueCount: 0 },
    [`GET ${BUSINESS_PATH}/catalog`]: { ...buildPage([buildProduct()]), syncToken: "1" }
  };
}
