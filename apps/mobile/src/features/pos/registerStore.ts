import { MAX_SALE_LINE_COUNT, type ProductQuantity } from "@tradehall/shared";
import Big from "big.js";
import type { StoreApi } from "zustand";
import { memoizePerAccount, useAccount } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { createPersistedStore } from "../../services/storedState";
import { useWorkspace } from "../business/workspace";

export type Shift = Schemas["ShiftInput"];

/** This device's register in one business. It survives a restart and a sign-out. */
export interface RegisterState {
  shift: Shift | null;
  cartLines: ProductQuantity[];
  /** Numbers the device's sales. It never resets. */
  lastSequence: number;
}

export type RegisterStore = StoreApi<RegisterState>;

export const getRegisterStore = memoizePerAccount((account, businessId: string) =>
  createPersistedStore<RegisterState>(account.storage.state, `register/${businessId}`, {
    shift: null,
    cartLines: [],
    lastSequence: 0
  })
);

export function useRegisterStore(): RegisterStore {
  return getRegisterStore(useAccount(), useWorkspace().businessId);
}

/** Removes the line when its quantity reaches zero. Returns false if the cart is full. */
export function changeCartQuantity(
  register: RegisterStore,
  productId: string,
  delta: number
): boolean {
  const { cartLines } = register.getState();
  const isInCart = cartLines.some(line => line.productId === productId);
  if (!isInCart && cartLines.length >= MAX_SALE_LINE_COUNT) return false;
  const lines = isInCart ? cartLines : [...cartLines, { productId, qty: "0" }];
  register.setState({
    cartLines: lines
      .map(line =>
        line.productId === productId
          ? { ...line, qty: new Big(line.qty).plus(delta).toFixed() }
          : line
      )
      .filter(line => new Big(line.qty).gt(0))
  });
  return true;
}
