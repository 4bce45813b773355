import {
  calculateItemTotals,
  calculateLineAmount,
  getUnpaidQty,
  toItemPricingLine
} from "@tradehall/shared";
import i18next from "i18next";
import type { Workspace } from "../business/workspace";
import { buildTotalRows, describeLine, type ReceiptContent } from "../pos/receipt";
import type { OpenOrder } from "./queries";

/** What is left to pay, for the guests to check before they do. */
export function buildBillContent(
  order: OpenOrder,
  workspace: Workspace,
  now: Date
): ReceiptContent {
  const { business, formatMoney, formatDateTime } = workspace;
  const items = order.items.filter(item => getUnpaidQty(item) > 0);
  const itemRows = items.map(item => {
    const line = toItemPricingLine(item, getUnpaidQty(item));
    return {
      label: [item.name, ...item.optionNames].join(", "),
      detail: describeLine(line, workspace),
      value: formatMoney(calculateLineAmount(line, business.currency))
    };
  });
  const totals = calculateItemTotals(business, items, getUnpaidQty);
  return {
    title: business.name,
    headerLines: [`${order.name} · ${formatDateTime(now.toISOString())}`],
    sections: [itemRows, buildTotalRows(totals, business.pricesIncludeTax, workspace)],
    footerLines: [i18next.t("openOrders.bill.notReceipt")]
  };
}
