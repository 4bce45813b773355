import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { Button, Column, RemoteImage, Text } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { useServices } from "../../../services/appRuntime";
import { usePlayback } from "../usePlayback";

interface VideoPlayerProps {
  media: Schemas["Media"];
  isPaused: boolean;
  hasControls?: boolean;
  onProgress?(positionMs: number): void;
  onEnd?(): void;
}

/** Fills its parent, which has a dark background. Key it by media id. */
export function VideoPlayer({
  media,
  isPaused,
  hasControls,
  onProgress,
  onEnd
}: VideoPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { PlayerView } = useServices().player;
  const { status, playerProps, retryPlayback } = usePlayback(media.url, onProgress);

  if (status === "failed") {
    return (
      <Column isFlexible align="center" justify="center" gap="lg">
        <Text color="onMedia" role="alert">
          {t("media.playbackFailed")}
        </Text>
        <Button label={t("common.retry")} variant="tonal" onPress={retryPlayback} />
      </Column>
    );
  }
  return (
    <Column isFlexible>
      <PlayerView
        {...playerProps}
        isPaused={isPaused}
        hasControls={hasControls}
        onEnd={() => onEnd?.()}
        style={StyleSheet.absoluteFill}
      />
      {status === "loading" && (
        <View style={[StyleSheet.absoluteFill, styles.loading]}>
          {media.thumbnailUrl && (
            <RemoteImage
              url={media.thumbnailUrl}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
          )}
          <ActivityIndicator size="large" aria-label={t("common.loading")} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ loading: { justifyContent: "center", pointerEvents: "none" } });
