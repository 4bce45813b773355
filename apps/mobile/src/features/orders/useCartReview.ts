import type { UseQueryResult } from "@tanstack/react-query";
import { useCarts, type CartLine } from "../marketplace/cartStore";
import { useCartPreviewQuery, type CartPreview } from "./queries";

export interface ReviewedLine extends CartLine {
  /** The line as the server prices it now. Absent if it is not listed any more. */
  priced: CartPreview["lines"][number] | undefined;
  problem: "unavailable" | "belowMinimum" | null;
  hasNewPrice: boolean;
}

interface CartReview {
  query: UseQueryResult<CartPreview>;
  lines: ReviewedLine[];
  /** True once the server has priced the cart as it stands, and no line has a problem. */
  isOrderable: boolean;
}

function reviewLine(line: CartLine, preview: CartPreview | undefined): ReviewedLine {
  const priced = preview?.lines.find(({ listing }) => listing.id === line.listing.id);
  if (!priced) {
    const isUnavailable = preview?.unavailableListingIds.includes(line.listing.id);
    return { ...line, priced, problem: isUnavailable ? "unavailable" : null, hasNewPrice: false };
  }
  const { price, taxRate, pricesIncludeTax, minQty } = priced.listing;
  return {
    ...line,
    priced,
    problem: Number(line.qty) < Number(minQty) ? "belowMinimum" : null,
    hasNewPrice:
      Number(price) !== Number(line.listing.price) ||
      Number(taxRate) !== Number(line.listing.taxRate) ||
      pricesIncludeTax !== line.listing.pricesIncludeTax
  };
}

/** Compares the cart on this device with the seller's listings as they are now. */
export function useCartReview(sellerId: string, buyerBusinessId: string | null): CartReview {
  const cartLines = useCarts().getCartLines(sellerId);
  const query = useCartPreviewQuery({
    sellerId,
    buyerBusinessId,
    lines: cartLines.map(({ listing, qty }) => ({ listingId: listing.id, qty }))
  });
  const lines = cartLines.map(line => reviewLine(line, query.data));
  const isCurrent = query.data !== undefined && !query.isPlaceholderData;
  return { query, lines, isOrderable: isCurrent && lines.every(line => !line.problem) };
}
