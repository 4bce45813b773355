import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessDeniedState, Screen, useFeedback } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/types";
import { QueryScreen } from "../../settings/components/QueryScreen";
import { PostForm } from "../components/PostForm";
import { useCreatePost, useEditPost, usePostQuery } from "../queries";
import { useCreateStory } from "../storyQueries";

export function NewPostScreen({ route }: ScreenProps<"NewPost">): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const createPost = useCreatePost();
  return (
    <PostForm
      kind="post"
      initialBusinessId={route.params?.businessId}
      onSubmit={input => createPost.mutateAsync(input).then(() => showToast(t("feed.post.shared")))}
    />
  );
}

export function NewStoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const createStory = useCreateStory();
  return (
    <PostForm
      kind="story"
      onSubmit={input =>
        createStory.mutateAsync(input).then(() => showToast(t("feed.story.shared")))
      }
    />
  );
}

export function EditPostScreen({ route: { params } }: ScreenProps<"EditPost">): ReactElement {
  const { t } = useTranslation();
  const editPost = useEditPost(params.postId);
  const title = t("feed.post.edit");
  return (
    <QueryScreen title={title} query={usePostQuery(params.postId)}>
      {post =>
        post.canManage ? (
          <PostForm
            kind="post"
            post={post}
            initialBusinessId={post.publisher.kind === "business" ? post.publisher.id : undefined}
            onSubmit={({ text, mediaIds }) => editPost.mutateAsync({ text, mediaIds })}
          />
        ) : (
          <Screen title={title}>
            <AccessDeniedState />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
