import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, Icon, Row, Text, Touchable, useFeedback } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useIsOnline, useServices } from "../../../services/appRuntime";
import { size, spacing } from "../../../styles/theme";
import { useToggleLike, type Post } from "../queries";

export function PostActions({ post, onComment }: { post: Post; onComment(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isOnline = useIsOnline();
  const { haptics } = useServices();
  const { showErrorToast } = useFeedback();
  const { mutate } = useToggleLike();
  const { isLiked, likeCount, commentCount } = post;
  const likeTone = isLiked ? "red" : undefined;

  function toggleLike(): void {
    haptics.playFeedback("selection");
    mutate(post, { onError: showErrorToast });
  }

  return (
    <Row style={styles.actions}>
      <Touchable disabled={!isOnline} onPress={toggleLike} style={styles.action}>
        <Icon
          name={isLiked ? "heart" : "heart-outline"}
          size={22}
          color="textSecondary"
          tone={likeTone}
        />
        <Text variant="label" tone={likeTone}>
          {t(isLiked ? "feed.post.liked" : "feed.post.like")}
        </Text>
      </Touchable>
      <Touchable onPress={onComment} style={styles.action}>
        <Icon name="comment-outline" size={21} color="textSecondary" />
        <Text variant="label">
          {commentCount > 0
            ? t("feed.post.commentCount", { count: commentCount })
            : t("feed.post.comment")}
        </Text>
      </Touchable>
      <Column isFlexible />
      {likeCount > 0 && (
        <Touchable
          onPress={() => navigation.push("PostLikes", { postId: post.id })}
          style={styles.action}
        >
          <Text variant="secondary">{t("feed.post.likeCount", { count: likeCount })}</Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.sm, marginTop: -spacing.sm, flexWrap: "wrap" },
  action: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm
  }
});
