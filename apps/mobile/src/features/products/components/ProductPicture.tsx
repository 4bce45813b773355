import type { ProductIcon } from "@tradehall/shared";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon, RemoteImage } from "../../../components/ui";
import { radius } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { PRODUCT_ICON_STYLES } from "../productIcons";

interface ProductPictureProps {
  product: { icon: ProductIcon; thumbnailUrl?: string | null };
  /** The edge of the square. The icon is half of it. */
  size?: number;
  /** Overrides the size or the corner radius, as a grid tile does. */
  style?: StyleProp<ViewStyle>;
}

/** The product's first photo, over its icon tile. The tile shows until a photo has loaded. */
export function ProductPicture({ product, size = 44, style }: ProductPictureProps): ReactElement {
  const { icon, tone } = PRODUCT_ICON_STYLES[product.icon];
  const backgroundColor = useTheme().tones[tone].tint;
  const borderRadius = size > 44 ? radius.field : radius.tile;
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor }, style]}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
      {product.thumbnailUrl && (
        <RemoteImage url={product.thumbnailUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" }
});
