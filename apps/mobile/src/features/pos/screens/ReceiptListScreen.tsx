import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, NoResultsState, PagedList, Screen, SearchField } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { SaleRow } from "../components/SaleRow";
import { useSaleListQuery } from "../queries";
import { toReceipt, type Receipt } from "../receipt";
import { useQueuedSales } from "../saleQueue";
import { useOfflineMessage } from "../useOfflineMessage";

function matchesSearch(receipt: Receipt, search: string): boolean {
  const texts = [
    receipt.number,
    receipt.contactName,
    ...receipt.lines.map(line => line.description)
  ];
  return (
    receipt.total === search.replace(",", ".") ||
    texts.some(text => text?.toLowerCase().includes(search.toLowerCase()))
  );
}

export function ReceiptListScreen({ navigation }: ScreenProps<"ReceiptList">): ReactElement {
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const [searchText, setSearchText] = useState("");
  const search = useDebouncedValue(searchText.trim());
  const query = useSaleListQuery(search);
  const queuedSales = useQueuedSales();
  const queuedSalesById = new Map(queuedSales.map(item => [item.payload.id, item]));
  const localReceipts = useMemo(
    () =>
      queuedSales
        .filter(item => item.payload.shift.locationId === location.id)
        .map(item => toReceipt(item.payload))
        .reverse(),
    [queuedSales, location.id]
  );
  const localMatches = localReceipts.filter(receipt => matchesSearch(receipt, search));
  // An offline search would otherwise show the previous search's rows as its own.
  const serverSales = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const syncedSales = serverSales?.filter(sale => !queuedSalesById.has(sale.id));

  const emptyState = search ? (
    <NoResultsState search={search} onClear={() => setSearchText("")} />
  ) : (
    <EmptyState
      icon="receipt-text-outline"
      title={t("pos.receipts.emptyTitle")}
      message={t("pos.receipts.emptyMessage")}
      action={{
        label: t("pos.receipt.newSale"),
        onPress: () => navigation.navigate("Pos", undefined, { pop: true })
      }}
    />
  );

  return (
    <Screen
      title={t("pos.receipts.title")}
      subtitle={location.name}
      offlineMessage={useOfflineMessage()}
    >
      <SearchField
        placeholder={t("pos.receipts.search")}
        value={searchText}
        onChangeText={setSearchText}
      />
      <PagedList
        query={{ ...query, data: serverSales } as typeof query}
        items={localMatches.length > 0 ? [...localMatches, ...(syncedSales ?? [])] : syncedSales}
        renderItem={sale => <SaleRow sale={sale} queuedSale={queuedSalesById.get(sale.id)} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
