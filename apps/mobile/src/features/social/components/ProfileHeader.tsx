import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Column, Divider, Text } from "../../../components/ui";
import { radius, spacing, type Tone } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";

const AVATAR_SIZE = 104;
const COVER_HEIGHT = 92;

interface ProfileHeaderProps {
  name: string;
  headline: string;
  avatarUrl: string | null;
  coverTone: Tone;
  /** Short facts for the line under the headline. False entries are skipped. */
  facts: (string | false)[];
  /** The actions, then any sections. */
  children: ReactNode;
}

/** The top of a person's or business's page, down to the heading of its posts. */
export function ProfileHeader({
  name,
  headline,
  avatarUrl,
  coverTone,
  facts,
  children
}: ProfileHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <Column gap="lg" style={styles.header}>
      <Column gap="xs" align="center">
        <View style={[styles.cover, { backgroundColor: tones[coverTone].tint }]} />
        <View style={[styles.avatar, { backgroundColor: colors.background }]}>
          <Avatar name={name} url={avatarUrl} size={AVATAR_SIZE} />
        </View>
        <Text variant="tabTitle" role="heading" align="center">
          {name}
        </Text>
        {headline ? <Text align="center">{headline}</Text> : null}
        <Text variant="secondary" align="center">
          {facts.filter(Boolean).join(" · ")}
        </Text>
      </Column>
      {children}
      <Divider />
      <Text variant="screenTitle" role="heading">
        {t("social.profile.posts")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  cover: { alignSelf: "stretch", height: COVER_HEIGHT, borderRadius: radius.card },
  avatar: {
    marginTop: -AVATAR_SIZE / 2 - spacing.lg,
    padding: spacing.xs,
    borderRadius: radius.full
  }
});
