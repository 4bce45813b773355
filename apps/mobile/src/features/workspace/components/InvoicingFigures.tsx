import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, SkeletonBlock, Text, Touchable } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { size } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import { useUnpaidTotalsQuery } from "../../documents/queries";
import { getPresetPeriod } from "../../reports/periods";
import { useDashboardQuery } from "../../reports/queries";
import { SalesHeadline } from "./SalesHeadline";

// The dashboard is a costly query, and this tab opens often.
const SALES_STALE_TIME_MS = 5 * 60_000;

export function RecentSalesFigure(): ReactElement | null {
  const { t } = useTranslation();
  const { toCalendarDay } = useWorkspace();
  const period = getPresetPeriod("last30Days", toCalendarDay(new Date()));
  const { data, isFetching } = useDashboardQuery(period, SALES_STALE_TIME_MS);
  if (!data) return isFetching ? <SkeletonBlock height={62} /> : null;

  // Invoices are too few for a daily line, so the chart shows their running total.
  const dailyAmounts = data.series.map(point => Number(point.amount));
  const runningTotals = dailyAmounts.map((_amount, index) =>
    dailyAmounts.slice(0, index + 1).reduce((sum, amount) => sum + amount)
  );
  return (
    <SalesHeadline
      label={t("workspace.recentSales")}
      amount={data.netSales.amount}
      chartLabel={t("workspace.recentSalesChart")}
      chartValues={runningTotals}
    />
  );
}

export function UnpaidInvoicesLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useWorkspace();
  const { data } = useUnpaidTotalsQuery("sales");
  if (!data?.unpaidCount) return null;
  return (
    <Touchable
      onPress={() =>
        navigation.navigate("Documents", { side: "sales", kind: "invoice", state: "unpaid" })
      }
      style={styles.link}
    >
      <Column isFlexible>
        <Text variant="rowTitle">
          {t("documents.sales.outstanding", { amount: formatMoney(data.unpaidAmount) })}
        </Text>
        <Text variant="secondary">{t("workspace.unpaidCount", { count: data.unpaidCount })}</Text>
      </Column>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touchTarget, flexDirection: "row", alignItems: "center" }
});
