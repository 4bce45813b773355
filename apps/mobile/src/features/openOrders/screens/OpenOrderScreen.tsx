import { getUnpaidQty, sumDecimals } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconTile,
  ListRow,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent,
  Section,
  StatusBadge,
  Text,
  useFeedback
} from "../../../components/ui";
import { useGoBack, useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { OrderActions } from "../components/OrderActions";
import { DraftItems, SentItems } from "../components/OrderItems";
import { useCloseOrder, useOrderQuery, type OpenOrder } from "../queries";
import { useDraft, type Draft } from "../useDraft";

function BalanceCard({ order }: { order: OpenOrder }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const paidTotal = sumDecimals(order.sales.map(sale => sale.total));
  return (
    <Card>
      <Column align="center" gap="xs">
        <Text variant="secondary">
          {t(order.closedAt ? "pos.receipt.paid" : "pos.payment.leftToPay")}
        </Text>
        <Text variant="amount">{formatMoney(order.closedAt ? paidTotal : order.unpaidTotal)}</Text>
        {order.closedAt && (
          <StatusBadge label={t("openOrders.order.closed")} tone="green" icon="check" />
        )}
      </Column>
    </Card>
  );
}

function PaidBills({ order }: { order: OpenOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, hasPermission } = useWorkspace();
  return (
    <Section title={t("pos.receipts.title")}>
      <RowGroup>
        {order.sales.map(({ id: saleId, number, total, tip }) => (
          <ListRow
            key={saleId}
            title={number}
            subtitle={
              new Big(tip).gt(0)
                ? t("openOrders.order.withTip", { amount: formatMoney(tip) })
                : undefined
            }
            leading={<IconTile icon="receipt-text-outline" tone="green" />}
            trailing={<Text variant="rowTitle">{formatMoney(total)}</Text>}
            onPress={
              hasPermission("pos.sell")
                ? () => navigation.navigate("Receipt", { saleId })
                : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function NextStepButton({ order, draft }: { order: OpenOrder; draft: Draft }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const goBack = useGoBack();
  const { hasPermission } = useWorkspace();
  const { showErrorToast } = useFeedback();
  const closeOrder = useCloseOrder(order.id);
  const buttonProps = { isFlexible: true, requiresConnection: true };
  if (draft.items.length > 0)
    return (
      <Button
        {...buttonProps}
        label={t("openOrders.draft.send")}
        isLoading={draft.isSending}
        onPress={() => draft.sendItems()}
      />
    );
  if (order.items.every(item => getUnpaidQty(item) === 0)) {
    return (
      <Button
        {...buttonProps}
        label={t("openOrders.order.close")}
        variant="tonal"
        isLoading={closeOrder.isPending}
        onPress={() => closeOrder.mutateAsync().then(goBack, showErrorToast)}
      />
    );
  }
  if (!hasPermission("pos.sell")) return null;
  return (
    <Button
      {...buttonProps}
      label={t("openOrders.bill.title")}
      onPress={() => navigation.navigate("OpenOrderBill", { orderId: order.id })}
    />
  );
}

export function OpenOrderScreen({ navigation, route }: ScreenProps<"OpenOrder">): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const { formatTime } = useWorkspace();
  const query = useOrderQuery(orderId);
  const draft = useDraft(orderId);

  function describeOrder({ kind, coverCount, openedAt }: OpenOrder): string {
    const party =
      kind === "takeaway"
        ? t("openOrders.kinds.takeaway")
        : t("openOrders.coverCount", { count: coverCount });
    return `${party} · ${t("openOrders.order.since", { time: formatTime(openedAt) })}`;
  }

  return (
    <Screen
      title={query.data?.name ?? t("openOrders.order.title")}
      subtitle={query.data && describeOrder(query.data)}
      isGrouped
      actions={query.data && !query.data.closedAt && <OrderActions order={query.data} />}
    >
      <QueryContent query={query}>
        {order => {
          const hasDraft = draft.items.length > 0;
          const isEmpty = order.items.length === 0 && !hasDraft && !order.closedAt;
          return (
            <>
              {isEmpty ? (
                <EmptyState
                  icon="silverware-fork-knife"
                  title={t("openOrders.order.emptyTitle")}
                  message={t("openOrders.order.emptyMessage")}
                />
              ) : (
                <ScrollContent onRefresh={query.refetch}>
                  {(order.items.length > 0 || order.closedAt) && <BalanceCard order={order} />}
                  {hasDraft && <DraftItems draft={draft} />}
                  {order.items.length > 0 && <SentItems order={order} />}
                  {order.sales.length > 0 && <PaidBills order={order} />}
                </ScrollContent>
              )}
              {(!order.closedAt || hasDraft) && (
                <ScreenFooter>
                  <Row gap="sm">
                    <Button
                      label={t("openOrders.menu.title")}
                      variant={isEmpty ? "primary" : "tonal"}
                      isFlexible
                      onPress={() => navigation.navigate("OpenOrderMenu", { orderId })}
                    />
                    <NextStepButton order={order} draft={draft} />
                  </Row>
                </ScreenFooter>
              )}
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}
