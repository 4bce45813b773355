import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  QueryContent,
  Screen,
  ScreenFooter,
  ScrollContent,
  Text
} from "../../../components/ui";
import { describeProblem } from "../../../i18n/describeError";
import type { ScreenProps } from "../../../navigation/types";
import { useAccount } from "../../../services/account";
import { useWorkspace } from "../../business/workspace";
import { ReceiptCard } from "../components/ReceiptCard";
import { SyncBadge } from "../components/SyncBadge";
import { useSaleQuery } from "../queries";
import { calculateChange, toReceipt, type Receipt } from "../receipt";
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
  return (
    <Column align="center">
      <Text variant="secondary">
        {t(showsChange ? "pos.receipt.changeDue" : "pos.receipt.paid")}
      </Text>
      <Text variant="amount">{formatMoney(showsChange ? change : receipt.total)}</Text>
    </Column>
  );
}

export function ReceiptScreen({ navigation, route }: ScreenProps<"Receipt">): ReactElement {
  const { saleId, isNewSale } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const { business } = useWorkspace();
  const queuedSale = useQueuedSales().find(item => item.payload.id === saleId);
  const saleQuery = useSaleQuery(saleId, !queuedSale);
  const query = queuedSale
    ? { ...saleQuery, error: null, data: toReceipt(queuedSale.payload, business.currency) }
    : saleQuery;

  return (
    <Screen
      title={query.data?.number ?? t("pos.receipt.title")}
      subtitle={query.data && t("pos.receipt.title")}
      isGrouped
      offlineMessage={useOfflineMessage()}
    >
      <QueryContent query={query}>
        {receipt => (
          <ScrollContent>
            <Card>
              <Column align="center" gap="sm">
                <IconTile icon="check" tone="green" size={56} isRound />
                <HeadlineAmount receipt={receipt} isNewSale={isNewSale} />
                <SyncBadge queuedSale={queuedSale} />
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
            </Card>
            <ReceiptCard receipt={receipt} />
          </ScrollContent>
        )}
      </QueryContent>
      {isNewSale && (
        <ScreenFooter>
          <Button label={t("pos.receipt.newSale")} onPress={() => navigation.popTo("Pos")} />
        </ScreenFooter>
      )}
    </Screen>
  );
}
