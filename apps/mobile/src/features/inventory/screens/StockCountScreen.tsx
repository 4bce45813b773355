import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Chips,
  Column,
  EmptyState,
  Gutter,
  IconButton,
  ListSkeleton,
  NoResultsState,
  QueryContent,
  Screen,
  ScreenFooter,
  SearchField
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { useCatalogQuery, type RegisterProduct } from "../../pos/catalogStore";
import { findProductByCode } from "../../pos/productIndex";
import { BarcodeScannerView } from "../../scanner/components/BarcodeScannerView";
import { ScanResultBanner } from "../../scanner/components/ScanResultBanner";
import { CountProductList } from "../components/CountProductList";
import { CountQuantitySheet } from "../components/CountQuantitySheet";
import { useCountDraft } from "../countDraft";
import { searchTrackedProducts } from "../trackedProducts";
import { useCountScanning } from "../useCountScanning";

const FILTERS = ["all", "remaining", "counted"] as const;

export function StockCountScreen({ navigation }: ScreenProps<"StockCount">): ReactElement {
  const { t } = useTranslation();
  const { businessId, location } = useWorkspace();
  const query = useCatalogQuery(businessId, location.id);
  const { lines } = useCountDraft();
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>("all");
  const [isScanning, setIsScanning] = useState(false);
  const [selectedProduct, setSelectedProduct] = useState<RegisterProduct | null>(null);
  const { countCode, lastResult } = useCountScanning(query.data, setSelectedProduct);
  const matches = useMemo(
    () => query.data && searchTrackedProducts(query.data, search),
    [query.data, search]
  );
  const products =
    filter === "all"
      ? matches
      : matches?.filter(product => product.id in lines === (filter === "counted"));
  const count = Object.keys(lines).length;

  // A Bluetooth scanner types the code and presses Enter.
  function submitSearch(text: string): void {
    const isCode = query.data && findProductByCode(query.data, text);
    if (!text.trim() || (!isCode && matches?.length)) return;
    countCode(text);
    setSearch("");
  }

  function clearFilters(): void {
    setSearch("");
    setFilter("all");
  }

  const emptyState =
    search || filter !== "all" ? (
      <NoResultsState search={search} onClear={clearFilters} />
    ) : (
      <EmptyState
        icon="clipboard-check-outline"
        tone="violet"
        title={t("inventory.noTrackedProducts")}
        message={t("inventory.count.emptyMessage")}
      />
    );

  return (
    <Screen
      title={t("inventory.count.title")}
      subtitle={location.name}
      offlineMessage={t("inventory.offline")}
    >
      <SearchField
        placeholder={t("products.searchPlaceholder")}
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={event => submitSearch(event.nativeEvent.text)}
        submitBehavior="submit"
        accessory={
          <IconButton
            icon={isScanning ? "close" : "barcode-scan"}
            tone="green"
            label={t(isScanning ? "inventory.count.stopScanning" : "scanner.scan")}
            onPress={() => setIsScanning(!isScanning)}
          />
        }
      />
      {(isScanning || lastResult) && (
        <Gutter gap="sm">
          {isScanning && (
            <BarcodeScannerView onScan={countCode} isPaused={selectedProduct !== null} />
          )}
          {lastResult && <ScanResultBanner result={lastResult} />}
        </Gutter>
      )}
      <Chips
        options={FILTERS.map(value => ({ value, label: t(`inventory.count.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <Column isFlexible>
        <QueryContent query={{ ...query, data: products }} skeleton={<ListSkeleton />}>
          {rows =>
            rows.length === 0 ? (
              emptyState
            ) : (
              <CountProductList products={rows} onSelect={setSelectedProduct} />
            )
          }
        </QueryContent>
      </Column>
      <ScreenFooter>
        <Button
          label={t("inventory.count.review")}
          trailingLabel={t("inventory.productCount", { count })}
          isDisabled={count === 0}
          onPress={() => navigation.navigate("StockCountReview")}
        />
      </ScreenFooter>
      {selectedProduct && (
        <CountQuantitySheet product={selectedProduct} onClose={() => setSelectedProduct(null)} />
      )}
    </Screen>
  );
}
