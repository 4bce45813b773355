import { API_KEY_PERMISSIONS, apiKeyInputSchema, togglePermission } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import {
  Banner,
  Button,
  Card,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { describePermission } from "../../team/accessLabels";
import { CheckboxRow } from "../../team/components/CheckboxRow";
import { SecretRow } from "../components/SecretRow";
import { useCreateApiKey } from "../queries";

function CreatedKey({ apiKey }: { apiKey: string }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { apiUrl } = useServices();
  const { businessId } = useWorkspace();
  return (
    <Screen title={t("integrations.apiKeys.createdTitle")} isGrouped>
      <ScrollContent>
        <Banner tone="amber" icon="eye-off-outline" message={t("integrations.apiKeys.shownOnce")} />
        <Card>
          <SecretRow label={t("integrations.apiKeys.key")} value={apiKey} />
          <SecretRow
            label={t("integrations.apiKeys.address")}
            value={`${apiUrl}/businesses/${businessId}`}
          />
        </Card>
      </ScrollContent>
      <ScreenFooter>
        <Button label={t("integrations.done")} onPress={goBack} />
      </ScreenFooter>
    </Screen>
  );
}

export function NewApiKeyScreen(): ReactElement {
  const { t } = useTranslation();
  const { hasPermission } = useWorkspace();
  const createApiKey = useCreateApiKey();
  const form = useSchemaForm(apiKeyInputSchema, { name: "", permissions: [] });
  const { field, fieldState } = useController({ control: form.control, name: "permissions" });
  if (createApiKey.data) return <CreatedKey apiKey={createApiKey.data.key} />;

  return (
    <FormScreen
      title={t("integrations.apiKeys.add")}
      form={form}
      submitLabel={t("integrations.apiKeys.create")}
      onSubmit={values => createApiKey.mutateAsync(values)}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          label={t("integrations.apiKeys.name")}
          placeholder={t("integrations.apiKeys.namePlaceholder")}
        />
      </Card>
      {fieldState.error && <Banner message={t("integrations.chooseOne")} />}
      <Section title={t("integrations.apiKeys.permissionsSection")}>
        <RowGroup>
          {API_KEY_PERMISSIONS.filter(hasPermission).map(permission => (
            <CheckboxRow
              key={permission}
              title={describePermission(permission)}
              isChecked={field.value.includes(permission)}
              onChange={isChecked =>
                field.onChange(togglePermission(field.value, permission, isChecked))
              }
            />
          ))}
        </RowGroup>
      </Section>
    </FormScreen>
  );
}
