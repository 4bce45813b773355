import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  IconTile,
  QueryContent,
  Row,
  Screen,
  ScreenFooter,
  ScrollContent,
  Text
} from "../../../components/ui";
import { describeProblem } from "../../../i18n/describeError";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useAccount } from "../../../services/account";
import { useWorkspace } from "../../business/workspace";
import { ShareSaleInvoiceButton } from "../../sending/components/ShareSaleInvoiceButton";
import { ReceiptActions } from "../components/ReceiptActions";
import { ReceiptCard } from "../components/ReceiptCard";
import { SyncBadge, RefundBadge } from "../components/SaleBadges";
import { useSaleQuery } from "../queries";
import { toReceipt, calculateChange, isRefundable, type Receipt } from "../receipt";
import { getSaleQueue, useQueuedSales } from "../saleQueue";
import { useOfflineMessage } from "../useOfflineMessage";

/** Right after a sale, the change to give matters more than the total. */
function HeadlineAmount({
  receipt,
  isNewSale
}: {
  receipt: Receipt;
  isNewSale?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useWorkspace();
  const change = calculateChange(receipt);
  const showsChange = isNewSale && change.gt(0);
  const isOnAccount = receipt.tenders.some(tender => tender.method === "account");
  const totalLabel = t(isOnAccount ? "pos.receipt.sold" : "pos.receipt.paid");
  return (
    <Column align="center">
      <Text variant="secondary">{showsChange ? t("pos.receipt.changeDue") : totalLabel}</Text>
      <Text variant="amount">
        {formatMoney(showsChange ? change : new Big(receipt.total).plus(receipt.tip))}
      </Text>
    </Column>
  );
}

export function ReceiptScreen({ navigation, route }: ScreenProps<"Receipt">): ReactElement {
  const { saleId, isNewSale, isOrderPayment } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const goBack = useGoBack();
  const { businessId, hasPermission } = useWorkspace();
  const offlineMessage = useOfflineMessage();
  const queuedSale = useQueuedSales().find(item => item.payload.id === saleId);
  const saleQuery = useSaleQuery(saleId, !queuedSale);
  const query = queuedSale
    ? { ...saleQuery, error: null, data: toReceipt(queuedSale.payload) }
    : saleQuery;
  const canRefund =
    !queuedSale && hasPermission("pos.refund") && query.data && isRefundable(query.data);

  if (queuedSale && queuedSale.payload.businessId !== businessId) {
    return (
      <Screen title={queuedSale.payload.number}>
        <EmptyState
          icon="storefront-outline"
          tone="amber"
          title={t("pos.receipt.otherBusinessTitle", { name: queuedSale.payload.businessName })}
          message={t("pos.receipt.otherBusinessMessage")}
          action={{ label: t("pos.sync.title"), onPress: () => navigation.popTo("Sync") }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={query.data?.number ?? t("pos.receipt.title")}
      subtitle={query.data && t("pos.receipt.title")}
      isGrouped
      offlineMessage={offlineMessage}
    >
      <QueryContent query={query}>
        {receipt => (
          <ScrollContent onRefresh={queuedSale ? undefined : saleQuery.refetch}>
            <Card>
              <Column align="center" gap="sm">
                <IconTile icon="check" tone="green" size={56} isRound />
                <HeadlineAmount receipt={receipt} isNewSale={isNewSale} />
                <Row gap="sm">
                  <SyncBadge queuedSale={queuedSale} isHeld={receipt.isHeld} />
                  <RefundBadge sale={receipt} />
                </Row>
              </Column>
              {queuedSale?.problem && (
                <>
                  <Banner message={describeProblem(queuedSale.problem)} />
                  <Button
                    label={t("common.retry")}
                    variant="tonal"
                    onPress={() => getSaleQueue(account).retryItem(saleId)}
                  />
                </>
              )}
              <ReceiptActions receipt={receipt} />
              {!queuedSale && !receipt.isHeld && receipt.contactId && (
                <ShareSaleInvoiceButton saleId={saleId} saleNumber={receipt.number} />
              )}
            </Card>
            <ReceiptCard receipt={receipt} />
          </ScrollContent>
        )}
      </QueryContent>
      {isNewSale && (
        <ScreenFooter>
          {isOrderPayment ? (
            <Button label={t("pos.receipt.done")} onPress={goBack} />
          ) : (
            <Button label={t("pos.receipt.newSale")} onPress={() => navigation.popTo("Pos")} />
          )}
        </ScreenFooter>
      )}
      {!isNewSale && canRefund && (
        <ScreenFooter>
          <Button
            label={t("pos.refund.title")}
            icon="cash-refund"
            requiresConnection
            onPress={() => navigation.navigate("Refund", { saleId })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
