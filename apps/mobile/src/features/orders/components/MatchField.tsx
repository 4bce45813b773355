import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PickerField } from "../../../components/ui";
import { ProductPickerSheet } from "../../marketplace/components/ProductPickerSheet";
import { SettingsRow } from "../../settings/components/SettingsRow";

/** One's own product for the other party's line: an existing one, a new one, or none. */
export type ProductChoice = { id: string; name: string } | "new" | null;

interface MatchFieldProps {
  businessId: string;
  label: string;
  canCreate?: boolean;
  value: ProductChoice;
  onChange(choice: ProductChoice): void;
}

export function MatchField({
  businessId,
  label,
  canCreate,
  value,
  onChange
}: MatchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectChoice(choice: ProductChoice): void {
    setIsOpen(false);
    onChange(choice);
  }

  return (
    <>
      <PickerField
        label={label}
        valueLabel={
          value === "new" ? t("orders.match.new") : (value?.name ?? t("orders.match.none"))
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ProductPickerSheet
          title={label}
          businessId={businessId}
          onSelect={({ id, name }) => selectChoice({ id, name })}
          onClose={() => setIsOpen(false)}
        >
          {canCreate && (
            <SettingsRow
              icon="plus"
              tone="green"
              title={t("orders.match.new")}
              subtitle={t("orders.match.newHint")}
              onPress={() => selectChoice("new")}
            />
          )}
          <SettingsRow
            icon="package-variant-closed-remove"
            tone="blue"
            title={t("orders.match.none")}
            subtitle={t("orders.match.noneHint")}
            onPress={() => selectChoice(null)}
          />
        </ProductPickerSheet>
      )}
    </>
  );
}
