import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  ActionSheet,
  IconTile,
  ListRow,
  QueryContent,
  Row,
  RowGroup,
  ScrollContent,
  Section
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { FigureTile } from "../components/FigureTile";
import { HeadlineCard } from "../components/HeadlineCard";
import { FulfilmentCard, PipelineCard } from "../components/OperationsCards";
import { ReportFrame } from "../components/ReportFrame";
import { SectionCard } from "../components/SectionCard";
import { useDashboardQuery, useExportReport, useFilterQuery, type Dashboard } from "../queries";
import { REPORT_STYLES, usePermittedReportKinds } from "../reportKinds";

function DashboardCards({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const tiles = [
    { name: "grossProfit", kind: "profitAndLoss", amount: dashboard.grossProfit?.amount },
    { name: "expenses", kind: "expenses", amount: dashboard.expenses.amount },
    { name: "receivables", kind: "receivables", amount: dashboard.receivables.amount },
    { name: "stockValue", kind: "inventory", amount: dashboard.stockValue }
  ] as const;
  return (
    <>
      <HeadlineCard
        kind="sales"
        headline={dashboard.netSales}
        records={{ type: "account", key: "sales" }}
        series={dashboard.series}
        previousPeriod={dashboard.previousPeriod}
      />
      <Row gap="md" align="stretch" style={styles.tiles}>
        {tiles.map(({ name, kind, amount }) =>
          amount ? (
            <FigureTile key={name} label={t(`reports.tiles.${name}`)} amount={amount} kind={kind} />
          ) : null
        )}
      </Row>
      <Section title={t("reports.bestSellers")}>
        <SectionCard
          kind="sales"
          section={{ key: "byProduct", rows: dashboard.bestSellers, total: null }}
        />
      </Section>
      {dashboard.pipeline && <PipelineCard pipeline={dashboard.pipeline} />}
      {dashboard.fulfilment && <FulfilmentCard fulfilment={dashboard.fulfilment} />}
    </>
  );
}

export function ReportsScreen({ navigation }: ScreenProps<"Reports">): ReactElement {
  const { t } = useTranslation();
  const query = useDashboardQuery(useFilterQuery());
  const kinds = usePermittedReportKinds();
  const exportReport = useExportReport();
  const [isExportOpen, setIsExportOpen] = useState(false);
  return (
    <ReportFrame title={t("reports.title")} onExport={() => setIsExportOpen(true)}>
      <QueryContent query={query}>
        {dashboard => (
          <ScrollContent onRefresh={query.refetch}>
            <DashboardCards dashboard={dashboard} />
            <Section title={t("reports.allReports")}>
              <RowGroup>
                {kinds.map(kind => (
                  <ListRow
                    key={kind}
                    title={t(`reports.kinds.${kind}.title`)}
                    subtitle={t(`reports.kinds.${kind}.hint`)}
                    leading={
                      <IconTile icon={REPORT_STYLES[kind].icon} tone={REPORT_STYLES[kind].tone} />
                    }
                    onPress={() => navigation.navigate("Report", { kind })}
                  />
                ))}
              </RowGroup>
            </Section>
          </ScrollContent>
        )}
      </QueryContent>
      {isExportOpen && (
        <ActionSheet
          title={t("reports.export")}
          onClose={() => setIsExportOpen(false)}
          actions={kinds.map(kind => ({
            label: t(`reports.kinds.${kind}.title`),
            icon: REPORT_STYLES[kind].icon,
            requiresConnection: true,
            onPress: () => exportReport(kind)
          }))}
        />
      )}
    </ReportFrame>
  );
}

const styles = StyleSheet.create({ tiles: { flexWrap: "wrap" } });
