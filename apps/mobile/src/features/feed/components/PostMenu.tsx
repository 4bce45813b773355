import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFeedback, type SheetAction } from "../../../components/ui";
import { useStackNavigation } from "../../../navigation/hooks";
import { useSetOptedOut } from "../../campaigns/recipientQueries";
import { useConfirmedAction } from "../../settings/useConfirmedAction";
import { useSafetyActions } from "../../social/useSafetyActions";
import { useDeletePost, type Publisher } from "../queries";
import { MenuButton } from "../../social/components/MenuButton";

interface PostMenuProps {
  kind: "post" | "story";
  postId: string;
  publisher: Publisher;
  canManage: boolean;
  isPromoted?: boolean;
  onOpen?(): void;
  /** Called when the post is deleted, or its author blocked. */
  onRemoved?(): void;
}

export function PostMenu({
  kind,
  postId,
  publisher,
  canManage,
  isPromoted = false,
  onOpen,
  onRemoved
}: PostMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showToast } = useFeedback();
  const runConfirmed = useConfirmedAction();
  const deletePost = useDeletePost();
  const setOptedOut = useSetOptedOut(publisher.id);
  const { createReportAction, createBlockAction } = useSafetyActions();

  const editAction: SheetAction = {
    label: t("feed.post.edit"),
    icon: "pencil-outline",
    requiresConnection: true,
    onPress: () => navigation.navigate("EditPost", { postId })
  };
  const deleteAction: SheetAction = {
    label: t(`feed.${kind}.delete`),
    icon: "trash-can-outline",
    tone: "red",
    requiresConnection: true,
    onPress: () =>
      runConfirmed({
        title: t(`feed.${kind}.deleteTitle`),
        message: t(`feed.${kind}.deleteMessage`),
        confirmLabel: t("feed.delete"),
        async run() {
          await deletePost.mutateAsync(postId);
          showToast(t(`feed.${kind}.deleted`));
          onRemoved?.();
        }
      })
  };
  const optOutAction: SheetAction = {
    label: t("campaigns.offers.stop"),
    hint: t("campaigns.offers.stopHint"),
    icon: "bell-off-outline",
    requiresConnection: true,
    onPress: () => setOptedOut.mutate(true)
  };
  const reportAction = { ...createReportAction("post", postId), label: t(`feed.${kind}.report`) };

  return (
    <MenuButton
      label={t(`feed.${kind}.menu`)}
      title={t(`feed.${kind}.title`)}
      onOpen={onOpen}
      actions={
        canManage
          ? [kind === "post" && editAction, deleteAction]
          : [
              isPromoted && optOutAction,
              reportAction,
              publisher.kind === "person" && createBlockAction(publisher, onRemoved)
            ]
      }
    />
  );
}
