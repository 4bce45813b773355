import type { DocumentSide } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ControlledProps } from "../../../components/form";
import { Avatar, PickerField } from "../../../components/ui";
import { ContactPickerSheet } from "../../contacts/components/ContactPickerSheet";
import type { Contact } from "../../contacts/queries";
import { CONTACT_KIND_BY_SIDE } from "../documentDisplay";

interface FormContactFieldProps<Values extends FieldValues> extends ControlledProps<Values> {
  side: DocumentSide;
  contactName: string | undefined;
  onSelect(contact: Contact): void;
}

/** Chooses the customer or supplier. The form holds their id. */
export function FormContactField<Values extends FieldValues>({
  control,
  name,
  side,
  contactName,
  onSelect
}: FormContactFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const kind = CONTACT_KIND_BY_SIDE[side];
  const label = t(`contacts.kinds.${kind}`);

  function selectContact(contact: Contact): void {
    field.onChange(contact.id);
    onSelect(contact);
  }

  return (
    <>
      <PickerField
        label={label}
        valueLabel={contactName}
        leading={contactName && <Avatar name={contactName} size={32} />}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContactPickerSheet
          kind={kind}
          title={label}
          onSelect={selectContact}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
