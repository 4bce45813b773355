import type { OrderStatus } from "@tradehall/shared";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { OrderList } from "../components/OrderList";
import { useBuyerOrderListQuery, useSellerOrderListQuery } from "../queries";
import { useBrowseAction } from "../useBrowseAction";

export function BuyerOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<OrderStatus>();
  return (
    <Screen title={t("orders.buyer.title")}>
      <OrderList
        party="buyer"
        query={useBuyerOrderListQuery(status)}
        status={status}
        onChangeStatus={setStatus}
        emptyState={
          <EmptyState
            icon="package-variant-closed"
            title={t("orders.buyer.emptyTitle")}
            message={t("orders.buyer.emptyMessage")}
            action={useBrowseAction()}
          />
        }
      />
    </Screen>
  );
}

export function SellerOrdersScreen({
  route,
  navigation
}: ScreenProps<"SellerOrders">): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState(route.params?.status);
  return (
    <Screen title={t("orders.seller.title")} subtitle={t("marketplace.title")}>
      <OrderList
        party="seller"
        query={useSellerOrderListQuery(status)}
        status={status}
        onChangeStatus={setStatus}
        emptyState={
          <EmptyState
            icon="package-variant-closed"
            title={t("orders.seller.emptyTitle")}
            message={t("orders.seller.emptyMessage")}
            action={{
              label: t("marketplace.own.title"),
              onPress: () => navigation.navigate("MyListings")
            }}
          />
        }
      />
    </Screen>
  );
}
