import { PERMISSION_BY_WEBHOOK_TOPIC, WEBHOOK_TOPICS, webhookInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Banner, Card, RowGroup, Section } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { CheckboxRow } from "../../team/components/CheckboxRow";
import { useCreateWebhook } from "../queries";

export function NewWebhookScreen({ navigation }: ScreenProps<"NewWebhook">): ReactElement {
  const { t } = useTranslation();
  const { hasPermission } = useWorkspace();
  const createWebhook = useCreateWebhook();
  const topics = WEBHOOK_TOPICS.filter(topic => hasPermission(PERMISSION_BY_WEBHOOK_TOPIC[topic]));
  const form = useSchemaForm(webhookInputSchema, { id: useGeneratedId(), url: "", topics });
  const { field, fieldState } = useController({ control: form.control, name: "topics" });

  return (
    <FormScreen
      title={t("integrations.webhooks.add")}
      form={form}
      submitLabel={t("integrations.connect")}
      onSubmit={values =>
        createWebhook
          .mutateAsync(values)
          .then(({ id }) => navigation.replace("Webhook", { webhookId: id }))
      }
    >
      <Card>
        <FormTextField
          control={form.control}
          name="url"
          label={t("integrations.webhooks.address")}
          hint={t("integrations.webhooks.addressHint")}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
      {fieldState.error && <Banner message={t("integrations.chooseOne")} />}
      <Section title={t("integrations.webhooks.topicsSection")}>
        <RowGroup>
          {topics.map(topic => (
            <CheckboxRow
              key={topic}
              title={t(`integrations.webhooks.topics.${topic}`)}
              subtitle={t(`integrations.webhooks.topicHints.${topic}`)}
              isChecked={field.value.includes(topic)}
              onChange={isChecked =>
                field.onChange(
                  isChecked ? [...field.value, topic] : field.value.filter(other => other !== topic)
                )
              }
            />
          ))}
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
