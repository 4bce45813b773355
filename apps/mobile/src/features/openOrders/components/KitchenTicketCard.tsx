import type { OrderItemStatus } from "@tradehall/shared";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  Button,
  Card,
  Column,
  Divider,
  Icon,
  IconTile,
  SplitRow,
  StatusBadge,
  Text,
  Touchable,
  useFeedback
} from "../../../components/ui";
import { size, spacing, type Tone } from "../../../styles/theme";
import { formatElapsedTime, formatItemTitle, ORDER_KIND_STYLES } from "../orderDisplay";
import { useSetItemStatuses, type KitchenTicket } from "../queries";

const SLOW_MINUTES = 10;
const LATE_MINUTES = 20;

type TicketItem = KitchenTicket["items"][number];

function getWaitTone(minuteCount: number): Tone {
  if (minuteCount >= LATE_MINUTES) return "red";
  return minuteCount >= SLOW_MINUTES ? "amber" : "blue";
}

function TicketItemRow({ item, onToggle }: { item: TicketItem; onToggle(): void }): ReactElement {
  const { t } = useTranslation();
  const qty = item.qty - item.voidedQty;
  const isDone = item.status !== "sent";
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      disabled={qty === 0 || item.status === "served"}
      onPress={onToggle}
      style={styles.item}
    >
      {qty === 0 ? (
        <Icon name="close-circle-outline" tone="red" />
      ) : (
        <Icon
          name={isDone ? "check-circle" : "circle-outline"}
          color={isDone ? "primary" : "textSecondary"}
        />
      )}
      <Column isFlexible>
        <Text variant="rowTitle" style={qty === 0 && styles.voided}>
          {formatItemTitle(qty || item.qty, item.name)}
        </Text>
        {item.optionNames.length > 0 && (
          <Text color="textSecondary">{item.optionNames.join(", ")}</Text>
        )}
        {item.note !== "" && (
          <Text variant="label" tone="orange">
            {item.note}
          </Text>
        )}
      </Column>
      {item.voidedQty > 0 && (
        <StatusBadge label={t("openOrders.void.count", { count: item.voidedQty })} tone="red" />
      )}
    </Touchable>
  );
}

export function KitchenTicketCard({
  ticket,
  now
}: {
  ticket: KitchenTicket;
  now: Date;
}): ReactElement {
  const { t } = useTranslation();
  const { showErrorToast } = useFeedback();
  const mutation = useSetItemStatuses(ticket.orderId);
  const isReady = ticket.items.every(item => item.status !== "sent" || item.voidedQty === item.qty);

  function setStatus(items: TicketItem[], status: OrderItemStatus): void {
    mutation.mutate({ itemIds: items.map(item => item.id), status }, { onError: showErrorToast });
  }

  return (
    <Card>
      <SplitRow
        leading={<IconTile {...ORDER_KIND_STYLES[ticket.kind]} />}
        trailing={
          <StatusBadge
            label={formatElapsedTime(ticket.sentAt, now)}
            icon="timer-outline"
            tone={isReady ? "green" : getWaitTone(differenceInMinutes(now, ticket.sentAt))}
          />
        }
      >
        <Text variant="screenTitle" role="heading">
          {ticket.name}
        </Text>
        <Text variant="secondary">
          {ticket.kind === "table"
            ? ticket.waiterName
            : `${t(`openOrders.kinds.${ticket.kind}`)} · ${ticket.waiterName}`}
        </Text>
      </SplitRow>
      <Divider />
      <Column gap="md">
        {ticket.items.map(item => (
          <TicketItemRow
            key={item.id}
            item={item}
            onToggle={() => setStatus([item], item.status === "sent" ? "ready" : "sent")}
          />
        ))}
      </Column>
      <Button
        label={t(isReady ? "openOrders.markServed" : "openOrders.kitchen.markReady")}
        variant={isReady ? "tonal" : "primary"}
        requiresConnection
        isLoading={mutation.isPending}
        onPress={() => setStatus(ticket.items, isReady ? "served" : "ready")}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: size.touchTarget
  },
  voided: { textDecorationLine: "line-through" }
});
