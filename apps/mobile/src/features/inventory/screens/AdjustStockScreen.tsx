import {
  ADJUSTMENT_DIRECTIONS,
  ADJUSTMENT_REASONS_BY_DIRECTION,
  stockAdjustmentInputSchema,
  type AdjustmentDirection,
  type StockAdjustmentInput
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDecimalField,
  FormScreen,
  FormSelect,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, Chips, PickerField, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useCatalogQuery } from "../../pos/catalogStore";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { ProductPickerSheet } from "../components/ProductPickerSheet";
import { useAdjustStock } from "../queries";
import { useLocationOptions } from "../useLocationOptions";

export function AdjustStockScreen({ route }: ScreenProps<"AdjustStock">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { businessId, location } = useWorkspace();
  const { formatQuantity, formatUnit } = useQuantityFormatters();
  const locationOptions = useLocationOptions();
  const adjustStock = useAdjustStock();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useSchemaForm(stockAdjustmentInputSchema, {
    id: useGeneratedId(),
    locationId: location.id,
    productId: route.params?.productId ?? "",
    direction: "remove",
    qty: "",
    reason: undefined,
    note: ""
  });
  const { control } = form;
  const [locationId, direction] = useWatch({ control, name: ["locationId", "direction"] });
  const { field: productField, fieldState } = useController({ control, name: "productId" });
  const product = useCatalogQuery(businessId, locationId).data?.get(productField.value);

  function changeDirection(value: AdjustmentDirection): void {
    form.setValue("direction", value);
    form.resetField("reason");
  }

  async function saveAdjustment(values: StockAdjustmentInput): Promise<void> {
    await adjustStock.mutateAsync(values);
    showToast(t("inventory.adjust.done"));
    goBack();
  }

  return (
    <FormScreen
      title={t("inventory.adjust.title")}
      form={form}
      submitLabel={t("inventory.adjust.save")}
      onSubmit={saveAdjustment}
    >
      <Card>
        {locationOptions.length > 1 && (
          <FormSelect
            control={control}
            name="locationId"
            label={t("inventory.location")}
            options={locationOptions}
          />
        )}
        <PickerField
          label={t("products.detailTitle")}
          valueLabel={product?.name}
          hint={
            product &&
            t("inventory.adjust.currentStock", {
              quantity: formatQuantity(product.stockLevel, product.unit)
            })
          }
          error={fieldState.error?.message}
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      <Card>
        <Chips
          layout="inline"
          options={ADJUSTMENT_DIRECTIONS.map(value => ({
            value,
            label: t(`inventory.adjust.${value}`)
          }))}
          value={direction}
          onChange={changeDirection}
        />
        <FormDecimalField
          control={control}
          name="qty"
          label={t("inventory.quantity")}
          suffix={product && formatUnit(product.unit)}
        />
        <FormSelect
          control={control}
          name="reason"
          label={t("inventory.adjust.reason")}
          options={ADJUSTMENT_REASONS_BY_DIRECTION[direction].map(value => ({
            value,
            label: t(`inventory.causes.${value}`)
          }))}
        />
        <FormTextField
          control={control}
          name="note"
          label={t("inventory.note")}
          multiline
          isOptional
        />
      </Card>
      {isPickerOpen && (
        <ProductPickerSheet
          locationId={locationId}
          onSelect={({ id }) => productField.onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}
