import { ORDER_STATUSES, type OrderStatus, type TradeParty } from "@tradehall/shared";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Chips,
  ListRow,
  NoResultsState,
  PagedList,
  StatusBadge,
  Text
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { PagedQuery } from "../../../services/usePagedQuery";
import { joinDetails } from "../../documents/documentDisplay";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";
import { getBuyerName, getOrderBadge } from "../orderDisplay";
import type { OrderSummary } from "../queries";

function OrderRow({ order, party }: { order: OrderSummary; party: TradeParty }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDate } = useTradeFormatters(order.currency);
  const name = party === "seller" ? getBuyerName(order) : order.sellerName;
  const isForBusiness = party === "buyer" && order.buyerBusinessId !== null;
  const details = joinDetails([`#${order.number}`, formatDate(order.createdAt)]);
  return (
    <ListRow
      title={name}
      subtitle={
        isForBusiness
          ? `${details}\n${t("orders.forBusiness", { name: order.buyerName })}`
          : details
      }
      leading={<Avatar name={name} size={44} />}
      trailing={
        <>
          <Text variant="rowTitle">{formatMoney(order.total)}</Text>
          <StatusBadge {...getOrderBadge(order)} />
        </>
      }
      onPress={() => navigation.push("MarketOrder", { orderId: order.id })}
    />
  );
}

interface OrderListProps {
  party: TradeParty;
  query: PagedQuery<OrderSummary>;
  status: OrderStatus | undefined;
  onChangeStatus(status: OrderStatus | undefined): void;
  emptyState: ReactElement;
}

export function OrderList({ party, query, status, ...props }: OrderListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Chips<OrderStatus | undefined>
        options={[
          { value: undefined, label: t("common.all") },
          ...ORDER_STATUSES.map(value => ({ value, label: t(`orders.statuses.delivery.${value}`) }))
        ]}
        value={status}
        onChange={props.onChangeStatus}
      />
      <PagedList
        query={query}
        renderItem={order => <OrderRow order={order} party={party} />}
        emptyState={
          status ? (
            <NoResultsState search="" onClear={() => props.onChangeStatus(undefined)} />
          ) : (
            props.emptyState
          )
        }
      />
    </>
  );
}
