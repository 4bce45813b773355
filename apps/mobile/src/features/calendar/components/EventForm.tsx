import {
  addCalendarDays,
  countCalendarDays,
  EVENT_REMINDER_MINUTES,
  EVENT_REPEATS,
  eventInputSchema,
  type EventInput
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormScreen,
  FormSelect,
  FormSwitch,
  FormTextField,
  FormTimeField,
  useSchemaForm
} from "../../../components/form";
import { Button, Card, Column, DateField, Row, RowGroup, Section } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { CheckboxRow } from "../../team/components/CheckboxRow";
import { useCalendarPeople, useSaveEvent } from "../queries";

function AttendeesField({
  control,
  organizerMembershipId
}: {
  control: Control<EventInput>;
  organizerMembershipId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "attendeeMembershipIds" });
  const people =
    useCalendarPeople().data?.filter(person => person.membershipId !== organizerMembershipId) ?? [];
  if (people.length === 0) return null;
  return (
    <Section title={t("calendar.attendees")}>
      <RowGroup>
        {people.map(({ membershipId, name }) => (
          <CheckboxRow
            key={membershipId}
            title={name}
            isChecked={field.value.includes(membershipId)}
            onChange={isChecked =>
              field.onChange(
                isChecked
                  ? [...field.value, membershipId]
                  : field.value.filter(id => id !== membershipId)
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

interface EventFormProps {
  title: string;
  event: EventInput & { id: string; organizerMembershipId: string };
}

export function EventForm({ title, event }: EventFormProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const saveEvent = useSaveEvent(event.id);
  const form = useSchemaForm(eventInputSchema, event);
  const { control } = form;
  const [isAllDay, startDate, endDate, repeat, repeatUntil] = useWatch({
    control,
    name: ["isAllDay", "startDate", "endDate", "repeat", "repeatUntil"]
  });

  /** The event keeps its length. */
  function moveStartDate(nextDate: string): void {
    form.setValue("startDate", nextDate, { shouldDirty: true });
    form.setValue(
      "endDate",
      addCalendarDays(nextDate, countCalendarDays({ startDate, endDate }) - 1)
    );
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => saveEvent.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormTextField control={control} name="title" label={t("calendar.fields.title")} />
        <FormSwitch control={control} name="isAllDay" label={t("calendar.allDay")} />
        <Row gap="md" align="flex-start">
          <Column style={{ flex: 3 }}>
            <DateField
              label={t("calendar.fields.startDate")}
              value={startDate}
              onChange={moveStartDate}
            />
          </Column>
          {!isAllDay && (
            <Column style={{ flex: 2 }}>
              <FormTimeField
                control={control}
                name="startTime"
                label={t("calendar.fields.startTime")}
              />
            </Column>
          )}
        </Row>
        <Row gap="md" align="flex-start">
          <Column style={{ flex: 3 }}>
            <FormDateField
              control={control}
              name="endDate"
              label={t("calendar.fields.endDate")}
              minDate={startDate}
            />
          </Column>
          {!isAllDay && (
            <Column style={{ flex: 2 }}>
              <FormTimeField
                control={control}
                name="endTime"
                label={t("calendar.fields.endTime")}
              />
            </Column>
          )}
        </Row>
      </Card>
      <Card>
        <FormSelect
          control={control}
          name="repeat"
          label={t("calendar.fields.repeat")}
          options={EVENT_REPEATS.map(value => ({ value, label: t(`calendar.repeats.${value}`) }))}
        />
        {repeat !== "never" && (
          <FormDateField
            control={control}
            name="repeatUntil"
            label={t("calendar.fields.repeatUntil")}
            minDate={startDate}
            isOptional
          />
        )}
        {repeat !== "never" && repeatUntil && (
          <Button
            label={t("calendar.repeatForever")}
            variant="plain"
            onPress={() => form.setValue("repeatUntil", null, { shouldDirty: true })}
          />
        )}
        <FormSelect
          control={control}
          name="reminderMinutes"
          label={t("calendar.fields.reminder")}
          hint={isAllDay ? t("calendar.allDayReminderHint") : undefined}
          options={[null, ...EVENT_REMINDER_MINUTES].map(value => ({
            value,
            label: t(`calendar.reminders.${value ?? "none"}`)
          }))}
        />
      </Card>
      <AttendeesField control={control} organizerMembershipId={event.organizerMembershipId} />
      <Card>
        <FormTextField
          control={control}
          name="venue"
          label={t("calendar.fields.venue")}
          isOptional
        />
        <FormTextField
          control={control}
          name="notes"
          label={t("calendar.fields.notes")}
          multiline
          isOptional
        />
      </Card>
    </FormScreen>
  );
}
