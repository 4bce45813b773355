import { percentageSchema, positiveQuantitySchema } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormChips,
  FormDecimalField,
  useFormSubmission,
  useSchemaForm
} from "../../../components/form";
import { Button, Gutter } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { createPayableSchema } from "../amountInput";
import { priceCart, replaceCartLine, type Discount, type CartLine } from "../cart";
import type { ProductsById } from "../productIndex";
import { useRegisterStore, useCart, removeCartLine } from "../registerStore";
import { useDiscountCheck } from "../useCartActions";

interface CartEditFormProps {
  productsById: ProductsById;
  /** The line to edit. Without one, the form edits the discount on the whole cart. */
  line?: CartLine;
  onDone(): void;
}

interface FormValues {
  qty: string;
  kind: Discount["kind"];
  value: string | null;
}

export function CartEditForm({ productsById, line, onDone }: CartEditFormProps): ReactElement {
  const { t } = useTranslation();
  const { business, hasPermission } = useWorkspace();
  const register = useRegisterStore();
  const cart = useCart();
  const isDiscountPermitted = useDiscountCheck();
  const discount = line ? line.discount : cart.cartDiscount;
  const unit = line && productsById.get(line.productId)?.unit;

  const schema = z.discriminatedUnion("kind", [
    z.object({
      qty: positiveQuantitySchema,
      kind: z.literal("percent"),
      value: percentageSchema.nullable()
    }),
    z.object({
      qty: positiveQuantitySchema,
      kind: z.literal("amount"),
      value: createPayableSchema(business.currency).nullable()
    })
  ]);
  const form = useSchemaForm<FormValues>(schema, {
    qty: line?.qty ?? "1",
    kind: discount?.kind ?? "percent",
    value: discount?.value ?? null
  });
  const selectedKind = useWatch({ control: form.control, name: "kind" });

  const { submitForm } = useFormSubmission(form, async ({ qty, kind, value }) => {
    const newDiscount = value && new Big(value).gt(0) ? { kind, value } : null;
    const newCart = line
      ? {
          ...cart,
          cartLines: replaceCartLine(cart.cartLines, { ...line, qty, discount: newDiscount })
        }
      : { ...cart, cartDiscount: newDiscount };
    if (newDiscount && !isDiscountPermitted(priceCart(newCart, productsById, business)))
      return form.setError("value", { message: t("errors.DISCOUNT_DENIED") });
    register.setState(newCart);
    onDone();
  });

  function removeLine(productId: string): void {
    removeCartLine(register, productId);
    onDone();
  }

  return (
    <Gutter>
      {line && (
        <FormDecimalField
          control={form.control}
          name="qty"
          label={t("pos.cart.quantity")}
          suffix={unit === "each" ? undefined : unit}
        />
      )}
      <FormDecimalField
        control={form.control}
        name="value"
        label={t("pos.discount.title")}
        hint={t(hasPermission("pos.discount") ? "pos.discount.hint" : "pos.discount.limitHint")}
        suffix={selectedKind === "percent" ? "%" : business.currency}
        onSubmitEditing={submitForm}
      />
      <FormChips
        control={form.control}
        name="kind"
        options={[
          { value: "percent", label: t("pos.discount.percent") },
          { value: "amount", label: t("pos.discount.amount") }
        ]}
      />
      <Button label={t("pos.discount.apply")} onPress={submitForm} />
      {line && (
        <Button
          label={t("pos.cart.remove")}
          variant="danger"
          onPress={() => removeLine(line.productId)}
        />
      )}
    </Gutter>
  );
}
