import {
  coverCountSchema,
  MAX_COVER_COUNT,
  OPEN_ORDER_KINDS,
  shortNameSchema
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormChips,
  FormTextField,
  useFormSubmission,
  useSchemaForm
} from "../../../components/form";
import { Banner, Button, Gutter, Sheet } from "../../../components/ui";
import { useSaveSeating, type OpenOrder } from "../queries";
import { CountField } from "./CountStepper";

const seatingFormSchema = z.object({
  kind: z.enum(OPEN_ORDER_KINDS),
  name: shortNameSchema,
  coverCount: coverCountSchema
});

/** With an `id`, it is an existing order. */
export type SeatingValues = Pick<OpenOrder, "kind" | "tableId" | "name" | "coverCount"> & {
  id?: string;
};

interface SeatingSheetProps {
  values: SeatingValues;
  onSaved(order: OpenOrder): void;
  onClose(): void;
}

function SeatingForm({ values, onSaved }: SeatingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id, tableId } = values;
  const saveSeating = useSaveSeating(id);
  const form = useSchemaForm(seatingFormSchema, values);
  const [kind, coverCount] = useWatch({ control: form.control, name: ["kind", "coverCount"] });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(
    form,
    ({ kind, name, coverCount }) =>
      saveSeating
        .mutateAsync(
          tableId
            ? { kind: "table", tableId, coverCount }
            : { kind: kind === "takeaway" ? kind : "tab", name, coverCount }
        )
        .then(onSaved)
  );
  return (
    <Gutter>
      {!tableId && (
        <>
          <FormChips
            control={form.control}
            name="kind"
            options={(["tab", "takeaway"] as const).map(value => ({
              value,
              label: t(`openOrders.kinds.${value}`)
            }))}
          />
          <FormTextField
            control={form.control}
            name="name"
            label={t("openOrders.seating.name")}
            onSubmitEditing={submitForm}
          />
        </>
      )}
      {kind !== "takeaway" && (
        <CountField
          label={t("openOrders.seating.covers")}
          value={coverCount}
          max={MAX_COVER_COUNT}
          onChange={count => form.setValue("coverCount", count)}
        />
      )}
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t(id ? "common.save" : "openOrders.seating.start")}
        requiresConnection
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Gutter>
  );
}

export function SeatingSheet(props: SeatingSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={props.values.name || t("openOrders.floor.newTab")} onClose={props.onClose}>
      <SeatingForm {...props} />
    </Sheet>
  );
}
