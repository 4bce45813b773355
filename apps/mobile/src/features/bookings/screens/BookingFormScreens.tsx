import {
  addCalendarDays,
  bookingInputSchema,
  MAX_AVAILABILITY_DAYS,
  workDateSchema,
  type BookingInput,
  type DateRange,
  type ResourceKind
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useController, useWatch, type DefaultValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Button, Card, SelectField } from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useToday } from "../../business/useToday";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useResourceKind } from "../bookingDisplay";
import { LeaseDateFields, RentFields, StayDateFields } from "../components/BookingDateFields";
import { FormPersonField } from "../components/FormPersonField";
import {
  useAvailabilityQuery,
  useBookingQuery,
  useResourceQuery,
  useSaveBooking,
  type Booking,
  type Resource
} from "../queries";

interface BookingKey {
  id: string;
  kind: ResourceKind;
  locationId: string;
}

/** Limits the booking's dates to what one availability request covers. */
function toSearchRange(startDate: string, endDate: string | null): DateRange {
  const lastDate = addCalendarDays(startDate, MAX_AVAILABILITY_DAYS - 1);
  const isUsable = endDate && endDate >= startDate && endDate <= lastDate;
  return { startDate, endDate: isUsable ? endDate : lastDate };
}

/** Offers the resources that are free on the chosen dates, and takes the rate of the one chosen. */
function ResourceField({
  form,
  id,
  kind,
  locationId
}: BookingKey & { form: UseFormReturn<BookingInput> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney } = useWorkspace();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "resourceId" });
  const [startDate, endDate] = useWatch({ control, name: ["startDate", "endDate"] });
  const { data } = useAvailabilityQuery({ kind, locationId, ...toSearchRange(startDate, endDate) });
  const resources = (data ?? []).filter(resource => !resource.isArchived);
  const freeResources = resources.filter(({ bookings }) => bookings.every(span => span.id === id));
  const isTaken =
    data && field.value && !freeResources.some(resource => resource.id === field.value);

  function selectResource(resourceId: string): void {
    field.onChange(resourceId);
    const rate = resources.find(resource => resource.id === resourceId)?.rate;
    if (rate && resourceId !== field.value) form.setValue("rate", rate, { shouldValidate: true });
  }

  return (
    <>
      <SelectField<string>
        label={t(`bookings.${kind}.singular`)}
        hint={data && t("bookings.fields.freeCount", { count: freeResources.length })}
        error={
          fieldState.error?.message ??
          (isTaken ? t("bookings.errors.RESOURCE_ALREADY_BOOKED") : undefined)
        }
        value={field.value}
        onChange={selectResource}
        options={resources
          .filter(resource => resource.id === field.value || freeResources.includes(resource))
          .map(({ id: value, name, category, rate }) => ({
            value,
            label: name,
            description: joinDetails([
              category,
              t(`bookings.${kind}.rateText`, { rate: formatMoney(rate) })
            ])
          }))}
      />
      {data && resources.length === 0 && (
        <Button
          label={t(`bookings.${kind}.add`)}
          variant="tonal"
          onPress={() => navigation.navigate("NewResource", { kind })}
        />
      )}
    </>
  );
}

interface BookingFormProps extends BookingKey {
  defaultValues: DefaultValues<BookingInput>;
  /** The booking that is being changed. */
  booking?: Booking;
  onSaved(): void;
}

function BookingForm({ defaultValues, booking, onSaved, ...key }: BookingFormProps): ReactElement {
  const { t } = useTranslation();
  const { business } = useWorkspace();
  const { id, kind } = key;
  const saveBooking = useSaveBooking(id);
  const form = useSchemaForm(bookingInputSchema, defaultValues);
  const { control } = form;
  return (
    <FormScreen
      title={t(booking ? `bookings.${kind}.change` : `bookings.${kind}.book`)}
      form={form}
      submitLabel={t(booking ? "common.save" : `bookings.${kind}.confirm`)}
      onSubmit={values => saveBooking.mutateAsync(values).then(onSaved)}
    >
      <Card>
        <FormPersonField
          control={control}
          name="contactId"
          label={t(`bookings.${kind}.contact`)}
          initialName={booking?.contactName}
        />
        {kind === "room" ? (
          <StayDateFields control={control} />
        ) : (
          <LeaseDateFields control={control} />
        )}
      </Card>
      <Card>
        <ResourceField form={form} {...key} />
        <FormDecimalField
          control={control}
          name="rate"
          label={t(`bookings.${kind}.rate`)}
          suffix={business.currency}
        />
        {kind === "unit" && (
          <RentFields control={control} isInvoiced={booking?.isInvoiced ?? false} />
        )}
      </Card>
      <Card>
        <FormTextField
          control={control}
          name="notes"
          label={t("bookings.fields.notes")}
          multiline
          isOptional
        />
      </Card>
    </FormScreen>
  );
}

function NewBookingForm({
  navigation,
  route,
  resource
}: ScreenProps<"NewBooking"> & { resource?: Resource }): ReactElement {
  const id = useGeneratedId();
  const { location } = useWorkspace();
  const today = useToday();
  const kind = useResourceKind(resource?.kind ?? route.params?.kind);
  const startDate = workDateSchema.safeParse(route.params?.startDate).data ?? today;
  return (
    <BookingForm
      key={kind}
      id={id}
      kind={kind}
      locationId={resource?.locationId ?? location.id}
      defaultValues={{
        resourceId: resource?.id,
        rate: resource?.rate,
        startDate,
        endDate: kind === "room" ? startDate : null,
        notes: "",
        rentDay: null,
        rentStartDate: null
      }}
      onSaved={() => navigation.replace("Booking", { bookingId: id })}
    />
  );
}

function ResourceBookingForm({
  resourceId,
  ...props
}: ScreenProps<"NewBooking"> & { resourceId: string }): ReactElement {
  return (
    <QueryScreen
      title={useTranslation().t("bookings.detailTitle")}
      query={useResourceQuery(resourceId)}
    >
      {resource => <NewBookingForm {...props} resource={resource} />}
    </QueryScreen>
  );
}

export function NewBookingScreen(props: ScreenProps<"NewBooking">): ReactElement {
  const resourceId = props.route.params?.resourceId;
  return resourceId ? (
    <ResourceBookingForm {...props} resourceId={resourceId} />
  ) : (
    <NewBookingForm {...props} />
  );
}

export function EditBookingScreen({ route }: ScreenProps<"EditBooking">): ReactElement {
  const goBack = useGoBack();
  const query = useBookingQuery(route.params.bookingId);
  return (
    <QueryScreen title={useTranslation().t("bookings.detailTitle")} query={query}>
      {booking => {
        const { id, kind, locationId, startDate, rentStartDate, rentDay } = booking;
        // The terms that merely follow the first day keep following it if it changes.
        const defaultValues = {
          ...booking,
          rentStartDate: rentStartDate === startDate ? null : rentStartDate,
          rentDay: rentDay === Number(startDate.slice(8)) ? null : rentDay
        };
        return (
          <BookingForm {...{ id, kind, locationId, booking, defaultValues }} onSaved={goBack} />
        );
      }}
    </QueryScreen>
  );
}
