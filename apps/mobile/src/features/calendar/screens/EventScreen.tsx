import { addCalendarDays, countCalendarDays, workDateSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
  ValueRow
} from "../../../components/ui";
import { createFormatters } from "../../../i18n/formatters";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useHrFormatters } from "../../hr/useHrFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useEvent, useRemoveEvent, type CalendarEvent } from "../queries";
import { useLocale } from "../../../i18n/language";

interface EventDetailProps {
  event: CalendarEvent;
  /** The start of the occurrence that was opened, if the event repeats. */
  occurrenceDate?: string;
}

function EventSummary({
  event,
  occurrenceDate: startDate = event.startDate
}: EventDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDay } = useHrFormatters();
  // The event's times are already the business's wall clock, so no zone may shift them.
  const { formatTime, formatDay } = createFormatters(useLocale(), "UTC");
  const endDate = addCalendarDays(startDate, countCalendarDays(event) - 1);
  const times = [event.startTime, event.endTime].map(time => formatTime(`${startDate}T${time}Z`));
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="calendar-blank-outline" tone="green" size={52} />
        <Column isFlexible>
          <Text variant="screenTitle" role="heading">
            {event.title}
          </Text>
          <Text color="textSecondary">
            {[...new Set([startDate, endDate])].map(formatShortDay).join(" – ")} ·{" "}
            {event.isAllDay ? t("calendar.allDay") : times.join(" – ")}
          </Text>
        </Column>
      </Row>
      {event.venue ? <ValueRow label={t("calendar.fields.venue")} value={event.venue} /> : null}
      {event.repeat !== "never" && (
        <ValueRow
          label={t("calendar.fields.repeat")}
          value={t(`calendar.repeats.${event.repeat}`)}
        />
      )}
      {event.repeat !== "never" && event.repeatUntil && (
        <ValueRow label={t("calendar.fields.repeatUntil")} value={formatDay(event.repeatUntil)} />
      )}
      <ValueRow
        label={t("calendar.fields.reminder")}
        value={t(`calendar.reminders.${event.reminderMinutes ?? "none"}`)}
      />
    </Card>
  );
}

function EventDetail({ event, occurrenceDate }: EventDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const runConfirmedAction = useConfirmedAction();
  const removeEvent = useRemoveEvent(event.id);
  const deleteLabel = t(event.repeat === "never" ? "calendar.delete" : "calendar.deleteSeries");

  function confirmRemoval(confirmLabel: string, date?: string): Promise<void> {
    return runConfirmedAction({
      title: t("calendar.deleteTitle", { title: event.title }),
      message: t("calendar.deleteMessage"),
      confirmLabel,
      run: () => removeEvent.mutateAsync({ date }).then(goBack)
    });
  }

  return (
    <Screen
      title={t("calendar.kinds.event")}
      isGrouped
      actions={
        event.canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t("calendar.edit")}
            requiresConnection
            onPress={() => navigation.navigate("EditEvent", { eventId: event.id })}
          />
        )
      }
    >
      <ScrollContent>
        <EventSummary event={event} occurrenceDate={occurrenceDate} />
        {event.notes ? (
          <Section title={t("calendar.fields.notes")}>
            <Card>
              <Text selectable>{event.notes}</Text>
            </Card>
          </Section>
        ) : null}
        <Section title={t("calendar.attendees")}>
          <RowGroup>
            {event.people.map(({ membershipId, name, avatarUrl }) => (
              <ListRow
                key={membershipId}
                title={name}
                subtitle={
                  membershipId === event.organizerMembershipId ? t("calendar.organizer") : undefined
                }
                leading={<Avatar name={name} url={avatarUrl} />}
              />
            ))}
          </RowGroup>
        </Section>
        {event.canEdit && occurrenceDate && (
          <Button
            label={t("calendar.deleteOccurrence")}
            variant="danger"
            requiresConnection
            onPress={() => confirmRemoval(t("calendar.deleteOccurrence"), occurrenceDate)}
          />
        )}
        {event.canEdit && (
          <Button
            label={deleteLabel}
            variant="danger"
            requiresConnection
            onPress={() => confirmRemoval(deleteLabel)}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function EventScreen({ route: { params } }: ScreenProps<"Event">): ReactElement {
  const { t } = useTranslation();
  const date = workDateSchema.safeParse(params.date).data;
  return (
    <QueryScreen title={t("calendar.kinds.event")} query={useEvent(params.eventId)}>
      {event => (
        <EventDetail event={event} occurrenceDate={event.repeat === "never" ? undefined : date} />
      )}
    </QueryScreen>
  );
}
