import { z } from "zod";
import {
  MAX_COMMENT_LENGTH,
  MAX_POST_LENGTH,
  MAX_POST_MEDIA_COUNT,
  MAX_STORY_LENGTH,
  REPORT_REASONS,
  REPORT_SUBJECT_KINDS
} from "../social_rules";
import { businessSettingsInputSchema } from "./business";
import { createTextSchema, idSchema } from "./primitives";

export const postContentInputSchema = z.object({
  text: createTextSchema(MAX_POST_LENGTH),
  mediaIds: z.array(idSchema).max(MAX_POST_MEDIA_COUNT)
});
export type PostContentInput = z.infer<typeof postContentInputSchema>;

export const postInputSchema = postContentInputSchema.extend({
  id: idSchema,
  businessId: idSchema.nullable().describe("Publishes as this business. Needs `business.post`.")
});
export type PostInput = z.infer<typeof postInputSchema>;

export const storyInputSchema = postInputSchema.extend({
  text: createTextSchema(MAX_STORY_LENGTH),
  mediaIds: z.array(idSchema).max(1)
});

export const commentContentInputSchema = z.object({
  text: createTextSchema(MAX_COMMENT_LENGTH).min(1)
});

export const commentInputSchema = commentContentInputSchema.extend({ id: idSchema });
export type CommentInput = z.infer<typeof commentInputSchema>;

export const publicProfileInputSchema = businessSettingsInputSchema.pick({
  description: true,
  logoMediaId: true
});
export type PublicProfileInput = z.infer<typeof publicProfileInputSchema>;

export const contentReportInputSchema = z.object({
  subjectKind: z.enum(REPORT_SUBJECT_KINDS),
  subjectId: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: createTextSchema(1000)
});
export type ContentReportInput = z.infer<typeof contentReportInputSchema>;
