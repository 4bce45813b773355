import { useStore } from "zustand";
import { memoizePerAccount, useAccount } from "../../services/account";
import { createPersistedStore } from "../../services/storedState";
import type { ListingSummary } from "./queries";

export interface CartLine {
  /** The listing as it was when the user chose the quantity, which reveals a later price change. */
  listing: ListingSummary;
  qty: string;
}

const getCartStore = memoizePerAccount(account =>
  createPersistedStore<{ lines: CartLine[] }>(account.storage.state, "marketplaceCarts", {
    lines: []
  })
);

interface Carts {
  /** Every seller's lines. One seller's lines are one cart. */
  lines: CartLine[];
  getCartLines(sellerId: string): CartLine[];
  saveLine(line: CartLine): void;
  removeLine(listingId: string): void;
  clearCart(sellerId: string): void;
}

export function useCarts(): Carts {
  const store = getCartStore(useAccount());
  const { lines } = useStore(store);

  function removeLines(isRemoved: (listing: ListingSummary) => boolean): void {
    store.setState(state => ({ lines: state.lines.filter(line => !isRemoved(line.listing)) }));
  }

  return {
    lines,
    getCartLines: sellerId => lines.filter(line => line.listing.sellerId === sellerId),
    saveLine: line =>
      store.setState(state => {
        const index = state.lines.findIndex(other => other.listing.id === line.listing.id);
        const nextLines = [...state.lines];
        nextLines[index < 0 ? nextLines.length : index] = line;
        return { lines: nextLines };
      }),
    removeLine: listingId => removeLines(listing => listing.id === listingId),
    clearCart: sellerId => removeLines(listing => listing.sellerId === sellerId)
  };
}
