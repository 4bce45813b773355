import { quantitySchema } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, useSchemaForm } from "../../../components/form";
import { Button, Gutter, Sheet } from "../../../components/ui";
import type { RegisterProduct } from "../../pos/catalogStore";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { useCountDraft } from "../countDraft";
import { useCountEntry } from "../useCountEntry";

const formSchema = z.object({ qty: quantitySchema });

interface CountQuantityProps {
  product: RegisterProduct;
  onClose(): void;
}

function CountQuantityForm({ product, onClose }: CountQuantityProps): ReactElement {
  const { t } = useTranslation();
  const { formatUnit } = useQuantityFormatters();
  const { lines, removeLine } = useCountDraft();
  const enterQuantity = useCountEntry();
  const line = lines[product.id];
  const form = useSchemaForm(formSchema, { qty: line?.qty });
  const saveQuantity = form.handleSubmit(({ qty }) => {
    enterQuantity(product, qty);
    onClose();
  });

  function removeProduct(): void {
    removeLine(product.id);
    onClose();
  }

  return (
    <Gutter>
      <FormDecimalField
        control={form.control}
        name="qty"
        label={t("inventory.count.quantity")}
        suffix={formatUnit(product.unit)}
        autoFocus
        onSubmitEditing={() => void saveQuantity()}
      />
      <Button label={t("common.save")} onPress={() => void saveQuantity()} />
      {line && (
        <Button label={t("inventory.count.removeLine")} variant="plain" onPress={removeProduct} />
      )}
    </Gutter>
  );
}

export function CountQuantitySheet(props: CountQuantityProps): ReactElement {
  return (
    <Sheet title={props.product.name} onClose={props.onClose}>
      <CountQuantityForm {...props} />
    </Sheet>
  );
}
