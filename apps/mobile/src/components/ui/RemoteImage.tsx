import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { useMediaUrl } from "../../services/useMediaUrl";

interface RemoteImageProps extends Omit<ImageProps, "source"> {
  /** A media address from the API. If it has expired and is not cached, a fresh one is fetched. */
  url: string;
}

export function RemoteImage({ url, ...props }: RemoteImageProps): ReactElement {
  const { absoluteUrl, path, renewUrl } = useMediaUrl(url);
  return (
    <Image
      source={{ uri: absoluteUrl, cacheKey: path }}
      recyclingKey={path}
      accessibilityLabel=""
      onError={renewUrl}
      {...props}
    />
  );
}
