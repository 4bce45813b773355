import { LISTING_CATEGORIES, PRODUCT_TYPES, unitPriceSchema } from "@tradehall/shared";
import i18next from "i18next";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormChips,
  FormDecimalField,
  useFormSubmission,
  useSchemaForm
} from "../../../components/form";
import { Button, Column, Gutter, Row, Section, Sheet } from "../../../components/ui";
import type { ListingFilter } from "../queries";

const filterFormSchema = z
  .object({
    category: z.enum(LISTING_CATEGORIES).nullable(),
    type: z.enum(PRODUCT_TYPES).nullable(),
    minPrice: unitPriceSchema.nullable(),
    maxPrice: unitPriceSchema.nullable()
  })
  .superRefine(({ minPrice, maxPrice }, context) => {
    if (maxPrice === null || !(Number(minPrice) > Number(maxPrice))) return;
    const message = i18next.t("marketplace.filters.rangeError");
    context.addIssue({ code: "custom", path: ["maxPrice"], input: maxPrice, params: { message } });
  });

interface ListingFilterSheetProps {
  filter: ListingFilter;
  onChange(filter: ListingFilter): void;
  onClose(): void;
}

function FilterForm({ filter, onChange, onClose }: ListingFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { category = null, type = null, minPrice = null, maxPrice = null } = filter;
  const form = useSchemaForm(filterFormSchema, { category, type, minPrice, maxPrice });
  const { control } = form;
  const anyOption = { value: null, label: t("common.all") };

  function applyFilter(nextFilter: ListingFilter): void {
    onChange(nextFilter);
    onClose();
  }
  const { submitForm } = useFormSubmission(form, async values =>
    applyFilter(Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)))
  );

  return (
    <Gutter>
      <Section title={t("marketplace.filters.type")}>
        <FormChips
          control={control}
          name="type"
          options={[
            anyOption,
            ...PRODUCT_TYPES.map(value => ({ value, label: t(`marketplace.types.${value}`) }))
          ]}
        />
      </Section>
      <Section title={t("marketplace.form.category")}>
        <FormChips
          control={control}
          name="category"
          options={[
            anyOption,
            ...LISTING_CATEGORIES.map(value => ({
              value,
              label: t(`marketplace.categories.${value}`)
            }))
          ]}
        />
      </Section>
      <Row gap="md" align="flex-start">
        {(["minPrice", "maxPrice"] as const).map(name => (
          <Column key={name} isFlexible>
            <FormDecimalField
              control={control}
              name={name}
              label={t(`marketplace.filters.${name}`)}
            />
          </Column>
        ))}
      </Row>
      <Row gap="sm">
        <Button
          label={t("marketplace.filters.clear")}
          variant="tonal"
          onPress={() => applyFilter({})}
        />
        <Button label={t("marketplace.filters.apply")} isFlexible onPress={submitForm} />
      </Row>
    </Gutter>
  );
}

export function ListingFilterSheet(props: ListingFilterSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("marketplace.filters.title")} onClose={props.onClose}>
      <FilterForm {...props} />
    </Sheet>
  );
}
