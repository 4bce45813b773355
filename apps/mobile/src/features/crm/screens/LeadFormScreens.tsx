import { newLeadInputSchema, type NewLeadInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, ValueRow } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useContactQuery } from "../../contacts/queries";
import { FormContactField } from "../../documents/components/FormContactField";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useAddLead, useEditLead, useLeadQuery, type Lead } from "../queries";

interface LeadFormProps {
  title: string;
  /** With a `contactName`, the contact is fixed. */
  initialValues?: Partial<Lead>;
  onSubmit(values: NewLeadInput): Promise<unknown>;
}

function LeadForm({ initialValues = {}, ...screenProps }: LeadFormProps): ReactElement {
  const { t } = useTranslation();
  const { business } = useWorkspace();
  const [chosenName, setChosenName] = useState<string>();
  const { contactId, contactName, title = "", value = null } = initialValues;
  const form = useSchemaForm(newLeadInputSchema, { id: useGeneratedId(), contactId, title, value });
  const { control } = form;
  return (
    <FormScreen {...screenProps} form={form} submitLabel={t("crm.save")}>
      <Card>
        {contactName ? (
          <ValueRow label={t("contacts.detailTitle")} value={contactName} />
        ) : (
          <FormContactField
            control={control}
            name="contactId"
            side="sales"
            contactName={chosenName}
            onSelect={contact => setChosenName(contact.name)}
          />
        )}
        <FormTextField
          control={control}
          name="title"
          label={t("crm.leadTitle")}
          placeholder={t("crm.leadTitlePlaceholder")}
        />
        <FormDecimalField
          control={control}
          name="value"
          label={t("crm.value")}
          hint={t("crm.valueHint")}
          suffix={business.currency}
          isOptional
        />
      </Card>
    </FormScreen>
  );
}

function ContactLeadForm({
  contactId,
  ...props
}: LeadFormProps & { contactId: string }): ReactElement {
  return (
    <QueryScreen title={props.title} query={useContactQuery(contactId)}>
      {contact => <LeadForm {...props} initialValues={{ contactId, contactName: contact.name }} />}
    </QueryScreen>
  );
}

export function NewLeadScreen({ route }: ScreenProps<"NewLead">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { mutateAsync } = useAddLead();
  const contactId = route.params?.contactId;
  const props = {
    title: t("crm.new"),
    onSubmit: (values: NewLeadInput) => mutateAsync(values).then(goBack)
  };
  return contactId ? <ContactLeadForm {...props} contactId={contactId} /> : <LeadForm {...props} />;
}

export function EditLeadScreen({ route }: ScreenProps<"EditLead">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { mutateAsync } = useEditLead(route.params.leadId);
  return (
    <QueryScreen title={t("crm.edit")} query={useLeadQuery(route.params.leadId)}>
      {lead => (
        <LeadForm
          title={t("crm.edit")}
          initialValues={lead}
          onSubmit={values => mutateAsync(values).then(goBack)}
        />
      )}
    </QueryScreen>
  );
}
