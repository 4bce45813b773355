export { ReportRecordsScreen } from "./ReportRecordsScreen";
export { ReportScreen } from "./ReportScreen";
export { ReportsScreen } from "./ReportsScreen";
