import { WORK_ORDER_STATUSES } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Chips,
  EmptyState,
  IconButton,
  ListRow,
  PagedList,
  Screen,
  Sheet,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { joinDetails } from "../../documents/documentDisplay";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { BILL_ICON_STYLE, useBillWording, WORK_ORDER_ICON_STYLE } from "../billDisplay";
import { BillList } from "../components/BillList";
import { WorkOrderBadge } from "../components/WorkOrderBadge";
import { useWorkOrderListQuery, type WorkOrderSummary } from "../queries";

function WorkOrderRow({ order }: { order: WorkOrderSummary }): ReactElement {
  const navigation = useStackNavigation();
  const { formatDay, formatDate } = useWorkspace();
  const { formatQuantity } = useQuantityFormatters();
  return (
    <ListRow
      title={order.name}
      subtitle={joinDetails([
        order.number,
        order.finishedAt ? formatDate(order.finishedAt) : formatDay(order.dueDate)
      ])}
      leading={<ProductPicture product={order} />}
      trailing={
        <>
          <Text variant="rowTitle">
            {formatQuantity(order.producedQty ?? order.plannedQty, order.stockUnit)}
          </Text>
          <WorkOrderBadge order={order} />
        </>
      }
      onPress={() => navigation.navigate("WorkOrder", { workOrderId: order.id })}
    />
  );
}

function OutputPickerSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const wording = useBillWording();

  function openBills(): void {
    onClose();
    navigation.navigate("BillsOfMaterials");
  }

  function selectProduct(productId: string): void {
    onClose();
    navigation.navigate("NewWorkOrder", { productId });
  }

  return (
    <Sheet title={t("billsOfMaterials.workOrders.chooseOutput")} isTall onClose={onClose}>
      <BillList
        kind="stocked"
        onSelect={selectProduct}
        emptyState={
          <EmptyState
            {...BILL_ICON_STYLE}
            title={t("billsOfMaterials.workOrders.noOutputTitle")}
            message={t(`${wording}.noOutputMessage`)}
            action={{ label: t(`${wording}.listTitle`), onPress: openBills }}
          />
        }
      />
    </Sheet>
  );
}

export function WorkOrderListScreen({
  navigation,
  route
}: ScreenProps<"WorkOrders">): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const status = WORK_ORDER_STATUSES.find(value => value === route.params?.status) ?? "planned";
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addAction = {
    label: t("billsOfMaterials.workOrders.add"),
    requiresConnection: true,
    onPress: () => setIsPickerOpen(true)
  };
  return (
    <Screen
      title={t("billsOfMaterials.workOrders.title")}
      subtitle={location.name}
      actions={<IconButton icon="plus" {...addAction} />}
    >
      <Chips
        options={WORK_ORDER_STATUSES.map(value => ({
          value,
          label: t(`billsOfMaterials.workOrders.filters.${value}`)
        }))}
        value={status}
        onChange={value => navigation.setParams({ status: value })}
      />
      <PagedList
        query={useWorkOrderListQuery(status)}
        renderItem={order => <WorkOrderRow order={order} />}
        emptyState={
          <EmptyState
            {...WORK_ORDER_ICON_STYLE}
            title={t(`billsOfMaterials.workOrders.emptyTitles.${status}`)}
            message={t("billsOfMaterials.workOrders.emptyMessage")}
            action={status === "planned" && addAction}
          />
        }
      />
      {isPickerOpen && <OutputPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </Screen>
  );
}
