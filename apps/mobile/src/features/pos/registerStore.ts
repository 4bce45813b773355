import { MAX_SALE_LINE_COUNT } from "@tradehall/shared";
import Big from "big.js";
import { useStore, type StoreApi } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { memoizePerAccount, useAccount } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { createPersistedStore } from "../../services/storedState";
import { useWorkspace } from "../business/workspace";
import { EMPTY_CART, replaceCartLine, type Cart } from "./cart";

export type Shift = Schemas["ShiftInput"];

export interface HeldCart {
  id: string;
  heldAt: string;
  cart: Cart;
}

/** This device's register in one business. It survives a restart and a sign-out. */
export interface RegisterState extends Cart {
  shift: Shift | null;
  heldCarts: HeldCart[];
  /** Numbers the device's sales. It never resets. */
  lastSequence: number;
}

export type RegisterStore = StoreApi<RegisterState>;

export const getRegisterStore = memoizePerAccount((account, businessId: string) =>
  createPersistedStore<RegisterState>(account.storage.state, `register/${businessId}`, {
    ...EMPTY_CART,
    shift: null,
    heldCarts: [],
    lastSequence: 0
  })
);

export function useRegisterStore(): RegisterStore {
  return getRegisterStore(useAccount(), useWorkspace().businessId);
}

export function selectCart({ cartLines, cartDiscount, customer }: RegisterState): Cart {
  return { cartLines, cartDiscount, customer };
}

export function useCart(): Cart {
  return useStore(useRegisterStore(), useShallow(selectCart));
}

export function useOpenShift(): Shift | null {
  return useStore(useRegisterStore(), state => state.shift);
}

/** Removes the line when its quantity reaches zero. Returns false if the cart is full. */
export function changeCartQuantity(
  register: RegisterStore,
  productId: string,
  delta: Big.BigSource
): boolean {
  const { cartLines } = register.getState();
  const line = cartLines.find(line => line.productId === productId);
  const qty = new Big(delta).plus(line?.qty ?? 0);
  if (qty.lte(0)) removeCartLine(register, productId);
  else if (line)
    register.setState({ cartLines: replaceCartLine(cartLines, { ...line, qty: qty.toFixed() }) });
  else if (cartLines.length >= MAX_SALE_LINE_COUNT) return false;
  else register.setState({ cartLines: [...cartLines, { productId, qty: qty.toFixed() }] });
  return true;
}

/** Removing the last line also drops the discount and customer, which the next sale must not inherit. */
export function removeCartLine(register: RegisterStore, productId: string): void {
  const cartLines = register.getState().cartLines.filter(line => line.productId !== productId);
  register.setState(cartLines.length > 0 ? { cartLines } : EMPTY_CART);
}

/** Sets the current cart aside, if it has any lines, and continues with `nextCart` or an empty one. */
export function holdCart(
  register: RegisterStore,
  stamp: Omit<HeldCart, "cart">,
  nextCart?: HeldCart
): void {
  const state = register.getState();
  const heldCarts = state.heldCarts.filter(heldCart => heldCart.id !== nextCart?.id);
  if (state.cartLines.length > 0) heldCarts.push({ ...stamp, cart: selectCart(state) });
  register.setState({ ...(nextCart?.cart ?? EMPTY_CART), heldCarts });
}

export function forgetShift(register: RegisterStore, shiftId: string): void {
  if (register.getState().shift?.id === shiftId) register.setState({ shift: null });
}
