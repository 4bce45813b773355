import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { ControlledProps } from "../../../components/form";
import { Avatar, PickerField, type FieldProps } from "../../../components/ui";
import { ContactPickerSheet } from "../../contacts/components/ContactPickerSheet";
import type { Contact } from "../../contacts/queries";

interface FormPersonFieldProps<Values extends FieldValues>
  extends ControlledProps<Values>, FieldProps {
  /** The name of the contact that the form starts with. */
  initialName?: string;
}

/** Chooses a customer under a trade's own term, such as guest or payer. The form holds their id. */
export function FormPersonField<Values extends FieldValues>({
  control,
  name,
  initialName,
  ...fieldProps
}: FormPersonFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [contactName, setContactName] = useState(initialName);
  const [isOpen, setIsOpen] = useState(false);

  function selectContact(contact: Contact): void {
    field.onChange(contact.id);
    setContactName(contact.name);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={contactName}
        leading={contactName && <Avatar name={contactName} size={32} />}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ContactPickerSheet
          kind="customer"
          title={fieldProps.label}
          onSelect={selectContact}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
