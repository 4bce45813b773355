import { idSchema, MAX_UNREAD_COUNT } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";
import { messageSchema } from "./message_schemas";

const conversationKindSchema = z.enum(["direct", "business", "group"]);
export type ConversationKind = z.infer<typeof conversationKindSchema>;

export const marksSchema = z.object({ deliveredNumber: z.int(), readNumber: z.int() });

export const presenceSchema = z.object({
  isOnline: z.boolean(),
  lastSeenAt: z.iso.datetime().nullable()
});

const settingsSchema = z.object({
  isPinned: z.boolean(),
  isMuted: z.boolean(),
  isArchived: z.boolean()
});
export const settingsInputSchema = settingsSchema.partial();
export type SettingsInput = z.infer<typeof settingsInputSchema>;

export const conversationSummarySchema = settingsSchema
  .extend({
    id: z.uuid(),
    kind: conversationKindSchema,
    title: z.string().describe("The group's title, or the other party's name."),
    pictureMediaId: z.uuid().nullable(),
    pictureUrl: z.string().nullable(),
    partyId: z.uuid().describe("The caller, or the business that the caller answers for."),
    inboxName: z.string().nullable().describe("The name of that business."),
    otherUserId: z.uuid().nullable(),
    otherBusinessId: z.uuid().nullable(),
    presence: presenceSchema.nullable().describe("The other user's, if the caller may see it."),
    isClosed: z.boolean().describe("The other party's account or business no longer exists."),
    lastNumber: z.int(),
    lastMessageAt: z.iso.datetime(),
    lastMessage: messageSchema.nullable(),
    lastMessageStatus: z.enum(["sent", "delivered", "read"]),
    unreadCount: z.int().describe(`At most ${MAX_UNREAD_COUNT}.`),
    hasUnreadMention: z.boolean()
  })
  .meta({ id: "ConversationSummary" });
export type ConversationSummary = z.infer<typeof conversationSummarySchema>;

const conversationMemberSchema = marksSchema
  .extend({
    partyId: z.uuid(),
    name: z.string(),
    headline: z.string(),
    avatarUrl: z.string().nullable(),
    isAdmin: z.boolean()
  })
  .meta({ id: "ConversationMember" });
export type ConversationMember = z.infer<typeof conversationMemberSchema>;

export const conversationSchema = conversationSummarySchema
  .extend({ members: z.array(conversationMemberSchema) })
  .meta({ id: "Conversation" });
export type Conversation = z.infer<typeof conversationSchema>;

export const timelineSchema = z
  .object({
    conversation: conversationSchema,
    messages: z.array(messageSchema),
    sequence: z.int().describe("The `since` of the next request for changes.")
  })
  .meta({ id: "Timeline" });
export type Timeline = z.infer<typeof timelineSchema>;

export const changesSchema = timelineSchema.extend({ hasMore: z.boolean() });

export const conversationListQuerySchema = pageQuerySchema.extend({
  filter: z.enum(["all", "unread", "groups", "business", "archived"]).default("all"),
  search: searchSchema.describe("Part of a title. With `all`, archived chats match too.")
});
export type ConversationListQuery = z.infer<typeof conversationListQuerySchema>;

export const conversationTargetSchema = z.union([
  z.object({ userId: idSchema }),
  z.object({ businessId: idSchema })
]);
export type ConversationTarget = z.infer<typeof conversationTargetSchema>;

export const inboxSchema = z.object({
  unreadConversationCount: z.int().describe("Muted and archived conversations are left out."),
  archivedConversationCount: z.int(),
  undelivered: z
    .array(z.object({ conversationId: z.uuid(), number: z.int() }))
    .describe("The last message of each conversation whose delivery no device has confirmed.")
});
export type Inbox = z.infer<typeof inboxSchema>;

/** A user's access to a conversation. */
export interface Participation {
  conversationId: string;
  kind: ConversationKind;
  userId: string;
  /** The user, or the business that the user answers for. */
  partyId: string;
  isAdmin: boolean;
  isClosed: boolean;
  /** Every current participant, `userId` and a business's permitted members included. */
  userIds: string[];
  /** The participants who share `partyId`. */
  partyUserIds: string[];
}
