import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Avatar, ListRow, StatusBadge, Text } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useHrFormatters } from "../../hr/useHrFormatters";
import type { PayrollRun } from "../queries";

export type MemberPay = PayrollRun["members"][number];

export function lacksRate({ lines }: MemberPay): boolean {
  return lines.some(line => line.rate === null);
}

export function MemberPayRow({ pay, onPress }: { pay: MemberPay; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const { formatMinutes } = useHrFormatters();
  const leaveMinutes = pay.lines.reduce((sum, line) => sum + line.leaveMinutes, 0);
  const details = [
    pay.lines
      .map(line => {
        const duration = formatMinutes(line.workedMinutes + line.leaveMinutes);
        return line.rate === null ? duration : `${duration} × ${formatMoney(line.rate)}`;
      })
      .join(" + "),
    leaveMinutes > 0 && t("payroll.includesLeave", { duration: formatMinutes(leaveMinutes) })
  ];
  return (
    <ListRow
      title={pay.name}
      subtitle={details.filter(Boolean).join("\n")}
      leading={<Avatar name={pay.name} url={pay.avatarUrl} />}
      trailing={
        lacksRate(pay) ? (
          <StatusBadge label={t("payroll.rateMissing")} tone="red" />
        ) : (
          <Text variant="rowTitle">{formatMoney(pay.gross)}</Text>
        )
      }
      onPress={onPress}
    />
  );
}
