import Big from "big.js";
import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import { formatCsv } from "../../http/csv";
import type { Member } from "../businesses/business_schemas";
import { renderPayslipPdf } from "../document_sending/document_pdf";
import { buildParty, createMoneyFormatter, formatDay } from "../document_sending/view_formatting";
import { loadLogoPng } from "../document_sending/view_service";
import { getStaffMember } from "../hr/staff_service";
import { buildPayrollLines, sumCarriedMinutes, sumMinutes, sumPay } from "./pay_calculation";
import { selectPayItems } from "./pay_item_repository";
import { assertCanViewPay } from "./payroll_access";
import type { PayrollLine } from "./payroll_schemas";
import { getPayrollRun, loadRun } from "./payroll_service";

export function toDecimalHours(minutes: number): string {
  return new Big(minutes).div(60).round(4).toFixed();
}

function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function describeLine({ workedMinutes, leaveMinutes }: PayrollLine): {
  description: string;
  detail: string;
} {
  if (leaveMinutes === 0) return { description: "Hours worked", detail: "" };
  if (workedMinutes === 0) return { description: "Paid leave", detail: "" };
  return {
    description: "Hours worked and paid leave",
    detail: `${formatDuration(workedMinutes)} worked, ${formatDuration(leaveMinutes)} of paid leave`
  };
}

export async function exportPayrollRun(
  context: ServerContext,
  member: Member,
  runId: string
): Promise<string> {
  const run = await getPayrollRun(context, member, runId);
  return formatCsv(
    ["Name", "From", "To", "Status", "Hours worked", "Paid leave hours", "Rate", "Gross pay"],
    run.members.flatMap(({ name, lines }) =>
      lines.map(line => [
        name,
        run.startDate,
        run.endDate,
        run.status,
        toDecimalHours(line.workedMinutes),
        toDecimalHours(line.leaveMinutes),
        line.rate,
        line.rate === null ? null : line.gross
      ])
    )
  );
}

/** A draft has no payslips. */
export async function getPayslipPdf(
  context: ServerContext,
  member: Member,
  runId: string,
  membershipId: string
): Promise<Buffer> {
  assertCanViewPay(member, membershipId);
  const { business } = member;
  const run = await loadRun(context.pool, business, runId);
  const { name } = await getStaffMember(context.pool, business.id, membershipId);
  const items = (await selectPayItems(context.pool, runId)).filter(
    item => item.membershipId === membershipId
  );
  requireRecord(items[0], `payslip of membershipId ${membershipId} in runId ${runId}`);
  const formatMoney = createMoneyFormatter(business.currency);
  const carriedMinutes = sumCarriedMinutes(items);
  return renderPayslipPdf({
    title: "Payslip",
    number: `${formatDay(run.startDate)} – ${formatDay(run.endDate)}`,
    statusLabel: run.paidDate && `Paid ${formatDay(run.paidDate)}`,
    isStatusAdverse: false,
    logoPng: await loadLogoPng(context, business),
    issuer: buildParty("Employer", { name: business.name, address: business.address }),
    recipients: [buildParty("Employee", { name, address: "" })],
    facts: [],
    lines: buildPayrollLines(items, business.currency).map(line => ({
      ...describeLine(line),
      hours: formatDuration(line.workedMinutes + line.leaveMinutes),
      rate: formatMoney(line.rate ?? 0),
      amount: formatMoney(line.gross)
    })),
    taxRates: [],
    subtotals: [{ label: "Total hours", value: formatDuration(sumMinutes(items)) }],
    finalTotal: { label: "Gross pay", value: formatMoney(sumPay(items, business.currency)) },
    notes:
      carriedMinutes > 0 ? `Includes ${formatDuration(carriedMinutes)} from earlier periods.` : "",
    footer: "This is gross pay. No tax or other deductions have been taken off."
  });
}
