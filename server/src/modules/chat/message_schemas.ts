import { CARD_KINDS, idSchema, MAX_PAGE_SIZE, REACTION_EMOJIS } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";
import { mediaSchema } from "../uploads/media_schemas";

const MAX_INTEGER = 2 ** 31 - 1;
const counterParameterSchema = z.coerce.number().int().min(0).max(MAX_INTEGER);
const namedUserSchema = z.object({ userId: z.uuid(), name: z.string() });
const fileKindSchema = mediaSchema.shape.kind.nullable().describe("The kind of the first file.");

const cardSchema = z
  .object({
    kind: z.enum(CARD_KINDS),
    id: z.uuid(),
    parameters: z.record(z.string(), z.string()).describe("Values for the one-line preview.")
  })
  .meta({ id: "MessageCard" });
export type MessageCard = z.infer<typeof cardSchema>;

const groupEventSchema = z.enum(["created", "changed", "added", "removed", "left"]);
export type GroupEvent = z.infer<typeof groupEventSchema>;

export const messageSchema = z
  .object({
    id: z.uuid(),
    conversationId: z.uuid(),
    number: z.int().describe("The position in the conversation, from 1 and without gaps."),
    sequence: z.int().describe("Of two versions of a message, the higher is the later."),
    senderId: z.uuid(),
    senderName: z.string(),
    partyId: z.uuid().describe("The sender, or the business that the sender answered for."),
    text: z.string(),
    mentions: z.array(namedUserSchema).describe("The users whom the text or group event names."),
    media: z.array(mediaSchema),
    fileKind: fileKindSchema,
    replyTo: z
      .object({
        id: z.uuid(),
        number: z.int(),
        senderName: z.string(),
        text: z.string(),
        fileKind: fileKindSchema,
        isDeleted: z.boolean()
      })
      .nullable(),
    reactions: z.array(namedUserSchema.extend({ emoji: z.string() })),
    card: cardSchema.nullable(),
    groupEvent: groupEventSchema.nullable(),
    isForwarded: z.boolean(),
    isEdited: z.boolean(),
    isDeleted: z.boolean(),
    sentAt: z.iso.datetime()
  })
  .meta({ id: "Message" });
export type Message = z.infer<typeof messageSchema>;

export interface MessageRecord extends Omit<Message, "media"> {
  mediaIds: string[];
  fileMessageId: string | null;
}

/** The files of a message, which a forwarded copy shares. */
export type MessageFiles = Pick<MessageRecord, "mediaIds" | "fileKind" | "fileMessageId">;

export interface MessageContent {
  id: string;
  text?: string;
  mentionedUserIds?: string[];
  files?: MessageFiles;
  replyToMessageId?: string;
  isForwarded?: boolean;
  groupEvent?: GroupEvent;
  card?: MessageCard;
  /** A silent message is never counted as unread. */
  isSilent?: boolean;
}

/** One message that a business sends to many users. */
export interface Broadcast {
  businessId: string;
  senderUserId: string;
  text: string;
  card: MessageCard;
}

export interface BroadcastDelivery {
  userId: string;
  conversationId: string;
  messageNumber: number;
}

export const historyQuerySchema = z.object({
  before: counterParameterSchema.optional().describe("Returns only messages with a lower number."),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50)
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const changesQuerySchema = z.object({
  since: counterParameterSchema.describe("The `sequence` of an earlier response.")
});

export const messageSearchQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  conversationId: idSchema.optional()
});
export type MessageSearchQuery = z.infer<typeof messageSearchQuerySchema>;

export const messageSearchResultSchema = messageSchema
  .extend({ conversationTitle: z.string() })
  .meta({ id: "MessageSearchResult" });
export type MessageSearchResult = z.infer<typeof messageSearchResultSchema>;

export const sharedFilesQuerySchema = pageQuerySchema.extend({
  kind: z.enum(["visual", "document", "audio"]).describe("`visual` is photos and videos.")
});
export type SharedFilesQuery = z.infer<typeof sharedFilesQuerySchema>;

export const reactionInputSchema = z.object({ emoji: z.enum(REACTION_EMOJIS).nullable() });

export const statusInputSchema = z.object({
  conversationId: idSchema,
  status: z.enum(["delivered", "read"]),
  number: z.int().min(0).max(MAX_INTEGER).describe("Applies to this message and all earlier ones.")
});
export type StatusInput = z.infer<typeof statusInputSchema>;
