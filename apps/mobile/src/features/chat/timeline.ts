import type { Schemas } from "../../services/api/types";
import type { ServerPayload } from "../../services/realtime/types";
import type { Conversation, Message } from "./types";

/** A run of consecutive messages. Only a response advances `sequence`, never an event. */
export type Timeline = Schemas["Timeline"];

export function getLastLoadedNumber(timeline: Timeline): number {
  return timeline.messages.at(-1)?.number ?? 0;
}

export function hasNewerMessages(timeline: Timeline): boolean {
  return getLastLoadedNumber(timeline) < timeline.conversation.lastNumber;
}

function refreshQuote(message: Message, messagesByNumber: Map<number, Message>): Message {
  const { replyTo } = message;
  const quoted = replyTo && messagesByNumber.get(replyTo.number);
  if (!quoted || (quoted.text === replyTo.text && quoted.isDeleted === replyTo.isDeleted))
    return message;
  const { text, fileKind, isDeleted } = quoted;
  return { ...message, replyTo: { ...replyTo, text, fileKind, isDeleted } };
}

/** Keeps each message's latest version. A message that would leave a gap is dropped. */
export function mergeMessages(timeline: Timeline, incoming: Message[]): Timeline {
  const messagesByNumber = new Map(timeline.messages.map(message => [message.number, message]));
  let { lastNumber } = timeline.conversation;
  for (const message of incoming) {
    const knownSequence = messagesByNumber.get(message.number)?.sequence ?? 0;
    if (message.sequence > knownSequence) messagesByNumber.set(message.number, message);
    lastNumber = Math.max(lastNumber, message.number);
  }

  let firstNumber = timeline.messages[0]?.number ?? 1;
  while (messagesByNumber.has(firstNumber - 1)) firstNumber--;
  const messages: Message[] = [];
  let message = messagesByNumber.get(firstNumber);
  while (message) {
    messages.push(refreshQuote(message, messagesByNumber));
    message = messagesByNumber.get(message.number + 1);
  }
  return { ...timeline, messages, conversation: { ...timeline.conversation, lastNumber } };
}

/** Marks only move forward, so their order of arrival does not matter. */
export function mergeMarks(
  conversation: Conversation,
  marksList: Omit<ServerPayload<"message.status">, "conversationId">[]
): Conversation {
  const marksByPartyId = new Map(marksList.map(marks => [marks.partyId, marks]));
  const members = conversation.members.map(member => {
    const { deliveredNumber, readNumber } = marksByPartyId.get(member.partyId) ?? member;
    return {
      ...member,
      deliveredNumber: Math.max(member.deliveredNumber, deliveredNumber),
      readNumber: Math.max(member.readNumber, readNumber)
    };
  });
  return { ...conversation, members };
}

/** Applies a catch-up response without losing the events that arrived while it was in flight. */
export function mergeChanges(timeline: Timeline, changes: Timeline): Timeline {
  const conversation = mergeMarks(changes.conversation, timeline.conversation.members);
  conversation.lastNumber = Math.max(conversation.lastNumber, timeline.conversation.lastNumber);
  return mergeMessages({ ...timeline, conversation, sequence: changes.sequence }, changes.messages);
}
