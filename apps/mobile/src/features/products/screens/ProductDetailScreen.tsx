import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  IconButton,
  QueryContent,
  Screen,
  ScreenFooter,
  ScrollContent
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { ProductBillLink } from "../../billsOfMaterials/components/ProductBillLink";
import { useWorkspace } from "../../business/workspace";
import { RecentStockMoves } from "../../inventory/components/RecentStockMoves";
import { StockActionButtons } from "../../inventory/components/StockActionButtons";
import { ProductListingLink } from "../../marketplace/components/ProductListingLink";
import { ProductFacts } from "../components/ProductFacts";
import { ProductHeaderCard } from "../components/ProductHeaderCard";
import { ProductStockSection } from "../components/ProductStockSection";
import { useProductQuery } from "../queries";
import { useProductArchiving } from "../useProductArchiving";

export function ProductDetailScreen({
  navigation,
  route
}: ScreenProps<"ProductDetail">): ReactElement {
  const { t } = useTranslation();
  const { hasPermission } = useWorkspace();
  const query = useProductQuery(route.params.productId);
  const toggleArchived = useProductArchiving();
  const canEdit = hasPermission("products.manage") && query.data !== undefined;
  return (
    <Screen
      title={t("products.detailTitle")}
      isGrouped
      actions={
        <>
          {query.data?.type === "good" && (
            <IconButton
              icon="printer-outline"
              label={t("products.labels.printForProduct")}
              requiresConnection
              onPress={() => navigation.navigate("ShelfLabels", route.params)}
            />
          )}
          {canEdit && (
            <IconButton
              icon="pencil-outline"
              label={t("products.editTitle")}
              requiresConnection
              onPress={() => navigation.navigate("EditProduct", route.params)}
            />
          )}
        </>
      }
    >
      <QueryContent query={query}>
        {product => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              {product.isArchived && (
                <Banner
                  tone="amber"
                  icon="archive-outline"
                  message={t("products.archivedNotice")}
                />
              )}
              <ProductHeaderCard product={product} />
              {product.tracksInventory && <ProductStockSection product={product} />}
              <ProductFacts product={product} />
              {hasPermission("marketplace.sell") && <ProductListingLink productId={product.id} />}
              {hasPermission("billsOfMaterials.manage") && (
                <ProductBillLink productId={product.id} />
              )}
              {product.tracksInventory && <RecentStockMoves product={product} />}
              {canEdit && (
                <Button
                  label={t(product.isArchived ? "products.restore" : "products.archive")}
                  variant={product.isArchived ? "tonal" : "danger"}
                  requiresConnection
                  onPress={() => void toggleArchived(product)}
                />
              )}
            </ScrollContent>
            {product.tracksInventory && hasPermission("inventory.adjust") && (
              <ScreenFooter>
                <StockActionButtons productId={product.id} />
              </ScreenFooter>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
