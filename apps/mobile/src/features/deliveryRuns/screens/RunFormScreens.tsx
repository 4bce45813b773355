import {
  deliveryRunInputSchema,
  deliveryStopInputSchema,
  MAX_RUN_STOP_COUNT
} from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  FormDateField,
  FormScreen,
  FormSelect,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import {
  Avatar,
  Button,
  Card,
  QueryContent,
  ReorderableCard,
  Row,
  Screen,
  Text
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useAppRuntime, useGeneratedId, useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { ContactPickerSheet } from "../../contacts/components/ContactPickerSheet";
import { CandidateSheet } from "../components/CandidateSheet";
import { useDriverListQuery, useRunQuery, useSaveRun } from "../queries";
import { describeOrder } from "../runDisplay";

const formStopSchema = deliveryStopInputSchema.extend({
  contactName: z.string(),
  orderNumber: z.string().nullable()
});
const runFormSchema = deliveryRunInputSchema.extend({
  stops: z.array(formStopSchema).max(MAX_RUN_STOP_COUNT)
});
type RunValues = z.infer<typeof runFormSchema>;

interface RunFormProps {
  title: string;
  runId: string;
  values: RunValues;
  onSaved(): void;
}

function RunForm({ title, runId, values, onSaved }: RunFormProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const drivers = useDriverListQuery(values.locationId).data ?? [];
  const saveRun = useSaveRun(runId);
  const form = useSchemaForm(runFormSchema, values);
  const { control } = form;
  const stops = useFieldArray({ control, name: "stops", keyName: "fieldKey" });
  const [picker, setPicker] = useState<"orders" | "contact" | null>(null);

  function addStops(subjects: Omit<RunValues["stops"][number], "id">[]): void {
    stops.append(
      subjects.map(subject => ({ ...subject, id: device.generateId() })),
      { shouldFocus: false }
    );
  }

  async function submitRun(run: RunValues): Promise<void> {
    if (run.stops.length === 0)
      return form.setError("root", { message: t("deliveryRuns.form.needsStop") });
    await saveRun.mutateAsync(run);
    onSaved();
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t("deliveryRuns.form.save")}
      onSubmit={submitRun}
    >
      <Card>
        <FormDateField control={control} name="date" label={t("deliveryRuns.form.date")} />
        <FormSelect
          control={control}
          name="driverMembershipId"
          label={t("deliveryRuns.form.driver")}
          options={drivers.map(({ membershipId, name }) => ({
            value: membershipId,
            label: name,
            leading: <Avatar name={name} size={32} />
          }))}
        />
      </Card>
      {stops.fields.map((stop, index) => (
        <ReorderableCard
          key={stop.fieldKey}
          title={stop.contactName}
          icon={stop.salesOrderId ? "package-variant-closed" : "map-marker-outline"}
          index={index}
          itemCount={stops.fields.length}
          onMove={stops.move}
          onRemove={stops.remove}
        >
          <FormTextField
            control={control}
            name={`stops.${index}.address`}
            label={t("deliveryRuns.form.address")}
            hint={describeOrder(stop) ?? undefined}
          />
          <FormTextField
            control={control}
            name={`stops.${index}.instructions`}
            label={t("deliveryRuns.form.instructions")}
            isOptional
          />
        </ReorderableCard>
      ))}
      {stops.fields.length === 0 && (
        <Text color="textSecondary" align="center">
          {t("deliveryRuns.form.emptyMessage")}
        </Text>
      )}
      <Row gap="sm">
        <Button
          label={t("deliveryRuns.form.addOrders")}
          icon="package-variant-closed"
          variant="tonal"
          isFlexible
          onPress={() => setPicker("orders")}
        />
        <Button
          label={t("deliveryRuns.form.addStop")}
          icon="map-marker-plus-outline"
          variant="tonal"
          isFlexible
          onPress={() => setPicker("contact")}
        />
      </Row>
      {picker === "orders" && (
        <CandidateSheet
          locationId={values.locationId}
          excludedIds={stops.fields.map(stop => stop.salesOrderId ?? stop.failedStopId)}
          onAdd={addStops}
          onClose={() => setPicker(null)}
        />
      )}
      {picker === "contact" && (
        <ContactPickerSheet
          kind="customer"
          title={t("deliveryRuns.form.chooseContact")}
          onSelect={({ id, name, address }) =>
            addStops([
              {
                contactId: id,
                contactName: name,
                address,
                instructions: "",
                salesOrderId: null,
                failedStopId: null,
                orderNumber: null
              }
            ])
          }
          onClose={() => setPicker(null)}
        />
      )}
    </FormScreen>
  );
}

export function NewRunScreen({ navigation }: ScreenProps<"NewDeliveryRun">): ReactElement {
  const { t } = useTranslation();
  const { member, location, toCalendarDay } = useWorkspace();
  const runId = useGeneratedId();
  const date = toCalendarDay(useAppRuntime().clock.getNow());
  return (
    <RunForm
      title={t("deliveryRuns.form.plan")}
      runId={runId}
      values={{ locationId: location.id, date, driverMembershipId: member.membershipId, stops: [] }}
      onSaved={() => navigation.replace("DeliveryRun", { runId })}
    />
  );
}

export function EditRunScreen({ route }: ScreenProps<"EditDeliveryRun">): ReactElement {
  const { runId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const title = t("deliveryRuns.run.edit");
  return (
    <QueryContent
      query={useRunQuery(runId)}
      renderFrame={state => (
        <Screen title={title} isGrouped>
          {state}
        </Screen>
      )}
    >
      {run => (
        <RunForm
          title={title}
          runId={runId}
          values={{ ...run, stops: run.stops.filter(stop => stop.status === "pending") }}
          onSaved={goBack}
        />
      )}
    </QueryContent>
  );
}
