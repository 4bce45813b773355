import { MAX_TRANSFER_LINE_COUNT, type StockTransferInput } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useFieldArray, useFormState, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDecimalField } from "../../../components/form";
import { Banner, Button, Section } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { useCatalogQuery } from "../../pos/catalogStore";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { ProductLineCard } from "./ProductLineCard";
import { ProductPickerSheet } from "./ProductPickerSheet";

export function TransferLines({ control }: { control: Control<StockTransferInput> }): ReactElement {
  const { t } = useTranslation();
  const { formatUnit } = useQuantityFormatters();
  const locationId = useWatch({ control, name: "fromLocationId" });
  const productsById = useCatalogQuery(useWorkspace().businessId, locationId).data;
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const { errors } = useFormState({ control, name: "lines" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addProduct(productId: string): void {
    if (!fields.some(line => line.productId === productId)) append({ productId, qty: "1" });
  }

  return (
    <Section title={t("products.title")}>
      {fields.map((line, index) => {
        const product = productsById?.get(line.productId);
        const name = product?.name ?? t("common.loading");
        return (
          <ProductLineCard key={line.id} product={product} onRemove={() => remove(index)}>
            <FormDecimalField
              control={control}
              name={`lines.${index}.qty`}
              label={t("inventory.quantity")}
              aria-label={t("inventory.transfer.quantityOf", { name })}
              suffix={product && formatUnit(product.unit)}
            />
          </ProductLineCard>
        );
      })}
      {fields.length === 0 && errors.lines && <Banner message={t("inventory.transfer.noLines")} />}
      <Button
        label={t("inventory.transfer.addLine")}
        icon="plus"
        variant="tonal"
        isDisabled={fields.length >= MAX_TRANSFER_LINE_COUNT}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ProductPickerSheet
          locationId={locationId}
          onSelect={product => addProduct(product.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
