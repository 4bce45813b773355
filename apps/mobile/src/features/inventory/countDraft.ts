import type { ProductUnit } from "@tradehall/shared";
import { useStore } from "zustand";
import { memoizePerAccount, useAccount } from "../../services/account";
import { createPersistedStore } from "../../services/storedState";
import { useWorkspace } from "../business/workspace";
import { getCountQueue } from "./countQueue";

export interface CountLine {
  productId: string;
  name: string;
  unit: ProductUnit;
  qty: string;
  /** The level that the device knew at `countedAt`. The server computes the final difference. */
  expectedQty: string;
  countedAt: string;
}

type LinesByProductId = Record<string, CountLine>;

interface CountDraft {
  lines: LinesByProductId;
  /** Reads the store, so it is current between renders. */
  getLine(productId: string): CountLine | undefined;
  /** Stamps the line, because the shop keeps selling while the rest is counted. */
  setLine(line: Omit<CountLine, "countedAt">): void;
  removeLine(productId: string): void;
  discardDraft(): void;
  /** Moves the lines to the offline queue. */
  finishDraft(): void;
}

const getDraftStore = memoizePerAccount((account, locationId: string) =>
  createPersistedStore<{ lines: LinesByProductId }>(
    account.storage.state,
    `stockCount/${locationId}`,
    { lines: {} }
  )
);

/** The count in progress at the selected location. It is on disk after every change. */
export function useCountDraft(): CountDraft {
  const account = useAccount();
  const { businessId, location } = useWorkspace();
  const { clock, services } = account.runtime;
  const store = getDraftStore(account, location.id);
  const discardDraft = (): void => store.setState({ lines: {} });

  return {
    lines: useStore(store, state => state.lines),
    discardDraft,
    getLine: productId => store.getState().lines[productId],
    setLine(line) {
      const countedAt = clock.getNow().toISOString();
      store.setState(({ lines }) => ({
        lines: { ...lines, [line.productId]: { ...line, countedAt } }
      }));
    },
    removeLine(productId) {
      const lines = { ...store.getState().lines };
      delete lines[productId];
      store.setState({ lines });
    },
    finishDraft() {
      const lines = Object.values(store.getState().lines).map(({ productId, qty, countedAt }) => ({
        productId,
        qty,
        countedAt
      }));
      if (lines.length === 0) return;
      getCountQueue(account).addItem({
        id: services.device.generateId(),
        businessId,
        locationId: location.id,
        lines
      });
      discardDraft();
    }
  };
}
