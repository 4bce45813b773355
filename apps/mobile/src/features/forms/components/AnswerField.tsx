import type { Answers, FormField } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import {
  FormDateField,
  FormDecimalField,
  FormSelect,
  FormTextField
} from "../../../components/form";
import { Column, Text } from "../../../components/ui";
import { spacing } from "../../../styles/theme";
import { CheckboxRow } from "../../team/components/CheckboxRow";

interface AnswerFieldProps {
  control: Control<Answers>;
  field: FormField;
}

// The decimal keypad has no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";

const TEXT_INPUT_PROPS = {
  shortText: {},
  longText: { multiline: true },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel" }
} as const;

export function createBlankAnswers(fields: FormField[]): Answers {
  return Object.fromEntries(
    fields.map(field => [field.id, field.type in TEXT_INPUT_PROPS ? "" : null])
  );
}

function CheckboxAnswer({
  control,
  field: { id, type, label, options, isRequired }
}: AnswerFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState
  } = useController({ control, name: id });
  const chosenOptions = Array.isArray(value) ? value : [];
  return (
    <Column>
      {type === "multipleChoice" && (
        <Text variant="label">{isRequired ? label : t("forms.optionalLabel", { label })}</Text>
      )}
      <Column style={{ marginHorizontal: -spacing.md }}>
        {type === "checkbox" ? (
          <CheckboxRow title={label} isChecked={value === true} onChange={onChange} />
        ) : (
          options.map(option => (
            <CheckboxRow
              key={option}
              title={option}
              isChecked={chosenOptions.includes(option)}
              onChange={isChecked =>
                onChange(
                  options.filter(other =>
                    other === option ? isChecked : chosenOptions.includes(other)
                  )
                )
              }
            />
          ))
        )}
      </Column>
      {fieldState.error && (
        <Text variant="secondary" color="danger" role="alert">
          {fieldState.error.message}
        </Text>
      )}
    </Column>
  );
}

export function AnswerField({ control, field }: AnswerFieldProps): ReactElement {
  const props = { control, name: field.id, label: field.label, isOptional: !field.isRequired };
  switch (field.type) {
    case "number":
      return (
        <FormDecimalField {...props} inputMode={undefined} keyboardType={SIGNED_NUMBER_KEYBOARD} />
      );
    case "date":
      return <FormDateField {...props} />;
    case "singleChoice":
      return (
        <FormSelect
          {...props}
          options={field.options.map(option => ({ value: option, label: option }))}
        />
      );
    case "multipleChoice":
    case "checkbox":
      return <CheckboxAnswer control={control} field={field} />;
    default:
      return <FormTextField {...props} {...TEXT_INPUT_PROPS[field.type]} />;
  }
}
