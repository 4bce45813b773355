import { calculateItemTotals, getUnpaidQty, MAX_ORDER_ITEM_QTY } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  ActionSheet,
  Button,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  StatusBadge,
  Text,
  useFeedback
} from "../../../components/ui";
import { useWorkspace } from "../../business/workspace";
import { describeItemDetails, formatItemTitle, ITEM_STATUS_STYLES } from "../orderDisplay";
import { useServeItems, type OpenOrder, type OrderItem } from "../queries";
import type { Draft } from "../useDraft";
import { CountStepper } from "./CountStepper";
import { VoidSheet } from "./VoidSheet";

export function DraftItems({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t("openOrders.draft.title")}>
      <RowGroup>
        {draft.items.map(item => (
          <ListRow
            key={item.id}
            title={item.isSubmitted ? formatItemTitle(item.qty, item.name) : item.name}
            subtitle={describeItemDetails(item)}
            trailing={
              item.isSubmitted ? (
                <StatusBadge label={t("openOrders.draft.unconfirmed")} tone="amber" />
              ) : (
                <CountStepper
                  label={item.name}
                  value={item.qty}
                  min={0}
                  max={MAX_ORDER_ITEM_QTY}
                  onChange={qty => draft.setItemQty(item.id, qty)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function SentItemRow({ item, onPress }: { item: OrderItem; onPress?(): void }): ReactElement {
  const { t } = useTranslation();
  const { business, formatMoney } = useWorkspace();
  const qty = item.qty - item.voidedQty;
  const details = [
    describeItemDetails(item),
    item.paidQty > 0 && t("openOrders.order.paidCount", { count: item.paidQty }),
    item.voidedQty > 0 &&
      t("openOrders.void.summary", { count: item.voidedQty, reasons: item.voidReasons.join(", ") })
  ];
  const { icon, tone } =
    qty > 0 ? ITEM_STATUS_STYLES[item.status] : ({ icon: "close", tone: "red" } as const);
  return (
    <ListRow
      title={formatItemTitle(qty || item.qty, item.name)}
      subtitle={details.filter(Boolean).join("\n")}
      leading={<IconTile icon={icon} tone={tone} />}
      onPress={onPress}
      trailing={
        <>
          <Text variant="rowTitle">
            {formatMoney(calculateItemTotals(business, [item], () => qty).total)}
          </Text>
          <Text variant="badge" tone={tone}>
            {t(`openOrders.statuses.${qty > 0 ? item.status : "voided"}`)}
          </Text>
        </>
      }
    />
  );
}

function isServable(item: OrderItem): boolean {
  return item.status !== "served" && item.voidedQty < item.qty;
}

export function SentItems({ order }: { order: OpenOrder }): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const serveMutation = useServeItems(order.id);
  const [selectedItem, setSelectedItem] = useState<OrderItem | null>(null);
  const [voidedItem, setVoidedItem] = useState<OrderItem | null>(null);

  function serveItems(items: OrderItem[]): void {
    serveMutation.mutate(
      items.map(item => item.id),
      { onError: showErrorToast }
    );
  }

  return (
    <Section title={t("openOrders.order.items")}>
      {order.readyQty > 0 && (
        <Button
          label={t("openOrders.order.serveReady", { count: order.readyQty })}
          icon="room-service-outline"
          variant="tonal"
          requiresConnection
          isLoading={serveMutation.isPending}
          onPress={() => serveItems(order.items.filter(item => item.status === "ready"))}
        />
      )}
      <RowGroup>
        {order.items.map(item => (
          <SentItemRow
            key={item.id}
            item={item}
            onPress={
              isServable(item) || getUnpaidQty(item) > 0 ? () => setSelectedItem(item) : undefined
            }
          />
        ))}
      </RowGroup>
      {selectedItem && (
        <ActionSheet
          title={selectedItem.name}
          onClose={() => setSelectedItem(null)}
          actions={[
            isServable(selectedItem) && {
              label: t("openOrders.markServed"),
              icon: "check",
              requiresConnection: true,
              onPress: () => serveItems([selectedItem])
            },
            getUnpaidQty(selectedItem) > 0 && {
              label: t("openOrders.void.action"),
              hint: t("openOrders.void.hint"),
              icon: "close",
              tone: "red",
              requiresConnection: true,
              onPress: () => setVoidedItem(selectedItem)
            }
          ]}
        />
      )}
      {voidedItem && (
        <VoidSheet orderId={order.id} item={voidedItem} onClose={() => setVoidedItem(null)} />
      )}
    </Section>
  );
}
