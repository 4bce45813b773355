import type { DocumentSide } from "@tradehall/shared";
import Big from "big.js";
import type { TFunction } from "i18next";
import type { ServerContext } from "../../context";
import { createLocalizer } from "../../i18n/localizer";
import type { Member } from "../businesses/business_schemas";
import { getContact } from "../contacts/contact_service";
import type { StatementEntry } from "../documents/payment_schemas";
import { getStatement } from "../documents/statement_service";
import { renderStatementPdf } from "./document_pdf";
import { buildParty } from "./party_view";
import { loadLogoPng } from "./view_service";

function describeEntry(t: TFunction, { kind, reference, isCorrection }: StatementEntry): string {
  return [t(`document.titles.${kind}`), reference, isCorrection && t("statement.cancelled")]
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
  const { t, locale, formatMoney, formatDay } = createLocalizer(business);
  const openingEntry = {
    description: t("statement.openingBalance"),
    date: formatDay(query.from),
    amount: "",
    balance: formatMoney(openingBalance)
  };
  return renderStatementPdf({
    locale,
    title: t("statement.title"),
    number: `${formatDay(query.from)} – ${formatDay(query.to)}`,
    statusLabel: null,
    isStatusAdverse: false,
    logoPng: await loadLogoPng(context, business),
    issuer: buildParty(t, "from", business),
    recipients: [buildParty(t, "for", await getContact(context, member, query.contactId))],
    facts: [],
    entries: [
      openingEntry,
      ...entries.map(entry => ({
        description: describeEntry(t, entry),
        date: formatDay(entry.date),
        amount: formatMoney(entry.amount),
        balance: formatMoney(entry.balance)
      }))
    ],
    taxRates: [],
    subtotals: [],
    finalTotal: {
      label: t(new Big(closingBalance).lt(0) ? "statement.inCredit" : "statement.balanceDue"),
      value: formatMoney(new Big(closingBalance).abs())
    },
    notes: "",
    footer: query.side === "sales" ? business.invoiceFooter : ""
  });
}
