import {
  countLabels,
  countLabelsPerSheet,
  createDecimalSchema,
  formatLabelItems,
  LABEL_LAYOUT_IDS,
  LABEL_LAYOUTS,
  MAX_LABEL_COUNT,
  MAX_LABEL_PRODUCT_COUNT,
  type LabelItem
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, FormScreen, FormSelect, useSchemaForm } from "../../../components/form";
import { Banner, Button, Card, Section, Text } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { ProductLineCard } from "../../inventory/components/ProductLineCard";
import { ProductPickerSheet } from "../../inventory/components/ProductPickerSheet";
import { useDocumentDownload } from "../../media/useDocumentDownload";
import { useCatalogQuery } from "../../pos/catalogStore";

const LETTER_PAPER_CURRENCIES = ["USD", "CAD", "MXN"];
const COUNT_LIMITS = { maxDecimals: 0, maxValue: String(MAX_LABEL_COUNT) };

const labelFormSchema = z
  .object({
    items: z.array(
      z.object({
        productId: z.string(),
        copyCount: createDecimalSchema({ ...COUNT_LIMITS, isPositive: true })
      })
    ),
    layoutId: z.enum(LABEL_LAYOUT_IDS),
    skippedCount: createDecimalSchema(COUNT_LIMITS).nullable()
  })
  .superRefine(({ skippedCount: input, layoutId }, context) => {
    if (Number(input) >= countLabelsPerSheet(LABEL_LAYOUTS[layoutId]))
      context.addIssue({
        code: "custom",
        path: ["skippedCount"],
        input,
        params: { rule: "maxValue" }
      });
  });
type LabelFormValues = z.infer<typeof labelFormSchema>;

function toLabelItems(items: LabelFormValues["items"]): LabelItem[] {
  return items.map(item => ({ ...item, copyCount: Number(item.copyCount) || 0 }));
}

export function ShelfLabelsScreen({ route }: ScreenProps<"ShelfLabels">): ReactElement {
  const { t } = useTranslation();
  const { business, businessId, location, formatMoney, formatNumber } = useWorkspace();
  const productsById = useCatalogQuery(businessId, location.id).data;
  const download = useDocumentDownload();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const initialProductId = route.params?.productId;
  const form = useSchemaForm(labelFormSchema, {
    items: initialProductId ? [{ productId: initialProductId, copyCount: "1" }] : [],
    layoutId: LETTER_PAPER_CURRENCIES.includes(business.currency) ? "letter-30" : "a4-21",
    skippedCount: null
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "items" });
  const labelCount = countLabels(toLabelItems(useWatch({ control, name: "items" })));
  const isOverLimit = labelCount > MAX_LABEL_COUNT;

  function addProduct(productId: string): void {
    if (!fields.some(field => field.productId === productId))
      append({ productId, copyCount: "1" }, { shouldFocus: false });
  }

  function openPdf({ items, layoutId, skippedCount }: LabelFormValues): Promise<void> {
    const query = `items=${formatLabelItems(toLabelItems(items))}&layoutId=${layoutId}&skippedCount=${Number(skippedCount)}`;
    return download.mutateAsync({
      url: `/businesses/${businessId}/shelf-labels?${query}`,
      fileName: `${t("products.labels.title")}.pdf`,
      mimeType: "application/pdf"
    });
  }

  return (
    <FormScreen
      title={t("products.labels.title")}
      form={form}
      submitLabel={
        labelCount > 0
          ? t("products.labels.print", { count: labelCount })
          : t("products.labels.printAction")
      }
      isSubmitDisabled={fields.length === 0 || isOverLimit}
      onSubmit={openPdf}
    >
      <Section title={t("products.title")}>
        {fields.length === 0 && (
          <Banner tone="blue" icon="barcode" message={t("products.labels.intro")} />
        )}
        {fields.map((field, index) => {
          const product = productsById?.get(field.productId);
          return (
            <ProductLineCard
              key={field.id}
              product={product}
              subtitle={
                product && joinDetails([formatMoney(product.price), product.barcode ?? product.sku])
              }
              onRemove={() => remove(index)}
            >
              <FormDecimalField
                control={control}
                name={`items.${index}.copyCount`}
                label={t("products.labels.copies")}
                aria-label={t("products.labels.copiesOf", { name: product?.name })}
                inputMode="numeric"
              />
            </ProductLineCard>
          );
        })}
        {isOverLimit && (
          <Banner
            message={t("products.labels.limit", { maximum: formatNumber(MAX_LABEL_COUNT) })}
          />
        )}
        <Button
          label={t("inventory.transfer.addLine")}
          icon="plus"
          variant="tonal"
          isDisabled={fields.length >= MAX_LABEL_PRODUCT_COUNT}
          onPress={() => setIsPickerOpen(true)}
        />
      </Section>
      <Card>
        <FormSelect
          control={control}
          name="layoutId"
          label={t("products.labels.layout")}
          options={LABEL_LAYOUT_IDS.map(value => ({
            value,
            label: t(`products.labels.layouts.${value}`)
          }))}
        />
        <FormDecimalField
          control={control}
          name="skippedCount"
          label={t("products.labels.skipped")}
          hint={t("products.labels.skippedHint")}
          inputMode="numeric"
          isOptional
        />
        <Text variant="secondary">{t("products.labels.scaleHint")}</Text>
      </Card>
      {isPickerOpen && (
        <ProductPickerSheet
          locationId={location.id}
          includesUntracked
          onSelect={product => addProduct(product.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormScreen>
  );
}
