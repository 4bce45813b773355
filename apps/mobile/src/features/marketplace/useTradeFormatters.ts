import type { ProductUnit } from "@tradehall/shared";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createMoneyFormatters, useFormatters, type Formatters } from "../../i18n/formatters";
import type { ListingSummary } from "./queries";
import { useLocale } from "../../i18n/language";

interface TradeFormatters extends Formatters {
  formatMoney(amount: string): string;
  formatQuantity(quantity: string, unit: ProductUnit): string;
  /** "£2.80 per kg" */
  formatUnitPrice(listing: Pick<ListingSummary, "price" | "unit">): string;
}

/** Formats in a seller's currency. It needs no workspace, since a buyer may have no business. */
export function useTradeFormatters(currency: string): TradeFormatters {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatters = useFormatters();
  const { formatMoney } = useMemo(
    () => createMoneyFormatters(locale, currency),
    [locale, currency]
  );
  return {
    ...formatters,
    formatMoney,
    formatQuantity: (quantity, unit) =>
      t(`products.quantities.${unit}`, { quantity: formatters.formatNumber(quantity) }),
    formatUnitPrice: ({ price, unit }) =>
      t(`marketplace.unitPrices.${unit}`, { price: formatMoney(price) })
  };
}
