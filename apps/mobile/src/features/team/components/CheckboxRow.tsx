import type { ReactElement } from "react";
import { Icon, ListRow } from "../../../components/ui";

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckboxRow({
  isChecked,
  isDisabled,
  onChange,
  ...props
}: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      trailing={
        <Icon
          name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
          color={isChecked ? "primary" : "textSecondary"}
        />
      }
    />
  );
}
