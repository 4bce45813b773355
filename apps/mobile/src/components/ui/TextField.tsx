import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps, type ViewStyle } from "react-native";
import { maxFontScale, radius, size, spacing, typography } from "../../styles/theme";
import { useTheme } from "../../styles/ThemeProvider";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  children
}: FieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="label" style={styles.caption}>
        {isOptional ? t("common.optional", { label }) : label}
      </Text>
      {children}
      {error ? (
        <Text
          variant="secondary"
          color="danger"
          role="alert"
          aria-live="polite"
          style={styles.caption}
        >
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" style={styles.caption}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function useFieldBoxStyle(hasError: boolean, isFocused = false): ViewStyle[] {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.inputBackground;
  return [
    styles.box,
    {
      backgroundColor: colors.inputBackground,
      borderColor: hasError ? colors.danger : validBorderColor
    }
  ];
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** A unit shown after the text, such as "%". */
  suffix?: string;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  suffix,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle(Boolean(error), isFocused);
  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <Row style={boxStyle}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.textPrimary },
            style
          ]}
          {...inputProps}
        />
        {suffix && (
          <Text color="textSecondary" maxFontSizeMultiplier={maxFontScale.fixed}>
            {suffix}
          </Text>
        )}
      </Row>
    </FieldFrame>
  );
}

interface SearchFieldProps extends Pick<
  TextInputProps,
  "onSubmitEditing" | "autoFocus" | "submitBehavior"
> {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
  /** A button beside the field. */
  accessory?: ReactNode;
}

/** Includes the screen gutter. */
export function SearchField({ accessory, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={styles.searchRow}>
      <Row
        isFlexible
        gap="sm"
        style={[styles.searchBox, { backgroundColor: colors.inputBackground }]}
      >
        <Icon name="magnify" size={22} color="textSecondary" />
        <TextInput
          role="searchbox"
          aria-label={inputProps.placeholder}
          placeholderTextColor={colors.textSecondary}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={120}
          style={[styles.input, { color: colors.textPrimary }]}
          {...inputProps}
        />
        {inputProps.value ? (
          <IconButton
            icon="close"
            label={t("common.clearSearch")}
            onPress={() => inputProps.onChangeText("")}
          />
        ) : null}
      </Row>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { marginHorizontal: spacing.xs },
  box: {
    minHeight: size.button,
    borderRadius: radius.field,
    borderWidth: 2,
    paddingHorizontal: spacing.md,
    gap: spacing.sm,
    flexDirection: "row",
    alignItems: "center"
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    fontSize: typography.rowTitle.fontSize,
    paddingVertical: spacing.sm
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: "top" },
  searchRow: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  searchBox: { minHeight: size.search, borderRadius: radius.field, paddingLeft: spacing.md }
});
