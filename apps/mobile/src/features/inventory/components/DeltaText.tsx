import type { ProductUnit } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components/ui";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";

export function DeltaText({
  delta,
  unit
}: {
  delta: Big.BigSource;
  unit: ProductUnit;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDelta } = useQuantityFormatters();
  const value = new Big(delta);
  if (value.eq(0)) return <Text variant="secondary">{t("inventory.noDifference")}</Text>;
  return (
    <Text variant="rowTitle" tone={value.gt(0) ? "green" : "red"}>
      {formatDelta(value, unit)}
    </Text>
  );
}
