import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import type { CommentInput, PostContentInput, PostInput } from "@tradehall/shared";
import { useAccount, useApi } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { usePagedQuery, type PagedQuery } from "../../services/usePagedQuery";
import type { UserSummary } from "../social/queries";
import {
  reloadSocialQueries,
  SOCIAL_KEY,
  updatePagedItem,
  useSocialMutation,
  type SocialMutation
} from "../social/socialCache";

export type Post = Schemas["Post"];
export type Publisher = Schemas["Publisher"];
export type Comment = Schemas["Comment"];
export type Media = Schemas["Media"];

type LikeState = Pick<Post, "isLiked" | "likeCount">;

const POST_LISTS_QUERY_KEY = [SOCIAL_KEY, "posts"];

export function useFeedQuery(): PagedQuery<Post> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...POST_LISTS_QUERY_KEY, "feed"],
    fetchPage: (cursor, signal) => api.get("/feed", { query: { cursor }, signal })
  });
}

export function usePublisherPostsQuery(publisherId: string): PagedQuery<Post> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...POST_LISTS_QUERY_KEY, publisherId],
    fetchPage: (cursor, signal) => api.get("/posts", { query: { publisherId, cursor }, signal })
  });
}

export function usePostQuery(postId: string): UseQueryResult<Post> {
  const api = useApi();
  return useQuery({
    queryKey: [SOCIAL_KEY, "post", postId],
    queryFn: ({ signal }) => api.get("/posts/{postId}", { path: { postId }, signal })
  });
}

export function useCreatePost(): SocialMutation<PostInput, Post> {
  return useSocialMutation((api, body: PostInput) => api.post("/posts", { body }));
}

export function useEditPost(postId: string): SocialMutation<PostContentInput, Post> {
  return useSocialMutation((api, body: PostContentInput) =>
    api.put("/posts/{postId}", { path: { postId }, body })
  );
}

/** Also deletes a story. It resolves before the reload, so that its screen can close first. */
export function useDeletePost(): SocialMutation<string> {
  const { api, queryClient } = useAccount();
  return useMutation({
    mutationFn: postId => api.delete("/posts/{postId}", { path: { postId } }),
    onSuccess: () => void reloadSocialQueries(queryClient)
  });
}

/** Takes the post as it is shown, and shows the change before the server confirms it. */
export function useToggleLike(): SocialMutation<Post, LikeState> {
  const { api, queryClient } = useAccount();

  function showLikeState(postId: string, { isLiked, likeCount }: LikeState): void {
    updatePagedItem(queryClient, POST_LISTS_QUERY_KEY, postId, { isLiked, likeCount });
    queryClient.setQueryData<Post>(
      [SOCIAL_KEY, "post", postId],
      post => post && { ...post, isLiked, likeCount }
    );
  }

  const mutationKey = ["like"];
  return useMutation({
    mutationKey,
    // One scope sends quick taps in order.
    scope: { id: "like" },
    mutationFn: ({ id: postId, isLiked }) =>
      isLiked
        ? api.delete("/posts/{postId}/like", { path: { postId } })
        : api.put("/posts/{postId}/like", { path: { postId } }),
    onMutate: ({ id, isLiked, likeCount }) =>
      showLikeState(id, { isLiked: !isLiked, likeCount: likeCount + (isLiked ? -1 : 1) }),
    onError: (_error, post) => showLikeState(post.id, post),
    onSuccess(state, post) {
      // A later tap that is still queued has the newer state.
      if (queryClient.isMutating({ mutationKey }) === 1) showLikeState(post.id, state);
    }
  });
}

export function useLikersQuery(postId: string): PagedQuery<UserSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [SOCIAL_KEY, "likers", postId],
    fetchPage: (cursor, signal) =>
      api.get("/posts/{postId}/likes", { path: { postId }, query: { cursor }, signal })
  });
}

export function useCommentsQuery(postId: string): PagedQuery<Comment> {
  const api = useApi();
  return usePagedQuery({
    queryKey: [SOCIAL_KEY, "comments", postId],
    fetchPage: (cursor, signal) =>
      api.get("/posts/{postId}/comments", { path: { postId }, query: { cursor }, signal })
  });
}

export function useAddComment(postId: string): SocialMutation<CommentInput> {
  return useSocialMutation((api, body: CommentInput) =>
    api.post("/posts/{postId}/comments", { path: { postId }, body })
  );
}

export function useEditComment(): SocialMutation<CommentInput> {
  return useSocialMutation((api, { id, text }: CommentInput) =>
    api.put("/comments/{commentId}", { path: { commentId: id }, body: { text } })
  );
}

export function useDeleteComment(): SocialMutation<string> {
  return useSocialMutation((api, commentId: string) =>
    api.delete("/comments/{commentId}", { path: { commentId } })
  );
}
