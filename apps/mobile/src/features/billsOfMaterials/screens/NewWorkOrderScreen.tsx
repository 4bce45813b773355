import { workOrderInputSchema, type WorkOrderInput } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  FormDateField,
  FormDecimalField,
  FormScreen,
  FormTextField,
  useSchemaForm
} from "../../../components/form";
import { Card, NotFoundState, Screen } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useGeneratedId } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { FormLocationField } from "../../documents/components/FormLocationField";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { useToday } from "../../business/useToday";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useBillQuery, useCreateWorkOrder, type Bill } from "../queries";

function WorkOrderForm({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatQuantity, formatUnit } = useQuantityFormatters();
  const createWorkOrder = useCreateWorkOrder();
  const form = useSchemaForm(workOrderInputSchema, {
    id: useGeneratedId(),
    locationId: useWorkspace().location.id,
    productId: bill.productId,
    plannedQty: bill.yieldQty,
    dueDate: useToday(),
    note: ""
  });
  const { control } = form;

  async function submitOrder(values: WorkOrderInput): Promise<void> {
    await createWorkOrder.mutateAsync(values);
    navigation.replace("WorkOrder", { workOrderId: values.id });
  }

  return (
    <FormScreen
      title={t("billsOfMaterials.workOrders.add")}
      subtitle={bill.name}
      form={form}
      submitLabel={t("billsOfMaterials.workOrders.save")}
      onSubmit={submitOrder}
    >
      <Card>
        <FormDecimalField
          control={control}
          name="plannedQty"
          label={t("billsOfMaterials.workOrders.plannedQty")}
          hint={t("billsOfMaterials.workOrders.batchHint", {
            quantity: formatQuantity(bill.yieldQty, bill.stockUnit)
          })}
          suffix={formatUnit(bill.stockUnit)}
        />
        <FormDateField
          control={control}
          name="dueDate"
          label={t("billsOfMaterials.workOrders.dueDate")}
        />
        <FormLocationField control={control} name="locationId" />
        <FormTextField control={control} name="note" label={t("inventory.note")} isOptional />
      </Card>
    </FormScreen>
  );
}

export function NewWorkOrderScreen({ route }: ScreenProps<"NewWorkOrder">): ReactElement {
  const { t } = useTranslation();
  const title = t("billsOfMaterials.workOrders.add");
  return (
    <QueryScreen title={title} query={useBillQuery(route.params.productId)}>
      {({ bill }) =>
        bill ? (
          <WorkOrderForm bill={bill} />
        ) : (
          <Screen title={title}>
            <NotFoundState />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
