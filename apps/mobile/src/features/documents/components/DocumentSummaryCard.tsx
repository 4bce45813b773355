import { isPayableKind } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, ProgressBar, SplitRow, StatusBadge, Text } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { getDueDateKind, getStatusBadge, joinDetails } from "../documentDisplay";
import type { DocumentDetail } from "../queries";

export function DocumentSummaryCard({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDay } = useWorkspace();
  const { kind, status, dueDate, total, paidAmount, overdueDayCount, recurrence } = document;
  const isUnpaid = isPayableKind(kind) && (status === "sent" || status === "partlyPaid");
  const dueDateKind = status === "paid" || status === "cancelled" ? null : getDueDateKind(kind);
  const paidLabel = t("documents.paidOf", {
    paid: formatMoney(paidAmount),
    total: formatMoney(total)
  });
  return (
    <Card>
      <Column gap="xs">
        <SplitRow trailing={<StatusBadge {...getStatusBadge(document)} />}>
          <Text variant="secondary">
            {joinDetails([
              t(isUnpaid ? "documents.leftToPay" : "documents.total"),
              dueDateKind &&
                dueDate &&
                t(`documents.dueDates.${dueDateKind}`, { date: formatDay(dueDate) })
            ])}
          </Text>
        </SplitRow>
        <Text variant="amount">{formatMoney(isUnpaid ? document.openAmount : total)}</Text>
        {overdueDayCount > 0 && (
          <Text variant="label" tone="red">
            {t("documents.daysLate", { count: overdueDayCount })}
          </Text>
        )}
        {Number(paidAmount) > 0 && (
          <Column gap="sm">
            <ProgressBar fraction={Number(paidAmount) / Number(total)} label={paidLabel} />
            <Text variant="secondary">{paidLabel}</Text>
          </Column>
        )}
        {recurrence && (
          <Text variant="label" tone="blue">
            {t("documents.recurrence.next", {
              frequency: t(`documents.recurrence.${recurrence.frequency}`),
              date: formatDay(recurrence.nextDate)
            })}
          </Text>
        )}
      </Column>
    </Card>
  );
}
