import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar, Column, Row, Text, Touchable } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useAccount } from "../../../services/account";
import { spacing } from "../../../styles/theme";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useSafetyActions } from "../../social/useSafetyActions";
import { useDeleteComment, type Comment } from "../queries";
import { useAgeLabel } from "../useAgeLabel";
import { MenuButton } from "../../social/components/MenuButton";

interface CommentRowProps {
  comment: Comment;
  canManagePost: boolean;
  onEdit(): void;
}

export function CommentRow({ comment, canManagePost, onEdit }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const runConfirmed = useConfirmedAction();
  const deleteComment = useDeleteComment();
  const { createReportAction, createBlockAction } = useSafetyActions();
  const ageLabel = useAgeLabel(comment);
  const { id: userId, name, avatarUrl } = comment.author;
  const isOwn = useAccount().userId === userId;

  function confirmDeletion(): Promise<void> {
    return runConfirmed({
      title: t("feed.comments.deleteTitle"),
      message: t("feed.comments.deleteMessage", { name }),
      confirmLabel: t("feed.delete"),
      run: () => deleteComment.mutateAsync(comment.id)
    });
  }

  return (
    <Row align="flex-start" gap="sm" style={styles.row}>
      <Touchable
        aria-label={t("feed.openProfile", { name })}
        onPress={() => navigation.navigate("PersonProfile", { userId })}
        style={styles.avatar}
      >
        <Avatar name={name} url={avatarUrl} size={36} />
      </Touchable>
      <Column isFlexible style={styles.content}>
        <Row gap="sm">
          <Text variant="label" color="textPrimary" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="secondary">{ageLabel}</Text>
        </Row>
        <Text selectable>{comment.text}</Text>
      </Column>
      <MenuButton
        key={comment.id}
        label={t("feed.comments.menu", { name })}
        title={t("feed.comments.title")}
        actions={[
          isOwn && {
            label: t("feed.comments.edit"),
            icon: "pencil-outline",
            requiresConnection: true,
            onPress: onEdit
          },
          !isOwn && createReportAction("comment", comment.id),
          (isOwn || canManagePost) && {
            label: t("feed.comments.delete"),
            icon: "trash-can-outline",
            tone: "red",
            requiresConnection: true,
            onPress: confirmDeletion
          },
          !isOwn && createBlockAction(comment.author)
        ]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  avatar: { padding: spacing.xs },
  content: { paddingVertical: spacing.xs, gap: 2 },
  name: { flexShrink: 1 }
});
