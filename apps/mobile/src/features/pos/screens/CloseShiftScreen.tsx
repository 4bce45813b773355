import { amountSchema } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { FormDecimalField, FormScreen, useSchemaForm } from "../../../components/form";
import {
  Card,
  Column,
  IconTile,
  QueryContent,
  Screen,
  SplitRow,
  Text,
  ValueRow,
  useFeedback
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { createPayableSchema } from "../amountInput";
import { DifferenceBadge } from "../components/ShiftBadge";
import { UnsyncedSalesBanner } from "../components/UnsyncedSalesBanner";
import { useShiftReportQuery, useCloseShift, type ShiftReport } from "../shiftQueries";

function CloseShiftForm({ report }: { report: ShiftReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { business, formatMoney } = useWorkspace();
  const { showToast } = useFeedback();
  const closeShift = useCloseShift(report.id);
  const form = useSchemaForm(z.object({ countedCash: createPayableSchema(business.currency) }), {});
  const typedCash = amountSchema.safeParse(
    useWatch({ control: form.control, name: "countedCash" })
  ).data;

  async function submitCount(values: { countedCash: string }): Promise<void> {
    await closeShift.mutateAsync(values);
    showToast(t("pos.shifts.closed"));
    navigation.popTo("Shift", { shiftId: report.id });
  }

  return (
    <FormScreen
      title={t("pos.shifts.close")}
      subtitle={report.cashierName}
      form={form}
      submitLabel={t("pos.shifts.close")}
      onSubmit={submitCount}
    >
      <UnsyncedSalesBanner shiftId={report.id} />
      <Card>
        <Column align="center" gap="sm">
          <IconTile icon="cash-multiple" tone="green" size={88} isRound />
          <Text variant="screenTitle" role="heading">
            {t("pos.shifts.count")}
          </Text>
          <Text color="textSecondary" align="center">
            {t("pos.shifts.closeMessage")}
          </Text>
        </Column>
        <FormDecimalField
          control={form.control}
          name="countedCash"
          label={t("pos.shifts.counted")}
          suffix={business.currency}
        />
        <ValueRow label={t("pos.shifts.expected")} value={formatMoney(report.expectedCash)} />
        {typedCash && (
          <SplitRow
            trailing={
              <DifferenceBadge difference={new Big(typedCash).minus(report.expectedCash)} />
            }
          >
            <Text variant="rowTitle">{t("pos.shifts.difference")}</Text>
          </SplitRow>
        )}
      </Card>
    </FormScreen>
  );
}

export function CloseShiftScreen({ route }: ScreenProps<"CloseShift">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent
      query={useShiftReportQuery(route.params.shiftId)}
      renderFrame={state => (
        <Screen title={t("pos.shifts.close")} isGrouped>
          {state}
        </Screen>
      )}
    >
      {report => <CloseShiftForm report={report} />}
    </QueryContent>
  );
}
