import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Column, Row, StatusBadge, Text } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useStockSummaryQuery } from "../queries";
import { StockActionButtons } from "./StockActionButtons";

export function StockSummaryCard(): ReactElement {
  const { t } = useTranslation();
  const { hasPermission, formatMoney, formatNumber } = useWorkspace();
  const { data: summary } = useStockSummaryQuery();
  const figure =
    summary &&
    (summary.stockValue ? formatMoney(summary.stockValue) : formatNumber(summary.productCount));
  return (
    <Card>
      <Column gap="xs">
        <Text variant="secondary">
          {t(
            hasPermission("products.viewCost")
              ? "inventory.summary.value"
              : "inventory.summary.products"
          )}
        </Text>
        <Text variant="amount">{figure ?? "–"}</Text>
        <Row gap="sm" style={styles.badges}>
          {summary && summary.lowStockCount > 0 && (
            <StatusBadge
              tone="amber"
              label={t("inventory.summary.low", { count: summary.lowStockCount })}
            />
          )}
          {summary && summary.soldOutCount > 0 && (
            <StatusBadge
              tone="red"
              label={t("inventory.summary.soldOut", { count: summary.soldOutCount })}
            />
          )}
          {summary?.stockValue && (
            <Text variant="secondary">
              {t("inventory.productCount", { count: summary.productCount })}
            </Text>
          )}
        </Row>
      </Column>
      {hasPermission("inventory.adjust") && <StockActionButtons />}
    </Card>
  );
}

const styles = StyleSheet.create({ badges: { flexWrap: "wrap" } });
