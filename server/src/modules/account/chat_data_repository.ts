import type { UserDataRule } from "./user_data_rule";

export const CHAT_DATA_RULES: UserDataRule[] = [
  {
    reference: "messages.sender_id",
    // Erased messages take new sequence numbers, so that devices drop their cached copies.
    purgeStatement: `
      WITH own_messages AS (
        SELECT id, conversation_id, file_message_id,
          row_number() OVER (PARTITION BY conversation_id) AS position,
          count(*) OVER (PARTITION BY conversation_id) AS message_count
        FROM messages WHERE sender_id = $1 AND group_event IS NULL AND NOT is_deleted
      ), updated_conversations AS (
        UPDATE conversations SET sequence = sequence + message_count FROM own_messages
        WHERE conversations.id = conversation_id AND position = 1
        RETURNING conversations.id, sequence - message_count AS previous_sequence
      ), deleted_reactions AS (
        DELETE FROM message_reactions WHERE message_id IN (SELECT id FROM own_messages)
      ), detached_files AS (
        UPDATE media SET attached_kind = NULL, attached_id = NULL
        WHERE attached_kind = 'message' AND (owner_id = $1 OR (
          attached_id IN (SELECT file_message_id FROM own_messages)
          AND NOT EXISTS (SELECT 1 FROM messages WHERE file_message_id = attached_id AND sender_id <> $1)))
      )
      UPDATE messages SET sequence = previous_sequence + position, is_deleted = true, is_silent = true,
        is_edited = false, is_forwarded = false, text = '', mentioned_user_ids = '{}', media_ids = '{}',
        file_kind = NULL, file_message_id = NULL, reply_to_message_id = NULL,
        card_kind = NULL, card_id = NULL, card_parameters = NULL
      FROM own_messages JOIN updated_conversations ON updated_conversations.id = own_messages.conversation_id
      WHERE messages.id = own_messages.id`,
    export: {
      name: "messages",
      query: `
        SELECT conversation_id, text, media_ids, sent_at FROM messages
        WHERE sender_id = $1 AND group_event IS NULL AND NOT is_deleted`
    }
  },
  {
    reference: "message_reactions.user_id",
    purgeStatement: "DELETE FROM message_reactions WHERE user_id = $1",
    export: {
      name: "messageReactions",
      query: "SELECT message_id, emoji FROM message_reactions WHERE user_id = $1"
    }
  },
  {
    reference: "conversation_members.user_id",
    // The user leaves each group, whose senior member becomes an admin if no other is one.
    // The other party of a one-to-one conversation keeps it, closed.
    purgeStatement: `
      WITH left_groups AS (
        DELETE FROM conversation_members
        WHERE party_id = $1 AND conversation_id IN (SELECT id FROM conversations WHERE kind = 'group')
        RETURNING conversation_id)
      UPDATE conversation_members SET is_admin = true WHERE (conversation_id, party_id) IN (
        SELECT DISTINCT ON (conversation_id) conversation_id, party_id
        FROM conversation_members JOIN left_groups USING (conversation_id) WHERE party_id <> $1
        ORDER BY conversation_id, is_admin DESC, joined_at, party_id)`,
    export: {
      name: "conversations",
      query: `
        SELECT id, kind, title, joined_at FROM conversation_members JOIN conversations ON id = conversation_id
        WHERE party_id = $1`
    }
  },
  {
    reference: "user_presence.user_id",
    purgeStatement: "DELETE FROM user_presence WHERE user_id = $1",
    export: { name: "presence", query: "SELECT last_seen_at FROM user_presence WHERE user_id = $1" }
  }
];
