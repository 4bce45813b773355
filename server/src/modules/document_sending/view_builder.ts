import { isPayableKind, sumDecimals, type DocumentKind } from "@tradehall/shared";
import Big from "big.js";
import type { Business } from "../businesses/business_schemas";
import type { DocumentView, LabelledValue, LineView } from "./document_view";
import type { PrintableDocument, PrintableLine } from "./printable_document";
import {
  buildParty,
  createMoneyFormatter,
  formatDay,
  formatNumber,
  formatPercent,
  type FormatDecimal,
  type Party
} from "./view_formatting";

export interface ViewSource {
  business: Business;
  document: PrintableDocument;
  contact: Party;
  location: Party;
  /** The number of the document that this one was made from. */
  sourceNumber: string | null;
  logoPng: Buffer | null;
}

export const WORDING_BY_KIND: Record<
  DocumentKind,
  { title: string; contact: string; dueDate: string }
> = {
  quote: { title: "Quotation", contact: "For", dueDate: "Valid until" },
  order: { title: "Order", contact: "For", dueDate: "Delivery date" },
  invoice: { title: "Invoice", contact: "Bill to", dueDate: "Due date" },
  creditNote: { title: "Credit note", contact: "For", dueDate: "Due date" },
  purchaseOrder: { title: "Purchase order", contact: "Supplier", dueDate: "Delivery date" },
  bill: { title: "Bill", contact: "Supplier", dueDate: "Due date" },
  supplierCreditNote: { title: "Supplier credit", contact: "Supplier", dueDate: "Due date" }
};

const STATUS_LABELS = {
  draft: "Draft",
  sent: null,
  accepted: "Accepted",
  partlyPaid: "Partly paid",
  paid: "Paid",
  cancelled: "Cancelled"
};

function buildFacts({ document, sourceNumber }: ViewSource): LabelledValue[] {
  const { issueDate, dueDate, kind, supplierReference } = document;
  return [
    { label: "Date", value: formatDay(issueDate) },
    { label: WORDING_BY_KIND[kind].dueDate, value: dueDate ? formatDay(dueDate) : "" },
    { label: "Refers to", value: sourceNumber ?? "" },
    { label: "Supplier’s reference", value: supplierReference }
  ].filter(fact => fact.value);
}

function buildLine(
  document: PrintableDocument,
  line: PrintableLine,
  formatMoney: FormatDecimal
): LineView {
  const discountAmount = new Big(line.discountAmount ?? 0);
  const details = [
    !new Big(line.unitsPerPack).eq(1) && `Pack of ${formatNumber(line.unitsPerPack)}`,
    new Big(line.discountPct).gt(0) && `${formatNumber(line.discountPct)}% discount`,
    discountAmount.gt(0) && `${formatMoney(discountAmount)} discount`
  ];
  return {
    description: line.description,
    detail: details.filter(Boolean).join(" · "),
    quantity: formatNumber(line.qty),
    unitPrice: formatMoney(line.unitPrice),
    taxRate: formatPercent(line.taxRate),
    amount: formatMoney(document.pricesIncludeTax ? line.total : line.subtotal)
  };
}

function buildTaxRates(
  lines: PrintableLine[],
  formatMoney: FormatDecimal
): DocumentView["taxRates"] {
  const rates = [...new Set(lines.map(line => new Big(line.taxRate).toFixed()))];
  return rates
    .sort((first, second) => new Big(second).cmp(first))
    .map(rate => {
      const linesAtRate = lines.filter(line => new Big(line.taxRate).eq(rate));
      return {
        rate: formatPercent(rate),
        net: formatMoney(sumDecimals(linesAtRate.map(line => line.subtotal))),
        tax: formatMoney(sumDecimals(linesAtRate.map(line => line.tax)))
      };
    });
}

function buildTotals(
  document: PrintableDocument,
  hasTax: boolean,
  formatMoney: FormatDecimal
): Pick<DocumentView, "subtotals" | "finalTotal"> {
  const buildRow = (label: string, amount: Big.BigSource): LabelledValue => ({
    label,
    value: formatMoney(amount)
  });
  const subtotals = hasTax
    ? [
        buildRow(document.pricesIncludeTax ? "Before tax" : "Subtotal", document.subtotal),
        buildRow(document.pricesIncludeTax ? "Tax included" : "Tax", document.tax)
      ]
    : [];
  const total = buildRow("Total", document.total);
  if (!isPayableKind(document.kind) || new Big(document.paidAmount).eq(0)) {
    return { subtotals, finalTotal: total };
  }
  return {
    subtotals: [
      ...subtotals,
      total,
      buildRow("Paid or credited", new Big(document.paidAmount).neg())
    ],
    finalTotal: buildRow("Left to pay", document.openAmount)
  };
}

export function buildDocumentView(source: ViewSource): DocumentView {
  const { business, document, contact, location, logoPng } = source;
  const formatMoney = createMoneyFormatter(business.currency);
  const wording = WORDING_BY_KIND[document.kind];
  const hasTax = business.isTaxRegistered || new Big(document.tax).gt(0);
  const issuer = { ...business, address: business.address || location.address };
  const isSale = document.side === "sales";
  const isOrder = document.kind === "purchaseOrder";
  return {
    title: wording.title,
    number: document.number ?? "",
    statusLabel: document.overdueDayCount > 0 ? "Overdue" : STATUS_LABELS[document.status],
    isStatusAdverse: document.overdueDayCount > 0 || document.status === "cancelled",
    logoPng,
    issuer: buildParty(isSale || isOrder ? "From" : "Buyer", issuer),
    recipients: [
      buildParty(wording.contact, contact),
      ...(isOrder ? [buildParty("Deliver to", location)] : [])
    ],
    facts: buildFacts(source),
    lines: document.lines.map(line => buildLine(document, line, formatMoney)),
    hasTax,
    taxRates: hasTax ? buildTaxRates(document.lines, formatMoney) : [],
    ...buildTotals(document, hasTax, formatMoney),
    notes: document.notes,
    footer: isSale ? business.invoiceFooter : ""
  };
}
