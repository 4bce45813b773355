import type { QueryClient } from "@tanstack/react-query";
import { SOCKET_PATH } from "@tradehall/shared";
import { createContext } from "react";
import type { KeyValueStorage } from "../platform/storage";
import { createAccountClient } from "./api/accountClient";
import type { ApiClient } from "./api/types";
import type { AppRuntime } from "./appRuntime";
import { createQueryClient } from "./queryCache";
import { createRealtimeClient, type RealtimeClient } from "./realtime/realtimeClient";
import { useRequiredContext } from "./requiredContext";
import type { Session } from "./sessionManager";
import { removeItemsWithPrefix } from "./storedState";

interface AccountStorage {
  /** Server data. Deleted at sign-out. */
  queries: KeyValueStorage;
  /** The POS catalogue, under keys that start with the business id. Deleted at sign-out. */
  catalog: KeyValueStorage;
  /** Writes that the server has not confirmed. Survives sign-out. */
  queue: KeyValueStorage;
  /** Selections, carts and counters. Survives sign-out. */
  state: KeyValueStorage;
}

/** What exists for as long as one user is signed in. */
export interface Account {
  userId: string;
  deviceSuffix: string;
  runtime: AppRuntime;
  api: ApiClient;
  realtime: RealtimeClient;
  queryClient: QueryClient;
  storage: AccountStorage;
}

export function createAccount(runtime: AppRuntime, { userId, deviceSuffix }: Session): Account {
  const { apiUrl, openSocket, openStorage } = runtime.services;
  const api = createAccountClient(runtime.sendRequest, runtime.sessions, userId);
  const socketUrl = apiUrl.replace(/^http/, "ws").replace(/\/?$/, SOCKET_PATH);
  return {
    userId,
    deviceSuffix,
    runtime,
    api,
    realtime: createRealtimeClient({
      openSocket: () => openSocket(socketUrl, runtime.sessions.getAccessToken(userId)),
      // A refused handshake looks like any other close. A request tells a 401 apart, and refreshes.
      renewAccessToken: () => api.get("/me", {})
    }),
    queryClient: createQueryClient(),
    storage: {
      queries: openStorage(`${userId}.queries`, "cache"),
      catalog: openStorage(`${userId}.catalog`, "cache"),
      queue: openStorage(`${userId}.queue`, "durable"),
      state: openStorage(`${userId}.state`, "durable")
    }
  };
}

export function isSignedIn(account: Account): boolean {
  return account.runtime.sessions.store.getState().session?.userId === account.userId;
}

export function deleteAccountCache({ storage }: Account): void {
  removeItemsWithPrefix(storage.queries, "");
  removeItemsWithPrefix(storage.catalog, "");
}

export function deleteBusinessCache({ queryClient, storage }: Account, businessId: string): void {
  queryClient.removeQueries({ queryKey: [businessId] });
  removeItemsWithPrefix(storage.catalog, businessId);
}

/** Returns a getter that calls `create` once for each account and combination of `ids`. */
export function memoizePerAccount<Ids extends string[], Instance>(
  create: (account: Account, ...ids: Ids) => Instance
): (account: Account, ...ids: Ids) => Instance {
  const instancesByAccount = new WeakMap<Account, Map<string, Instance>>();
  return (account, ...ids) => {
    const instances = instancesByAccount.get(account) ?? new Map<string, Instance>();
    const instance = instances.get(ids.join()) ?? create(account, ...ids);
    instancesByAccount.set(account, instances.set(ids.join(), instance));
    return instance;
  };
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, "AccountContext");
}

export function useApi(): ApiClient {
  return useAccount().api;
}
