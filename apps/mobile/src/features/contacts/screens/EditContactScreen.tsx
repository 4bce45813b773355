import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryContent, Screen } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { ContactForm } from "../components/ContactForm";
import { useContactQuery, useEditContact } from "../queries";

export function EditContactScreen({ route }: ScreenProps<"EditContact">): ReactElement {
  const { contactId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const editContact = useEditContact(contactId);
  const title = t("contacts.editTitle");
  return (
    <QueryContent
      query={useContactQuery(contactId)}
      renderFrame={state => (
        <Screen title={title} isGrouped>
          {state}
        </Screen>
      )}
    >
      {contact => (
        <ContactForm
          title={title}
          initialValues={contact}
          onSubmit={values => editContact.mutateAsync(values).then(goBack)}
        />
      )}
    </QueryContent>
  );
}
