import type { DocumentSide } from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Member } from "../businesses/business_schemas";
import { getContact } from "../contacts/contact_service";
import type { StatementEntry } from "../documents/payment_schemas";
import { getStatement } from "../documents/statement_service";
import { renderStatementPdf } from "./document_pdf";
import { WORDING_BY_KIND } from "./view_builder";
import { buildParty, createMoneyFormatter, formatDay } from "./view_formatting";
import { loadLogoPng } from "./view_service";

const ENTRY_WORDING: Record<StatementEntry["kind"], { title: string }> = {
  ...WORDING_BY_KIND,
  payment: { title: "Payment" },
  creditRefund: { title: "Credit refunded" },
  sale: { title: "Sale on account" },
  saleRefund: { title: "Refund to account" }
};

function describeEntry({ kind, reference, isCorrection }: StatementEntry): string {
  return [ENTRY_WORDING[kind].title, reference, isCorrection && "(cancelled)"]
    .filter(Boolean)
    .join(" ");
}

export async function getStatementPdf(
  context: ServerContext,
  member: Member,
  query: { side: DocumentSide; contactId: string; from: string; to: string }
): Promise<Buffer> {
  const { business } = member;
  const { openingBalance, entries, closingBalance } = await getStatement(context, member, query);
  const formatMoney = createMoneyFormatter(business.currency);
  const openingEntry = {
    description: "Opening balance",
    date: formatDay(query.from),
    amount: "",
    balance: formatMoney(openingBalance)
  };
  return renderStatementPdf({
    title: "Statement",
    number: `${formatDay(query.from)} – ${formatDay(query.to)}`,
    statusLabel: null,
    isStatusAdverse: false,
    logoPng: await loadLogoPng(context, business),
    issuer: buildParty("From", business),
    recipients: [buildParty("For", await getContact(context, member, query.contactId))],
    facts: [],
    entries: [
      openingEntry,
      ...entries.map(entry => ({
        description: describeEntry(entry),
        date: formatDay(entry.date),
        amount: formatMoney(entry.amount),
        balance: formatMoney(entry.balance)
      }))
    ],
    taxRates: [],
    subtotals: [],
    finalTotal: {
      label: new Big(closingBalance).lt(0) ? "In credit" : "Balance due",
      value: formatMoney(new Big(closingBalance).abs())
    },
    notes: "",
    footer: query.side === "sales" ? business.invoiceFooter : ""
  });
}
