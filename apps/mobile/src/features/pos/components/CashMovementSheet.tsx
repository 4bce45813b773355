import {
  CASH_COUNTERPARTS,
  cashMovementFieldsSchema,
  positiveAmountSchema,
  type CashMovementFields
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormChips,
  FormDecimalField,
  FormTextField,
  useFormSubmission,
  useSchemaForm
} from "../../../components/form";
import { Banner, Button, Gutter, Sheet } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { createPayableSchema } from "../amountInput";
import { useRecordCashMovement } from "../shiftQueries";

interface CashMovementSheetProps {
  shiftId: string;
  direction: CashMovementFields["direction"];
  onClose(): void;
}

function CashMovementForm({ shiftId, direction, onClose }: CashMovementSheetProps): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWorkspace().business;
  const recordMovement = useRecordCashMovement(shiftId);
  const form = useSchemaForm(
    cashMovementFieldsSchema.extend({
      amount: createPayableSchema(currency, positiveAmountSchema)
    }),
    { direction, note: "", counterpart: direction === "out" ? "expense" : "owner" }
  );
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, fields =>
    recordMovement.mutateAsync(fields).then(onClose)
  );
  return (
    <Gutter>
      <FormDecimalField
        control={form.control}
        name="amount"
        label={t("pos.shifts.amount")}
        suffix={currency}
        autoFocus
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t("pos.shifts.note")}
        onSubmitEditing={submitForm}
      />
      <FormChips
        control={form.control}
        name="counterpart"
        options={CASH_COUNTERPARTS.map(value => ({
          value,
          label: t(`pos.shifts.counterparts.${direction}.${value}`)
        }))}
      />
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t("common.save")}
        requiresConnection
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Gutter>
  );
}

export function CashMovementSheet(props: CashMovementSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(props.direction === "in" ? "pos.shifts.cashIn" : "pos.shifts.cashOut")}
      onClose={props.onClose}
    >
      <CashMovementForm {...props} />
    </Sheet>
  );
}
