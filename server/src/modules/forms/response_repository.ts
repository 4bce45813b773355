import type { FormResponseInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { FormRecord, FormResponse } from "./form_schemas";
import type { TimeKey } from "../../http/pagination";

const RESPONSE_SOURCE = `
  FROM form_responses response
  LEFT JOIN memberships membership ON membership.id = response.membership_id
  LEFT JOIN users ON users.id = membership.user_id`;

const SELECT_RESPONSES = `
  SELECT response.id, response.form_id, form.title AS form_title, fields, answers, users.name AS member_name, lead_id,
    response.created_at
  ${RESPONSE_SOURCE}
  JOIN forms form ON form.id = response.form_id
  JOIN form_versions ON form_versions.form_id = response.form_id AND form_versions.version = response.version`;

/** Returns false if the id is taken. */
export async function insertResponse(
  transaction: Transaction,
  form: FormRecord,
  response: FormResponseInput & { membershipId: string | null },
  now: Date
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO form_responses (id, business_id, form_id, version, answers, membership_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`,
    [
      response.id,
      form.businessId,
      form.id,
      response.version,
      response.answers,
      response.membershipId,
      now
    ]
  );
  return rowCount > 0;
}

export async function updateLeadId(
  transaction: Transaction,
  responseId: string,
  leadId: string
): Promise<void> {
  await executeStatement(transaction, "UPDATE form_responses SET lead_id = $2 WHERE id = $1", [
    responseId,
    leadId
  ]);
}

export async function selectVisitorResponseCount(
  database: Database,
  formId: string,
  since: Date
): Promise<number> {
  const { responseCount } = await queryRow<{ responseCount: number }>(
    database,
    "SELECT count(*)::integer AS response_count FROM form_responses WHERE form_id = $1 AND created_at > $2 AND membership_id IS NULL",
    [formId, since]
  );
  return responseCount;
}

export function selectResponseCounts(
  database: Database,
  formIds: string[]
): Promise<{ formId: string; responseCount: number }[]> {
  return queryRows(
    database,
    "SELECT form_id, count(*)::integer AS response_count FROM form_responses WHERE form_id = ANY($1) GROUP BY form_id",
    [formIds]
  );
}

export function selectResponse(
  database: Database,
  businessId: string,
  responseId: string
): Promise<FormResponse | null> {
  return queryOptionalRow(
    database,
    `${SELECT_RESPONSES} WHERE response.business_id = $1 AND response.id = $2`,
    [businessId, responseId]
  );
}

export function selectResponses(
  database: Database,
  formId: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<FormResponse[]> {
  return queryRows(
    database,
    `${SELECT_RESPONSES}
     WHERE response.form_id = $1 AND ($2::timestamptz IS NULL OR (response.created_at, response.id) < ($2, $3))
     ORDER BY response.created_at DESC, response.id DESC LIMIT $4`,
    [formId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectAllAnswers(
  database: Database,
  formId: string
): Promise<Pick<FormResponse, "answers" | "memberName" | "createdAt">[]> {
  return queryRows(
    database,
    `SELECT answers, users.name AS member_name, response.created_at ${RESPONSE_SOURCE} WHERE form_id = $1 ORDER BY response.created_at, response.id`,
    [formId]
  );
}

export async function deleteResponse(
  database: Database,
  businessId: string,
  responseId: string
): Promise<void> {
  await executeStatement(
    database,
    "DELETE FROM form_responses WHERE business_id = $1 AND id = $2",
    [businessId, responseId]
  );
}
