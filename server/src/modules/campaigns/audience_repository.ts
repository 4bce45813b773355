import type { CampaignAudienceInput } from "@tradehall/shared";
import {
  executeStatement,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { AudiencePreview, Sender } from "./campaign_schemas";

const PREVIEW_NAME_COUNT = 20;

// In every statement, $1 is the business's id and $2 the sending user's.
const REACH_OF_CANDIDATE = `CASE
  WHEN EXISTS (SELECT 1 FROM campaign_opt_outs WHERE business_id = $1 AND user_id = candidate.user_id)
    THEN 'optedOut'
  WHEN EXISTS (SELECT 1 FROM visible_users($2) WHERE id = candidate.user_id)
    AND EXISTS (SELECT 1 FROM businesses WHERE id = $1 AND closed_at IS NULL)
    AND candidate.user_id NOT IN (SELECT user_id FROM memberships WHERE business_id = $1 AND status = 'active')
    THEN 'reachable'
  ELSE 'unavailable' END`;

const TAGGED_CONTACTS = "contacts WHERE business_id = $1 AND $3 = ANY(tags) AND NOT is_archived";

/** One row for each user. $3 is the tag and $4 the channel. */
const AUDIENCE = `
  SELECT candidate.*, ${REACH_OF_CANDIDATE} AS reach FROM (
    SELECT DISTINCT ON (user_id) * FROM (
      SELECT linked_user_id AS user_id, id AS contact_id FROM ${TAGGED_CONTACTS} AND linked_user_id IS NOT NULL
      UNION ALL
      SELECT user_id, NULL FROM follows WHERE business_id = $1 AND $4 = 'post') source
    ORDER BY user_id, contact_id NULLS LAST) candidate`;

export function selectAudiencePreview(
  database: Database,
  sender: Sender,
  { tag, channel }: CampaignAudienceInput
): Promise<AudiencePreview> {
  return queryRow(
    database,
    `WITH audience AS MATERIALIZED (${AUDIENCE})
     SELECT count(*) FILTER (WHERE reach = 'reachable')::integer AS reachable_count,
       count(*) FILTER (WHERE reach = 'optedOut')::integer AS opted_out_count,
       count(*) FILTER (WHERE reach = 'unavailable')::integer AS unavailable_count,
       (SELECT count(*)::integer FROM ${TAGGED_CONTACTS} AND linked_user_id IS NULL) AS not_linked_count,
       ARRAY(
         SELECT name FROM audience JOIN users ON id = user_id WHERE reach = 'reachable'
         ORDER BY name LIMIT ${PREVIEW_NAME_COUNT}) AS names
     FROM audience`,
    [sender.businessId, sender.userId, tag, channel]
  );
}

/** Stores up to `rowLimit` reachable users as pending recipients, and returns their number. */
export function insertRecipients(
  transaction: Transaction,
  sender: Sender,
  campaign: CampaignAudienceInput & { id: string },
  rowLimit: number
): Promise<number> {
  return executeStatement(
    transaction,
    `INSERT INTO campaign_recipients (campaign_id, user_id, contact_id)
     SELECT $5, user_id, contact_id FROM (${AUDIENCE}) audience WHERE reach = 'reachable' LIMIT $6`,
    [sender.businessId, sender.userId, campaign.tag, campaign.channel, campaign.id, rowLimit]
  );
}

export function selectPendingRecipients(
  transaction: Transaction,
  sender: Sender,
  campaignId: string,
  rowLimit: number
): Promise<{ userId: string; isReachable: boolean }[]> {
  return queryRows(
    transaction,
    `SELECT user_id, ${REACH_OF_CANDIDATE} = 'reachable' AS is_reachable FROM (
       SELECT user_id FROM campaign_recipients WHERE campaign_id = $3 AND state = 'pending'
       ORDER BY user_id LIMIT $4) candidate`,
    [sender.businessId, sender.userId, campaignId, rowLimit]
  );
}
