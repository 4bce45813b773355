import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ControlledProps } from "../../../components/form";
import { SelectField } from "../../../components/ui";
import { useLocationOptions } from "../../inventory/useLocationOptions";

/** Renders nothing for a member with one location. */
export function FormLocationField<Values extends FieldValues>(
  props: ControlledProps<Values>
): ReactElement | null {
  const { t } = useTranslation();
  const { field } = useController(props);
  const options = useLocationOptions();
  if (options.length < 2) return null;
  return (
    <SelectField<string>
      label={t("documents.location")}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
