import { BUILT_IN_ROLE_KINDS, getRolePermissions, type Permission } from "@tradehall/shared";
import {
  executeStatement,
  prepareStatement,
  queryOptionalRow,
  type Database,
  type Transaction
} from "../../db/query";
import type { ConversationKind } from "./conversation_schemas";

const CHAT_PERMISSION: Permission = "business.chat";
const CHAT_ROLE_KINDS = BUILT_IN_ROLE_KINDS.filter(kind =>
  getRolePermissions(kind, []).includes(CHAT_PERMISSION)
);

/** The (business_id, user_id) of each member who answers a business's messages. */
const BUSINESS_AGENTS = `(
  SELECT membership.business_id, membership.user_id
  FROM memberships membership JOIN roles role ON role.id = membership.role_id
  WHERE membership.status = 'active'
    AND (role.kind = ANY('{${CHAT_ROLE_KINDS.join()}}') OR '${CHAT_PERMISSION}' = ANY(role.permissions)))`;

/**
 * Joins `member`, `conversation` and, outside groups, the `other` member, for the conversations that
 * the user $1 may open. A user who is the customer of their own business stays the customer.
 */
export const CONVERSATIONS_OF_USER = `
  (SELECT $1::uuid AS id UNION ALL SELECT business_id FROM ${BUSINESS_AGENTS} agent WHERE user_id = $1) party
  JOIN conversation_members member ON member.party_id = party.id
  JOIN conversations conversation ON conversation.id = member.conversation_id
  LEFT JOIN LATERAL (
    SELECT * FROM conversation_members
    WHERE conversation.kind <> 'group' AND conversation_id = conversation.id AND party_id <> member.party_id
    LIMIT 1) other ON true
  WHERE other.party_id IS DISTINCT FROM $1
    AND NOT (conversation.kind = 'direct' AND EXISTS (
      SELECT 1 FROM blocked_pairs WHERE user_id = $1 AND other_user_id = other.user_id))`;

// Not EXISTS: the planner may answer that by reading every user into a hash table.
export const IS_CLOSED = `(coalesce(
  (SELECT purged_at FROM users WHERE id = other.user_id),
  (SELECT closed_at FROM businesses WHERE id = other.business_id)) IS NOT NULL)`;

interface Participant {
  partyId: string;
  userId: string;
}

/** The participants of `conversation`, as a JSON array. */
const PARTICIPANTS = `(
  SELECT coalesce(json_agg(json_build_object('partyId', party_id, 'userId', user_id)), '[]') FROM (
    SELECT party_id, user_id FROM conversation_members WHERE conversation_id = conversation.id AND user_id IS NOT NULL
    UNION ALL
    SELECT party_id, agent.user_id FROM conversation_members JOIN ${BUSINESS_AGENTS} agent USING (business_id)
    WHERE conversation.kind = 'business' AND conversation_id = conversation.id) participant)`;

interface AccessRow {
  kind: ConversationKind;
  partyId: string;
  isAdmin: boolean;
  isClosed: boolean;
  participants: Participant[];
}

const SELECT_ACCESS = prepareStatement(
  `SELECT conversation.kind, member.party_id, member.is_admin, ${IS_CLOSED} AS is_closed,
     ${PARTICIPANTS} AS participants
   FROM ${CONVERSATIONS_OF_USER} AND conversation.id = $2`
);

export function selectAccess(
  database: Database,
  userId: string,
  conversationId: string
): Promise<AccessRow | null> {
  return queryOptionalRow(database, SELECT_ACCESS, [userId, conversationId]);
}

const SELECT_PARTICIPANTS = prepareStatement(
  `SELECT ${PARTICIPANTS} AS participants FROM conversations conversation WHERE id = $1`
);

export async function selectParticipants(
  database: Database,
  conversationId: string
): Promise<Participant[]> {
  const row = await queryOptionalRow<Pick<AccessRow, "participants">>(
    database,
    SELECT_PARTICIPANTS,
    [conversationId]
  );
  return row?.participants ?? [];
}

const LOCK_CONVERSATION = prepareStatement(
  "SELECT 1 FROM conversations WHERE id = $1 FOR NO KEY UPDATE"
);

export async function lockConversation(
  transaction: Transaction,
  conversationId: string
): Promise<void> {
  await executeStatement(transaction, LOCK_CONVERSATION, [conversationId]);
}

/** Returns null unless the business exists and is open. */
export function selectOpenBusiness(
  database: Database,
  businessId: string,
  userId: string
): Promise<{ isAgent: boolean } | null> {
  return queryOptionalRow(
    database,
    `SELECT EXISTS (SELECT 1 FROM ${BUSINESS_AGENTS} agent WHERE business_id = $1 AND user_id = $2) AS is_agent
     FROM businesses WHERE id = $1 AND closed_at IS NULL`,
    [businessId, userId]
  );
}

export async function selectCanReadAttachment(
  database: Database,
  userId: string,
  attachedId: string
): Promise<boolean> {
  const row = await queryOptionalRow(
    database,
    `SELECT 1 FROM ${CONVERSATIONS_OF_USER} AND conversation.id IN (
       SELECT $2::uuid UNION ALL SELECT conversation_id FROM messages WHERE file_message_id = $2)
     LIMIT 1`,
    [userId, attachedId]
  );
  return row !== null;
}
