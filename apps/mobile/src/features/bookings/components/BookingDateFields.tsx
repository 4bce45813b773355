import { addCalendarDays, countCalendarDays, type BookingInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormDateField, FormSelect } from "../../../components/form";
import { Button, DateField } from "../../../components/ui";
import { useToday } from "../../business/useToday";

interface DateFieldsProps {
  control: Control<BookingInput>;
}

const RENT_DAYS = Array.from({ length: 31 }, (_value, index) => index + 1);

/** The form holds the last night, and the user chooses the day after it. */
export function StayDateFields({ control }: DateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const start = useController({ control, name: "startDate" });
  const end = useController({ control, name: "endDate" });
  const startDate = start.field.value;
  const endDate = end.field.value ?? startDate;
  const count = countCalendarDays({ startDate, endDate });

  function changeArrival(date: string): void {
    start.field.onChange(date);
    if (date > endDate) end.field.onChange(addCalendarDays(date, Math.max(count - 1, 0)));
  }

  return (
    <>
      <DateField
        label={t("bookings.fields.arrival")}
        value={startDate}
        onChange={changeArrival}
        error={start.fieldState.error?.message}
      />
      <DateField
        label={t("bookings.fields.departure")}
        hint={count > 0 ? t("bookings.nightCount", { count }) : undefined}
        minDate={addCalendarDays(startDate, 1)}
        value={addCalendarDays(endDate, 1)}
        onChange={date => end.field.onChange(addCalendarDays(date, -1))}
        error={end.fieldState.error?.message}
      />
    </>
  );
}

export function LeaseDateFields({ control }: DateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const startDate = useWatch({ control, name: "startDate" });
  const { field } = useController({ control, name: "endDate" });
  return (
    <>
      <FormDateField control={control} name="startDate" label={t("bookings.fields.firstDay")} />
      <FormDateField
        control={control}
        name="endDate"
        label={t("bookings.fields.lastDay")}
        hint={field.value ? t("bookings.fields.lastDayHint") : undefined}
        minDate={startDate}
        isOptional
      />
      {field.value && (
        <Button
          label={t("bookings.fields.clearLastDay")}
          variant="plain"
          onPress={() => field.onChange(null)}
        />
      )}
    </>
  );
}

export function RentFields({
  control,
  isInvoiced
}: DateFieldsProps & { isInvoiced: boolean }): ReactElement {
  const { t } = useTranslation();
  const [startDate, rentStartDate] = useWatch({ control, name: ["startDate", "rentStartDate"] });
  const hasStarted = startDate < useToday();
  return (
    <>
      <FormSelect
        control={control}
        name="rentDay"
        label={t("bookings.fields.rentDay")}
        hint={t("bookings.fields.rentDayHint")}
        options={[
          { value: null, label: t("bookings.fields.rentDayDefault") },
          ...RENT_DAYS.map(day => ({
            value: day,
            label: t("bookings.fields.rentDayOption", { day })
          }))
        ]}
      />
      {!isInvoiced && (hasStarted || rentStartDate) && (
        <FormDateField
          control={control}
          name="rentStartDate"
          label={t("bookings.fields.rentStart")}
          hint={t("bookings.fields.rentStartHint")}
          minDate={startDate}
          isOptional
        />
      )}
    </>
  );
}
