import type { ProductUnit, StockStatus } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";

interface StockLabelProps {
  product: { unit: ProductUnit; reorderLevel: string | null };
  stock: StockStatus;
}

export function StockLabel({
  product: { unit, reorderLevel },
  stock
}: StockLabelProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useWorkspace();
  const quantity = new Big(stock.quantity);

  function getLabel(): string {
    if (new Big(stock.oversoldQuantity).gt(0))
      return t("products.oversold", { quantity: formatNumber(stock.oversoldQuantity) });
    if (quantity.eq(0)) return t("products.outOfStock");
    return t(unit === "each" ? "products.stockLeft" : `products.quantities.${unit}`, {
      quantity: formatNumber(quantity)
    });
  }

  if (quantity.gt(reorderLevel ?? 0)) return <Text variant="secondary">{getLabel()}</Text>;
  return (
    <Text variant="label" tone={quantity.gt(0) ? "amber" : "red"}>
      {getLabel()}
    </Text>
  );
}
