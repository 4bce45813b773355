import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { ControlledProps } from "../../../components/form";
import { IconTile, SelectField, type FieldProps } from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useWorkspace } from "../../business/workspace";
import { ACCOUNT_ICON_STYLES, getAccountName } from "../accountDisplay";
import { useMoneyAccountsQuery } from "../queries";

/** Chooses a cash, bank or card account. The form holds its key. */
export function FormAccountField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: ControlledProps<Values> & FieldProps): ReactElement {
  const { member } = useWorkspace();
  const { field, fieldState } = useController({ control, name });
  const { data: accounts, error } = useMoneyAccountsQuery();
  const options = (accounts ?? []).map(account => ({
    value: account.key,
    label: getAccountName(member, account),
    leading: <IconTile {...ACCOUNT_ICON_STYLES[account.type]} />
  }));
  const loadError = error && !accounts ? describeError(error) : undefined;
  return (
    <SelectField<string>
      {...fieldProps}
      options={options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message ?? loadError}
    />
  );
}
