import { getUnpaidQty, itemNoteSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormTextField, useFormSubmission, useSchemaForm } from "../../../components/form";
import { Banner, Button, Gutter, Sheet } from "../../../components/ui";
import { useVoidItem, type OrderItem } from "../queries";
import { CountField } from "./CountStepper";

const voidFormSchema = z.object({ reason: itemNoteSchema.min(1) });

interface VoidSheetProps {
  orderId: string;
  item: OrderItem;
  onClose(): void;
}

function VoidForm({ orderId, item, onClose }: VoidSheetProps): ReactElement {
  const { t } = useTranslation();
  const voidItem = useVoidItem(orderId, item.id);
  const [qty, setQty] = useState(1);
  const form = useSchemaForm(voidFormSchema, { reason: "" });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, ({ reason }) =>
    voidItem.mutateAsync({ voidedQty: item.voidedQty + qty, reason }).then(onClose)
  );
  return (
    <Gutter>
      {getUnpaidQty(item) > 1 && (
        <CountField
          label={t("openOrders.quantity")}
          value={qty}
          max={getUnpaidQty(item)}
          onChange={setQty}
        />
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={t("openOrders.void.reason")}
        autoFocus
      />
      {errorMessage && <Banner message={errorMessage} />}
      <Button
        label={t("openOrders.void.confirm", { count: qty })}
        variant="danger"
        requiresConnection
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </Gutter>
  );
}

export function VoidSheet(props: VoidSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("openOrders.void.title", { name: props.item.name })} onClose={props.onClose}>
      <VoidForm {...props} />
    </Sheet>
  );
}
