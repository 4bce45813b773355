import type { FormField, FormInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { FormRecord } from "./form_schemas";

const SELECT_FORMS = `
  SELECT form.id, business_id, business.name AS business_name, business.locale, title, form.description, form.version, fields,
    is_open, creates_lead, link_token,
    is_open AND business.closed_at IS NULL AND 'forms' = ANY(business.active_modules) AS is_accepting,
    'crm' = ANY(business.active_modules) AS is_crm_active
  FROM forms form
  JOIN businesses business ON business.id = form.business_id
  JOIN form_versions ON form_versions.form_id = form.id AND form_versions.version = form.version`;

export function selectForm(database: Database, formId: string): Promise<FormRecord | null> {
  return queryOptionalRow(database, `${SELECT_FORMS} WHERE form.id = $1`, [formId]);
}

export function selectFormByToken(
  database: Database,
  linkToken: string
): Promise<FormRecord | null> {
  return queryOptionalRow(database, `${SELECT_FORMS} WHERE link_token = $1`, [linkToken]);
}

export function selectForms(database: Database, businessId: string): Promise<FormRecord[]> {
  return queryRows(
    database,
    `${SELECT_FORMS} WHERE business_id = $1 ORDER BY is_open DESC, lower(title), form.id`,
    [businessId]
  );
}

export function selectVersions(
  database: Database,
  formId: string,
  version: number | null
): Promise<{ version: number; fields: FormField[] }[]> {
  return queryRows(
    database,
    "SELECT version, fields FROM form_versions WHERE form_id = $1 AND ($2::integer IS NULL OR version = $2) ORDER BY version DESC",
    [formId, version]
  );
}

export async function upsertForm(
  transaction: Transaction,
  form: FormInput & { id: string; businessId: string; version: number },
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH saved_form AS (
       INSERT INTO forms (id, business_id, title, description, version, is_open, creates_lead, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       ON CONFLICT (id) DO UPDATE SET title = $3, description = $4, version = $5, is_open = $6, creates_lead = $7)
     INSERT INTO form_versions (form_id, version, fields) VALUES ($1, $5, $9) ON CONFLICT DO NOTHING`,
    [
      form.id,
      form.businessId,
      form.title,
      form.description,
      form.version,
      form.isOpen,
      form.createsLead,
      now,
      JSON.stringify(form.fields)
    ]
  );
}

/** A null `linkToken` revokes the link. Any other is stored only if the form has none. */
export async function updateLinkToken(
  database: Database,
  businessId: string,
  formId: string,
  linkToken: string | null
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE forms SET link_token = $3 WHERE business_id = $1 AND id = $2 AND (link_token IS NULL OR $3::text IS NULL)",
    [businessId, formId, linkToken]
  );
}

export async function deleteForm(
  database: Database,
  businessId: string,
  formId: string
): Promise<void> {
  await executeStatement(database, "DELETE FROM forms WHERE business_id = $1 AND id = $2", [
    businessId,
    formId
  ]);
}
