import { getLanguage, type DocumentEmailInput } from "@tradehall/shared";
import i18next from "i18next";
import { createFormatters, createMoneyFormatters } from "../../i18n/formatters";
import type { Schemas } from "../../services/api/types";
import { getDocumentTitle } from "../documents/documentDisplay";
import type { DocumentDetail } from "../documents/queries";

/** Uses the language of the business's documents, as the rest of the email and its PDF do. */
export function draftEmailMessage(
  kind: DocumentEmailInput["kind"],
  document: DocumentDetail,
  { name, locale, currency, timeZone }: Schemas["Business"]
): string {
  const t = i18next.getFixedT(getLanguage(locale));
  const reminderTemplate = document.overdueDayCount > 0 ? "overdue" : "reminder";
  return t(`sending.templates.${kind === "reminder" ? reminderTemplate : "email"}`, {
    contactName: document.contactName,
    businessName: name,
    kindName: t(`documents.kinds.${document.kind}.name`).toLowerCase(),
    number: getDocumentTitle(document),
    amount: createMoneyFormatters(locale, currency).formatMoney(document.openAmount),
    dueDate: createFormatters(locale, timeZone).formatDay(document.dueDate ?? document.issueDate)
  });
}
