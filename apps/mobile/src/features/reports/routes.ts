import type { ReportKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import type { Period } from "./periods";
import type { RecordFilter } from "./queries";
import { ReportRecordsScreen } from "./screens/ReportRecordsScreen";
import { ReportScreen } from "./screens/ReportScreen";
import { ReportsScreen } from "./screens/ReportsScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    Reports: undefined;
    Report: { kind: ReportKind };
    ReportRecords: Period & { title?: string; type: RecordFilter["type"]; recordKey?: string };
  }
}

export const reportRoutes = {
  Reports: { path: "reports", component: ReportsScreen, access: "reports.view" },
  Report: { path: "reports/:kind", component: ReportScreen, access: "reports.view" },
  ReportRecords: {
    path: "report-records/:type/:startDate/:endDate",
    component: ReportRecordsScreen,
    access: "reports.view"
  }
} satisfies RouteTable;
