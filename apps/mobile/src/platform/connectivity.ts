/** Whether Tradehall's own server is reachable. */
export interface Connectivity {
  /** Returns a function that ends the subscription. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Checks again now, such as after a failed request. */
  checkNow(): void;
}
