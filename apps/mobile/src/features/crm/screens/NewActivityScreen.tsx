import { contactActivityInputSchema, MANUAL_ACTIVITY_KINDS } from "@tradehall/shared";
import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormChips,
  FormDateField,
  FormScreen,
  FormTextField,
  FormTimeField,
  useSchemaForm
} from "../../../components/form";
import { Card, Text } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useAppRuntime, useGeneratedId } from "../../../services/appRuntime";
import { useContactQuery } from "../../contacts/queries";
import { useAddActivity } from "../queries";

const DEFAULT_REMINDER_TIME = "09:00";

const formSchema = contactActivityInputSchema
  .omit({ dueAt: true })
  .extend({ date: z.iso.date(), time: z.iso.time() });

export function NewActivityScreen({ route }: ScreenProps<"NewContactActivity">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const now = useAppRuntime().clock.getNow();
  const { contactId, leadId = null } = route.params;
  const { data: contact } = useContactQuery(contactId);
  const { mutateAsync } = useAddActivity();
  const form = useSchemaForm(formSchema, {
    id: useGeneratedId(),
    contactId,
    leadId,
    // A deep link can name any kind.
    kind: MANUAL_ACTIVITY_KINDS.find(kind => kind === route.params.kind) ?? "note",
    text: "",
    date: format(addDays(now, 1), "yyyy-MM-dd"),
    time: DEFAULT_REMINDER_TIME
  });
  const { control } = form;
  const kind = useWatch({ control, name: "kind" });
  const isFollowUp = kind === "followUp";

  async function saveActivity({
    date,
    time,
    ...values
  }: z.infer<typeof formSchema>): Promise<void> {
    await mutateAsync({
      ...values,
      dueAt: isFollowUp ? parseISO(`${date}T${time}`).toISOString() : null
    });
    goBack();
  }

  return (
    <FormScreen
      title={t(`crm.activity.titles.${kind}`)}
      subtitle={contact?.name}
      form={form}
      submitLabel={t("crm.activity.save")}
      onSubmit={saveActivity}
    >
      <Card>
        <FormChips
          control={control}
          name="kind"
          options={MANUAL_ACTIVITY_KINDS.map(value => ({
            value,
            label: t(`crm.timeline.types.${value}`)
          }))}
        />
        <FormTextField
          control={control}
          name="text"
          label={t(`crm.activity.labels.${kind}`)}
          multiline
        />
        {isFollowUp && (
          <>
            <FormDateField
              control={control}
              name="date"
              label={t("crm.activity.date")}
              minDate={format(now, "yyyy-MM-dd")}
            />
            <FormTimeField control={control} name="time" label={t("crm.activity.time")} />
          </>
        )}
      </Card>
      <Text variant="secondary">
        {t(isFollowUp ? "crm.activity.reminderHint" : "crm.activity.privacyHint")}
      </Text>
    </FormScreen>
  );
}
