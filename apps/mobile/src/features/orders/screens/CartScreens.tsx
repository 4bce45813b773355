import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  ScreenFooter,
  ScrollContent
} from "../../../components/ui";
import { describeError } from "../../../i18n/describeError";
import { useStackNavigation } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { useCarts } from "../../marketplace/cartStore";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { CartLines, CartNotices } from "../components/CartLines";
import { useBrowseAction } from "../useBrowseAction";
import { useCartReview } from "../useCartReview";

export function EmptyCartScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("marketplace.cart.title")} isGrouped>
      <EmptyState
        icon="cart-outline"
        title={t("marketplace.cart.emptyTitle")}
        message={t("marketplace.cart.emptyMessage")}
        action={useBrowseAction()}
      />
    </Screen>
  );
}

export function CartListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { lines, getCartLines } = useCarts();
  const sellerNames = new Map(lines.map(({ listing }) => [listing.sellerId, listing.sellerName]));
  if (lines.length === 0) return <EmptyCartScreen />;
  return (
    <Screen title={t("marketplace.cart.listTitle")} isGrouped>
      <ScrollContent>
        <RowGroup>
          {[...sellerNames].map(([sellerId, name]) => (
            <ListRow
              key={sellerId}
              title={name}
              subtitle={t("orders.itemCount", { count: getCartLines(sellerId).length })}
              leading={<Avatar name={name} size={44} />}
              onPress={() => navigation.navigate("MarketCart", { sellerId })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

export function CartScreen({ route }: ScreenProps<"MarketCart">): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runConfirmed = useConfirmedAction();
  const { clearCart } = useCarts();
  const { sellerId } = route.params;
  const { query, lines, isOrderable } = useCartReview(sellerId, null);
  const name = lines[0]?.listing.sellerName;
  if (!name) return <EmptyCartScreen />;

  return (
    <Screen
      title={t("marketplace.cart.title")}
      subtitle={name}
      isGrouped
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t("marketplace.cart.clear")}
          onPress={() =>
            runConfirmed({
              title: t("marketplace.cart.clearTitle", { name }),
              message: t("marketplace.cart.clearMessage"),
              confirmLabel: t("marketplace.cart.clear"),
              run: async () => clearCart(sellerId)
            })
          }
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        {query.error && <Banner message={describeError(query.error)} />}
        <CartNotices lines={lines} />
        <CartLines lines={lines} preview={query.data} />
        <Button
          label={t("marketplace.cart.addMore")}
          icon="plus"
          variant="plain"
          onPress={() => navigation.navigate("SupplierListings", { supplierId: sellerId })}
        />
      </ScrollContent>
      <ScreenFooter>
        {query.error ? (
          <Button label={t("common.retry")} onPress={() => void query.refetch()} />
        ) : (
          <Button
            label={t("orders.checkout.action")}
            isDisabled={!isOrderable}
            requiresConnection
            onPress={() => navigation.navigate("MarketCheckout", { sellerId })}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
