import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Banner, IconButton, ListRow, RowGroup, StatusBadge, Text } from "../../../components/ui";
import { useCarts } from "../../marketplace/cartStore";
import { QuantitySheet } from "../../marketplace/components/QuantitySheet";
import type { ListingSummary } from "../../marketplace/queries";
import { useTradeFormatters } from "../../marketplace/useTradeFormatters";
import { ProductPicture } from "../../products/components/ProductPicture";
import type { CartPreview } from "../queries";
import type { ReviewedLine } from "../useCartReview";
import { TradeTotals } from "./TradeLines";

interface CartLineRowProps {
  line: ReviewedLine;
  onEdit(listing: ListingSummary): void;
}

function CartLineRow({ line, onEdit }: CartLineRowProps): ReactElement {
  const { t } = useTranslation();
  const { removeLine } = useCarts();
  const { priced, problem } = line;
  const listing = priced?.listing ?? line.listing;
  const { id, title, unit } = listing;
  const { formatMoney, formatQuantity } = useTradeFormatters(listing.currency);
  const picture = <ProductPicture product={listing} size={52} />;

  if (problem === "unavailable") {
    return (
      <ListRow
        title={title}
        subtitle={t("marketplace.listing.unavailable")}
        titleTone="red"
        leading={picture}
        trailing={
          <IconButton
            icon="trash-can-outline"
            label={t("marketplace.cart.removeNamed", { title })}
            onPress={() => removeLine(id)}
          />
        }
      />
    );
  }
  const oldPrice = formatMoney(line.listing.price);
  const minQty = formatQuantity(listing.minQty, unit);
  return (
    <ListRow
      title={title}
      subtitle={`${formatQuantity(line.qty, unit)} × ${formatMoney(listing.price)}`}
      leading={picture}
      trailing={
        <>
          {priced && (
            <Text variant="rowTitle">
              {formatMoney(listing.pricesIncludeTax ? priced.total : priced.subtotal)}
            </Text>
          )}
          {line.hasNewPrice && (
            <StatusBadge tone="amber" label={t("marketplace.cart.was", { price: oldPrice })} />
          )}
          {problem && (
            <StatusBadge tone="red" label={t("marketplace.listing.minimum", { qty: minQty })} />
          )}
        </>
      }
      onPress={() => onEdit(listing)}
    />
  );
}

interface CartLinesProps {
  lines: ReviewedLine[];
  preview: CartPreview | undefined;
}

export function CartLines({ lines, preview }: CartLinesProps): ReactElement {
  const [editedListing, setEditedListing] = useState<ListingSummary | null>(null);
  return (
    <>
      <RowGroup>
        {lines.map(line => (
          <CartLineRow key={line.listing.id} line={line} onEdit={setEditedListing} />
        ))}
        {preview && <TradeTotals record={preview} />}
      </RowGroup>
      {editedListing && (
        <QuantitySheet listing={editedListing} onClose={() => setEditedListing(null)} />
      )}
    </>
  );
}

export function CartNotices({ lines }: { lines: ReviewedLine[] }): ReactElement {
  const { t } = useTranslation();
  const count = lines.filter(line => line.hasNewPrice).length;
  return (
    <>
      {count > 0 && (
        <Banner
          tone="amber"
          icon="tag-outline"
          message={t("marketplace.cart.newPrices", { count })}
        />
      )}
      {lines.some(line => line.problem) && <Banner message={t("marketplace.cart.problems")} />}
    </>
  );
}
