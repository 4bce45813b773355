import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  Card,
  Column,
  Row,
  SkeletonBlock,
  StatusBadge,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { useSetupProgressQuery, useWorkspaceSummaryQuery } from "../queries";
import { RecentSalesFigure, UnpaidInvoicesLink } from "./InvoicingFigures";
import { SalesHeadline } from "./SalesHeadline";

function SalesFigures(): ReactElement | null {
  const { t } = useTranslation();
  const { formatPercent, formatWeekday, formatDate } = useWorkspace();
  const { data, dataUpdatedAt, isFetching } = useWorkspaceSummaryQuery();
  const today = data?.dailySales?.at(-1);
  if (!data?.dailySales || !today) return isFetching ? <SkeletonBlock height={84} /> : null;

  // A cached figure can be from an earlier day.
  const loadedAt = new Date(dataUpdatedAt);
  const isCurrent = formatDate(loadedAt) === formatDate(new Date());
  const lastWeekTotal = new Big(data.lastWeekTotal ?? 0);
  const change = lastWeekTotal.gt(0)
    ? new Big(today.total).div(lastWeekTotal).minus(1).round(2)
    : null;
  return (
    <Column gap="xs">
      <SalesHeadline
        label={
          isCurrent
            ? t("workspace.salesToday")
            : t("workspace.salesOn", { date: formatDate(loadedAt) })
        }
        amount={today.total}
        chartLabel={t("workspace.chart")}
        chartValues={data.dailySales.map(day => Number(day.total))}
      />{" "}
      {change && (
        <Row gap="sm" style={styles.comparison}>
          <StatusBadge
            label={formatPercent(change.abs())}
            icon={change.lt(0) ? "arrow-down" : "arrow-up"}
            tone={change.lt(0) ? "amber" : "green"}
          />
          <Text variant="secondary">
            {t("workspace.comparison", { weekday: formatWeekday(loadedAt) })}
          </Text>
        </Row>
      )}
    </Column>
  );
}

export function SalesCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { business, hasPermission } = useWorkspace();
  const hasPos = business.activeModules.includes("pos");
  const hasFigures = hasPermission("reports.view");
  const canSell = hasPermission("pos.sell");
  const canInvoice = hasPermission("sales.manage");
  const { data: setup } = useSetupProgressQuery(hasPermission("business.manage"));
  // A register without products has nothing to sell, so adding one comes before invoicing.
  const offersProduct =
    canSell && hasPermission("products.manage") && (!canInvoice || setup?.hasProducts === false);
  if (!hasFigures && !canSell && !canInvoice) return null;
  const Frame = hasFigures ? Card : Column;
  return (
    <Frame>
      {hasFigures && (hasPos ? <SalesFigures /> : <RecentSalesFigure />)}
      {hasFigures && !hasPos && <UnpaidInvoicesLink />}
      {(canSell || canInvoice) && (
        <Row gap="sm">
          {canSell && (
            <Button
              label={t("workspace.newSale")}
              icon="cash-register"
              isFlexible
              onPress={() => navigation.navigate("Pos")}
            />
          )}
          {offersProduct && (
            <Button
              label={t("workspace.newProduct")}
              accessibilityLabel={t("products.add")}
              icon="plus"
              variant="tonal"
              isFlexible
              requiresConnection
              onPress={() => navigation.navigate("NewProduct")}
            />
          )}
          {canInvoice && !offersProduct && (
            <Button
              label={t(canSell ? "documents.quickInvoice" : "documents.kinds.invoice.new")}
              accessibilityLabel={t("documents.kinds.invoice.new")}
              icon="plus"
              variant={canSell ? "tonal" : "primary"}
              isFlexible
              requiresConnection
              onPress={() => navigation.navigate("NewDocument", { side: "sales", kind: "invoice" })}
            />
          )}
        </Row>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({ comparison: { flexWrap: "wrap" } });
