import { useStackNavigation } from "../../navigation/hooks";
import type { Period } from "./periods";
import type { RecordFilter } from "./queries";
import { useReportFilter } from "./reportFilter";

/** Returns a function that opens the records behind a figure, by default for the whole period. */
export function useOpenRecords(): (title: string, filter: RecordFilter, period?: Period) => void {
  const navigation = useStackNavigation();
  const { period: selectedPeriod } = useReportFilter();
  return (title, { type, key }, { startDate, endDate } = selectedPeriod) =>
    navigation.navigate("ReportRecords", { title, type, recordKey: key, startDate, endDate });
}
