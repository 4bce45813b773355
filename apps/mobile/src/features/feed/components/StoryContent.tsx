import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RemoteImage, Text } from "../../../components/ui";
import { lightTheme, maxFontScale, opacity, spacing, TONES } from "../../../styles/theme";
import { VideoPlayer } from "../../media/components/VideoPlayer";
import type { Story } from "../storyQueries";

const MIN_DURATION_MS = 6000;
const READING_MS_PER_CHARACTER = 60;
const BACKDROP_BLUR_RADIUS = 40;
const TICK_MS = 50;
const MAX_LARGE_TEXT_LENGTH = 140;

interface StoryContentProps {
  story: Story;
  isPaused: boolean;
  onProgress(fraction: number): void;
  onEnd(): void;
}

/** A photo or text stays long enough to be read. A photo's time starts when it has loaded. */
function TimedContent({ story, isPaused, ...callbacks }: StoryContentProps): ReactElement {
  const [photo] = story.media;
  const [isLoaded, setIsLoaded] = useState(!photo);
  const [elapsedMs, setElapsedMs] = useState(0);
  const durationMs = Math.max(MIN_DURATION_MS, story.text.length * READING_MS_PER_CHARACTER);

  const advanceTime = useEffectEvent(() => {
    setElapsedMs(elapsedMs + TICK_MS);
    callbacks.onProgress((elapsedMs + TICK_MS) / durationMs);
    if (elapsedMs + TICK_MS >= durationMs) callbacks.onEnd();
  });
  const isRunning = isLoaded && !isPaused && elapsedMs < durationMs;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => advanceTime(), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  if (photo) {
    return (
      <View style={styles.content}>
        <RemoteImage
          url={photo.thumbnailUrl ?? photo.url}
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        {!isLoaded && <ActivityIndicator aria-hidden size="large" />}
        <RemoteImage
          url={photo.url}
          contentFit="contain"
          onLoad={() => setIsLoaded(true)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  const tone = TONES[story.id.charCodeAt(0) % TONES.length] ?? "green";
  return (
    <View style={[styles.content, { backgroundColor: lightTheme.tones[tone].text }]}>
      <Text
        variant={story.text.length > MAX_LARGE_TEXT_LENGTH ? "screenTitle" : "tabTitle"}
        color="onMedia"
        align="center"
        maxFontSizeMultiplier={maxFontScale.fixed}
        numberOfLines={16}
        adjustsFontSizeToFit
      >
        {story.text}
      </Text>
    </View>
  );
}

/** Key it by the story's id. */
export function StoryContent(props: StoryContentProps): ReactElement {
  const [media] = props.story.media;
  if (media?.kind !== "video") return <TimedContent {...props} />;
  return (
    <VideoPlayer
      media={media}
      isPaused={props.isPaused}
      onProgress={positionMs => props.onProgress(positionMs / (media.durationMs || Infinity))}
      onEnd={props.onEnd}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: opacity.disabled },
  content: { flex: 1, justifyContent: "center", padding: spacing.xxl }
});
