import { parseDecimalInput } from "@tradehall/shared";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormatters } from "../../i18n/formatters";
import { TextField, type TextFieldProps } from "../ui";
import type { ControlledProps } from "./fields";

interface FormDecimalFieldProps<Values extends FieldValues>
  extends ControlledProps<Values>, TextFieldProps {
  /** The form holds a fraction, and the user types a percentage. */
  isPercentage?: boolean;
}

/**
 * Reads typed numbers by the device's locale. The form holds a decimal string, null while the
 * field is empty, or the parser's reason for refusing the text, which fails any decimal schema.
 */
export function FormDecimalField<Values extends FieldValues>({
  control,
  name,
  isPercentage,
  ...props
}: FormDecimalFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState
  } = useController({ control, name });
  const [typed, setTyped] = useState<{ text: string; value: string | null } | null>(null);

  function formatValue(): string {
    if (!/^-?\d/.test(value ?? "")) return "";
    return (isPercentage ? new Big(value).times(100).toFixed() : value).replace(
      ".",
      decimalSeparator
    );
  }

  function parseText(text: string): string | null {
    if (text.trim() === "") return null;
    const result = parseDecimalInput(text, decimalSeparator);
    if (!result.isValid) return result.reason;
    return isPercentage ? new Big(result.value).div(100).toFixed() : result.value;
  }

  function changeText(text: string): void {
    const parsedValue = parseText(text);
    setTyped({ text, value: parsedValue });
    onChange(parsedValue);
  }

  // The typed text stays as it is until something else sets the form's value.
  const text = typed && typed.value === value ? typed.text : formatValue();
  const ambiguityError = t("common.validation.ambiguous", {
    thousands: text.replace(/[.,]/, ""),
    decimals: text.replace(/[.,]/, decimalSeparator)
  });
  const error =
    fieldState.error && (value === "ambiguous" ? ambiguityError : fieldState.error.message);

  return (
    <TextField
      ref={ref}
      inputMode="decimal"
      selectTextOnFocus
      maxLength={24}
      suffix={isPercentage ? "%" : undefined}
      value={text}
      onChangeText={changeText}
      onBlur={onBlur}
      error={error}
      {...props}
    />
  );
}
