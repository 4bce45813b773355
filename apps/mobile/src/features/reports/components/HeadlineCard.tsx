import type { ReportKind } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BarChart, Card, Column, Icon, Row, Text, Touchable } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import type { Report } from "../queries";
import { useReportFilter } from "../reportFilter";
import { REPORT_STYLES } from "../reportKinds";
import { useOpenRecords } from "../useOpenRecords";
import { useReportFormatters } from "../useReportFormatters";
import { ChangeBadge } from "./ChangeBadge";

interface HeadlineCardProps extends Omit<Report, "sections"> {
  kind: ReportKind;
}

/** A report's main figure and chart. Touching a bar shows that bar's figure in its place. */
export function HeadlineCard({
  kind,
  headline,
  records,
  series,
  previousPeriod
}: HeadlineCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useWorkspace();
  const { formatPeriod, formatAxisLabel, formatTick } = useReportFormatters();
  const { period } = useReportFilter();
  const openRecords = useOpenRecords();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedPoint = series.find(point => point.startDate === selectedDate);
  const { time, isRiseGood } = REPORT_STYLES[kind];
  const title = t(`reports.kinds.${kind}.headline`);
  const timeLabels = {
    period: formatPeriod(selectedPoint ?? period),
    endDate: formatDay(period.endDate),
    today: t("reports.today")
  };

  const figure = (
    <Row gap="sm">
      <Column isFlexible gap="xs">
        <Text variant="secondary">{`${title} · ${timeLabels[time]}`}</Text>
        <Row gap="md" style={styles.figure}>
          <Text variant="amount">{formatMoney((selectedPoint ?? headline).amount)}</Text>
          {!selectedPoint && <ChangeBadge figure={headline} isRiseGood={isRiseGood} />}
        </Row>
        {headline.previousAmount !== null && (
          <Text variant="secondary">
            {selectedPoint
              ? t("reports.periodTotal", { amount: formatMoney(headline.amount) })
              : t("reports.comparison", {
                  amount: formatMoney(headline.previousAmount),
                  period:
                    time === "period"
                      ? formatPeriod(previousPeriod)
                      : formatDay(previousPeriod.endDate)
                })}
          </Text>
        )}
      </Column>
      {records && <Icon name="chevron-right" color="textSecondary" />}
    </Row>
  );

  return (
    <Card>
      {records ? (
        <Touchable role="button" onPress={() => openRecords(title, records, selectedPoint)}>
          {figure}
        </Touchable>
      ) : (
        figure
      )}
      {series.some(point => Number(point.amount) !== 0) && (
        <BarChart
          bars={series.map(point => ({
            value: Number(point.amount),
            axisLabel: formatAxisLabel(point, series),
            description: `${formatPeriod(point)}, ${formatMoney(point.amount)}`
          }))}
          selectedIndex={selectedPoint ? series.indexOf(selectedPoint) : null}
          onSelect={index =>
            setSelectedDate(series[index] === selectedPoint ? undefined : series[index]?.startDate)
          }
          formatTick={formatTick}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexWrap: "wrap", rowGap: 0 } });
