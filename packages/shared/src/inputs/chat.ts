import { z } from "zod";
import { MAX_GROUP_MEMBER_COUNT, MAX_MESSAGE_FILE_COUNT, MAX_MESSAGE_LENGTH } from "../chat_rules";
import { createTextSchema, idSchema, nameSchema } from "./primitives";

export const messageTextInputSchema = z.object({
  text: createTextSchema(MAX_MESSAGE_LENGTH),
  mentionedUserIds: z.array(idSchema).max(MAX_GROUP_MEMBER_COUNT).optional()
});
export type MessageTextInput = z.infer<typeof messageTextInputSchema>;

export const messageInputSchema = messageTextInputSchema
  .extend({
    id: idSchema,
    conversationId: idSchema,
    mediaIds: z.array(idSchema).max(MAX_MESSAGE_FILE_COUNT).optional(),
    replyToMessageId: idSchema.optional(),
    forwardedMessageId: idSchema.optional().describe("Sends that message's text and files instead.")
  })
  .refine(input => input.text || input.mediaIds?.length || input.forwardedMessageId, {
    path: ["text"],
    message: "expected text, mediaIds or forwardedMessageId"
  });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const groupDetailsInputSchema = z.object({
  title: nameSchema,
  pictureMediaId: idSchema.nullable()
});
export type GroupDetailsInput = z.infer<typeof groupDetailsInputSchema>;

export const groupMembersInputSchema = z.object({
  userIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_GROUP_MEMBER_COUNT - 1)
    .describe("The members other than the caller.")
});

export const groupInputSchema = groupDetailsInputSchema.extend({
  id: idSchema,
  ...groupMembersInputSchema.shape
});
export type GroupInput = z.infer<typeof groupInputSchema>;
