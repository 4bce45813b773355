import { openingBalanceInputSchema, type OpeningBalanceInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Banner, Card } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { FormContactField } from "../components/FormContactField";
import { FormLocationField } from "../components/FormLocationField";
import { useDocumentMutation } from "../queries";
import { useToday } from "../../business/useToday";

export function OpeningBalanceScreen({
  navigation,
  route
}: ScreenProps<"OpeningBalance">): ReactElement {
  const { side } = route.params;
  const { t } = useTranslation();
  const { business, location } = useWorkspace();
  const today = useToday();
  const { mutateAsync } = useDocumentMutation();
  const [contactName, setContactName] = useState<string>();
  const form = useSchemaForm(openingBalanceInputSchema, {
    id: useGeneratedId(),
    locationId: location.id,
    number: "",
    description: t("documents.opening.description"),
    issueDate: today,
    dueDate: today
  });
  const { control } = form;

  async function saveBalance(body: OpeningBalanceInput): Promise<void> {
    const { id } = await mutateAsync((api, businessId) =>
      api.post(`/businesses/{businessId}/opening-balances/${side}`, { path: { businessId }, body })
    );
    navigation.replace("Document", { side, documentId: id });
  }

  return (
    <FormScreen
      title={t(`documents.${side}.openingBalance`)}
      form={form}
      submitLabel={t("common.save")}
      onSubmit={saveBalance}
    >
      <Banner
        tone="blue"
        icon="information-outline"
        message={t(`documents.${side}.openingNotice`)}
      />
      <Card>
        <FormContactField
          control={control}
          name="contactId"
          side={side}
          contactName={contactName}
          onSelect={contact => setContactName(contact.name)}
        />
        <FormTextField
          control={control}
          name="number"
          label={t("documents.opening.number")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormDecimalField
          control={control}
          name="amount"
          label={t("documents.leftToPay")}
          hint={t("documents.opening.amountHint")}
          suffix={business.currency}
        />
        <FormDateField
          control={control}
          name="issueDate"
          label={t("documents.issueDate")}
          maxDate={today}
        />
        <FormDateField control={control} name="dueDate" label={t("documents.dueDateLabels.due")} />
        <FormLocationField control={control} name="locationId" />
      </Card>
    </FormScreen>
  );
}
