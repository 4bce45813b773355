import { createHmac, timingSafeEqual } from "node:crypto";
import type { Config } from "./config";

/** Returns an HMAC of `values`. `purpose` keeps a signature from being valid anywhere else. */
export function createSignature(config: Config, purpose: string, values: string[]): string {
  return createHmac("sha256", config.TOKEN_SECRET)
    .update(JSON.stringify([purpose, ...values]))
    .digest("base64url");
}

export function isSameSignature(expected: string, actual: string): boolean {
  const expectedBytes = Buffer.from(expected);
  const actualBytes = Buffer.from(actual);
  return expectedBytes.length === actualBytes.length && timingSafeEqual(expectedBytes, actualBytes);
}
