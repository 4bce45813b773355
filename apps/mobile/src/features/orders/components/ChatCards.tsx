import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, StatusBadge, Text } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import type { CardProps } from "../../chat/cards";
import { DOCUMENT_ICON_STYLES, joinDetails } from "../../documents/documentDisplay";
import { ChatCardFrame } from "../../marketplace/components/ChatCardFrame";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";
import { useFormatters } from "../../../i18n/formatters";
import { getOrderBadge, getOrderTitle, getTradeDocumentBadge } from "../orderDisplay";
import { useOrderQuery, useTradeDocumentQuery, type OrderDetail } from "../queries";
import { useOrderSteps, type OrderSheetName } from "../useOrderSteps";
import { useTradeDocumentAction } from "../useTradeDocumentAction";
import { OrderSheet } from "./OrderSheet";

const ORDER_TILE = <IconTile icon="cart-outline" tone="orange" />;

function Total({ record }: { record: { total: string; currency: string } }): ReactElement {
  const { formatMoney } = useTradeFormatters(record.currency);
  return <Text variant="screenTitle">{formatMoney(record.total)}</Text>;
}

function LoadedOrderCard({ order, onOpen }: { order: OrderDetail; onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<OrderSheetName | null>(null);
  const { steps, isPending } = useOrderSteps(order, setSheetName);
  const [step] = steps;
  return (
    <>
      <ChatCardFrame
        picture={ORDER_TILE}
        title={getOrderTitle(order)}
        subtitle={joinDetails([
          order.purchaseOrderNumber,
          t("orders.itemCount", { count: order.lineCount })
        ])}
        figure={<Total record={order} />}
        badge={<StatusBadge {...getOrderBadge(order)} />}
        action={step && { label: step.label, isLoading: isPending, onPress: step.onPress }}
        onOpen={onOpen}
      />
      {sheetName && (
        <OrderSheet name={sheetName} order={order} onClose={() => setSheetName(null)} />
      )}
    </>
  );
}

export function OrderChatCard({ cardId, message }: CardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const order = useOrderQuery(cardId).data;
  const openOrder = (): void => navigation.push("MarketOrder", { orderId: cardId });
  if (order) return <LoadedOrderCard order={order} onOpen={openOrder} />;
  return (
    <ChatCardFrame
      picture={ORDER_TILE}
      title={getOrderTitle({ number: message.card?.parameters.number ?? "" })}
      subtitle={t("marketplace.title")}
      onOpen={openOrder}
    />
  );
}

export function TradeDocumentChatCard({ cardId, message }: CardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDay } = useFormatters();
  const document = useTradeDocumentQuery(cardId).data;
  const action = useTradeDocumentAction(document);
  const kind = message.card?.parameters.kind === "quote" ? "quote" : "invoice";
  const openDocument = (): void => navigation.push("TradeDocument", { documentId: cardId });
  const hasDifferences = Boolean(document?.comparison?.differences.length);
  return (
    <ChatCardFrame
      picture={<IconTile {...DOCUMENT_ICON_STYLES[kind === "quote" ? "quote" : "bill"]} />}
      title={t(`documents.kinds.${kind}.name`)}
      subtitle={joinDetails([
        message.card?.parameters.number,
        document?.dueDate &&
          t(`orders.document.dates.${kind}`, { date: formatDay(document.dueDate) })
      ])}
      figure={document && <Total record={document} />}
      badge={document && <StatusBadge {...getTradeDocumentBadge(document)} />}
      action={
        hasDifferences ? { label: t("orders.document.review"), onPress: openDocument } : action
      }
      onOpen={openDocument}
    />
  );
}
