import { useState } from "react";
import { useAccount } from "./account";

interface MediaUrl {
  absoluteUrl: string;
  /** Identifies the content permanently, while the query string expires and changes. */
  path: string;
  /** Fetches a fresh address, and resolves with whether it differs from the current one. */
  renewUrl(): Promise<boolean>;
}

/** `url` is an expiring media address from the API. */
export function useMediaUrl(url: string): MediaUrl {
  const { api, runtime } = useAccount();
  const [renewal, setRenewal] = useState<{ staleUrl: string; freshUrl: string } | null>(null);
  const currentUrl = renewal?.staleUrl === url ? renewal.freshUrl : url;
  const [path = ""] = url.split("?");

  async function renewUrl(): Promise<boolean> {
    const [, , mediaId = "", variant] = path.split("/");
    const media = await api.get("/media/{mediaId}", { path: { mediaId } }).catch(() => null);
    const freshUrl = variant === "thumbnail" ? media?.thumbnailUrl : media?.url;
    if (!freshUrl || freshUrl === currentUrl) return false;
    setRenewal({ staleUrl: url, freshUrl });
    return true;
  }

  return { absoluteUrl: runtime.services.apiUrl + currentUrl, path, renewUrl };
}
