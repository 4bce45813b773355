import {
  MAX_CALL_PARTICIPANT_COUNT,
  MEETING_REMINDER_MINUTES,
  meetingInputSchema
} from "@tradehall/shared";
import { addHours } from "date-fns/addHours";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfHour } from "date-fns/startOfHour";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormDateField,
  FormScreen,
  FormSelect,
  FormTextField,
  FormTimeField,
  useSchemaForm
} from "../../../components/form";
import { Card, Text } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useAppRuntime, useGeneratedId } from "../../../services/appRuntime";
import { useScheduleMeeting } from "../queries";

const DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120];

const formSchema = meetingInputSchema
  .omit({ startsAt: true })
  .extend({ date: z.iso.date(), time: z.iso.time() });

export function ScheduleMeetingScreen({ route }: ScreenProps<"ScheduleMeeting">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const now = useAppRuntime().clock.getNow();
  const scheduleMeeting = useScheduleMeeting(route.params.conversationId);
  const nextHour = startOfHour(addHours(now, 1));
  const form = useSchemaForm(formSchema, {
    id: useGeneratedId(),
    title: "",
    date: format(nextHour, "yyyy-MM-dd"),
    time: format(nextHour, "HH:mm"),
    durationMinutes: 30
  });
  const { control } = form;

  return (
    <FormScreen
      title={t("calls.meeting.schedule")}
      form={form}
      submitLabel={t("calls.meeting.submit")}
      onSubmit={({ date, time, ...values }) =>
        scheduleMeeting
          .mutateAsync({ ...values, startsAt: parseISO(`${date}T${time}`).toISOString() })
          .then(goBack)
      }
    >
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t("calls.meeting.title")}
          placeholder={t("calls.meeting.titlePlaceholder")}
        />
        <FormDateField
          control={control}
          name="date"
          label={t("calls.meeting.date")}
          minDate={format(now, "yyyy-MM-dd")}
        />
        <FormTimeField control={control} name="time" label={t("calls.meeting.time")} />
        <FormSelect
          control={control}
          name="durationMinutes"
          label={t("calls.meeting.duration")}
          options={DURATIONS_MINUTES.map(value => ({
            value,
            label: t("calls.meeting.minutes", { minutes: value })
          }))}
        />
      </Card>
      <Text variant="secondary">
        {t("calls.meeting.hint", {
          minutes: MEETING_REMINDER_MINUTES,
          maxCount: MAX_CALL_PARTICIPANT_COUNT
        })}
      </Text>
    </FormScreen>
  );
}
