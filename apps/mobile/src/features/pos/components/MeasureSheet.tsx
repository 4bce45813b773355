import { positiveQuantitySchema, toAmountString } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, useFormSubmission, useSchemaForm } from "../../../components/form";
import { Button, Gutter, Sheet } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { readTypedAmount } from "../amountInput";
import type { RegisterProduct } from "../catalogStore";
import { useAddToCart } from "../useCartActions";

interface MeasureSheetProps {
  product: RegisterProduct;
  onClose(): void;
}

const formSchema = z.object({ qty: positiveQuantitySchema });

function MeasureForm({ product, onClose }: MeasureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney } = useWorkspace();
  const addToCart = useAddToCart();
  const form = useSchemaForm(formSchema, {});
  const typedQty = readTypedAmount(useWatch({ control: form.control, name: "qty" }));
  const { submitForm } = useFormSubmission(form, async ({ qty }) => {
    addToCart(product.id, qty);
    onClose();
  });
  return (
    <Gutter>
      <FormDecimalField
        control={form.control}
        name="qty"
        label={t("pos.cart.quantity")}
        hint={t("pos.cart.pricePerUnit", { price: formatMoney(product.price), unit: product.unit })}
        suffix={product.unit}
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button
        label={t("pos.cart.add")}
        trailingLabel={formatMoney(
          toAmountString(new Big(typedQty).times(product.price), business.currency)
        )}
        onPress={submitForm}
      />
    </Gutter>
  );
}

/** Asks for the weight, volume, length or time of a product that is not sold by the item. */
export function MeasureSheet(props: MeasureSheetProps): ReactElement {
  return (
    <Sheet title={props.product.name} onClose={props.onClose}>
      <MeasureForm {...props} />
    </Sheet>
  );
}
