import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, RowGroup, Section, Text } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useCostFormatter } from "../../products/useCostFormatter";
import type { DocumentDetail } from "../queries";

/** Shows how the order's latest goods receipt changed average costs. */
export function CostChangesSection({
  document
}: {
  document: DocumentDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useWorkspace();
  const formatCost = useCostFormatter();
  const costChanges = document.deliveries.at(-1)?.costChanges ?? [];
  if (costChanges.length === 0) return null;
  return (
    <Section title={t("purchases.costChanges.title")}>
      <RowGroup>
        {costChanges.map(({ productId, name, previousCost, cost }) => {
          const isHigher = new Big(cost).gt(previousCost);
          // A change below the currency's minor unit needs all the decimals to show.
          const formatValue =
            formatCost(cost) === formatCost(previousCost) ? formatMoney : formatCost;
          return (
            <ListRow
              key={productId}
              title={name}
              subtitle={t(
                isHigher ? "purchases.costChanges.higher" : "purchases.costChanges.lower",
                { cost: formatValue(previousCost) }
              )}
              leading={
                <IconTile
                  icon={isHigher ? "trending-up" : "trending-down"}
                  tone={isHigher ? "amber" : "green"}
                />
              }
              trailing={<Text variant="rowTitle">{formatValue(cost)}</Text>}
              onPress={() => navigation.navigate("ProductDetail", { productId })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
