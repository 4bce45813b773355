import { isPayableKind, sumDecimals, type DocumentKind } from "@tradehall/shared";
import Big from "big.js";
import { createLocalizer, type Localizer } from "../../i18n/localizer";
import type { Business } from "../businesses/business_schemas";
import type { DocumentView, LabelledValue, LineView } from "./document_view";
import type { PrintableDocument, PrintableLine } from "./printable_document";
import { buildParty, type Party, type PartyRole } from "./party_view";

export interface ViewSource {
  business: Business;
  document: PrintableDocument;
  contact: Party;
  location: Party;
  /** The number of the document that this one was made from. */
  sourceNumber: string | null;
  logoPng: Buffer | null;
}

const LABELS_BY_KIND: Record<
  DocumentKind,
  { contact: PartyRole; dueDate: "validUntil" | "delivery" | "due" }
> = {
  quote: { contact: "for", dueDate: "validUntil" },
  order: { contact: "for", dueDate: "delivery" },
  invoice: { contact: "billTo", dueDate: "due" },
  creditNote: { contact: "for", dueDate: "due" },
  purchaseOrder: { contact: "supplier", dueDate: "delivery" },
  bill: { contact: "supplier", dueDate: "due" },
  supplierCreditNote: { contact: "supplier", dueDate: "due" }
};

function buildFacts(
  { document, sourceNumber }: ViewSource,
  { t, formatDay }: Localizer
): LabelledValue[] {
  const { issueDate, dueDate, kind, supplierReference } = document;
  return [
    { label: t("document.date"), value: formatDay(issueDate) },
    {
      label: t(`document.dates.${LABELS_BY_KIND[kind].dueDate}`),
      value: dueDate ? formatDay(dueDate) : ""
    },
    { label: t("document.source"), value: sourceNumber ?? "" },
    { label: t("document.supplierReference"), value: supplierReference }
  ].filter(fact => fact.value);
}

function buildLine(
  document: PrintableDocument,
  line: PrintableLine,
  { t, formatMoney, formatNumber, formatPercent }: Localizer
): LineView {
  const discountAmount = new Big(line.discountAmount ?? 0);
  const details = [
    !new Big(line.unitsPerPack).eq(1) &&
      t("document.pack", { size: formatNumber(line.unitsPerPack) }),
    new Big(line.discountPct).gt(0) &&
      t("document.discount", { discount: formatPercent(new Big(line.discountPct).div(100)) }),
    discountAmount.gt(0) && t("document.discount", { discount: formatMoney(discountAmount) })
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
  { formatMoney, formatPercent }: Localizer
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
  { t, formatMoney }: Localizer
): Pick<DocumentView, "subtotals" | "finalTotal"> {
  const buildRow = (label: string, amount: Big.BigSource): LabelledValue => ({
    label,
    value: formatMoney(amount)
  });
  const subtotals = hasTax
    ? [
        buildRow(
          t(document.pricesIncludeTax ? "document.beforeTax" : "document.subtotal"),
          document.subtotal
        ),
        buildRow(
          t(document.pricesIncludeTax ? "document.taxIncluded" : "document.tax"),
          document.tax
        )
      ]
    : [];
  const total = buildRow(t("document.total"), document.total);
  if (!isPayableKind(document.kind) || new Big(document.paidAmount).eq(0)) {
    return { subtotals, finalTotal: total };
  }
  return {
    subtotals: [
      ...subtotals,
      total,
      buildRow(t("document.paid"), new Big(document.paidAmount).neg())
    ],
    finalTotal: buildRow(t("document.leftToPay"), document.openAmount)
  };
}

export function buildDocumentView(source: ViewSource): DocumentView {
  const { business, document, contact, location, logoPng } = source;
  const localizer = createLocalizer(business);
  const { t, locale } = localizer;
  const status = document.overdueDayCount > 0 ? "overdue" : document.status;
  const hasTax = business.isTaxRegistered || new Big(document.tax).gt(0);
  const issuer = { ...business, address: business.address || location.address };
  const isSale = document.side === "sales";
  const isOrder = document.kind === "purchaseOrder";
  return {
    locale,
    title: t(`document.titles.${document.kind}`),
    number: document.number ?? "",
    statusLabel: status === "sent" ? null : t(`document.statuses.${status}`),
    isStatusAdverse: status === "overdue" || status === "cancelled",
    logoPng,
    issuer: buildParty(t, isSale || isOrder ? "from" : "buyer", issuer),
    recipients: [
      buildParty(t, LABELS_BY_KIND[document.kind].contact, contact),
      ...(isOrder ? [buildParty(t, "deliverTo", location)] : [])
    ],
    facts: buildFacts(source, localizer),
    lines: document.lines.map(line => buildLine(document, line, localizer)),
    hasTax,
    taxRates: hasTax ? buildTaxRates(document.lines, localizer) : [],
    ...buildTotals(document, hasTax, localizer),
    notes: document.notes,
    footer: isSale ? business.invoiceFooter : ""
  };
}
