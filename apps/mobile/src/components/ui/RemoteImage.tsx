import { Image, type ImageProps } from "expo-image";
import type { ReactElement } from "react";
import { useServices } from "../../services/appRuntime";

interface RemoteImageProps extends Omit<ImageProps, "source"> {
  /** A media address from the API. */
  url: string;
}

export function RemoteImage({ url, ...props }: RemoteImageProps): ReactElement {
  const { apiUrl } = useServices();
  // The query string expires and changes, while the path identifies the content permanently.
  const [cacheKey] = url.split("?");
  return (
    <Image
      source={{ uri: apiUrl + url, cacheKey }}
      recyclingKey={cacheKey}
      accessibilityLabel=""
      {...props}
    />
  );
}
