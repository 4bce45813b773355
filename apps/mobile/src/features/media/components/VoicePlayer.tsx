import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, IconButton, ProgressBar, Row, Text, useFeedback } from "../../../components/ui";
import type { Schemas } from "../../../services/api/types";
import { useServices } from "../../../services/appRuntime";
import { formatDuration } from "../mediaFormatting";
import { usePlayback } from "../usePlayback";

interface SoundPlayerProps {
  url: string;
  isPaused: boolean;
  onProgress(positionMs: number): void;
  onStop(): void;
}

function SoundPlayer({ url, isPaused, onProgress, onStop }: SoundPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { PlayerView } = useServices().player;
  const { status, playerProps } = usePlayback(url, onProgress);
  const reportFailure = useEffectEvent(() => {
    showToast(t("media.playbackFailed"));
    onStop();
  });
  useEffect(() => {
    if (status === "failed") reportFailure();
  }, [status]);
  return <PlayerView {...playerProps} isPaused={isPaused} onEnd={onStop} style={styles.hidden} />;
}

/** A voice message. It loads nothing until it is played. In a recycling list, key it by media id. */
export function VoicePlayer({ media }: { media: Schemas["Media"] }): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<"stopped" | "playing" | "paused">("stopped");
  const [positionMs, setPositionMs] = useState(0);
  const isPlaying = state === "playing";
  const durationMs = media.durationMs ?? 0;

  function stopPlayback(): void {
    setState("stopped");
    setPositionMs(0);
  }

  return (
    <Row gap="sm" style={styles.player}>
      <IconButton
        icon={isPlaying ? "pause" : "play"}
        tone="green"
        label={t(isPlaying ? "media.pauseVoice" : "media.playVoice")}
        onPress={() => setState(isPlaying ? "paused" : "playing")}
      />
      <Column isFlexible>
        <ProgressBar
          fraction={durationMs && positionMs / durationMs}
          label={t("media.playbackPosition")}
        />
      </Column>
      <Text variant="label" color="textPrimary">
        {formatDuration(state === "stopped" ? durationMs : positionMs)}
      </Text>
      {state !== "stopped" && (
        <SoundPlayer
          url={media.url}
          isPaused={!isPlaying}
          onProgress={setPositionMs}
          onStop={stopPlayback}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  player: { minWidth: 210 },
  hidden: { position: "absolute", width: 0, height: 0 }
});
