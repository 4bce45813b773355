import { MANUAL_ACTIVITY_KINDS } from "@tradehall/shared";
import i18next from "i18next";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, StatusBadge, Text } from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import { DOCUMENT_ICON_STYLES, joinDetails } from "../../documents/documentDisplay";
import { ENTRY_STYLES, STAGE_STYLES } from "../crmDisplay";
import type { TimelineEntry } from "../queries";
import { ActivitySheet } from "./ActivitySheet";

function describeKind({ type, documentKind, side, stage }: TimelineEntry): string {
  const { t } = i18next;
  if (documentKind) return t(`documents.kinds.${documentKind}.name`);
  if (type === "payment" || type === "refundPayment")
    return t(`crm.timeline.${type}.${side ?? "sales"}`);
  if (type === "stageChange") return t("crm.movedTo", { stage: t(`crm.stages.${stage ?? "new"}`) });
  return t(`crm.timeline.types.${type}`);
}

function useOpenSubject(
  { type, subjectId, side }: TimelineEntry,
  isInLead: boolean
): (() => void) | undefined {
  const navigation = useStackNavigation();
  if (!subjectId) return undefined;
  if (type === "sale") return () => navigation.push("Receipt", { saleId: subjectId });
  if (type === "chat") return () => navigation.push("Conversation", { conversationId: subjectId });
  if (type === "document" && side)
    return () => navigation.push("Document", { side, documentId: subjectId });
  if (side) return () => navigation.push("Payment", { side, paymentId: subjectId });
  return isInLead ? undefined : () => navigation.push("Lead", { leadId: subjectId });
}

export function TimelineRow({
  entry,
  isInLead
}: {
  entry: TimelineEntry;
  isInLead: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const { formatDate, formatDateTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSubject = useOpenSubject(entry, isInLead);
  const { type, text, stage, amount, dueAt, documentKind, isCompleted } = entry;
  const isManual = MANUAL_ACTIVITY_KINDS.some(kind => kind === type);
  const kindLabel = describeKind(entry);
  const iconStyle = documentKind ? DOCUMENT_ICON_STYLES[documentKind] : ENTRY_STYLES[type];
  const when = dueAt
    ? t("crm.followUps.due", { time: formatDateTime(dueAt) })
    : formatDate(entry.occurredAt);

  return (
    <>
      <ListRow
        title={text || kindLabel}
        subtitle={joinDetails([text && kindLabel, entry.authorName, when])}
        leading={
          <IconTile {...(type === "stageChange" && stage ? STAGE_STYLES[stage] : iconStyle)} />
        }
        trailing={
          <>
            {amount && Number(amount) > 0 && <Text variant="rowTitle">{formatMoney(amount)}</Text>}
            {type === "lead" && stage && (
              <StatusBadge label={t(`crm.stages.${stage}`)} tone={STAGE_STYLES[stage].tone} />
            )}
            {dueAt && (
              <StatusBadge
                label={t(isCompleted ? "crm.followUps.done" : "crm.followUps.toDo")}
                tone={isCompleted ? "green" : "amber"}
              />
            )}
          </>
        }
        onPress={isManual ? () => setIsSheetOpen(true) : openSubject}
      />
      {isSheetOpen && (
        <ActivitySheet entry={entry} title={kindLabel} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
