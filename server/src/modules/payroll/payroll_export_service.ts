import Big from "big.js";
import type { TFunction } from "i18next";
import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import { formatCsv } from "../../http/csv";
import { createLocalizer } from "../../i18n/localizer";
import type { Member } from "../businesses/business_schemas";
import { renderPayslipPdf } from "../document_sending/document_pdf";
import { buildParty } from "../document_sending/party_view";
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

function formatDuration(t: TFunction, minutes: number): string {
  return t("payslip.duration", { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

function describeLine(
  t: TFunction,
  { workedMinutes, leaveMinutes }: PayrollLine
): {
  description: string;
  detail: string;
} {
  if (leaveMinutes === 0) return { description: t("payslip.worked"), detail: "" };
  if (workedMinutes === 0) return { description: t("payslip.leave"), detail: "" };
  return {
    description: t("payslip.workedAndLeave"),
    detail: t("payslip.workedAndLeaveDetail", {
      worked: formatDuration(t, workedMinutes),
      leave: formatDuration(t, leaveMinutes)
    })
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
  const { t, locale, formatMoney, formatDay } = createLocalizer(business);
  const carriedMinutes = sumCarriedMinutes(items);
  return renderPayslipPdf({
    locale,
    title: t("payslip.title"),
    number: `${formatDay(run.startDate)} – ${formatDay(run.endDate)}`,
    statusLabel: run.paidDate && t("payslip.paid", { date: formatDay(run.paidDate) }),
    isStatusAdverse: false,
    logoPng: await loadLogoPng(context, business),
    issuer: buildParty(t, "employer", { name: business.name, address: business.address }),
    recipients: [buildParty(t, "employee", { name, address: "" })],
    facts: [],
    lines: buildPayrollLines(items, business.currency).map(line => ({
      ...describeLine(t, line),
      hours: formatDuration(t, line.workedMinutes + line.leaveMinutes),
      rate: formatMoney(line.rate ?? 0),
      amount: formatMoney(line.gross)
    })),
    taxRates: [],
    subtotals: [{ label: t("payslip.totalHours"), value: formatDuration(t, sumMinutes(items)) }],
    finalTotal: { label: t("payslip.gross"), value: formatMoney(sumPay(items, business.currency)) },
    notes:
      carriedMinutes > 0
        ? t("payslip.carried", { duration: formatDuration(t, carriedMinutes) })
        : "",
    footer: t("payslip.footer")
  });
}
