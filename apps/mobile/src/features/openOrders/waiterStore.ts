import { useStore, type StoreApi } from "zustand";
import { memoizePerAccount, useAccount } from "../../services/account";
import { getProblem } from "../../services/api/requestError";
import type { Schemas } from "../../services/api/types";
import { createPersistedStore } from "../../services/storedState";
import { useWorkspace } from "../business/workspace";

/** An item that the waiter has chosen and the server has not confirmed. */
export type DraftItem = Schemas["OrderItemInput"] &
  Pick<Schemas["OpenOrderItem"], "name" | "optionNames" | "unitPrice" | "taxRate"> & {
    orderId: string;
    /** The server may already hold it under this id, so it can no longer be edited. */
    isSubmitted: boolean;
  };

export type PendingPayment = Schemas["OrderPaymentInput"] & { orderId: string };

/** This device's unconfirmed writes in one business. It survives a restart and a sign-out. */
interface WaiterState {
  draftItems: DraftItem[];
  pendingPayments: PendingPayment[];
}

export type WaiterStore = StoreApi<WaiterState>;

const getWaiterStore = memoizePerAccount((account, businessId: string) =>
  createPersistedStore<WaiterState>(account.storage.state, `waiter/${businessId}`, {
    draftItems: [],
    pendingPayments: []
  })
);

export function useWaiterStore(): WaiterStore {
  return getWaiterStore(useAccount(), useWorkspace().businessId);
}

export function useWaiterState(): WaiterState {
  return useStore(useWaiterStore());
}

/** Returns whether the server saw the request and stored nothing. After any other failure it may have. */
export function isRefusal(error: unknown): boolean {
  const status = getProblem(error)?.status ?? 0;
  return status >= 400 && status < 500 && status !== 401 && status !== 429;
}
