import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { ReportKind } from "@tradehall/shared";
import { useFeedback } from "../../components/ui";
import { useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import { useWorkspace } from "../business/workspace";
import { useDocumentDownload } from "../media/useDocumentDownload";
import type { Period } from "./periods";
import { useReportFilter } from "./reportFilter";

export type Dashboard = Schemas["ReportDashboard"];
export type Report = Schemas["Report"];
export type Figure = Report["headline"];
export type ReportRow = Schemas["ReportRow"];
export type ReportSection = Schemas["ReportSection"];
export type ReportRecord = Schemas["ReportRecord"];
export type RecordFilter = NonNullable<Report["records"]>;

type FilterQuery = Period & { locationId?: string };

export function useFilterQuery(): FilterQuery {
  const { period, locationId } = useReportFilter();
  return { ...period, locationId };
}

export function useDashboardQuery(query: FilterQuery, staleTime = 0): UseQueryResult<Dashboard> {
  const api = useApi();
  const { businessId } = useWorkspace();
  return useQuery({
    queryKey: [businessId, "reportDashboard", query],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/report-dashboard", { path: { businessId }, query, signal }),
    staleTime
  });
}

export function useReportQuery(kind: ReportKind): UseQueryResult<Report> {
  const api = useApi();
  const { businessId } = useWorkspace();
  const query = useFilterQuery();
  return useQuery({
    queryKey: [businessId, "report", kind, query],
    queryFn: ({ signal }) =>
      api.get("/businesses/{businessId}/reports/{kind}", {
        path: { businessId, kind },
        query,
        signal
      }),
    staleTime: 0
  });
}

export function useReportRecordsQuery(filter: RecordFilter & Period): PagedQuery<ReportRecord> {
  const api = useApi();
  const { businessId } = useWorkspace();
  const query = { ...useFilterQuery(), ...filter };
  return usePagedQuery({
    queryKey: [businessId, "reportRecords", query],
    fetchPage: (cursor, signal) =>
      api.get("/businesses/{businessId}/report-records", {
        path: { businessId },
        query: { ...query, cursor },
        signal
      })
  });
}

export function useExportReport(): (kind: ReportKind) => void {
  const { businessId } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const { startDate, endDate, locationId } = useFilterQuery();
  const download = useDocumentDownload();
  const locationParameter = locationId ? `&locationId=${locationId}` : "";
  return kind =>
    download.mutate(
      {
        url: `/businesses/${businessId}/reports/${kind}/csv?startDate=${startDate}&endDate=${endDate}${locationParameter}`,
        fileName: `${kind}-${startDate}-${endDate}.csv`,
        mimeType: "text/csv"
      },
      { onError: showErrorToast }
    );
}
