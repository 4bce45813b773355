import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Chips,
  EmptyState,
  IconButton,
  NoResultsState,
  PagedList,
  Screen,
  ScreenFooter,
  SearchField
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useDebouncedValue } from "../../../services/useDebouncedValue";
import { useWorkspace } from "../../business/workspace";
import { ImportMenuButton } from "../../imports/components/ImportMenuButton";
import { ScanButton } from "../../scanner/components/ScanButton";
import { ProductRow } from "../components/ProductRow";
import { PRODUCT_STATUSES, useProductListQuery } from "../queries";

export function ProductListScreen({ navigation, route }: ScreenProps<"ProductList">): ReactElement {
  const { t } = useTranslation();
  const { location, hasPermission } = useWorkspace();
  const status = PRODUCT_STATUSES.find(value => value === route.params?.status) ?? "active";
  const [searchText, setSearchText] = useState("");
  const [scannedCode, setScannedCode] = useState<string | null>(null);
  const search = useDebouncedValue(searchText.trim());
  const query = useProductListQuery(status, search);
  const addAction = hasPermission("products.manage") && {
    label: t("products.add"),
    requiresConnection: true,
    onPress: () =>
      navigation.navigate("NewProduct", search === scannedCode ? { barcode: search } : undefined)
  };

  function resetFilters(text: string): void {
    setSearchText(text);
    navigation.setParams({ status: undefined });
  }

  function searchBarcode(code: string): void {
    setScannedCode(code);
    resetFilters(code);
  }

  function renderEmptyState(): ReactElement {
    if (search === scannedCode) {
      return (
        <EmptyState
          icon="barcode"
          tone="blue"
          title={t("products.unknownBarcode")}
          message={search}
          action={addAction && { ...addAction, label: t("products.addWithBarcode") }}
        />
      );
    }
    if (search) return <NoResultsState search={search} onClear={() => resetFilters("")} />;
    return (
      <EmptyState
        icon="package-variant-closed"
        tone="orange"
        title={t(`products.empty.${status}.title`)}
        message={t(`products.empty.${status}.message`)}
        action={status === "active" && addAction}
        secondaryAction={
          status === "active" &&
          addAction && {
            label: t("imports.titles.products"),
            icon: "tray-arrow-down",
            requiresConnection: true,
            onPress: () => navigation.navigate("ImportProducts")
          }
        }
      />
    );
  }

  return (
    <Screen
      title={t("products.title")}
      subtitle={location.name}
      actions={
        <>
          <ImportMenuButton kind="products" />
          {addAction && <IconButton icon="plus" {...addAction} />}
        </>
      }
    >
      <SearchField
        placeholder={t("products.searchPlaceholder")}
        value={searchText}
        onChangeText={setSearchText}
        accessory={<ScanButton onScan={searchBarcode} />}
      />
      <Chips
        options={PRODUCT_STATUSES.map(value => ({ value, label: t(`products.filters.${value}`) }))}
        value={status}
        onChange={value => navigation.setParams({ status: value })}
      />
      <PagedList
        query={query}
        renderItem={product => <ProductRow product={product} />}
        emptyState={renderEmptyState()}
      />
      {status === "lowStock" && hasPermission("purchases.manage") && (
        <ScreenFooter>
          <Button
            label={t("purchases.reorder.title")}
            icon="cart-outline"
            onPress={() => navigation.navigate("Reorder")}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}
