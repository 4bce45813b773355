import { calculateLineAmount, positiveQuantitySchema } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, useFormSubmission, useSchemaForm } from "../../../components/form";
import { Button, Column, Gutter, IconButton, Row, Sheet } from "../../../components/ui";
import { useCarts } from "../cartStore";
import type { ListingSummary } from "../queries";
import { useTradeFormatters } from "../useTradeFormatters";

interface QuantitySheetProps {
  listing: ListingSummary;
  onClose(): void;
}

function QuantityForm({ listing, onClose }: QuantitySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useTradeFormatters(listing.currency);
  const { lines, saveLine, removeLine } = useCarts();
  const cartLine = lines.find(line => line.listing.id === listing.id);
  const { minQty, unit } = listing;
  const message = t("marketplace.cart.minimumError", { qty: formatQuantity(minQty, unit) });
  const qtySchema = positiveQuantitySchema.refine(qty => !(Number(qty) < Number(minQty)), {
    params: { message }
  });
  const form = useSchemaForm(z.object({ qty: qtySchema }), { qty: cartLine?.qty ?? minQty });
  const validQty = qtySchema.safeParse(useWatch({ control: form.control, name: "qty" })).data;
  const line = validQty && {
    qty: validQty,
    unitPrice: listing.price,
    taxRate: "0",
    discountPct: "0"
  };
  const { submitForm } = useFormSubmission(form, async ({ qty }) => {
    saveLine({ listing, qty });
    onClose();
  });

  function stepQuantity(step: number): void {
    const qty = new Big(validQty ?? 0).plus(step);
    form.setValue("qty", qty.lt(minQty) ? minQty : qty.toFixed(), { shouldValidate: true });
  }

  return (
    <Gutter>
      <Row gap="sm" align="flex-end">
        <Column isFlexible>
          <FormDecimalField
            control={form.control}
            name="qty"
            label={t("documents.line.qty")}
            suffix={t(`products.quantities.${unit}`, { quantity: "" }).trim() || undefined}
          />
        </Column>
        <IconButton
          icon="minus"
          tone="green"
          label={t("marketplace.cart.fewer")}
          onPress={() => stepQuantity(-1)}
        />
        <IconButton
          icon="plus"
          tone="green"
          label={t("marketplace.cart.more")}
          onPress={() => stepQuantity(1)}
        />
      </Row>
      <Button
        label={t(cartLine ? "marketplace.cart.update" : "marketplace.cart.add")}
        trailingLabel={
          line ? formatMoney(calculateLineAmount(line, listing.currency).toFixed()) : undefined
        }
        onPress={submitForm}
      />
      {cartLine && (
        <Button
          label={t("marketplace.cart.remove")}
          variant="danger"
          onPress={() => {
            removeLine(listing.id);
            onClose();
          }}
        />
      )}
    </Gutter>
  );
}

/** Adds a listing to its seller's cart, or changes its quantity there. */
export function QuantitySheet(props: QuantitySheetProps): ReactElement {
  return (
    <Sheet title={props.listing.title} onClose={props.onClose}>
      <QuantityForm {...props} />
    </Sheet>
  );
}
