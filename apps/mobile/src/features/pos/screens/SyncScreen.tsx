import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import {
  Banner,
  Button,
  EmptyState,
  Gutter,
  IconTile,
  ListRow,
  Screen,
  ScreenFooter,
  Text,
  useFeedback
} from "../../../components/ui";
import { describeProblem } from "../../../i18n/describeError";
import { createMoneyFormatters, useFormatters } from "../../../i18n/formatters";
import { useStackNavigation } from "../../../navigation/hooks";
import { useAccount } from "../../../services/account";
import type { QueuedItem } from "../../../services/offlineQueue";
import { useWorkspaceQuery, WorkspaceContext } from "../../business/workspace";
import { QueuedCountList } from "../../inventory/components/QueuedCountList";
import { getCountQueue } from "../../inventory/countQueue";
import { toReceipt } from "../receipt";
import { isHeldSale, getSaleQueue, useQueuedSales, type LocalSale } from "../saleQueue";
import { useOfflineMessage } from "../useOfflineMessage";
import { useLocale } from "../../../i18n/language";

type QueuedSale = QueuedItem<LocalSale>;

function QueuedSaleRow({ item }: { item: QueuedSale }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useStackNavigation();
  const { formatDateTime } = useFormatters();
  const workspace = useWorkspaceQuery().data;
  const { payload: sale, problem } = item;
  const { formatMoney } = createMoneyFormatters(useLocale(), sale.currency);
  const canOpen = workspace?.businessId === sale.businessId && workspace.hasPermission("pos.sell");
  return (
    <>
      <ListRow
        title={sale.number}
        subtitle={`${sale.businessName} · ${formatDateTime(sale.createdAt)}`}
        leading={
          problem ? (
            <IconTile icon="cloud-alert-outline" tone="red" />
          ) : (
            <IconTile icon="cloud-upload-outline" tone="amber" />
          )
        }
        trailing={<Text variant="rowTitle">{formatMoney(toReceipt(sale).total)}</Text>}
        onPress={canOpen ? () => navigation.navigate("Receipt", { saleId: sale.id }) : undefined}
      />
      {problem && (
        <Gutter gap="sm">
          <Banner message={describeProblem(problem)} tone={isHeldSale(item) ? "amber" : "red"} />
          <Button
            label={t("common.retry")}
            accessibilityLabel={t("pos.sync.retry", { name: sale.number })}
            variant="tonal"
            requiresConnection
            onPress={() => getSaleQueue(account).retryItem(sale.id)}
          />
        </Gutter>
      )}
    </>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const queue = getSaleQueue(account);
  const countQueue = getCountQueue(account);
  const workspace = useWorkspaceQuery().data ?? null;
  const hasQueuedCounts = useStore(countQueue.store, ({ items }) =>
    items.some(item => item.payload.businessId === workspace?.businessId)
  );
  const { showToast } = useFeedback();
  const queuedSales = useQueuedSales();
  const offlineMessage = useOfflineMessage();
  const [isSyncing, setIsSyncing] = useState(false);
  const refusedSales = queuedSales.filter(item => item.problem);
  const waitingSales = queuedSales.filter(item => !item.problem);
  const withHeading = (heading: string, items: QueuedSale[]): (string | QueuedSale)[] =>
    items.length > 0 ? [heading, ...items] : [];
  const rows = [
    ...withHeading(t("pos.receipt.needsAttention"), refusedSales),
    ...withHeading(t("pos.sync.waiting"), waitingSales)
  ];

  async function syncNow(): Promise<void> {
    setIsSyncing(true);
    for (const item of refusedSales) queue.retryItem(item.payload.id);
    await Promise.all([queue.flushItems(), countQueue.flushItems()]);
    setIsSyncing(false);
    if ([queue, countQueue].some(({ store }) => store.getState().items.length > 0))
      showToast(t("pos.sync.stillWaiting"));
  }

  return (
    <Screen title={t("pos.sync.title")} offlineMessage={offlineMessage}>
      {rows.length === 0 && !hasQueuedCounts ? (
        <EmptyState
          icon="cloud-check-outline"
          title={t("pos.sync.emptyTitle")}
          message={t("pos.sync.emptyMessage")}
        />
      ) : (
        <>
          <FlashList
            data={rows}
            keyExtractor={row => (typeof row === "string" ? row : row.payload.id)}
            ListFooterComponent={
              hasQueuedCounts ? (
                <WorkspaceContext value={workspace}>
                  <QueuedCountList />
                </WorkspaceContext>
              ) : null
            }
            getItemType={row => typeof row}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) =>
              typeof item === "string" ? (
                <Gutter>
                  <Text variant="label" role="heading">
                    {item}
                  </Text>
                </Gutter>
              ) : (
                <QueuedSaleRow item={item} />
              )
            }
          />
          <ScreenFooter>
            <Button
              label={t("pos.sync.syncNow")}
              icon="sync"
              isLoading={isSyncing}
              onPress={syncNow}
            />
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
