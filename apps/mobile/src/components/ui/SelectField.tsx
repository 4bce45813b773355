import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";
import { Sheet } from "./Sheet";
import { NoResultsState } from "./States";
import { Text } from "./Text";
import { FieldFrame, SearchField, useFieldBoxStyle, type FieldProps } from "./TextField";
import { Touchable } from "./Touchable";

const MIN_SEARCHABLE_OPTION_COUNT = 13;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export function OptionRow({
  isSelected,
  ...props
}: ListRowProps & { isSelected: boolean }): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="check" color="primary" /> : null}
      {...props}
    />
  );
}

interface OptionListProps<Value> {
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const searchText = search.trim().toLowerCase();
  const matches = options.filter(option =>
    `${option.label} ${option.description ?? ""}`.toLowerCase().includes(searchText)
  );
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField placeholder={t("common.search")} value={search} onChangeText={setSearch} />
      )}
      {matches.map(option => (
        <OptionRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.description}
          leading={option.leading}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {matches.length === 0 && <NoResultsState search={search} onClear={() => setSearch("")} />}
    </>
  );
}

/** A single choice in a sheet, which is searchable when it is long. */
export function SelectSheet<Value>({
  title,
  onChange,
  onClose,
  ...listProps
}: OptionListProps<Value> & { title: string; onClose(): void }): ReactElement {
  function selectValue(value: Value): void {
    onClose();
    onChange(value);
  }
  return (
    <Sheet
      title={title}
      isTall={listProps.options.length >= MIN_SEARCHABLE_OPTION_COUNT}
      onClose={onClose}
    >
      <OptionList {...listProps} onChange={selectValue} />
    </Sheet>
  );
}

interface PickerFieldProps extends FieldProps {
  valueLabel?: string;
  leading?: ReactNode;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  valueLabel,
  leading,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle(Boolean(fieldProps.error));
  const text = valueLabel ?? t("common.choose");
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        style={boxStyle}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        {leading}
        <Text
          variant="rowTitle"
          color={valueLabel ? "textPrimary" : "textSecondary"}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

export type SelectFieldProps<Value> = FieldProps & OptionListProps<Value>;

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueLabel={selectedOption?.label}
        leading={selectedOption?.leading}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, fontWeight: "400" } });
