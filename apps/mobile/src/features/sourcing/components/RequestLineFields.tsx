import { MAX_REQUEST_LINE_COUNT, PRODUCT_UNITS } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useFieldArray, useWatch, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDecimalField, FormSelect, FormTextField } from "../../../components/form";
import { Button, Card, Column, IconButton, Row, Section, Text } from "../../../components/ui";
import { MatchField, type ProductChoice } from "../../orders/components/MatchField";
import { EMPTY_REQUEST_LINE, type RequestValues } from "../requestForm";

export function RequestLineFields({ form }: { form: UseFormReturn<RequestValues> }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: "lines" });
  const [businessId, lines] = useWatch({ control, name: ["buyerBusinessId", "lines"] });

  function selectProduct(index: number, product: ProductChoice): void {
    if (product === "new") return;
    form.setValue(`lines.${index}.product`, product, { shouldDirty: true });
    if (product && !lines[index]?.description)
      form.setValue(`lines.${index}.description`, product.name);
  }

  return (
    <Section title={t("orders.items")}>
      <Column gap="md">
        {fields.map(({ id }, index) => (
          <Card key={id}>
            {fields.length > 1 && (
              <Row justify="space-between">
                <Text variant="rowTitle">{t("sourcing.form.item", { number: index + 1 })}</Text>
                <IconButton
                  icon="trash-can-outline"
                  label={t("sourcing.form.removeItem", { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </Row>
            )}
            <FormTextField
              control={control}
              name={`lines.${index}.description`}
              label={t("sourcing.form.description")}
            />
            <Row gap="md" align="flex-start">
              <Column isFlexible>
                <FormDecimalField
                  control={control}
                  name={`lines.${index}.qty`}
                  label={t("sourcing.form.qty")}
                />
              </Column>
              <Column isFlexible>
                <FormSelect
                  control={control}
                  name={`lines.${index}.unit`}
                  label={t("sourcing.form.unit")}
                  options={PRODUCT_UNITS.map(value => ({
                    value,
                    label: t(`products.units.${value}`)
                  }))}
                />
              </Column>
            </Row>
            {businessId && (
              <MatchField
                businessId={businessId}
                label={t("sourcing.form.product")}
                value={lines[index]?.product ?? null}
                onChange={product => selectProduct(index, product)}
              />
            )}
          </Card>
        ))}
        {fields.length < MAX_REQUEST_LINE_COUNT && (
          <Button
            label={t("sourcing.form.addItem")}
            icon="plus"
            variant="tonal"
            onPress={() => append(EMPTY_REQUEST_LINE)}
          />
        )}
      </Column>
    </Section>
  );
}
