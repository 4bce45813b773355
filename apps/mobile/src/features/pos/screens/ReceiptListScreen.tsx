import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, IconTile, ListRow, PagedList, Screen, Text } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import type { Schemas } from "../../../services/api/types";
import { useWorkspace } from "../../business/workspace";
import { SyncBadge } from "../components/SyncBadge";
import { useSaleListQuery } from "../queries";
import { toReceipt } from "../receipt";
import { useQueuedSales } from "../saleQueue";
import { useOfflineMessage } from "../useOfflineMessage";

export function ReceiptListScreen({ navigation }: ScreenProps<"ReceiptList">): ReactElement {
  const { t } = useTranslation();
  const { business, location, formatMoney, formatDateTime } = useWorkspace();
  const query = useSaleListQuery();
  const queuedSales = useQueuedSales().filter(item => item.payload.businessId === business.id);
  const queuedSalesById = new Map(queuedSales.map(item => [item.payload.id, item]));
  const localSales = queuedSales.map(item => toReceipt(item.payload, business.currency)).reverse();
  const syncedSales = query.data?.filter(sale => !queuedSalesById.has(sale.id));

  function renderSale(sale: Schemas["SaleSummary"]): ReactElement {
    const queuedSale = queuedSalesById.get(sale.id);
    const methods = sale.tenders.map(tender => t(`pos.methods.${tender.method}`));
    return (
      <ListRow
        title={sale.number}
        subtitle={[formatDateTime(sale.createdAt), ...methods].join(" · ")}
        leading={
          sale.tenders[0]?.method === "card" ? (
            <IconTile icon="credit-card-outline" tone="blue" />
          ) : (
            <IconTile icon="cash" tone="green" />
          )
        }
        trailing={
          <>
            <Text variant="rowTitle">{formatMoney(sale.total)}</Text>
            {queuedSale && <SyncBadge queuedSale={queuedSale} />}
          </>
        }
        onPress={() => navigation.navigate("Receipt", { saleId: sale.id })}
      />
    );
  }

  return (
    <Screen
      title={t("pos.receipts.title")}
      subtitle={location.name}
      offlineMessage={useOfflineMessage()}
    >
      <PagedList
        query={query}
        items={localSales.length > 0 ? [...localSales, ...(syncedSales ?? [])] : syncedSales}
        renderItem={renderSale}
        emptyState={
          <EmptyState
            icon="receipt-text-outline"
            title={t("pos.receipts.emptyTitle")}
            message={t("pos.receipts.emptyMessage")}
            action={{
              label: t("pos.receipt.newSale"),
              onPress: () => navigation.navigate("Pos", undefined, { pop: true })
            }}
          />
        }
      />
    </Screen>
  );
}
