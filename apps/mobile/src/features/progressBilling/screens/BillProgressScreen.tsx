import {
  calculateBilledPct,
  calculateRetention,
  calculateStageCharge,
  percentageSchema,
  progressInvoiceInputSchema,
  sumDecimals,
  type ProgressInvoiceInput
} from "@tradehall/shared";
import Big from "big.js";
import i18next from "i18next";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { FormDecimalField, FormScreen, useSchemaForm } from "../../../components/form";
import { Card, Section, ValueRow } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { InvoicePreview } from "../components/InvoicePreview";
import { ScheduleGate } from "../components/ScheduleGate";
import { useBillProgress, type Schedule } from "../queries";
import { getBilledFraction } from "../scheduleDisplay";

type Stage = Schedule["stages"][number];

/** The billed percentage is rounded, so a stage that still shows it must not be billed again. */
function hasProgressed(stage: Stage | undefined, completePct: string): stage is Stage {
  return (
    stage !== undefined &&
    percentageSchema.safeParse(completePct).success &&
    new Big(completePct).gt(calculateBilledPct(stage))
  );
}

function createFormSchema(stages: Stage[]): z.ZodType<ProgressInvoiceInput> {
  return progressInvoiceInputSchema.superRefine((values, context) => {
    stages.forEach((stage, index) => {
      const input = values.stages[index]?.completePct;
      const billedPct = calculateBilledPct(stage);
      if (!(Number(input) < Number(billedPct))) return;
      const message = i18next.t("errors.STAGE_PROGRESS_BELOW_BILLED", {
        name: stage.name,
        billedPct
      });
      context.addIssue({
        code: "custom",
        path: ["stages", index, "completePct"],
        input,
        params: { message }
      });
    });
  });
}

function ProgressForm({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { business, formatMoney, formatPercent } = useWorkspace();
  const billProgress = useBillProgress(schedule.id);
  const [stages] = useState(() => schedule.stages.filter(stage => getBilledFraction(stage).lt(1)));
  const form = useSchemaForm(createFormSchema(stages), {
    id: useGeneratedId(),
    stages: stages.map(stage => ({ id: stage.id, completePct: calculateBilledPct(stage) }))
  });
  const charges = useWatch({ control: form.control, name: "stages" }).flatMap(
    ({ completePct }, index) => {
      const stage = stages[index];
      return hasProgressed(stage, completePct)
        ? [calculateStageCharge(stage, completePct, business.currency).toFixed()]
        : [];
    }
  );
  const chargedAmount = sumDecimals(charges);
  const retention = calculateRetention(schedule, chargedAmount, business.currency);

  async function submitProgress(values: ProgressInvoiceInput): Promise<void> {
    const progressedStages = values.stages.filter(({ completePct }, index) =>
      hasProgressed(stages[index], completePct)
    );
    await billProgress.mutateAsync({ ...values, stages: progressedStages });
    navigation.replace("Document", { side: "sales", documentId: values.id });
  }

  return (
    <FormScreen
      title={t("progressBilling.bill.title")}
      subtitle={schedule.name}
      form={form}
      submitLabel={t("documents.kinds.invoice.issue")}
      onSubmit={submitProgress}
    >
      {stages.length > 0 && (
        <Section title={t("progressBilling.bill.question")}>
          <Card>
            {stages.map((stage, index) => (
              <FormDecimalField
                key={stage.id}
                control={form.control}
                name={`stages.${index}.completePct`}
                label={stage.name}
                suffix="%"
                hint={t("progressBilling.bill.stageHint", {
                  percent: formatPercent(getBilledFraction(stage)),
                  price: formatMoney(stage.price)
                })}
              />
            ))}
          </Card>
        </Section>
      )}
      <InvoicePreview schedule={schedule} amounts={[...charges, `-${retention}`]}>
        <ValueRow label={t("progressBilling.bill.work")} value={formatMoney(chargedAmount)} />
        {Number(retention) > 0 && (
          <ValueRow
            label={t("progressBilling.bill.retention")}
            value={formatMoney(`-${retention}`)}
          />
        )}
      </InvoicePreview>
    </FormScreen>
  );
}

export function BillProgressScreen({ route }: ScreenProps<"BillProgress">): ReactElement {
  return (
    <ScheduleGate projectId={route.params.projectId}>
      {schedule => <ProgressForm schedule={schedule} />}
    </ScheduleGate>
  );
}
