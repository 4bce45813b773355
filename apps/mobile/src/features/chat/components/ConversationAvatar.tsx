import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../../components/ui";
import { radius } from "../../../styles/theme";
import { useTheme } from "../../../styles/ThemeProvider";
import type { ConversationSummary } from "../types";

/** The conversation's picture, with a dot while the other person is online. */
export function ConversationAvatar({
  conversation,
  size
}: {
  conversation: ConversationSummary;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View>
      <Avatar name={conversation.title} url={conversation.pictureUrl} size={size} />
      {conversation.presence?.isOnline && (
        <View
          role="img"
          aria-label={t("chat.online")}
          style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.background }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: {
    position: "absolute",
    right: 0,
    bottom: 0,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.full
  }
});
