import { Image, type ImageProps } from "expo-image";
import { useState, type ReactElement } from "react";
import { useAccount } from "../../services/account";

interface RemoteImageProps extends Omit<ImageProps, "source"> {
  /** A media address from the API. If it has expired and is not cached, a fresh one is fetched. */
  url: string;
}

export function RemoteImage({ url, ...props }: RemoteImageProps): ReactElement {
  const { api, runtime } = useAccount();
  const [renewal, setRenewal] = useState<{ staleUrl: string; freshUrl: string | null } | null>(
    null
  );
  const freshUrl = renewal?.staleUrl === url ? renewal.freshUrl : null;
  // The query string expires and changes, while the path identifies the content permanently.
  const [path = ""] = url.split("?");

  async function renewUrl(): Promise<void> {
    if (freshUrl) return;
    const [, , mediaId = "", variant] = path.split("/");
    const media = await api.get("/media/{mediaId}", { path: { mediaId } }).catch(() => null);
    if (media)
      setRenewal({
        staleUrl: url,
        freshUrl: variant === "thumbnail" ? media.thumbnailUrl : media.url
      });
  }

  return (
    <Image
      source={{ uri: runtime.services.apiUrl + (freshUrl ?? url), cacheKey: path }}
      recyclingKey={path}
      accessibilityLabel=""
      onError={renewUrl}
      {...props}
    />
  );
}
