import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Card,
  Column,
  IconButton,
  IconTile,
  ListRow,
  QueryContent,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
  ValueRow
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { useWorkspace } from "../../business/workspace";
import { StockLabel } from "../components/StockLabel";
import { PRODUCT_ICON_STYLES } from "../productIcons";
import { useProductQuery, type Product } from "../queries";

function ProductDetails({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { business, member, formatMoney, formatNumber, formatPercent } = useWorkspace();
  return (
    <>
      <Card>
        <Row gap="lg">
          <IconTile {...PRODUCT_ICON_STYLES[product.icon]} size={72} />
          <Column isFlexible>
            <Text variant="rowTitle">{product.name}</Text>
            <Text variant="amount">{formatMoney(product.price)}</Text>
          </Column>
        </Row>
      </Card>
      {product.tracksInventory && (
        <Section title={t("products.stockSection")}>
          <RowGroup>
            {product.stock.map(stock => (
              <ListRow
                key={stock.locationId}
                title={
                  member.locations.find(location => location.id === stock.locationId)?.name ?? ""
                }
                leading={<IconTile icon="storefront-outline" tone="green" />}
                trailing={<StockLabel product={product} stock={stock} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t("products.detailsSection")}>
        <Card>
          <ValueRow label={t("products.sku")} value={product.sku} />
          {product.category ? (
            <ValueRow label={t("products.category")} value={product.category} />
          ) : null}
          <ValueRow label={t("products.unit")} value={t(`products.units.${product.unit}`)} />
          {business.isTaxRegistered && (
            <ValueRow label={t("products.taxRate")} value={formatPercent(product.taxRate)} />
          )}
          {product.cost && (
            <ValueRow label={t("products.cost")} value={formatMoney(product.cost)} />
          )}
          {product.reorderLevel && (
            <ValueRow
              label={t("products.reorderLevel")}
              value={formatNumber(product.reorderLevel)}
            />
          )}
        </Card>
      </Section>
    </>
  );
}

export function ProductDetailScreen({
  navigation,
  route
}: ScreenProps<"ProductDetail">): ReactElement {
  const { t } = useTranslation();
  const { hasPermission } = useWorkspace();
  const query = useProductQuery(route.params.productId);
  const canEdit = hasPermission("products.manage") && query.data !== undefined;
  return (
    <Screen
      title={t("products.detailTitle")}
      isGrouped
      actions={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            label={t("products.editTitle")}
            requiresConnection
            onPress={() => navigation.navigate("EditProduct", route.params)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {product => (
          <ScrollContent onRefresh={query.refetch}>
            <ProductDetails product={product} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
