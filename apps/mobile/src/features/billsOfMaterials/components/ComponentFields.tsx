import {
  getStockStatus,
  listConvertibleUnits,
  MAX_BILL_COMPONENT_COUNT,
  type BillOfMaterialsInput,
  type ProductUnit
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useFieldArray, useFormState, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormChips, FormDecimalField } from "../../../components/form";
import { Banner, Button, Section } from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { ProductLineCard } from "../../inventory/components/ProductLineCard";
import { ProductPickerSheet } from "../../inventory/components/ProductPickerSheet";
import { useCatalogQuery, type RegisterProduct } from "../../pos/catalogStore";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { useBillWording } from "../billDisplay";

interface FieldsProps {
  control: Control<BillOfMaterialsInput>;
}

function QuantityFields({
  control,
  index,
  name
}: FieldsProps & { index: number; name: string }): ReactElement {
  const { t } = useTranslation();
  const { formatUnit } = useQuantityFormatters();
  const unit: ProductUnit = useWatch({ control, name: `components.${index}.unit` }) ?? "each";
  const units = listConvertibleUnits(unit);
  return (
    <>
      <FormDecimalField
        control={control}
        name={`components.${index}.qty`}
        label={t("inventory.quantity")}
        aria-label={t("inventory.transfer.quantityOf", { name })}
        suffix={formatUnit(unit)}
      />
      {units.length > 1 && (
        <FormChips
          control={control}
          name={`components.${index}.unit`}
          options={units.map(value => ({ value, label: t(`products.units.${value}`) }))}
        />
      )}
    </>
  );
}

export function ComponentFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation();
  const wording = useBillWording();
  const { business, businessId, location } = useWorkspace();
  const { formatQuantity } = useQuantityFormatters();
  const productsById = useCatalogQuery(businessId, location.id).data;
  const { fields, append, remove } = useFieldArray({ control, name: "components" });
  const { errors } = useFormState({ control, name: "components" });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function describeStock({
    tracksInventory,
    stockLevel,
    unit
  }: RegisterProduct): string | undefined {
    if (!tracksInventory) return undefined;
    const { quantity } = getStockStatus(stockLevel, business.allowsNegativeStock);
    return t("billsOfMaterials.workOrders.inStock", { quantity: formatQuantity(quantity, unit) });
  }

  function addComponent({ id: productId, unit }: RegisterProduct): void {
    if (!fields.some(field => field.productId === productId)) append({ productId, qty: "1", unit });
  }

  return (
    <Section title={t(`${wording}.components`)}>
      {fields.map((field, index) => {
        const product = productsById?.get(field.productId);
        return (
          <ProductLineCard
            key={field.id}
            product={product}
            subtitle={product && describeStock(product)}
            onRemove={() => remove(index)}
          >
            <QuantityFields control={control} index={index} name={product?.name ?? ""} />
          </ProductLineCard>
        );
      })}
      {fields.length === 0 && errors.components && (
        <Banner message={t(`${wording}.noComponents`)} />
      )}
      <Button
        label={t(`${wording}.addComponent`)}
        icon="plus"
        variant="tonal"
        isDisabled={fields.length >= MAX_BILL_COMPONENT_COUNT}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ProductPickerSheet
          locationId={location.id}
          includesUntracked
          onSelect={addComponent}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
