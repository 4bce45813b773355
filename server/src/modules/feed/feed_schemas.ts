import { z } from "zod";
import { mediaSchema } from "../uploads/media_schemas";
import { userSummarySchema } from "../users/user_schemas";

const publisherSchema = userSummarySchema.extend({ kind: z.enum(["person", "business"]) }).meta({
  id: "Publisher",
  description: "The person or business under whose name a post appears."
});

export const likeStateSchema = z.object({ likeCount: z.int(), isLiked: z.boolean() });
export type LikeState = z.infer<typeof likeStateSchema>;

const canManageSchema = z.boolean().describe("Whether the signed-in user may edit and delete it.");

export const postSchema = likeStateSchema
  .extend({
    id: z.uuid(),
    publisher: publisherSchema,
    text: z.string(),
    media: z.array(mediaSchema),
    commentCount: z.int(),
    isPromoted: z.boolean().describe("Whether a campaign published it."),
    promotedListingId: z.uuid().nullable(),
    canManage: canManageSchema,
    createdAt: z.iso.datetime(),
    editedAt: z.iso.datetime().nullable()
  })
  .meta({ id: "Post" });
export type Post = z.infer<typeof postSchema>;

export const commentSchema = z
  .object({
    id: z.uuid(),
    author: userSummarySchema,
    text: z.string(),
    createdAt: z.iso.datetime(),
    editedAt: z.iso.datetime().nullable()
  })
  .meta({ id: "Comment" });
export type Comment = z.infer<typeof commentSchema>;

const storySchema = z
  .object({
    id: z.uuid(),
    text: z.string(),
    media: z.array(mediaSchema).describe("At most one image or video."),
    isSeen: z.boolean(),
    viewCount: z.int().nullable().describe("Null unless the signed-in user may manage the story."),
    createdAt: z.iso.datetime(),
    expiresAt: z.iso.datetime()
  })
  .meta({ id: "Story" });

export const storyGroupSchema = z
  .object({
    publisher: publisherSchema,
    canManage: canManageSchema,
    stories: z.array(storySchema).describe("Oldest first.")
  })
  .meta({ id: "StoryGroup" });
export type StoryGroup = z.infer<typeof storyGroupSchema>;

/** Who is reading, and when. Together they decide which posts are readable. */
export interface Viewer {
  userId: string;
  now: Date;
}

export interface PostRecord {
  id: string;
  authorId: string;
  businessId: string | null;
  publisherId: string;
  text: string;
  mediaIds: string[];
  isStory: boolean;
  isPromoted: boolean;
  promotedListingId: string | null;
  createdAt: string;
}

/** A post with its publisher's name, headline and picture. */
export interface PublishedRecord extends PostRecord {
  name: string;
  headline: string;
  avatarMediaId: string | null;
}

export type FeedPostRecord = PublishedRecord & LikeState & Pick<Post, "commentCount" | "editedAt">;

export type StoryRecord = PublishedRecord & {
  isSeen: boolean;
  viewCount: number;
  expiresAt: string;
};

export interface PromotedPost {
  id: string;
  authorId: string;
  businessId: string;
  text: string;
  listingId: string | null;
}
