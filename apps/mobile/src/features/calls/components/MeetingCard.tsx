import { MEETING_REMINDER_MINUTES } from "@tradehall/shared";
import { subMinutes } from "date-fns/subMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Column,
  IconTile,
  Row,
  StatusBadge,
  Text,
  useFeedback
} from "../../../components/ui";
import { useFormatters } from "../../../i18n/formatters";
import { useAccount } from "../../../services/account";
import { useNow } from "../../../services/useNow";
import type { Message } from "../../chat/types";
import { describeMeetingTime } from "../callDisplay";
import { useCancelMeeting, useMeeting, type Meeting } from "../queries";
import { useStartCall } from "../useStartCall";
import { CardFrame } from "../../chat/components/CardFrame";

const CLOCK_INTERVAL_MS = 15_000;

function MeetingAction({ meeting }: { meeting: Meeting }): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { requestConfirmation, showErrorToast } = useFeedback();
  const now = useNow(CLOCK_INTERVAL_MS);
  const startCall = useStartCall();
  const cancelMeeting = useCancelMeeting(meeting.id);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("calls.meeting.cancelTitle", { title: meeting.title }),
      message: t("calls.meeting.cancelMessage"),
      confirmLabel: t("calls.meeting.cancel"),
      cancelLabel: t("calls.meeting.keep"),
      isDestructive: true
    });
    if (isConfirmed) cancelMeeting.mutate(undefined, { onError: showErrorToast });
  }

  if (meeting.isCancelled)
    return (
      <Row>
        <StatusBadge label={t("calls.meeting.cancelled")} tone="red" />
      </Row>
    );
  if (now >= new Date(meeting.endsAt)) return null;
  return (
    <>
      {now >= subMinutes(meeting.startsAt, MEETING_REMINDER_MINUTES) && (
        <Button
          label={t("calls.meeting.join")}
          requiresConnection
          onPress={() =>
            startCall({ ...meeting.conversation, id: meeting.conversationId }, "video", true)
          }
        />
      )}
      {meeting.organizerUserId === userId && (
        <Button
          label={t("calls.meeting.cancel")}
          variant="plain"
          requiresConnection
          isLoading={cancelMeeting.isPending}
          onPress={confirmCancellation}
        />
      )}
    </>
  );
}

export function MeetingCard({
  cardId,
  message
}: {
  cardId: string;
  message: Message;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { data: meeting } = useMeeting(cardId);
  return (
    <CardFrame>
      <Row gap="md">
        <IconTile icon="calendar-clock-outline" tone="violet" />
        <Column isFlexible>
          <Text variant="rowTitle">{message.card?.parameters.title}</Text>
          <Text variant="secondary">
            {meeting ? describeMeetingTime(meeting, formatters) : t("calls.kinds.meeting")}
          </Text>
        </Column>
      </Row>
      {meeting && <MeetingAction meeting={meeting} />}
    </CardFrame>
  );
}
