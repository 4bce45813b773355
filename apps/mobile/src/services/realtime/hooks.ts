import { useEffect } from "react";
import { useStore } from "zustand";
import { useAccount } from "../account";

/** Keeps the account's socket connected while the calling component is mounted. */
export function useRealtimeConnection(): void {
  const { realtime } = useAccount();
  useEffect(() => realtime.start(), [realtime]);
}

export function useIsRealtimeConnected(): boolean {
  return useStore(useAccount().realtime.store, state => state.isConnected);
}
