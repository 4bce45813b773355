import { accountNameInputSchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField, useFormSubmission, useSchemaForm } from "../../../components/form";
import { Banner, Button, Gutter, Sheet } from "../../../components/ui";
import { useRenameAccount } from "../queries";

interface RenameAccountProps {
  accountKey: string;
  name: string;
  onClose(): void;
}

function RenameAccountForm({ accountKey, name, onClose }: RenameAccountProps): ReactElement {
  const { t } = useTranslation();
  const renameAccount = useRenameAccount(accountKey);
  const form = useSchemaForm(accountNameInputSchema, { name });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, values =>
    renameAccount.mutateAsync(values).then(onClose)
  );
  return (
    <Gutter>
      <FormTextField
        control={form.control}
        name="name"
        label={t("accounts.name")}
        autoFocus
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t("common.save")}
        isLoading={isSubmitting}
        requiresConnection
        onPress={submitForm}
      />
    </Gutter>
  );
}

export function RenameAccountSheet(props: RenameAccountProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("accounts.rename")} onClose={props.onClose}>
      <RenameAccountForm {...props} />
    </Sheet>
  );
}
