import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, PagedList, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { RecordRow } from "../components/RecordRow";
import { useReportRecordsQuery } from "../queries";
import { useReportFormatters } from "../useReportFormatters";

/** These figures are balances, so their records reach back before the period. */
const BALANCE_TYPES = ["balance", "receivables", "payables"];

export function ReportRecordsScreen({ route }: ScreenProps<"ReportRecords">): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useWorkspace();
  const { formatPeriod } = useReportFormatters();
  const { title, type, recordKey = "", startDate, endDate } = route.params;
  const query = useReportRecordsQuery({ type, key: recordKey, startDate, endDate });

  function describePeriod(): string | undefined {
    if (![startDate, endDate].every(date => isValid(parseISO(date)))) return undefined;
    return BALANCE_TYPES.includes(type)
      ? t("reports.records.upTo", { date: formatDay(endDate) })
      : formatPeriod({ startDate, endDate });
  }

  return (
    <Screen title={title ?? t("reports.records.title")} subtitle={describePeriod()}>
      <PagedList
        query={query}
        renderItem={record => <RecordRow record={record} />}
        emptyState={
          <EmptyState
            icon="text-box-search-outline"
            tone="blue"
            title={t("reports.records.emptyTitle")}
            message={t("reports.records.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
