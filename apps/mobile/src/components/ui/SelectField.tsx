import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { spacing } from "../../styles/theme";
import { Icon, type IconName } from "./Icon";
import { Gutter } from "./Layout";
import { ListRow, type ListRowProps } from "./ListRow";
import { ListSheet, Sheet, SheetList } from "./Sheet";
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

function renderOption<Value>(
  option: SelectOption<Value>,
  { value, onChange }: OptionListProps<Value>
): ReactElement {
  return (
    <OptionRow
      key={String(option.value)}
      title={option.label}
      subtitle={option.description}
      leading={option.leading}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  );
}

function SearchableOptionList<Value>(props: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const searchText = search.trim().toLowerCase();
  const matches = props.options.filter(option =>
    `${option.label} ${option.description ?? ""}`.toLowerCase().includes(searchText)
  );
  return (
    <>
      <SearchField placeholder={t("common.search")} value={search} onChangeText={setSearch} />
      <SheetList
        items={matches}
        getKey={option => String(option.value)}
        renderItem={option => renderOption(option, props)}
        emptyState={<NoResultsState search={search} onClear={() => setSearch("")} />}
      />
    </>
  );
}

/** A single choice in a sheet, which is searchable and virtualised when it is long. */
export function SelectSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose
}: OptionListProps<Value> & { title: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }
  const listProps = { options, value, onChange: selectValue };
  if (options.length >= MIN_SEARCHABLE_OPTION_COUNT)
    return (
      <ListSheet title={title} onClose={onClose}>
        <SearchableOptionList {...listProps} />
      </ListSheet>
    );
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(option => renderOption(option, listProps))}
      {options.length === 0 && (
        <Gutter>
          <Text color="textSecondary">{t("common.states.noOptions")}</Text>
        </Gutter>
      )}
    </Sheet>
  );
}

interface PickerFieldProps extends FieldProps {
  valueLabel?: string;
  leading?: ReactNode;
  /** Replaces the chevron at the end, or removes it if null. */
  icon?: IconName | null;
  onPress(): void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  valueLabel,
  leading,
  icon = "chevron-down",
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
          numberOfLines={2}
          style={styles.value}
        >
          {text}
        </Text>
        {icon && <Icon name={icon} size={22} color="textSecondary" />}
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

const styles = StyleSheet.create({
  value: { flex: 1, fontWeight: "400", marginVertical: spacing.xs }
});
