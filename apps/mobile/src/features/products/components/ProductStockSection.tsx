import { isModuleActive } from "@tradehall/shared";
import Big from "big.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconTile, ListRow, RowGroup, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useWorkspace } from "../../business/workspace";
import type { Product } from "../queries";
import { StockLabel } from "./StockLabel";

export function ProductStockSection({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { member, business, hasPermission } = useWorkspace();
  const offersInventory =
    hasPermission("business.own") && !isModuleActive(business.activeModules, "inventory");
  return (
    <Section title={t("products.stockSection")}>
      <RowGroup>
        {member.locations.map(location => {
          const stock = product.stock.find(level => level.locationId === location.id);
          if (!stock || (location.isArchived && new Big(stock.quantity).eq(0))) return null;
          return (
            <ListRow
              key={location.id}
              title={location.name}
              leading={<IconTile icon="storefront-outline" tone="green" />}
              trailing={<StockLabel product={product} stock={stock} />}
            />
          );
        })}
        {offersInventory && (
          <ListRow
            title={t("products.switchOnInventory")}
            subtitle={t("products.switchOnInventoryHint")}
            leading={<IconTile icon="toggle-switch-outline" tone="orange" />}
            onPress={() => navigation.navigate("Modules")}
          />
        )}
      </RowGroup>
    </Section>
  );
}
