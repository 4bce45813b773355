import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  ListRow,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  SplitRow,
  StatusBadge,
  Text,
  ValueRow
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useCostFormatter } from "../../products/useCostFormatter";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useBillWording } from "../billDisplay";
import { WorkOrderBadge } from "../components/WorkOrderBadge";
import { useCancelWorkOrder, useWorkOrderQuery, type WorkOrder } from "../queries";

const STRINGS = "billsOfMaterials.workOrders";

function SummaryCard({ order }: { order: WorkOrder }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatDate } = useWorkspace();
  const { formatQuantity } = useQuantityFormatters();
  const formatCost = useCostFormatter();
  const { producedQty, plannedQty, stockUnit, totalCost, unitCost, finishedAt } = order;
  return (
    <Card>
      <SplitRow trailing={<WorkOrderBadge order={order} />}>
        <Text variant="secondary">
          {t(producedQty ? `${STRINGS}.producedQty` : `${STRINGS}.plannedQty`)}
        </Text>
        <Text variant="amount">{formatQuantity(producedQty ?? plannedQty, stockUnit)}</Text>
      </SplitRow>
      <Column gap="sm">
        {producedQty && finishedAt ? (
          <>
            <ValueRow
              label={t(`${STRINGS}.filters.planned`)}
              value={formatQuantity(plannedQty, stockUnit)}
            />
            <ValueRow label={t(`${STRINGS}.completedOn`)} value={formatDate(finishedAt)} />
          </>
        ) : (
          <ValueRow label={t(`${STRINGS}.dueDate`)} value={formatDay(order.dueDate)} />
        )}
        {totalCost && unitCost && order.status !== "cancelled" && (
          <>
            <ValueRow
              label={t(producedQty ? `${STRINGS}.actualCost` : `${STRINGS}.expectedCost`)}
              value={formatCost(totalCost)}
            />
            <ValueRow
              label={t("billsOfMaterials.costOf", { quantity: formatQuantity(1, stockUnit) })}
              value={formatCost(unitCost)}
              isStrong
            />
          </>
        )}
      </Column>
      {order.note !== "" && <Text>{order.note}</Text>}
    </Card>
  );
}

function LineRow({ line }: { line: WorkOrder["lines"][number] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatQuantity } = useQuantityFormatters();
  const formatCost = useCostFormatter();
  const { productId, usedQty, plannedQty, availableQty, shortQty, cost } = line;
  const formatQty = (qty: string): string => formatQuantity(qty, line.stockUnit);
  return (
    <ListRow
      title={line.name}
      subtitle={
        availableQty
          ? t(`${STRINGS}.inStock`, { quantity: formatQty(availableQty) })
          : t(`${STRINGS}.plannedLine`, { quantity: formatQty(plannedQty) })
      }
      leading={<ProductPicture product={line} />}
      trailing={
        <>
          <Text variant="rowTitle">{formatQty(usedQty ?? plannedQty)}</Text>
          {Number(shortQty) > 0 && (
            <StatusBadge
              label={t(`${STRINGS}.shortBy`, { quantity: formatQty(shortQty) })}
              tone="red"
            />
          )}
          {usedQty && cost && <Text variant="secondary">{formatCost(cost)}</Text>}
        </>
      }
      onPress={() => navigation.navigate("ProductDetail", { productId })}
    />
  );
}

function WorkOrderView({
  order,
  onRefresh
}: {
  order: WorkOrder;
  onRefresh(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const wording = useBillWording();
  const { hasPermission } = useWorkspace();
  const runConfirmed = useConfirmedAction();
  const cancelOrder = useCancelWorkOrder(order.id);
  const isPlanned = order.status === "planned";
  const isShort = order.shortageCount > 0;

  function confirmCancellation(): void {
    void runConfirmed({
      title: t(`${STRINGS}.cancelTitle`, { number: order.number }),
      message: t(`${STRINGS}.cancelMessage`),
      confirmLabel: t(`${STRINGS}.cancel`),
      run: () => cancelOrder.mutateAsync()
    });
  }

  return (
    <Screen title={order.name} subtitle={order.number} isGrouped>
      <ScrollContent onRefresh={onRefresh}>
        <SummaryCard order={order} />
        {isShort && (
          <Banner
            tone="amber"
            icon="alert-outline"
            message={t(`${wording}.shortage`, { count: order.shortageCount })}
          />
        )}
        {order.lines.length > 0 && (
          <Section title={t(`${wording}.components`)}>
            <RowGroup>
              {order.lines.map(line => (
                <LineRow key={line.productId} line={line} />
              ))}
            </RowGroup>
          </Section>
        )}
        {isShort && hasPermission("purchases.manage") && (
          <Button
            label={t("documents.kinds.purchaseOrder.new")}
            icon="cart-outline"
            variant="tonal"
            requiresConnection
            onPress={() =>
              navigation.navigate("NewDocument", { side: "purchases", kind: "purchaseOrder" })
            }
          />
        )}
        {isPlanned && (
          <Button
            label={t(`${STRINGS}.cancel`)}
            variant="danger"
            requiresConnection
            onPress={confirmCancellation}
          />
        )}
      </ScrollContent>
      {isPlanned && (
        <ScreenFooter>
          <Button
            label={t(`${STRINGS}.complete`)}
            requiresConnection
            onPress={() => navigation.navigate("CompleteWorkOrder", { workOrderId: order.id })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function WorkOrderScreen({ route }: ScreenProps<"WorkOrder">): ReactElement {
  const { t } = useTranslation();
  const query = useWorkOrderQuery(route.params.workOrderId);
  return (
    <QueryScreen title={t(`${STRINGS}.detailTitle`)} query={query}>
      {order => <WorkOrderView order={order} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
