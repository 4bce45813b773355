import { CommonActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, Text, type IconName } from "../../../components/ui";
import type { RouteName, RouteParams } from "../../../navigation/types";
import type { Tone } from "../../../styles/theme";
import { useWorkspace } from "../../business/workspace";
import type { ReportRecord } from "../queries";

type Destination = { [Name in RouteName]: [Name, RouteParams[Name]] }[RouteName];

interface RecordStyle {
  icon: IconName;
  tone: Tone;
  destination?: Destination;
}

function getRecordStyle({
  sourceKind,
  targetId,
  documentKind,
  side,
  accountKey
}: ReportRecord): RecordStyle {
  if (accountKey)
    return { icon: "bank-outline", tone: "blue", destination: ["AccountDetail", { accountKey }] };
  if (side && documentKind)
    return {
      icon: "file-document-outline",
      tone: "blue",
      destination: ["Document", { side, documentId: targetId }]
    };
  if (side)
    return {
      icon: "cash-check",
      tone: "green",
      destination: ["Payment", { side, paymentId: targetId }]
    };
  switch (sourceKind) {
    case "sale":
      return {
        icon: "cash-register",
        tone: "green",
        destination: ["Receipt", { saleId: targetId }]
      };
    case "refund":
      return { icon: "cash-refund", tone: "amber", destination: ["Receipt", { saleId: targetId }] };
    case "cashMovement":
    case "shiftClose":
      return { icon: "cash", tone: "green", destination: ["Shift", { shiftId: targetId }] };
    case "expense":
    case "expenseReversal":
      return {
        icon: "wallet-outline",
        tone: "blue",
        destination: ["ExpenseDetail", { expenseId: targetId }]
      };
    case "wages":
    case "wagesPayment":
      return {
        icon: "cash-multiple",
        tone: "amber",
        destination: ["PayrollRun", { runId: targetId }]
      };
    case "stockOperation":
      return {
        icon: "package-variant-closed",
        tone: "orange",
        destination: ["StockOperation", { operationId: targetId }]
      };
    default:
      return { icon: "package-variant-closed", tone: "orange" };
  }
}

export function RecordRow({ record }: { record: ReportRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDate, formatDay } = useWorkspace();
  const { icon, tone, destination } = getRecordStyle(record);
  const kind = record.sourceKind.replace(/^document(Stock)?$/, record.documentKind ?? "other");
  const kindLabel = t(`reports.records.kinds.${kind}`, {
    defaultValue: t("reports.records.kinds.other")
  });
  const details = [
    record.number && record.name,
    formatDate(record.occurredAt),
    record.dueDate && t("reports.records.due", { date: formatDay(record.dueDate) })
  ];
  const title = record.number ?? record.name;
  return (
    <ListRow
      title={title ?? kindLabel}
      subtitle={[title && kindLabel, ...details].filter(Boolean).join(" · ")}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<Text variant="rowTitle">{formatMoney(record.amount)}</Text>}
      onPress={
        destination &&
        (() => navigation.dispatch(CommonActions.navigate(destination[0], destination[1])))
      }
    />
  );
}
