import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ContactPickerSheet } from "../../contacts/components/ContactPickerSheet";
import { useRegisterStore } from "../registerStore";

export function CustomerPicker({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const register = useRegisterStore();
  return (
    <ContactPickerSheet
      kind="customer"
      title={t("pos.payment.chooseCustomer")}
      onSelect={({ id, name }) => register.setState({ customer: { id, name } })}
      onClose={onClose}
    />
  );
}
