import {
  queryOptionalRow,
  queryRow,
  queryRows,
  toContainsPattern,
  type Database
} from "../../db/query";
import type {
  ConnectionQuery,
  NameKey,
  NetworkSummary,
  Person,
  PersonProfile,
  Suggestion,
  WithAvatarId
} from "./social_schemas";

// In every statement, $1 is the viewer's id.
const PERSON_COLUMNS = `person.id, person.name, person.headline, person.avatar_media_id,
  CASE WHEN person.id = $1 THEN 'self' ELSE coalesce((
    SELECT CASE WHEN status = 'accepted' THEN 'connected' WHEN from_user_id = $1 THEN 'sent' ELSE 'received' END
    FROM connections
    WHERE least(from_user_id, to_user_id) = least($1::uuid, person.id)
      AND greatest(from_user_id, to_user_id) = greatest($1::uuid, person.id) AND status <> 'declined'
  ), 'none') END AS connection_status`;

const USER_ID_SELECTS: Record<Exclude<PeopleScope, "everyone">, string> = {
  connected: "SELECT other_user_id FROM connected_pairs WHERE user_id = $1",
  received: "SELECT from_user_id FROM connections WHERE to_user_id = $1 AND status = 'pending'",
  sent: "SELECT to_user_id FROM connections WHERE from_user_id = $1 AND status = 'pending'",
  known: `SELECT other_user_id FROM connected_pairs WHERE user_id = $1
    UNION SELECT other_user_id FROM teammate_pairs WHERE user_id = $1`
};

/** Bounds the work for a user with very many connections. */
const MAX_SUGGESTION_SOURCE_COUNT = 200;

export type PeopleScope = ConnectionQuery["status"] | "known" | "everyone";

export function selectPeople(
  database: Database,
  filter: { viewerId: string; scope: PeopleScope; search: string },
  afterKey: NameKey | null,
  rowLimit: number
): Promise<WithAvatarId<Person>[]> {
  const scopeCondition =
    filter.scope === "everyone"
      ? "person.id <> $1"
      : `person.id IN (${USER_ID_SELECTS[filter.scope]})`;
  return queryRows(
    database,
    `SELECT ${PERSON_COLUMNS} FROM visible_users($1) person
     WHERE ${scopeCondition}
       AND (person.name ILIKE $2 OR person.email = lower($3))
       AND ($4::text IS NULL OR (person.name, person.id) > ($4, $5::uuid))
     ORDER BY person.name, person.id
     LIMIT $6`,
    [
      filter.viewerId,
      toContainsPattern(filter.search),
      filter.search,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit
    ]
  );
}

export function selectPersonProfile(
  database: Database,
  viewerId: string,
  userId: string
): Promise<WithAvatarId<PersonProfile> | null> {
  return queryOptionalRow(
    database,
    `SELECT ${PERSON_COLUMNS}, counts.*,
       EXISTS (SELECT 1 FROM teammate_pairs WHERE user_id = $1 AND other_user_id = $2) AS is_teammate
     FROM visible_users($1) person, (
       SELECT count(*)::integer AS connection_count,
         count(*) FILTER (WHERE other.id IN (${USER_ID_SELECTS.connected}))::integer AS mutual_count
       FROM connected_pairs pair JOIN visible_users($1) other ON other.id = pair.other_user_id
       WHERE pair.user_id = $2
     ) counts
     WHERE person.id = $2`,
    [viewerId, userId]
  );
}

/** Teammates come first, then the people with the most mutual connections. */
export function selectSuggestions(
  database: Database,
  viewerId: string,
  rowLimit: number
): Promise<WithAvatarId<Suggestion>[]> {
  return queryRows(
    database,
    `WITH source AS (
       SELECT id FROM visible_users($1) WHERE id IN (${USER_ID_SELECTS.connected}) LIMIT $3
     ), candidate AS (
       SELECT other_user_id AS id, false AS is_teammate
       FROM connected_pairs WHERE user_id IN (SELECT id FROM source)
       UNION ALL
       SELECT other_user_id, true FROM teammate_pairs WHERE user_id = $1
     ), score AS (
       SELECT id, bool_or(is_teammate) AS is_teammate,
         count(*) FILTER (WHERE NOT is_teammate)::integer AS mutual_count
       FROM candidate
       WHERE id <> $1
         AND id NOT IN (SELECT to_user_id FROM connections WHERE from_user_id = $1)
         AND id NOT IN (SELECT from_user_id FROM connections WHERE to_user_id = $1)
       GROUP BY id
     )
     SELECT person.id, person.name, person.headline, person.avatar_media_id,
       'none' AS connection_status, score.is_teammate, score.mutual_count
     FROM score JOIN visible_users($1) person USING (id)
     ORDER BY score.is_teammate DESC, score.mutual_count DESC, person.name, person.id
     LIMIT $2`,
    [viewerId, rowLimit, MAX_SUGGESTION_SOURCE_COUNT]
  );
}

export function selectNetworkSummary(
  database: Database,
  viewerId: string
): Promise<NetworkSummary> {
  return queryRow(
    database,
    `SELECT
       (SELECT count(*)::integer FROM visible_users($1) WHERE id IN (${USER_ID_SELECTS.connected})) AS connection_count,
       (SELECT count(*)::integer FROM visible_users($1) WHERE id IN (${USER_ID_SELECTS.received})) AS received_count,
       (SELECT count(*)::integer FROM follows JOIN businesses ON businesses.id = business_id
        WHERE user_id = $1 AND closed_at IS NULL) AS follow_count`,
    [viewerId]
  );
}
