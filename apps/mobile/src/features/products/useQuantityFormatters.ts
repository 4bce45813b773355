import type { ProductUnit } from "@tradehall/shared";
import Big from "big.js";
import { useTranslation } from "react-i18next";
import { useWorkspace } from "../business/workspace";

type FormatQuantity = (quantity: Big.BigSource, unit: ProductUnit) => string;

interface QuantityFormatters {
  /** "2.5 kg" */
  formatQuantity: FormatQuantity;
  /** "+2.5 kg" or "−2.5 kg" */
  formatDelta: FormatQuantity;
  /** "kg", or undefined for items. */
  formatUnit(unit: ProductUnit): string | undefined;
}

export function useQuantityFormatters(): QuantityFormatters {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const formatQuantity: FormatQuantity = (quantity, unit) =>
    t(`products.quantities.${unit}`, { quantity: formatNumber(quantity) });
  return {
    formatQuantity,
    formatUnit: unit => t(`products.quantities.${unit}`, { quantity: "" }).trim() || undefined,
    formatDelta: (delta, unit) =>
      (new Big(delta).lt(0) ? "−" : "+") + formatQuantity(new Big(delta).abs(), unit)
  };
}
