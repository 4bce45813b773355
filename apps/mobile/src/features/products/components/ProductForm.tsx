import {
  newProductInputSchema,
  PRODUCT_ICONS,
  PRODUCT_TYPES,
  PRODUCT_UNITS,
  type NewProductInput
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormChips,
  FormDecimalField,
  FormScreen,
  FormSelect,
  FormSwitch,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, IconTile, Section } from "../../../components/ui";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { getProductDefaults } from "../productDefaults";
import { PRODUCT_ICON_STYLES } from "../productIcons";
import type { Product } from "../queries";
import { BarcodeField, PhotosField, SupplierField } from "./productFields";

// The stock fields are hidden without tracking, so whatever they hold then must not block the form.
const formSchema = z.preprocess(
  (values: NewProductInput) =>
    values.type === "good" && values.tracksInventory
      ? values
      : { ...values, openingQuantity: null, reorderLevel: null },
  newProductInputSchema
);

interface ProductFormProps {
  title: string;
  /** The product to edit. Without it, the form also asks for opening stock. */
  product?: Product;
  /** The initial barcode of a new product. */
  barcode?: string;
  onSubmit(values: NewProductInput): Promise<unknown>;
}

export function ProductForm({ title, product, barcode, onSubmit }: ProductFormProps): ReactElement {
  const { t } = useTranslation();
  const { business, location, hasPermission } = useWorkspace();
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(formSchema, {
    id: useGeneratedId(),
    name: "",
    ...getProductDefaults(business),
    sku: "",
    category: "",
    icon: "box",
    unit: "each",
    taxRate: business.defaultTaxRate,
    reorderLevel: null,
    cost: null,
    openingQuantity: null,
    locationId: location.id,
    barcode: barcode ?? null,
    preferredSupplierId: product?.preferredSupplier?.id ?? null,
    photoIds: product?.photos.map(photo => photo.id) ?? [],
    ...product
  });
  const { control } = form;
  const [type, tracksInventory] = useWatch({ control, name: ["type", "tracksInventory"] });
  const taxedPriceLabel = t(
    business.pricesIncludeTax ? "products.priceWithTax" : "products.priceWithoutTax"
  );

  // A receipt can change the average cost while the form is open, so an unedited cost is not sent.
  function submitProduct(values: NewProductInput): Promise<unknown> {
    const isCostEdited = values.cost !== form.formState.defaultValues?.cost;
    return onSubmit({ ...values, cost: isCostEdited ? values.cost : null });
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("products.save")}
      isSubmitDisabled={isUploading}
      onSubmit={submitProduct}
    >
      <Card>
        <FormChips
          control={control}
          name="type"
          options={PRODUCT_TYPES.map(value => ({ value, label: t(`products.types.${value}`) }))}
        />
        <FormTextField control={control} name="name" label={t("products.name")} />
        <FormDecimalField
          control={control}
          name="price"
          label={business.isTaxRegistered ? taxedPriceLabel : t("products.price")}
          suffix={business.currency}
        />
        {business.isTaxRegistered && (
          <FormDecimalField
            control={control}
            name="taxRate"
            label={t("products.taxRate")}
            isPercentage
          />
        )}
        {hasPermission("products.viewCost") && (
          <FormDecimalField
            control={control}
            name="cost"
            label={t("products.cost")}
            hint={t(product?.tracksInventory ? "products.editedCostHint" : "products.costHint")}
            suffix={business.currency}
            isOptional
          />
        )}
        <BarcodeField control={control} />
      </Card>
      <Section title={t("products.photosSection")}>
        <Card>
          <PhotosField control={control} product={product} onUploadingChange={setIsUploading} />
        </Card>
      </Section>
      {type === "good" && (
        <Section title={t("products.stockSection")}>
          <Card>
            <FormSwitch
              control={control}
              name="tracksInventory"
              label={t("products.trackStock")}
              hint={t("products.trackStockHint")}
            />
            {tracksInventory && !product && (
              <FormDecimalField
                control={control}
                name="openingQuantity"
                label={t("products.openingStock")}
                hint={t("products.openingStockHint", { location: location.name })}
                isOptional
              />
            )}
            {tracksInventory && (
              <FormDecimalField
                control={control}
                name="reorderLevel"
                label={t("products.reorderLevel")}
                hint={t("products.reorderLevelHint")}
                isOptional
              />
            )}
          </Card>
        </Section>
      )}
      <Section title={t("products.detailsSection")}>
        <Card>
          <FormTextField
            control={control}
            name="sku"
            label={t("products.sku")}
            hint={t("products.skuHint")}
            autoCapitalize="characters"
            autoCorrect={false}
            isOptional
          />
          <FormTextField
            control={control}
            name="category"
            label={t("products.category")}
            isOptional
          />
          {hasPermission("contacts.view") && <SupplierField control={control} product={product} />}
          <FormSelect
            control={control}
            name="unit"
            label={t("products.unit")}
            options={PRODUCT_UNITS.map(value => ({ value, label: t(`products.units.${value}`) }))}
          />
          <FormSelect
            control={control}
            name="icon"
            label={t("products.icon")}
            options={PRODUCT_ICONS.map(value => ({
              value,
              label: t(`products.icons.${value}`),
              leading: <IconTile {...PRODUCT_ICON_STYLES[value]} />
            }))}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
