import { createHmac } from "node:crypto";
import { getUnixTime } from "date-fns";
import type { Config } from "../../config";
import type { IceServer } from "./call_schemas";

const CREDENTIAL_LIFETIME_SECONDS = 3600;

/** The credential is the one that coturn verifies under `use-auth-secret`. */
export function createIceServers(
  config: Pick<Config, "ICE_SERVER_URLS" | "TURN_SECRET">,
  userId: string,
  now: Date
): IceServer[] {
  const username = `${getUnixTime(now) + CREDENTIAL_LIFETIME_SECONDS}:${userId}`;
  const credential = createHmac("sha1", config.TURN_SECRET).update(username).digest("base64");
  return config.ICE_SERVER_URLS.map(url =>
    url.startsWith("turn") ? { urls: [url], username, credential } : { urls: [url] }
  );
}
