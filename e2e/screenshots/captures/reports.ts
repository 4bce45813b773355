import { REPORT_KINDS } from "@tradehall/shared";
import { findButton } from "../../support/device";

const login = "Owner";

function choosePeriod(page, name) {
  return page.getByRole("radio", { name, exact: true }).click();
}

export const captures = [
  { name: "reports", route: "Reports", login, path: "/reports" },
  {
    name: "reports-custom-period",
    route: "Reports",
    login,
    path: "/reports",
    prepare: page => choosePeriod(page, "Custom")
  },
  {
    name: "report-records",
    route: "ReportRecords",
    login,
    path: "/reports",
    prepare: page => findButton(page, /^Net sales/).click()
  },
  ...REPORT_KINDS.map(kind => ({
    name: `report-${kind}`,
    route: "Report",
    login,
    path: `/reports/${kind}`,
    prepare: page => choosePeriod(page, "30 days")
  }))
];
