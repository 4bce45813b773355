import i18next from "i18next";
import { createMoneyFormatters } from "../../i18n/formatters";
import type { Vacancy } from "./queries";

/** Returns null for a vacancy that states no pay. */
export function describePay(
  locale: string,
  { minPay, maxPay, payPeriod, currency }: Vacancy
): string | null {
  const { formatRoundMoney } = createMoneyFormatters(locale, currency);
  const period = i18next.t(`jobs.pay.suffixes.${payPeriod}`);
  if (!minPay)
    return maxPay && i18next.t("jobs.pay.upTo", { amount: formatRoundMoney(maxPay), period });
  const amounts = maxPay && maxPay !== minPay ? [minPay, maxPay] : [minPay];
  return i18next.t("jobs.pay.amount", {
    amount: amounts.map(amount => formatRoundMoney(amount)).join(" – "),
    period
  });
}
