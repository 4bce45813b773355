import { idSchema, postContentInputSchema, postInputSchema } from "@tradehall/shared";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { userSummarySchema } from "../users/user_schemas";
import { likeStateSchema, postSchema } from "./feed_schemas";
import { getPost, listFeed, listPublisherPosts } from "./feed_service";
import { listLikers, setPostLiked } from "./like_service";
import { createPost, deleteOwnPost, editPost } from "./post_service";

export const postRoutes = [
  defineRoute({
    method: "get",
    path: "/feed",
    operationId: "listFeed",
    summary: "List the posts of the user, their connections and their businesses, newest first",
    access: "signedIn",
    query: pageQuerySchema,
    response: createPageSchema(postSchema),
    handle: ({ context, caller, query }) => listFeed(context, caller.userId, query)
  }),
  defineRoute({
    method: "get",
    path: "/posts",
    operationId: "listPublisherPosts",
    summary: "List the readable posts of one person or business, newest first",
    access: "signedIn",
    query: pageQuerySchema.extend({ publisherId: idSchema }),
    response: createPageSchema(postSchema),
    handle: ({ context, caller, query }) =>
      listPublisherPosts(context, caller.userId, query.publisherId, query)
  }),
  defineRoute({
    method: "post",
    path: "/posts",
    operationId: "createPost",
    summary: "Publish a post",
    access: "signedIn",
    body: postInputSchema,
    response: postSchema,
    handle: ({ context, caller, body }) => createPost(context, caller.userId, body)
  }),
  defineRoute({
    method: "get",
    path: "/posts/{postId}",
    operationId: "getPost",
    summary: "Get a post",
    access: "signedIn",
    response: postSchema,
    handle: ({ context, caller, params }) => getPost(context, caller.userId, params.postId)
  }),
  defineRoute({
    method: "put",
    path: "/posts/{postId}",
    operationId: "editPost",
    summary: "Change a post's text and files",
    access: "signedIn",
    body: postContentInputSchema,
    response: postSchema,
    handle: ({ context, caller, params, body }) =>
      editPost(context, caller.userId, params.postId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/posts/{postId}",
    operationId: "deletePost",
    summary: "Delete a post or a story",
    access: "signedIn",
    handle: ({ context, caller, params }) => deleteOwnPost(context, caller.userId, params.postId)
  }),
  defineRoute({
    method: "put",
    path: "/posts/{postId}/like",
    operationId: "likePost",
    summary: "Like a post",
    access: "signedIn",
    response: likeStateSchema,
    handle: ({ context, caller, params }) =>
      setPostLiked(context, caller.userId, params.postId, true)
  }),
  defineRoute({
    method: "delete",
    path: "/posts/{postId}/like",
    operationId: "unlikePost",
    summary: "Take a like back",
    access: "signedIn",
    response: likeStateSchema,
    handle: ({ context, caller, params }) =>
      setPostLiked(context, caller.userId, params.postId, false)
  }),
  defineRoute({
    method: "get",
    path: "/posts/{postId}/likes",
    operationId: "listLikers",
    summary: "List the people who like a post",
    access: "signedIn",
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
    handle: ({ context, caller, params, query }) =>
      listLikers(context, caller.userId, params.postId, query)
  })
];
