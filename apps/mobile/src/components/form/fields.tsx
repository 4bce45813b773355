import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
  type PathValue
} from "react-hook-form";
import {
  Chips,
  DateField,
  type DateFieldProps,
  SelectField,
  SwitchRow,
  TextField,
  TimeField,
  type ChipsProps,
  type SelectFieldProps,
  type SwitchRowProps,
  type TextFieldProps
} from "../ui";

export interface ControlledProps<Values extends FieldValues, Name = FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
}

type Uncontrolled<Props> = Omit<Props, "value" | "onChange">;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: ControlledProps<Values> & TextFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...props
}: ControlledProps<Values> & Uncontrolled<SwitchRowProps>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...props} />;
}

export function FormSelect<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  ...props
}: ControlledProps<Values, Name> &
  Uncontrolled<SelectFieldProps<PathValue<Values, Name>>>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChips<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  ...props
}: ControlledProps<Values, Name> &
  Uncontrolled<ChipsProps<PathValue<Values, Name>>>): ReactElement {
  const { field } = useController({ control, name });
  return <Chips layout="inline" value={field.value} onChange={field.onChange} {...props} />;
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...props
}: ControlledProps<Values> & Uncontrolled<DateFieldProps>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormTimeField<Values extends FieldValues>({
  control,
  name,
  label
}: ControlledProps<Values> & { label: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeField
      label={label}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
