import { workOrderCompletionSchema, type WorkOrderCompletion } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormDecimalField, FormScreen, useSchemaForm } from "../../../components/form";
import { Card, EmptyState, Screen, Section, useFeedback } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { joinDetails } from "../../documents/documentDisplay";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { WORK_ORDER_ICON_STYLE } from "../billDisplay";
import { useCompleteWorkOrder, useWorkOrderQuery, type WorkOrder } from "../queries";

const STRINGS = "billsOfMaterials.workOrders";

function CompletionForm({ order: currentOrder }: { order: WorkOrder }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { showToast } = useFeedback();
  const { formatQuantity, formatUnit } = useQuantityFormatters();
  // The fields keep their components, even if the bill changes while the form is open.
  const [order] = useState(currentOrder);
  const completeOrder = useCompleteWorkOrder(order.id);
  const form = useSchemaForm(workOrderCompletionSchema, {
    producedQty: order.plannedQty,
    lines: order.lines.map(line => ({ productId: line.productId, qty: line.plannedQty }))
  });
  const header = {
    title: t(`${STRINGS}.complete`),
    subtitle: joinDetails([order.number, order.name])
  };

  async function submitCompletion(values: WorkOrderCompletion): Promise<void> {
    await completeOrder.mutateAsync(values);
    showToast(t(`${STRINGS}.done`, { name: order.name }));
    goBack();
  }

  if (order.status !== "planned") {
    return (
      <Screen {...header}>
        <EmptyState
          {...WORK_ORDER_ICON_STYLE}
          title={t(`${STRINGS}.finishedTitle`)}
          message={t("errors.WORK_ORDER_FINISHED")}
          action={{ label: t("common.goBack"), variant: "tonal", onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      {...header}
      form={form}
      submitLabel={t(`${STRINGS}.addToStock`)}
      onSubmit={submitCompletion}
    >
      <Card>
        <FormDecimalField
          control={form.control}
          name="producedQty"
          label={t(`${STRINGS}.producedQty`)}
          hint={t(`${STRINGS}.producedHint`)}
          suffix={formatUnit(order.stockUnit)}
        />
      </Card>
      {order.lines.length > 0 && (
        <Section title={t(`${STRINGS}.used`)}>
          <Card>
            {order.lines.map((line, index) => (
              <FormDecimalField
                key={line.productId}
                control={form.control}
                name={`lines.${index}.qty`}
                label={line.name}
                hint={t(`${STRINGS}.inStock`, {
                  quantity: formatQuantity(line.availableQty ?? 0, line.stockUnit)
                })}
                suffix={formatUnit(line.stockUnit)}
              />
            ))}
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}

export function CompleteWorkOrderScreen({ route }: ScreenProps<"CompleteWorkOrder">): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen
      title={t(`${STRINGS}.complete`)}
      query={useWorkOrderQuery(route.params.workOrderId)}
    >
      {order => <CompletionForm order={order} />}
    </QueryScreen>
  );
}
