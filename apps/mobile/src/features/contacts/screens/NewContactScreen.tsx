import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { ContactForm } from "../components/ContactForm";
import { useAddContact } from "../queries";
import { useCreatableKinds } from "../useContactForm";

export function NewContactScreen({ route }: ScreenProps<"NewContact">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const addContact = useAddContact();
  const kind = useCreatableKinds().find(value => value === route.params?.kind) ?? "customer";
  return (
    <ContactForm
      title={t("contacts.add")}
      initialValues={{ kind }}
      onSubmit={values => addContact.mutateAsync(values).then(goBack)}
    />
  );
}
