import { FlashList } from "@shopify/flash-list";
import Big from "big.js";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyState,
  Gutter,
  IconButton,
  ListRow,
  Screen,
  ScreenFooter,
  Text,
  useFeedback
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useIsOnline, useServices } from "../../../services/appRuntime";
import { useWorkspace } from "../../business/workspace";
import { useCatalogQuery, type RegisterProduct } from "../../pos/catalogStore";
import { ProductPicture } from "../../products/components/ProductPicture";
import { useQuantityFormatters } from "../../products/useQuantityFormatters";
import { InsetDivider } from "../components/CountProductList";
import { CountQuantitySheet } from "../components/CountQuantitySheet";
import { DeltaText } from "../components/DeltaText";
import { useCountDraft } from "../countDraft";
import { useDiscardCountConfirmation } from "../useDiscardCountConfirmation";

export function StockCountReviewScreen({
  navigation
}: ScreenProps<"StockCountReview">): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const { showToast } = useFeedback();
  const confirmDiscard = useDiscardCountConfirmation();
  const { businessId, location } = useWorkspace();
  const { formatQuantity } = useQuantityFormatters();
  const productsById = useCatalogQuery(businessId, location.id).data;
  const { lines, discardDraft, finishDraft } = useCountDraft();
  const [selectedProduct, setSelectedProduct] = useState<RegisterProduct | undefined>();
  // The largest differences come first, because they are the ones to count again.
  const rows = Object.values(lines)
    .map(line => ({ ...line, delta: new Big(line.qty).minus(line.expectedQty) }))
    .sort((a, b) => b.delta.abs().cmp(a.delta.abs()));
  const differenceCount = rows.filter(row => !row.delta.eq(0)).length;
  const title = t("inventory.count.review");

  function finishCount(): void {
    finishDraft();
    haptics.playFeedback("success");
    showToast(t(isOnline ? "inventory.count.done" : "inventory.count.doneOffline"));
    navigation.popTo("Stock");
  }

  async function discardCount(): Promise<void> {
    const isConfirmed = await confirmDiscard(rows.length);
    if (!isConfirmed) return;
    discardDraft();
    navigation.popTo("Stock");
  }

  if (rows.length === 0) {
    return (
      <Screen title={title} offlineMessage={t("inventory.offline")}>
        <EmptyState
          icon="clipboard-check-outline"
          tone="violet"
          title={t("inventory.count.nothingCounted")}
          message={t("inventory.count.nothingCountedMessage")}
          action={{
            label: t("inventory.count.title"),
            onPress: () => navigation.popTo("StockCount")
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      subtitle={location.name}
      offlineMessage={t("inventory.offline")}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t("inventory.count.discard")}
          onPress={discardCount}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={row => row.productId}
        ItemSeparatorComponent={InsetDivider}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Gutter gap="xs">
            <Text variant="tabTitle">
              {t("inventory.count.differences", { count: differenceCount })}
            </Text>
            <Text color="textSecondary">
              {t("inventory.count.reviewHint", { count: rows.length })}
            </Text>
          </Gutter>
        }
        renderItem={({ item: { productId, name, unit, qty, expectedQty, delta } }) => (
          <ListRow
            title={name}
            subtitle={t("inventory.count.comparison", {
              counted: formatQuantity(qty, unit),
              expected: formatQuantity(expectedQty, unit)
            })}
            leading={<ProductPicture product={productsById?.get(productId) ?? { icon: "box" }} />}
            trailing={<DeltaText delta={delta} unit={unit} />}
            onPress={() => setSelectedProduct(productsById?.get(productId))}
          />
        )}
      />
      <ScreenFooter>
        <Button label={t("inventory.count.finish")} onPress={finishCount} />
      </ScreenFooter>
      {selectedProduct && (
        <CountQuantitySheet
          product={selectedProduct}
          onClose={() => setSelectedProduct(undefined)}
        />
      )}
    </Screen>
  );
}
