import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Divider, SplitRow, Text, ValueRow } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useHrFormatters } from "../../hr/useHrFormatters";
import type { PayrollRun } from "../queries";
import { RunBadge } from "./RunBadge";

export function RunSummaryCard({ run }: { run: PayrollRun }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useWorkspace();
  const { formatMinutes } = useHrFormatters();
  const lines = run.members.flatMap(member => member.lines);
  const workedMinutes = lines.reduce((sum, line) => sum + line.workedMinutes, 0);
  const leaveMinutes = lines.reduce((sum, line) => sum + line.leaveMinutes, 0);
  return (
    <Card>
      <Column gap="xs">
        <SplitRow trailing={<RunBadge status={run.status} />}>
          <Text variant="secondary">{t("payroll.grossPay")}</Text>
        </SplitRow>
        <Text variant="amount">{formatMoney(run.total)}</Text>
        <Text variant="secondary">{t("payroll.grossNote")}</Text>
      </Column>
      <Divider />
      <ValueRow label={t("payroll.hoursWorked")} value={formatMinutes(workedMinutes)} />
      {leaveMinutes > 0 && (
        <ValueRow label={t("hr.leave.paid")} value={formatMinutes(leaveMinutes)} />
      )}
      {run.carriedMinutes > 0 && (
        <ValueRow label={t("payroll.carried")} value={formatMinutes(run.carriedMinutes)} />
      )}
      {run.paidDate && <ValueRow label={t("payroll.paidOn")} value={formatDay(run.paidDate)} />}
    </Card>
  );
}
