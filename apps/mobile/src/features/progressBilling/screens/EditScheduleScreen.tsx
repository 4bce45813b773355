import {
  amountSchema,
  billingScheduleInputSchema,
  MAX_BILLING_STAGE_COUNT,
  MAX_RETENTION_PCT,
  sumDecimals,
  type BillingScheduleInput
} from "@tradehall/shared";
import type { ReactElement } from "react";
import { useFieldArray, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Button, Card, ReorderableCard, ValueRow } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId, useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { FormLocationField } from "../../documents/components/FormLocationField";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useSaveSchedule, useScheduleQuery, type Schedule } from "../queries";
import { SCHEDULE_ICON_STYLE } from "../scheduleDisplay";

const DEFAULT_RETENTION_PCT = "5";

function StageFields({ control }: { control: Control<BillingScheduleInput> }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { business, formatMoney } = useWorkspace();
  const { fields, append, move, remove } = useFieldArray({
    control,
    name: "stages",
    keyName: "key"
  });
  const stages = useWatch({ control, name: "stages" });
  const totalPrice = sumDecimals(
    stages.map(stage => amountSchema.safeParse(stage.price).data ?? 0)
  );
  return (
    <>
      {fields.map((field, index) => (
        <ReorderableCard
          key={field.key}
          title={stages[index]?.name || t("progressBilling.form.stage")}
          icon={SCHEDULE_ICON_STYLE.icon}
          index={index}
          itemCount={fields.length}
          onMove={move}
          onRemove={remove}
        >
          <FormTextField
            control={control}
            name={`stages.${index}.name`}
            label={t("progressBilling.form.name")}
            aria-label={t("progressBilling.form.nameOf", { number: index + 1 })}
          />
          <FormDecimalField
            control={control}
            name={`stages.${index}.price`}
            label={t("products.priceWithoutTax")}
            suffix={business.currency}
            aria-label={t("progressBilling.form.priceOf", { number: index + 1 })}
          />
        </ReorderableCard>
      ))}
      <Button
        label={t("progressBilling.form.addStage")}
        icon="plus"
        variant="tonal"
        isDisabled={fields.length >= MAX_BILLING_STAGE_COUNT}
        onPress={() => append({ id: device.generateId(), name: "", price: "" })}
      />
      <Card>
        <ValueRow
          label={t("progressBilling.form.totalPrice")}
          value={formatMoney(totalPrice)}
          isStrong
        />
      </Card>
    </>
  );
}

function ScheduleForm({
  projectId,
  schedule
}: {
  projectId: string;
  schedule: Schedule | null;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { business, location } = useWorkspace();
  const saveSchedule = useSaveSchedule(projectId);
  const emptyStage = { id: useGeneratedId(), name: "", price: "" };
  const form = useSchemaForm(billingScheduleInputSchema, {
    locationId: schedule?.locationId ?? location.id,
    retentionPct: schedule?.retentionPct ?? DEFAULT_RETENTION_PCT,
    taxRate: schedule?.taxRate ?? business.defaultTaxRate,
    stages: schedule?.stages.map(({ id, name, price }) => ({ id, name, price })) ?? [emptyStage]
  });
  const { control } = form;
  const hasStages = useWatch({ control, name: "stages" }).length > 0;
  const isBilled = Number(schedule?.billedAmount) > 0;

  async function submitSchedule(values: BillingScheduleInput): Promise<void> {
    await saveSchedule.mutateAsync(values);
    navigation.popTo("BillingSchedule", { projectId });
  }

  return (
    <FormScreen
      title={t(schedule ? "progressBilling.editStages" : "progressBilling.priceStages")}
      subtitle={schedule?.name}
      form={form}
      submitLabel={t("progressBilling.form.save")}
      isSubmitDisabled={!hasStages}
      onSubmit={submitSchedule}
    >
      <StageFields control={control} />
      <Card>
        <FormDecimalField
          control={control}
          name="retentionPct"
          label={t("progressBilling.form.retention")}
          hint={
            isBilled
              ? t("progressBilling.form.retentionFixed")
              : t("progressBilling.form.retentionHint", { maximum: MAX_RETENTION_PCT })
          }
          suffix="%"
          readOnly={isBilled}
        />
        {business.isTaxRegistered && (
          <FormDecimalField
            control={control}
            name="taxRate"
            label={t("products.taxRate")}
            isPercentage
          />
        )}
        {!isBilled && <FormLocationField control={control} name="locationId" />}
      </Card>
    </FormScreen>
  );
}

export function EditScheduleScreen({ route }: ScreenProps<"EditBillingSchedule">): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  return (
    <QueryScreen title={t("progressBilling.title")} query={useScheduleQuery(projectId)}>
      {({ schedule }) => <ScheduleForm projectId={projectId} schedule={schedule} />}
    </QueryScreen>
  );
}
