import { storyInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { userSummarySchema } from "../users/user_schemas";
import { storyGroupSchema } from "./feed_schemas";
import { createStory } from "./post_service";
import { getStoryGroup, listStoryGroups, listStoryViewers, recordStoryView } from "./story_service";

export const storyRoutes = [
  defineRoute({
    method: "get",
    path: "/stories",
    operationId: "listStoryGroups",
    summary: "List current stories by publisher: the user's own, then the unseen, then the seen",
    access: "signedIn",
    response: z.array(storyGroupSchema),
    handle: ({ context, caller }) => listStoryGroups(context, caller.userId)
  }),
  defineRoute({
    method: "post",
    path: "/stories",
    operationId: "createStory",
    summary: "Publish a story, which lasts 24 hours",
    access: "signedIn",
    body: storyInputSchema,
    handle: ({ context, caller, body }) => createStory(context, caller.userId, body)
  }),
  defineRoute({
    method: "get",
    path: "/stories/{storyId}",
    operationId: "getStoryGroup",
    summary: "Get a story with its publisher's other current stories",
    access: "signedIn",
    response: storyGroupSchema,
    handle: ({ context, caller, params }) => getStoryGroup(context, caller.userId, params.storyId)
  }),
  defineRoute({
    method: "put",
    path: "/stories/{storyId}/view",
    operationId: "recordStoryView",
    summary: "Mark a story as seen",
    access: "signedIn",
    handle: ({ context, caller, params }) => recordStoryView(context, caller.userId, params.storyId)
  }),
  defineRoute({
    method: "get",
    path: "/stories/{storyId}/viewers",
    operationId: "listStoryViewers",
    summary: "List the people who have seen one's own story",
    access: "signedIn",
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema),
    handle: ({ context, caller, params, query }) =>
      listStoryViewers(context, caller.userId, params.storyId, query)
  })
];
