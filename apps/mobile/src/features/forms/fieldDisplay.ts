import type { Answer, FormField, FormFieldType } from "@tradehall/shared";
import i18next from "i18next";
import type { IconName } from "../../components/ui";
import type { Formatters } from "../../i18n/formatters";

export const FIELD_ICONS: Record<FormFieldType, IconName> = {
  shortText: "text-short",
  longText: "text-long",
  number: "numeric",
  date: "calendar-blank-outline",
  singleChoice: "radiobox-marked",
  multipleChoice: "format-list-checks",
  checkbox: "checkbox-outline",
  email: "email-outline",
  phone: "phone-outline"
};

/** Returns an empty string for an unanswered question. */
export function formatAnswer(
  { type }: FormField,
  answer: Answer | undefined,
  { formatDay }: Formatters
): string {
  if (type === "checkbox") return i18next.t(answer ? "forms.yes" : "forms.no");
  if (Array.isArray(answer)) return answer.join(", ");
  if (typeof answer !== "string") return "";
  return type === "date" ? formatDay(answer) : answer;
}
