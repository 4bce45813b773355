import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useState, useSyncExternalStore, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, type PressableProps } from "react-native";
import { Button, Column, IconButton, Row, Text } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { useRecordStoryView, type Story, type StoryGroup } from "../storyQueries";
import { useAgeLabel } from "../useAgeLabel";
import { PostMenu } from "./PostMenu";
import { PublisherLink } from "./PublisherLink";
import { StoryContent } from "./StoryContent";
import { StoryProgress } from "./StoryProgress";

const HOLD_DELAY_MS = 250;

interface StoryPageProps {
  group: StoryGroup;
  story: Story;
  onStep(offset: -1 | 1): void;
  onClose(): void;
}

/** One story, full screen. A tap on either side steps, and a hold pauses. Key it by the story's id. */
export function StoryPage({ group, story, onStep, onClose }: StoryPageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [fraction, setFraction] = useState(0);
  const [isHeld, setIsHeld] = useState(false);
  const [isStopped, setIsStopped] = useState(false);
  const { mutate: recordView } = useRecordStoryView();
  useEffect(() => recordView(story.id), [recordView, story.id]);

  const holdProps: PressableProps = {
    delayLongPress: HOLD_DELAY_MS,
    onPressIn: () => setIsHeld(true),
    // With this handler, the release of a hold is not a tap.
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false)
  };

  return (
    <>
      <StoryProgress
        storyCount={group.stories.length}
        storyIndex={group.stories.indexOf(story)}
        fraction={fraction}
      />
      <Row style={styles.header}>
        <PublisherLink publisher={group.publisher} caption={useAgeLabel(story)} />
        <IconButton
          icon={isStopped ? "play" : "pause"}
          label={t(isStopped ? "feed.story.play" : "feed.story.pause")}
          onPress={() => setIsStopped(!isStopped)}
        />
        <PostMenu
          kind="story"
          postId={story.id}
          publisher={group.publisher}
          canManage={group.canManage}
          onOpen={() => setIsStopped(true)}
          onRemoved={onClose}
        />
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </Row>
      <Column isFlexible style={styles.stage}>
        <Pressable
          accessible={false}
          {...holdProps}
          onPress={() => onStep(1)}
          style={styles.content}
        >
          <StoryContent
            story={story}
            isPaused={isHeld || isStopped || !isFocused || !isAppActive}
            onProgress={setFraction}
            onEnd={() => onStep(1)}
          />
        </Pressable>
        {story.media.length > 0 && story.text !== "" && (
          <Text
            variant="rowTitle"
            color="onMedia"
            align="center"
            maxFontSizeMultiplier={1.3}
            numberOfLines={12}
            style={[styles.caption, { backgroundColor: colors.scrim }]}
          >
            {story.text}
          </Text>
        )}
        <Pressable
          role="button"
          aria-label={t("feed.story.previous")}
          {...holdProps}
          onPress={() => onStep(-1)}
          style={[styles.tapArea, styles.left]}
        />
        <Pressable
          role="button"
          aria-label={t("feed.story.next")}
          {...holdProps}
          onPress={() => onStep(1)}
          style={[styles.tapArea, styles.right]}
        />
      </Column>
      {story.viewCount !== null && (
        <Button
          label={t("feed.story.viewCount", { count: story.viewCount })}
          icon="eye-outline"
          variant="plain"
          onPress={() => navigation.navigate("StoryViewers", { storyId: story.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  stage: { borderRadius: radius.card, overflow: "hidden" },
  content: { flex: 1 },
  caption: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.lg,
    pointerEvents: "none"
  },
  // The middle stays free for a video's Retry button.
  tapArea: { position: "absolute", top: 0, bottom: 0, width: "33%" },
  left: { left: 0 },
  right: { right: 0 }
});
