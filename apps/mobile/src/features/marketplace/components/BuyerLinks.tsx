import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup, Section } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { SettingsRow } from "../../settings/components/SettingsRow";
import { useCarts } from "../cartStore";

export function BuyerLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Section title={t("marketplace.title")}>
      <RowGroup>
        <SettingsRow
          icon="package-variant-closed"
          tone="blue"
          title={t("orders.buyer.title")}
          subtitle={t("orders.buyer.summary")}
          onPress={() => navigation.navigate("BuyerOrders")}
        />
        <SettingsRow
          icon="cart-outline"
          tone="green"
          title={t("marketplace.cart.listTitle")}
          subtitle={t("orders.itemCount", { count: useCarts().lines.length })}
          onPress={() => navigation.navigate("MarketCarts")}
        />
        <SettingsRow
          icon="clipboard-search-outline"
          tone="orange"
          title={t("sourcing.scopes.mine.label")}
          subtitle={t("sourcing.summary")}
          onPress={() => navigation.navigate("SourcingRequests")}
        />
      </RowGroup>
    </Section>
  );
}
