import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type ViewStyle } from "react-native";
import {
  Avatar,
  Divider,
  Icon,
  Text,
  Touchable,
  type TouchableProps
} from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useAccount } from "../../../services/account";
import { useIsOnline } from "../../../services/appRuntime";
import { radius, spacing } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import { getOpeningStory, useStoryGroups, type StoryGroup } from "../storyQueries";

const RING_SIZE = 68;

interface StoryTileProps extends TouchableProps {
  caption: string;
  isStrong?: boolean;
  ringStyle: ViewStyle;
  children: ReactNode;
}

function StoryTile({
  caption,
  isStrong,
  ringStyle,
  children,
  ...props
}: StoryTileProps): ReactElement {
  return (
    <Touchable style={styles.tile} {...props}>
      <View style={[styles.ring, ringStyle]}>{children}</View>
      <Text
        variant={isStrong ? "label" : "secondary"}
        color={isStrong ? "textPrimary" : "textSecondary"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

function GroupTile({ group, isOwn }: { group: StoryGroup; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const { name, kind, avatarUrl } = group.publisher;
  const story = getOpeningStory(group);
  const isSeen = story?.isSeen;
  const shortName = kind === "person" ? name.replace(/\s.*/, "") : name;
  return (
    <StoryTile
      aria-label={t(isSeen ? "feed.story.seenLabel" : "feed.story.unseenLabel", { name })}
      caption={isOwn ? t("feed.story.yours") : shortName}
      isStrong={!isSeen}
      ringStyle={
        isSeen ? { borderColor: colors.separator } : { borderColor: colors.primary, borderWidth: 3 }
      }
      onPress={() => story && navigation.navigate("Story", { storyId: story.id })}
    >
      <Avatar name={name} url={avatarUrl} size={RING_SIZE - spacing.md} />
    </StoryTile>
  );
}

export function StoryStrip(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { userId } = useAccount();
  const groups = useStoryGroups();
  const hasOwnStory = groups.some(group => group.publisher.id === userId);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        <StoryTile
          aria-label={t("feed.story.add")}
          caption={t(hasOwnStory ? "feed.story.addShort" : "feed.story.yours")}
          ringStyle={{ borderColor: colors.primary, borderStyle: "dashed" }}
          disabled={!isOnline}
          onPress={() => navigation.navigate("NewStory")}
        >
          <Icon name="plus" color="primary" />
        </StoryTile>
        {groups.map(group => (
          <GroupTile key={group.publisher.id} group={group} isOwn={group.publisher.id === userId} />
        ))}
      </ScrollView>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, gap: spacing.xs },
  tile: { width: RING_SIZE + spacing.sm, alignItems: "center", gap: spacing.xs },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: radius.full,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center"
  }
});
