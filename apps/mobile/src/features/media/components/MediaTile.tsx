import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon, RemoteImage, Text, Touchable } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { formatDuration } from "../mediaFormatting";

interface MediaTileProps {
  media: Schemas["Media"];
  /** The tile's one-based index, for its label. */
  number: number;
  /** Shows the full image, where its thumbnail would look blurred. */
  isLarge?: boolean;
  /** The number of further files that the grid does not show. */
  hiddenCount?: number;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  onLongPress?(): void;
}

/** A photo, or a video's poster frame with its duration. The parent sets its size. */
export function MediaTile({
  media,
  number,
  isLarge,
  hiddenCount = 0,
  style,
  ...props
}: MediaTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isVideo = media.kind === "video";
  const url = isLarge && !isVideo ? media.url : media.thumbnailUrl;
  const scrim = { backgroundColor: colors.scrim };
  return (
    <Touchable
      aria-label={t(isVideo ? "media.playNumberedVideo" : "media.viewNumberedPhoto", { number })}
      style={[
        styles.centered,
        { backgroundColor: isVideo ? colors.mediaBackground : colors.inputBackground },
        style
      ]}
      {...props}
    >
      {url && <RemoteImage url={url} transition={120} style={StyleSheet.absoluteFill} />}
      {isVideo && hiddenCount === 0 && (
        <>
          <View style={[styles.playIcon, scrim]}>
            <Icon name="play" color="onMedia" size={28} />
          </View>
          <Text variant="badge" color="onMedia" style={[styles.duration, scrim]}>
            {formatDuration(media.durationMs ?? 0)}
          </Text>
        </>
      )}
      {hiddenCount > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.centered, scrim]}>
          <Text variant="tabTitle" color="onMedia">
            +{hiddenCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  playIcon: { padding: spacing.sm, borderRadius: radius.full },
  duration: {
    position: "absolute",
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.full,
    overflow: "hidden"
  }
});
