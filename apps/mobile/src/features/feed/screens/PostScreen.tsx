import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";
import {
  Column,
  Divider,
  ListSkeleton,
  QueryContent,
  Screen,
  ScreenFooter,
  Text
} from "../../../components/ui";
import { useGoBack } from "../../../navigation/hooks";
import type { ScreenProps } from "../../../navigation/types";
import { spacing } from "../../../styles/theme";
import { useRecordPostOpened } from "../../campaigns/recipientQueries";
import { CommentComposer } from "../components/CommentComposer";
import { CommentRow } from "../components/CommentRow";
import { PostCard } from "../components/PostCard";
import { ListWithHeader, PostSkeleton } from "../components/PostList";
import { useCommentsQuery, usePostQuery, type Comment } from "../queries";

export function PostScreen({ route }: ScreenProps<"Post">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { postId } = route.params;
  const postQuery = usePostQuery(postId);
  const commentsQuery = useCommentsQuery(postId);
  useRecordPostOpened(postQuery.data?.isPromoted ? postId : null);
  const inputRef = useRef<TextInput>(null);
  const [editedComment, setEditedComment] = useState<Comment | null>(null);

  return (
    <Screen title={t("feed.post.title")}>
      <QueryContent query={postQuery} skeleton={<PostSkeleton />}>
        {post => (
          <>
            <Column isFlexible>
              <ListWithHeader
                query={commentsQuery}
                skeleton={<ListSkeleton />}
                header={
                  <>
                    <PostCard
                      post={post}
                      onComment={() => inputRef.current?.focus()}
                      onRemoved={goBack}
                    />
                    <Divider />
                  </>
                }
                renderItem={comment => (
                  <CommentRow
                    comment={comment}
                    canManagePost={post.canManage}
                    onEdit={() => setEditedComment(comment)}
                  />
                )}
                emptyState={
                  <Text color="textSecondary" align="center" style={styles.empty}>
                    {t("feed.comments.empty")}
                  </Text>
                }
              />
            </Column>
            <ScreenFooter>
              {editedComment && (
                <CommentComposer
                  key={editedComment.id}
                  postId={postId}
                  comment={editedComment}
                  onEditEnd={() => setEditedComment(null)}
                />
              )}
              {/* Stays mounted during an edit, so that it keeps its draft. */}
              <Column gap="sm" style={editedComment && styles.hidden}>
                <CommentComposer postId={postId} inputRef={inputRef} />
              </Column>
            </ScreenFooter>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { padding: spacing.xxl }, hidden: { display: "none" } });
