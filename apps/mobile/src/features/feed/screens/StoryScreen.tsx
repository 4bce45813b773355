import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EmptyState, QueryContent, Screen } from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { getProblem } from "../../../services/api/requestError";
import { DarkTheme, useTheme } from "../../../styles/ThemeProvider";
import { StoryPage } from "../components/StoryPage";
import {
  getOpeningStory,
  useStoryGroupQuery,
  useStoryGroups,
  type StoryGroup
} from "../storyQueries";

function ExpiredStoryScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen title={t("feed.story.title")}>
      <EmptyState
        icon="timer-sand-complete"
        tone="blue"
        title={t("feed.story.goneTitle")}
        message={t("feed.story.goneMessage")}
        action={{ label: t("common.goBack"), variant: "tonal", onPress: goBack }}
      />
    </Screen>
  );
}

interface GroupPlayerProps {
  group: StoryGroup;
  initialStoryId: string;
  /** Returns false if there is no group in that direction. */
  openAdjacentGroup(offset: -1 | 1): boolean;
}

function GroupPlayer({ group, initialStoryId, openAdjacentGroup }: GroupPlayerProps): ReactElement {
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { colors, isDark } = useTheme();
  const [storyId, setStoryId] = useState(initialStoryId);
  const storyIndex = group.stories.findIndex(({ id }) => id === storyId);
  const story = group.stories[storyIndex];

  function stepBy(offset: -1 | 1): void {
    const adjacentStory = group.stories[storyIndex + offset];
    if (adjacentStory) setStoryId(adjacentStory.id);
    else if (!openAdjacentGroup(offset) && offset === 1) goBack();
  }

  if (!story) return <ExpiredStoryScreen />;
  return (
    <View
      style={[
        styles.screen,
        {
          backgroundColor: colors.mediaBackground,
          paddingTop: insets.top,
          paddingBottom: insets.bottom
        }
      ]}
    >
      <DarkTheme>
        <StoryPage key={story.id} group={group} story={story} onStep={stepBy} onClose={goBack} />
      </DarkTheme>
      {/* A screen pushed on top of this one gets the app's own status bar back. */}
      {!isFocused && !isDark && <StatusBar barStyle="dark-content" />}
    </View>
  );
}

export function StoryScreen({ navigation, route }: ScreenProps<"Story">): ReactElement {
  const { t } = useTranslation();
  const { storyId } = route.params;
  const groups = useStoryGroups({ shouldReloadOnMount: false });
  const query = useStoryGroupQuery(storyId, groups);

  function openAdjacentGroup(offset: -1 | 1): boolean {
    const groupIndex = groups.findIndex(group => group.publisher.id === query.data?.publisher.id);
    const adjacentGroup = groupIndex >= 0 && groups[groupIndex + offset];
    const story = adjacentGroup && getOpeningStory(adjacentGroup);
    if (story) navigation.setParams({ storyId: story.id });
    return Boolean(story);
  }

  if (getProblem(query.error)?.status === 404) return <ExpiredStoryScreen />;
  return (
    <QueryContent
      query={query}
      renderFrame={state => <Screen title={t("feed.story.title")}>{state}</Screen>}
    >
      {group => (
        <GroupPlayer
          key={storyId}
          group={group}
          initialStoryId={storyId}
          openAdjacentGroup={openAdjacentGroup}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
