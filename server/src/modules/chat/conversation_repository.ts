import { MAX_PAGE_SIZE, MAX_UNREAD_COUNT, type MessageMarks } from "@tradehall/shared";
import {
  prepareStatement,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import type {
  ConversationListQuery,
  ConversationMember,
  ConversationSummary,
  Inbox
} from "./conversation_schemas";
import { CONVERSATIONS_OF_USER, IS_CLOSED } from "./participant_repository";
import { SHARES_PRESENCE } from "./presence_repository";

export interface ConversationRecord extends Omit<
  ConversationSummary,
  "pictureUrl" | "presence" | "lastMessage" | "lastMessageStatus"
> {
  sequence: number;
  sharesPresence: boolean;
  lastSeenAt: string | null;
  /** The lowest marks among the other members, or null if there are none. */
  otherMarks: MessageMarks | null;
}

export type ConversationKey = [isPinned: boolean, lastMessageAt: string, id: string];

/** Only this many of the latest messages can count as unread, which bounds the cost of any plan. */
const UNREAD_WINDOW_SIZE = 500;

const UNREAD_MESSAGES = `
  SELECT mentioned_user_ids FROM messages
  WHERE conversation_id = conversation.id AND number <= conversation.last_number
    AND number > greatest(member.read_number, conversation.last_number - ${UNREAD_WINDOW_SIZE})
    AND party_id <> member.party_id AND NOT is_silent
  ORDER BY number DESC LIMIT ${MAX_UNREAD_COUNT}`;

const UNREAD_COUNT = `(SELECT count(*)::integer FROM (${UNREAD_MESSAGES}) unread)`;

// Not EXISTS: that drops the ORDER BY, and the planner may then scan the whole table for a match.
const HAS_UNREAD = `(member.read_number < conversation.last_number AND ${UNREAD_COUNT} > 0)`;

const TITLE = `coalesce(conversation.title,
  (SELECT name FROM users WHERE id = other.user_id),
  (SELECT name FROM businesses WHERE id = other.business_id))`;

// PostgreSQL evaluates these subqueries after the sort, for the rows of one page only.
const CONVERSATION_COLUMNS = `
  conversation.id, conversation.kind, conversation.last_number, conversation.last_message_at, conversation.sequence,
  member.party_id, member.is_pinned, member.is_muted, member.is_archived,
  other.user_id AS other_user_id, other.business_id AS other_business_id,
  ${TITLE} AS title, ${IS_CLOSED} AS is_closed,
  coalesce(conversation.picture_media_id,
    (SELECT avatar_media_id FROM users WHERE id = other.user_id),
    (SELECT logo_media_id FROM businesses WHERE id = other.business_id)) AS picture_media_id,
  (SELECT name FROM businesses WHERE id = member.business_id) AS inbox_name,
  (conversation.kind = 'direct' AND ${SHARES_PRESENCE}) AS shares_presence,
  (SELECT last_seen_at FROM user_presence WHERE user_id = other.user_id) AS last_seen_at,
  ${UNREAD_COUNT} AS unread_count,
  EXISTS (SELECT 1 FROM (${UNREAD_MESSAGES}) unread WHERE $1 = ANY(mentioned_user_ids)) AS has_unread_mention,
  (SELECT json_build_object('deliveredNumber', min(delivered_number), 'readNumber', min(read_number))
   FROM conversation_members WHERE conversation_id = conversation.id AND party_id <> member.party_id
   HAVING count(*) > 0) AS other_marks`;

export function selectConversationsById(
  database: Database,
  userId: string,
  conversationIds: string[]
): Promise<ConversationRecord[]> {
  return queryRows(
    database,
    `SELECT ${CONVERSATION_COLUMNS} FROM ${CONVERSATIONS_OF_USER} AND conversation.id = ANY($2)`,
    [userId, conversationIds]
  );
}

export function selectConversations(
  database: Database,
  userId: string,
  { filter, search }: ConversationListQuery,
  afterKey: ConversationKey | null,
  rowLimit: number
): Promise<ConversationRecord[]> {
  return queryRows(
    database,
    `SELECT ${CONVERSATION_COLUMNS} FROM ${CONVERSATIONS_OF_USER}
       AND conversation.last_number > 0
       AND (member.is_archived = ($2 = 'archived') OR ($2 = 'all' AND $3::text IS NOT NULL))
       AND ($2 <> 'unread' OR ${HAS_UNREAD})
       AND ($2 <> 'groups' OR conversation.kind = 'group')
       AND ($2 <> 'business' OR conversation.kind = 'business')
       AND ($3 IS NULL OR ${TITLE} ILIKE $3)
       AND ($4::boolean IS NULL
         OR (member.is_pinned, conversation.last_message_at, conversation.id) < ($4, $5::timestamptz, $6::uuid))
     ORDER BY member.is_pinned DESC, conversation.last_message_at DESC, conversation.id DESC
     LIMIT $7`,
    [
      userId,
      filter,
      search ? toContainsPattern(search) : null,
      ...(afterKey ?? [null, null, null]),
      rowLimit
    ]
  );
}

export function selectMembers(
  database: Database,
  conversationId: string
): Promise<(Omit<ConversationMember, "avatarUrl"> & { avatarMediaId: string | null })[]> {
  return queryRows(
    database,
    `SELECT party_id, is_admin, delivered_number, read_number, coalesce(person.name, business.name) AS name,
       coalesce(person.headline, '') AS headline,
       coalesce(person.avatar_media_id, business.logo_media_id) AS avatar_media_id
     FROM conversation_members member
     LEFT JOIN users person ON person.id = member.user_id
     LEFT JOIN businesses business ON business.id = member.business_id
     WHERE conversation_id = $1
     ORDER BY is_admin DESC, name, party_id`,
    [conversationId]
  );
}

const SELECT_INBOX =
  prepareStatement(`SELECT count(*) FILTER (WHERE NOT member.is_muted AND NOT member.is_archived AND ${HAS_UNREAD})::integer
         AS unread_conversation_count,
       count(*) FILTER (WHERE member.is_archived)::integer AS archived_conversation_count,
       coalesce(to_json((array_agg(json_build_object('conversationId', conversation.id, 'number', last_number))
         FILTER (WHERE member.delivered_number < last_number))[1:${MAX_PAGE_SIZE}]), '[]') AS undelivered
     FROM ${CONVERSATIONS_OF_USER} AND last_number > 0`);

export function selectInbox(database: Database, userId: string): Promise<Inbox> {
  return queryRow(database, SELECT_INBOX, [userId]);
}
