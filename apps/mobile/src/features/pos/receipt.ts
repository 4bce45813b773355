import {
  calculateLineAmount,
  calculateUnrefundedSale,
  sumTenders,
  type PricingLine,
  type Totals
} from "@tradehall/shared";
import Big from "big.js";
import i18next from "i18next";
import type { Schemas } from "../../services/api/types";
import type { Workspace } from "../business/workspace";
import type { LocalSale } from "./saleQueue";

/** A sale from the server, or one that only this device knows and that has no cashier's name. */
export type Receipt = Omit<Schemas["Sale"], "userId" | "cashierName"> & { cashierName?: string };

export interface ReceiptRow {
  label: string;
  value: string;
  detail?: string;
  isStrong?: boolean;
}

/** A receipt's text, which the screen and the printout both lay out. */
export interface ReceiptContent {
  title: string;
  headerLines: string[];
  sections: ReceiptRow[][];
  footerLines: string[];
}

export function toReceipt(sale: LocalSale): Receipt {
  return {
    ...sale,
    ...calculateUnrefundedSale(sale, sale.currency),
    locationId: sale.shift.locationId,
    contactId: sale.contactId ?? null,
    tip: sale.tip ?? "0",
    isHeld: false
  };
}

export function calculateChange({ tenders, cashReceived }: Receipt): Big {
  const cashDue = sumTenders(tenders, "cash");
  return new Big(cashReceived ?? cashDue).minus(cashDue);
}

export function describeLine(
  line: PricingLine,
  { business, formatMoney, formatNumber }: Workspace
): string {
  const fullAmount = calculateLineAmount(
    { ...line, discountPct: "0", discountAmount: "0" },
    business.currency
  );
  const discount = fullAmount.minus(calculateLineAmount(line, business.currency));
  return i18next.t(discount.gt(0) ? "pos.receipt.discountedLine" : "pos.receipt.line", {
    quantity: formatNumber(line.qty),
    price: formatMoney(line.unitPrice),
    discount: formatMoney(discount)
  });
}

export function buildTotalRows(
  totals: Totals,
  pricesIncludeTax: boolean,
  { formatMoney }: Workspace
): ReceiptRow[] {
  const { t } = i18next;
  const totalRow = {
    label: t("pos.receipt.total"),
    value: formatMoney(totals.total),
    isStrong: true
  };
  if (new Big(totals.tax).eq(0)) return [totalRow];
  if (pricesIncludeTax)
    return [totalRow, { label: t("pos.receipt.includedTax"), value: formatMoney(totals.tax) }];
  return [
    { label: t("pos.receipt.subtotal"), value: formatMoney(totals.subtotal) },
    { label: t("pos.receipt.tax"), value: formatMoney(totals.tax) },
    totalRow
  ];
}

function buildPaymentRows(receipt: Receipt, { formatMoney }: Workspace): ReceiptRow[] {
  const change = calculateChange(receipt);
  const rows: ReceiptRow[] = receipt.tenders.map(({ method, amount }) => ({
    label: i18next.t(`pos.methods.${method}`),
    value: formatMoney(method === "cash" ? change.plus(amount) : amount)
  }));
  if (new Big(receipt.tip).gt(0))
    rows.unshift({ label: i18next.t("pos.receipt.tip"), value: formatMoney(receipt.tip) });
  if (change.gt(0))
    rows.push({ label: i18next.t("pos.receipt.change"), value: formatMoney(change) });
  return rows;
}

function buildRefundRow(refund: Schemas["Refund"], workspace: Workspace): ReceiptRow {
  const details = [
    workspace.formatDateTime(refund.createdAt),
    new Big(refund.accountAmount).gt(0) && i18next.t("pos.methods.account"),
    new Big(refund.accountAmount).lt(refund.total) && i18next.t(`pos.methods.${refund.method}`),
    refund.note
  ];
  return {
    label: i18next.t("pos.refund.title"),
    detail: details.filter(Boolean).join(" · "),
    value: workspace.formatMoney(new Big(refund.total).neg())
  };
}

export function buildReceiptContent(receipt: Receipt, workspace: Workspace): ReceiptContent {
  const { t } = i18next;
  const { business, member } = workspace;
  const location = member.locations.find(location => location.id === receipt.locationId);
  const itemRows = receipt.lines.map(line => ({
    label: line.description,
    detail: describeLine(line, workspace),
    value: workspace.formatMoney(calculateLineAmount(line, business.currency))
  }));
  const omitEmpty = (lines: (string | null | undefined)[]): string[] =>
    lines.flatMap(line => line || []);
  return {
    title: business.name,
    headerLines: omitEmpty([
      location?.address || business.address || location?.name,
      business.taxNumber && t("pos.receipt.taxNumber", { number: business.taxNumber }),
      `${receipt.number} · ${workspace.formatDateTime(receipt.createdAt)}`
    ]),
    sections: [
      itemRows,
      buildTotalRows(receipt, receipt.pricesIncludeTax, workspace),
      buildPaymentRows(receipt, workspace),
      receipt.refunds.map(refund => buildRefundRow(refund, workspace))
    ].filter(rows => rows.length > 0),
    footerLines: omitEmpty([
      receipt.contactName && t("pos.receipt.customer", { name: receipt.contactName }),
      receipt.cashierName && t("pos.receipt.servedBy", { name: receipt.cashierName }),
      business.receiptFooter
    ])
  };
}

export function isRefundable(receipt: Receipt): boolean {
  return !receipt.isHeld && receipt.lines.some(line => new Big(line.refundedQty).lt(line.qty));
}
