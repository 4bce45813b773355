import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  Row,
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
import { useSelectWorkspace } from "../../business/workspace";
import { DOCUMENT_ICON_STYLES, joinDetails } from "../../documents/documentDisplay";
import { Stars } from "../../marketplace/components/Stars";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { MenuButton } from "../../social/components/MenuButton";
import { OrderSheet } from "../components/OrderSheet";
import { OrderTimeline } from "../components/OrderTimeline";
import { TradeLines } from "../components/TradeLines";
import { getBuyerName, getOrderBadge, getOrderTitle } from "../orderDisplay";
import { useOrderQuery, type OrderDetail } from "../queries";
import { useOrderSteps, type OrderSheetName } from "../useOrderSteps";

interface OrderProps {
  order: OrderDetail;
}

function SummaryCard({ order }: OrderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useTradeFormatters(order.currency);
  const { fulfilmentMethod, address, note, purchaseOrderNumber } = order;
  return (
    <Card>
      <Column gap="xs">
        <SplitRow trailing={<StatusBadge {...getOrderBadge(order)} />}>
          <Text variant="secondary">{t("documents.total")}</Text>
        </SplitRow>
        <Text variant="amount">{formatMoney(order.total)}</Text>
      </Column>
      <Column gap="sm">
        {address ? (
          <ValueRow label={t(`orders.addresses.${fulfilmentMethod}`)} value={address} />
        ) : null}
        {purchaseOrderNumber && order.viewerParty === "seller" && (
          <ValueRow label={t("orders.buyerReference")} value={purchaseOrderNumber} />
        )}
        {note ? <ValueRow label={t("orders.note")} value={note} /> : null}
      </Column>
    </Card>
  );
}

function DocumentsSection({ order }: OrderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const selectWorkspace = useSelectWorkspace();
  const { formatMoney } = useTradeFormatters(order.currency);
  const { ownDocument, invoices } = order;
  const isSeller = order.viewerParty === "seller";
  const ownKind = isSeller ? "order" : "purchaseOrder";
  if (!ownDocument && invoices.length === 0) return null;

  function openOwnDocument(documentId: string): void {
    selectWorkspace({
      businessId: (isSeller ? order.sellerId : order.buyerBusinessId) ?? undefined
    });
    navigation.push("Document", { side: isSeller ? "sales" : "purchases", documentId });
  }

  return (
    <Section title={t("orders.documents")}>
      <RowGroup>
        {invoices.map(({ id, number, status, total }) => (
          <SettingsRow
            key={id}
            {...DOCUMENT_ICON_STYLES.invoice}
            title={number}
            subtitle={joinDetails([
              t("documents.kinds.invoice.name"),
              formatMoney(total),
              status !== "sent" && t(`documents.statuses.${status}`)
            ])}
            onPress={() =>
              isSeller && ownDocument
                ? openOwnDocument(id)
                : navigation.push("TradeDocument", { documentId: id })
            }
          />
        ))}
        {ownDocument && (
          <SettingsRow
            {...DOCUMENT_ICON_STYLES[ownKind]}
            title={ownDocument.number}
            subtitle={t(`documents.kinds.${ownKind}.name`)}
            onPress={() => openOwnDocument(ownDocument.id)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function OrderNotices({ order }: OrderProps): ReactElement {
  const { t } = useTranslation();
  const { currency, buyerCurrency, sellerName } = order;
  const isReduced = order.lines.some(line => Number(line.qty) < Number(line.orderedQty));
  if (order.viewerParty === "seller" || order.status === "cancelled") return <></>;
  return (
    <>
      {isReduced && <Banner tone="amber" message={t("orders.reduced", { sellerName })} />}
      {buyerCurrency && (
        <Banner tone="amber" message={t("orders.unlinked.order", { currency, buyerCurrency })} />
      )}
    </>
  );
}

function OrderView({ order, onRefresh }: OrderProps & { onRefresh(): unknown }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [sheetName, setSheetName] = useState<OrderSheetName | null>(null);
  const { steps, menuActions, isPending } = useOrderSteps(order, setSheetName);
  const [primaryStep, ...otherSteps] = steps;
  const { conversationId, rating } = order;
  const isUnderWay = order.status === "shipped";
  const title = getOrderTitle(order);
  return (
    <Screen
      title={title}
      subtitle={order.viewerParty === "seller" ? getBuyerName(order) : order.sellerName}
      isGrouped
      actions={
        <>
          {conversationId && (
            <IconButton
              icon="message-outline"
              label={t("orders.openChat")}
              onPress={() => navigation.navigate("Conversation", { conversationId })}
            />
          )}
          {menuActions.length > 0 && (
            <MenuButton
              label={t("documents.moreActions")}
              title={title}
              actions={menuActions.map(action => ({ ...action, requiresConnection: true }))}
            />
          )}
        </>
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <OrderNotices order={order} />
        <SummaryCard order={order} />
        {isUnderWay && <OrderTimeline order={order} />}
        <TradeLines record={order} />
        <DocumentsSection order={order} />
        {!isUnderWay && <OrderTimeline order={order} />}
        {rating && (
          <Section title={t("orders.rating.section")}>
            <Card>
              <Stars count={rating.stars} />
              {rating.comment ? <Text>{rating.comment}</Text> : null}
            </Card>
          </Section>
        )}
      </ScrollContent>
      {primaryStep && (
        <ScreenFooter>
          <Row gap="sm">
            {otherSteps.map(({ label, onPress }) => (
              <Button
                key={label}
                label={label}
                variant="tonal"
                isDisabled={isPending}
                requiresConnection
                onPress={onPress}
              />
            ))}
            <Button
              label={primaryStep.label}
              isFlexible
              isLoading={isPending}
              requiresConnection
              onPress={primaryStep.onPress}
            />
          </Row>
        </ScreenFooter>
      )}
      {sheetName && (
        <OrderSheet name={sheetName} order={order} onClose={() => setSheetName(null)} />
      )}
    </Screen>
  );
}

export function OrderScreen({ route }: ScreenProps<"MarketOrder">): ReactElement {
  const { t } = useTranslation();
  const query = useOrderQuery(route.params.orderId);
  return (
    <QueryScreen title={t("orders.name")} query={query}>
      {order => <OrderView order={order} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
