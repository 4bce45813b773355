import type { Connectivity } from "../../src/platform/connectivity";

const POLL_INTERVAL_MS = 5000;

/** Like NetInfo, it polls the server's health address. */
export function createBrowserConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();

  async function checkNow(): Promise<void> {
    const isOnline = await fetch(`${apiUrl}/health`).then(
      response => response.ok,
      () => false
    );
    for (const listener of listeners) listener(isOnline);
  }

  setInterval(checkNow, POLL_INTERVAL_MS);
  addEventListener("online", checkNow);
  addEventListener("offline", checkNow);
  return {
    checkNow,
    subscribe(listener) {
      listeners.add(listener);
      void checkNow();
      return () => listeners.delete(listener);
    }
  };
}
