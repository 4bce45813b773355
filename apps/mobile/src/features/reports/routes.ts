import type { ReportKind } from "@tradehall/shared";
import type { RouteTable } from "../../navigation/types";
import type { Period } from "./periods";
import type { RecordFilter } from "./queries";

declare module "../../navigation/types" {
  interface RouteParams {
    Reports: undefined;
    Report: { kind: ReportKind };
    ReportRecords: Period & { title?: string; type: RecordFilter["type"]; recordKey?: string };
  }
}

const loadScreens = (): typeof import("./screens") => require("./screens");

export const reportRoutes = {
  Reports: {
    path: "reports",
    getComponent: () => loadScreens().ReportsScreen,
    access: "reports.view"
  },
  Report: {
    path: "reports/:kind",
    getComponent: () => loadScreens().ReportScreen,
    access: "reports.view"
  },
  ReportRecords: {
    path: "report-records/:type/:startDate/:endDate",
    getComponent: () => loadScreens().ReportRecordsScreen,
    access: "reports.view"
  }
} satisfies RouteTable;
