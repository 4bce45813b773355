export const MAX_GROUP_MEMBER_COUNT = 256;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGE_FILE_COUNT = 10;
export const MIN_MESSAGE_SEARCH_LENGTH = 3;
/** Unread messages are counted up to this number. */
export const MAX_UNREAD_COUNT = 100;

export const REACTION_EMOJIS = ["👍", "❤️", "😂", "😮", "😢", "🙏"] as const;

/** The records that a message can show as a card. The record's module authorizes the read. */
export const CARD_KINDS = [
  "call",
  "meeting",
  "campaign",
  "listing",
  "order",
  "tradeDocument"
] as const;
export type CardKind = (typeof CARD_KINDS)[number];

export type MessageStatus = "queued" | "sent" | "delivered" | "read";

/** The numbers of the last message that a member has received, and has read. */
export interface MessageMarks {
  deliveredNumber: number;
  readNumber: number;
}

/** A message is delivered, or read, once that holds for every one of its recipients. */
export function getMessageStatus(
  messageNumber: number,
  recipients: readonly MessageMarks[]
): Exclude<MessageStatus, "queued"> {
  if (recipients.length === 0) return "sent";
  if (recipients.every(marks => marks.readNumber >= messageNumber)) return "read";
  return recipients.every(marks => marks.deliveredNumber >= messageNumber) ? "delivered" : "sent";
}
