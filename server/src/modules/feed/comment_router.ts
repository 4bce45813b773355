import { commentContentInputSchema, commentInputSchema } from "@tradehall/shared";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { addComment, deleteOwnComment, editComment, listComments } from "./comment_service";
import { commentSchema } from "./feed_schemas";

export const commentRoutes = [
  defineRoute({
    method: "get",
    path: "/posts/{postId}/comments",
    operationId: "listComments",
    summary: "List a post's comments, newest first",
    access: "signedIn",
    query: pageQuerySchema,
    response: createPageSchema(commentSchema),
    handle: ({ context, caller, params, query }) =>
      listComments(context, caller.userId, params.postId, query)
  }),
  defineRoute({
    method: "post",
    path: "/posts/{postId}/comments",
    operationId: "addComment",
    summary: "Comment on a post",
    access: "signedIn",
    body: commentInputSchema,
    handle: ({ context, caller, params, body }) =>
      addComment(context, caller.userId, params.postId, body)
  }),
  defineRoute({
    method: "put",
    path: "/comments/{commentId}",
    operationId: "editComment",
    summary: "Change one's own comment",
    access: "signedIn",
    body: commentContentInputSchema,
    handle: ({ context, caller, params, body }) =>
      editComment(context, caller.userId, params.commentId, body.text)
  }),
  defineRoute({
    method: "delete",
    path: "/comments/{commentId}",
    operationId: "deleteComment",
    summary: "Delete one's own comment, or a comment on one's own post",
    access: "signedIn",
    handle: ({ context, caller, params }) =>
      deleteOwnComment(context, caller.userId, params.commentId)
  })
];
