import { EXPENSE_CATEGORIES, expenseInputSchema } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  FormSelect,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, IconTile, Section } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import { useAppRuntime, useGeneratedId } from "../../../services/appRuntime";
import { FormAccountField } from "../../accounts/components/FormAccountField";
import { getOpenLocations, useWorkspace } from "../../business/workspace";
import { PhotoListField, type Photo } from "../../media/components/PhotoListField";
import { CATEGORY_ICON_STYLES } from "../categoryIcons";
import { useRecordExpense } from "../queries";

export function NewExpenseScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { business, member, location, toCalendarDay } = useWorkspace();
  const today = toCalendarDay(useAppRuntime().clock.getNow());
  const recordExpense = useRecordExpense();
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm(expenseInputSchema, {
    id: useGeneratedId(),
    locationId: location.id,
    accountKey: "bank",
    description: "",
    date: today,
    tax: null,
    receiptMediaId: null
  });
  const { control } = form;
  const locations = getOpenLocations(member);

  function changePhotos(nextPhotos: Photo[]): void {
    setPhotos(nextPhotos);
    form.setValue("receiptMediaId", nextPhotos[0]?.id ?? null, { shouldDirty: true });
  }

  return (
    <FormScreen
      title={t("expenses.add")}
      form={form}
      submitLabel={t("expenses.save")}
      isSubmitDisabled={isUploading}
      onSubmit={values => recordExpense.mutateAsync(values).then(goBack)}
    >
      <Card>
        <FormDecimalField
          control={control}
          name="amount"
          label={t("expenses.amount")}
          suffix={business.currency}
        />
        {business.isTaxRegistered && (
          <FormDecimalField
            control={control}
            name="tax"
            label={t("expenses.tax")}
            hint={t("expenses.taxHint")}
            suffix={business.currency}
            isOptional
          />
        )}
        <FormSelect
          control={control}
          name="category"
          label={t("expenses.category")}
          options={EXPENSE_CATEGORIES.map(value => ({
            value,
            label: t(`expenses.categories.${value}`),
            leading: <IconTile {...CATEGORY_ICON_STYLES[value]} />
          }))}
        />
        <FormTextField
          control={control}
          name="description"
          label={t("expenses.description")}
          placeholder={t("expenses.descriptionPlaceholder")}
          isOptional
        />
      </Card>
      <Section title={t("expenses.receipt")}>
        <Card>
          <PhotoListField
            value={photos}
            maxCount={1}
            onChange={changePhotos}
            onUploadingChange={setIsUploading}
          />
        </Card>
      </Section>
      <Section title={t("expenses.details")}>
        <Card>
          <FormAccountField control={control} name="accountKey" label={t("expenses.paidFrom")} />
          <FormDateField control={control} name="date" label={t("expenses.date")} maxDate={today} />
          {locations.length > 1 && (
            <FormSelect
              control={control}
              name="locationId"
              label={t("expenses.location")}
              options={locations.map(({ id, name }) => ({ value: id, label: name }))}
            />
          )}
        </Card>
      </Section>
    </FormScreen>
  );
}
