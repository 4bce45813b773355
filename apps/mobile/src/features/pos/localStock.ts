import {
  findStockShortages,
  sumQuantitiesByProduct,
  type ProductQuantity,
  type StockShortage
} from "@tradehall/shared";
import Big from "big.js";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useAccount, type Account } from "../../services/account";
import type { QueuedItem } from "../../services/offlineQueue";
import { getCatalog } from "./catalogStore";
import { getSaleQueue, useQueuedSales, type LocalSale } from "./saleQueue";

function sumPendingQuantities(
  queuedSales: QueuedItem<LocalSale>[],
  recordedLines: ProductQuantity[],
  locationId: string
): Map<string, Big> {
  const queuedLines = queuedSales.flatMap(({ payload }) =>
    payload.shift.locationId === locationId ? payload.lines : []
  );
  return sumQuantitiesByProduct([...queuedLines, ...recordedLines]);
}

/** Returns, by product, what this device has sold since the cached levels were read. */
export function usePendingQuantities(businessId: string, locationId: string): Map<string, Big> {
  const queuedSales = useQueuedSales();
  const recordedLines = useStore(
    getCatalog(useAccount(), businessId, locationId).store,
    state => state.recordedLines
  );
  return useMemo(
    () => sumPendingQuantities(queuedSales, recordedLines, locationId),
    [queuedSales, recordedLines, locationId]
  );
}

/** Checks `lines` against the cached stock less this device's own pending sales. */
export function findLocalShortage(
  account: Account,
  businessId: string,
  locationId: string,
  lines: ProductQuantity[]
): StockShortage | undefined {
  const { productsById, recordedLines } = getCatalog(
    account,
    businessId,
    locationId
  ).store.getState();
  const pendingQuantities = sumPendingQuantities(
    getSaleQueue(account).store.getState().items,
    recordedLines,
    locationId
  );
  const [shortage] = findStockShortages(lines, productId => {
    const product = productsById?.get(productId);
    return product?.tracksInventory
      ? new Big(product.stockLevel).minus(pendingQuantities.get(productId) ?? 0)
      : null;
  });
  return shortage;
}
