/** Synchronous: a value is stored by the time `setItem` returns. */
export interface KeyValueStorage {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  getKeys(): string[];
}

/** A damaged durable storage is recovered as far as possible; a damaged cache is discarded. */
export type OpenStorage = (id: string, kind: "durable" | "cache") => KeyValueStorage;

/** One secret in the platform's keychain or keystore. */
export interface TokenStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
