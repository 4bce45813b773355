import { subDays } from "date-fns";
import {
  prepareStatement,
  queryOptionalRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import type { MediaKind } from "../uploads/media_schemas";
import type { MessageRecord, MessageSearchQuery } from "./message_schemas";
import { CONVERSATIONS_OF_USER } from "./participant_repository";

const QUOTE_LENGTH = 200;

// Names are joined on read, so that a purge leaves no copy of them.
const MESSAGE_COLUMNS = `
  message.id, message.conversation_id, message.number, message.sequence, message.sender_id, message.party_id,
  message.text, message.media_ids, message.file_kind, message.file_message_id, message.group_event,
  message.is_forwarded, message.is_edited, message.is_deleted, message.sent_at,
  (SELECT name FROM users WHERE id = message.sender_id) AS sender_name,
  (SELECT coalesce(json_agg(json_build_object('userId', id, 'name', name) ORDER BY name), '[]')
   FROM users WHERE id = ANY(message.mentioned_user_ids)) AS mentions,
  (SELECT coalesce(json_agg(json_build_object('userId', user_id, 'emoji', emoji,
     'name', (SELECT name FROM users WHERE id = user_id)) ORDER BY emoji, user_id), '[]')
   FROM message_reactions WHERE message_id = message.id) AS reactions,
  (SELECT json_build_object('id', id, 'number', number, 'text', left(text, ${QUOTE_LENGTH}), 'fileKind', file_kind,
     'isDeleted', is_deleted, 'senderName', (SELECT name FROM users WHERE id = quoted.sender_id))
   FROM messages quoted WHERE id = message.reply_to_message_id) AS reply_to,
  CASE WHEN message.card_id IS NOT NULL THEN
    json_build_object('kind', message.card_kind, 'id', message.card_id, 'parameters', message.card_parameters)
  END AS card`;

const SELECT_MESSAGE = prepareStatement(
  `SELECT ${MESSAGE_COLUMNS} FROM messages message WHERE id = $1`
);

export function selectMessage(
  database: Database,
  messageId: string
): Promise<MessageRecord | null> {
  return queryOptionalRow(database, SELECT_MESSAGE, [messageId]);
}

export function selectLastMessages(
  database: Database,
  conversationIds: string[]
): Promise<MessageRecord[]> {
  return queryRows(
    database,
    `SELECT ${MESSAGE_COLUMNS}
     FROM conversations conversation
     JOIN messages message ON message.conversation_id = conversation.id AND number = last_number
     WHERE conversation.id = ANY($1)`,
    [conversationIds]
  );
}

export function selectMessageRange(
  database: Database,
  conversationId: string,
  firstNumber: number,
  lastNumber: number
): Promise<MessageRecord[]> {
  return queryRows(
    database,
    `SELECT ${MESSAGE_COLUMNS} FROM messages message
     WHERE conversation_id = $1 AND number BETWEEN $2 AND $3 ORDER BY number`,
    [conversationId, firstNumber, lastNumber]
  );
}

export function selectChangedMessages(
  database: Database,
  conversationId: string,
  since: number,
  rowLimit: number
): Promise<MessageRecord[]> {
  return queryRows(
    database,
    `SELECT ${MESSAGE_COLUMNS} FROM messages message
     WHERE conversation_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`,
    [conversationId, since, rowLimit]
  );
}

export function selectFileMessages(
  database: Database,
  conversationId: string,
  fileKinds: MediaKind[],
  beforeNumber: number | null,
  rowLimit: number
): Promise<MessageRecord[]> {
  return queryRows(
    database,
    `SELECT ${MESSAGE_COLUMNS} FROM messages message
     WHERE conversation_id = $1 AND file_kind = ANY($2) AND ($3::integer IS NULL OR number < $3)
     ORDER BY number DESC LIMIT $4`,
    [conversationId, fileKinds, beforeNumber, rowLimit]
  );
}

type MatchingMessage = MessageRecord & { conversationTitle: string };

const RECENT_DAY_COUNT = 7;

// $8 is the time from which messages are searched.
const MESSAGE_MATCHES = `text ILIKE $3 AND group_event IS NULL AND sent_at >= $8
  AND ($4::timestamptz IS NULL OR (sent_at, number, messages.id) < ($4, $5::integer, $6::uuid))`;
const NEWEST_FIRST = "ORDER BY sent_at DESC, number DESC, id DESC";

/** `matchSelect` selects the matches in the conversations named `searched`. */
function buildSearchSelect(matchSelect: string): string {
  return `
    WITH searched AS MATERIALIZED (
      SELECT conversation.id AS searched_id, conversation.title, other.party_id AS other_party_id
      FROM ${CONVERSATIONS_OF_USER} AND ($2::uuid IS NULL OR conversation.id = $2) AND last_message_at >= $8
    ), message AS (${matchSelect} ${NEWEST_FIRST} LIMIT $7)
    SELECT ${MESSAGE_COLUMNS}, coalesce(title,
      (SELECT name FROM users WHERE id = other_party_id),
      (SELECT name FROM businesses WHERE id = other_party_id)) AS conversation_title
    FROM message ${NEWEST_FIRST}`;
}

const SELECT_RECENT_MATCHES = buildSearchSelect(`
  SELECT * FROM searched, LATERAL (
    SELECT * FROM messages WHERE conversation_id = searched_id AND ${MESSAGE_MATCHES}
    ORDER BY sent_at DESC, number DESC LIMIT $7) recent`);
const SELECT_ALL_MATCHES = buildSearchSelect(
  `SELECT * FROM searched JOIN messages ON conversation_id = searched_id WHERE ${MESSAGE_MATCHES}`
);

export async function selectMatchingMessages(
  database: Database,
  { userId, now }: { userId: string; now: Date },
  { conversationId, search }: MessageSearchQuery,
  afterKey: [sentAt: string, number: number, id: string] | null,
  rowLimit: number
): Promise<MatchingMessage[]> {
  const key = afterKey ?? [null, null, null];
  const values = [userId, conversationId, toContainsPattern(search), ...key, rowLimit];
  // A common word fills the page from a few days, and all its matches would take long to sort.
  const recentRows = await queryRows<MatchingMessage>(database, SELECT_RECENT_MATCHES, [
    ...values,
    subDays(afterKey?.[0] ?? now, RECENT_DAY_COUNT)
  ]);
  return recentRows.length === rowLimit
    ? recentRows
    : queryRows(database, SELECT_ALL_MATCHES, [...values, "-infinity"]);
}
