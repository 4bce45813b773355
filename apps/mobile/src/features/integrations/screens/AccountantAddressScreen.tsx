import { journalExportInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Card } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useConnectJournalExport, useIntegrations } from "../queries";

export function AccountantAddressScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const connect = useConnectJournalExport();
  const form = useSchemaForm(journalExportInputSchema, {
    email: useIntegrations().data?.journalExport?.email ?? ""
  });
  return (
    <FormScreen
      title={t("integrations.journalExport.title")}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={values => connect.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="email"
          label={t("integrations.journalExport.email")}
          hint={t("integrations.journalExport.emailHint")}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
