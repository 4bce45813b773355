import {
  MONEY_ACCOUNT_TYPES,
  newAccountInputSchema,
  type NewAccountInput
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormChips, FormScreen, FormTextField, useSchemaForm } from "../../../components/form";
import { Card } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useAddAccount } from "../queries";

export function NewAccountScreen({ navigation }: ScreenProps<"NewAccount">): ReactElement {
  const { t } = useTranslation();
  const addAccount = useAddAccount();
  const form = useSchemaForm(newAccountInputSchema, {
    id: useGeneratedId(),
    name: "",
    type: "bank"
  });

  async function saveAccount(values: NewAccountInput): Promise<void> {
    const { key } = await addAccount.mutateAsync(values);
    navigation.replace("AccountDetail", { accountKey: key });
  }

  return (
    <FormScreen
      title={t("accounts.add")}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={saveAccount}
    >
      <Card>
        <FormChips
          control={form.control}
          name="type"
          options={MONEY_ACCOUNT_TYPES.map(value => ({
            value,
            label: t(`accounts.types.${value}`)
          }))}
        />
        <FormTextField
          control={form.control}
          name="name"
          label={t("accounts.name")}
          placeholder={t("accounts.namePlaceholder")}
        />
      </Card>
    </FormScreen>
  );
}
