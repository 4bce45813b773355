import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Avatar, Icon, Row, Text } from "../../../components/ui";
import { useServices } from "../../../services/appRuntime";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import type { PeerState } from "../callStore";

export interface Tile extends PeerState {
  userId: string;
  name: string;
  avatarUrl: string | null;
  label: string;
  isMirrored: boolean;
}

interface ParticipantTileProps {
  tile: Tile;
  isInset?: boolean;
  style: StyleProp<ViewStyle>;
}

export function ParticipantTile({ tile, isInset, style }: ParticipantTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { StreamView } = useServices().webRtc;
  const { stream, status, label } = tile;
  const isConnected = status === "connected";
  return (
    <View
      role="group"
      aria-label={label}
      style={[
        styles.tile,
        { backgroundColor: isInset ? colors.inputBackground : colors.cardBackground },
        style
      ]}
    >
      {stream && tile.isCameraOn && isConnected ? (
        <StreamView
          stream={stream}
          isMirrored={tile.isMirrored}
          isInset={isInset}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Avatar name={tile.name} url={tile.avatarUrl} size={isInset ? 48 : 80} />
      )}
      {!isConnected && <Text variant="secondary">{t(`calls.${status}`)}</Text>}
      <Row gap="xs" style={[styles.caption, { backgroundColor: colors.scrim }]}>
        {tile.isMuted && <Icon name="microphone-off" color="onMedia" size={16} />}
        <Text
          variant="label"
          color="onMedia"
          numberOfLines={1}
          style={styles.name}
          aria-label={tile.isMuted ? t("calls.mutedName", { name: label }) : undefined}
        >
          {label}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.card,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm
  },
  caption: {
    position: "absolute",
    left: spacing.sm,
    bottom: spacing.sm,
    maxWidth: "85%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full
  },
  name: { flexShrink: 1 }
});
