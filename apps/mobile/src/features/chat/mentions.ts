import type { ConversationMember, Message } from "./types";

const MAX_SUGGESTION_COUNT = 4;
const PARTIAL_MENTION_PATTERN = /(^|\s)@([^\s@]*)$/;
// The last character excludes the punctuation that ends a sentence.
const LINK_PATTERN = /https?:\/\/[^\s<>]*[^\s<>.,;:!?)'"]/;

/** Returns the members whose name completes the "@…" at the end of `text`. */
export function suggestMentions(text: string, members: ConversationMember[]): ConversationMember[] {
  const prefix = PARTIAL_MENTION_PATTERN.exec(text)?.[2]?.toLowerCase();
  if (prefix === undefined) return [];
  return members
    .filter(({ name }) =>
      name
        .toLowerCase()
        .split(" ")
        .some(word => word.startsWith(prefix))
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function completeMention(text: string, name: string): string {
  return `${text.slice(0, text.lastIndexOf("@"))}@${name} `;
}

export interface TextPart {
  kind: "plain" | "link" | "mention";
  text: string;
}

/** Splits out the links and the mentions of `users`. The longest name wins: "@Ann Lee" is not "@Ann". */
export function splitText(
  text: string,
  users: Pick<Message["mentions"][number], "name">[]
): TextPart[] {
  const mentionPatterns = users
    .filter(({ name }) => name)
    .sort((a, b) => b.name.length - a.name.length)
    .map(({ name }) => `@${name.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}(?!\\w)`);
  return text
    .split(new RegExp(`(${[LINK_PATTERN.source, ...mentionPatterns].join("|")})`))
    .map((part, index) => {
      // `split` puts the captured matches at the odd indexes.
      if (index % 2 === 0) return { kind: "plain", text: part };
      return { kind: part.startsWith("@") ? "mention" : "link", text: part };
    });
}

export function findMentionedUserIds(text: string, members: ConversationMember[]): string[] {
  const mentions = splitText(text, members).filter(part => part.kind === "mention");
  return members
    .filter(({ name }) => mentions.some(part => part.text === `@${name}`))
    .map(member => member.partyId);
}
