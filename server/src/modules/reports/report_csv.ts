import Big from "big.js";
import { formatCsv, formatTerm } from "../../http/csv";
import { toDecimalHours } from "../payroll/payroll_export_service";
import type { Period, Report, ReportRow } from "./report_schemas";

function formatLabel({ labelType, label }: ReportRow): string {
  if (labelType === "term") return formatTerm(label);
  if (labelType === "cashLocation") return `Cash at ${label}`;
  return labelType === "rate" ? `${new Big(label).times(100).toFixed()}%` : label;
}

function formatPeriod({ startDate, endDate }: Period): string {
  return `${startDate} to ${endDate}`;
}

export function formatReportCsv(kind: string, period: Period, report: Report): string {
  const { headline, sections, previousPeriod } = report;
  return formatCsv(
    [
      "Section",
      "Item",
      kind === "labour" ? "Hours" : "Quantity",
      "Before tax",
      formatPeriod(period),
      formatPeriod(previousPeriod)
    ],
    [
      [formatTerm(kind), "Total", null, null, headline.amount, headline.previousAmount],
      ...sections.flatMap(({ key, rows, total }) => [
        ...rows.map(row => [
          formatTerm(key),
          formatLabel(row),
          row.minutes === undefined ? row.quantity : toDecimalHours(row.minutes),
          row.netAmount,
          row.amount,
          row.previousAmount
        ]),
        ...(total
          ? [[formatTerm(key), "Total", null, null, total.amount, total.previousAmount]]
          : [])
      ])
    ]
  );
}
