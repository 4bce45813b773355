import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContactPickerSheet } from "../../contacts/components/ContactPickerSheet";
import type { Cart } from "../cart";

interface CustomerPickerProps {
  onSelect(customer: Cart["customer"]): void;
  onClose(): void;
}

export function CustomerPicker({ onSelect, onClose }: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ContactPickerSheet
      kind="customer"
      title={t("pos.payment.chooseCustomer")}
      onSelect={({ id, name }) => onSelect({ id, name })}
      onClose={onClose}
    />
  );
}
