import type { ApplicationInput, ApplicationNoteInput, ApplicationStage } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type { TimeKey } from "../../http/pagination";
import type {
  ApplicationListQuery,
  ApplicationNote,
  ApplicationRecord,
  ApplicationScope,
  VacancyRecord
} from "./jobs_schemas";

// $1 and $2 are the scope's viewerId and businessId.
const APPLICATION_SELECT = `
  SELECT application.id, vacancy_id, vacancy.title AS vacancy_title, application.business_id,
    business.name AS business_name, business.logo_media_id, stage, stage_changed_at, note,
    cv_media_id, application.created_at,
    json_build_object('id', applicant.id, 'name', applicant.name, 'headline', applicant.headline,
      'avatarMediaId', applicant.avatar_media_id) AS applicant,
    (SELECT json_build_object('id', id, 'status', status) FROM memberships
     WHERE business_id = business.id AND user_id = applicant_id AND status <> 'removed') AS membership
  FROM applications application
  JOIN vacancies vacancy ON vacancy.id = vacancy_id
  JOIN businesses business ON business.id = application.business_id
  JOIN users applicant ON applicant.id = applicant_id
  WHERE ($2::uuid IS NULL AND applicant_id = $1
    OR application.business_id = $2 AND applicant_id <> $1
      AND (SELECT true FROM visible_users($1) WHERE id = applicant_id))`;

export function selectApplication(
  database: Database,
  scope: ApplicationScope,
  applicationId: string
): Promise<ApplicationRecord | null> {
  return queryOptionalRow(database, `${APPLICATION_SELECT} AND application.id = $3`, [
    scope.viewerId,
    scope.businessId,
    applicationId
  ]);
}

export function selectApplications(
  database: Database,
  scope: ApplicationScope,
  query: ApplicationListQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<ApplicationRecord[]> {
  return queryRows(
    database,
    `${APPLICATION_SELECT}
       AND ($3::uuid IS NULL OR vacancy_id = $3) AND ($4::text IS NULL OR stage = $4)
       AND ($5::timestamptz IS NULL OR (application.created_at, application.id) < ($5, $6))
     ORDER BY application.created_at DESC, application.id DESC LIMIT $7`,
    [
      scope.viewerId,
      scope.businessId,
      query.vacancyId,
      query.stage,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit
    ]
  );
}

export function selectNewApplicationCount(
  database: Database,
  member: Member
): Promise<{ newApplicationCount: number }> {
  return queryRow(
    database,
    `SELECT count(*)::integer AS new_application_count
     FROM (${APPLICATION_SELECT} AND stage = 'applied') application`,
    [member.userId, member.business.id]
  );
}

/** Returns the ids of the businesses that received the CV, unless its owner is hidden from the viewer. */
export async function selectCvRecipientIds(
  database: Database,
  viewerId: string,
  mediaId: string
): Promise<string[]> {
  const rows = await queryRows<{ businessId: string }>(
    database,
    `SELECT business_id FROM applications JOIN visible_users($1) applicant ON applicant.id = applicant_id
     WHERE cv_media_id = $2`,
    [viewerId, mediaId]
  );
  return rows.map(row => row.businessId);
}

/** Returns false if `input.id` is taken. */
export async function insertApplication(
  transaction: Transaction,
  applicantId: string,
  vacancy: VacancyRecord,
  input: ApplicationInput,
  now: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO applications (id, business_id, vacancy_id, applicant_id, cv_media_id, note, stage_changed_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7) ON CONFLICT (id) DO NOTHING`,
    [input.id, vacancy.businessId, vacancy.id, applicantId, input.cvMediaId, input.note, now]
  );
  return insertedCount === 1;
}

export async function lockApplicationRow(
  transaction: Transaction,
  applicationId: string
): Promise<void> {
  await executeStatement(transaction, "SELECT FROM applications WHERE id = $1 FOR NO KEY UPDATE", [
    applicationId
  ]);
}

/** A withdrawal also takes the CV from the application. */
export async function updateStage(
  transaction: Transaction,
  applicationId: string,
  stage: ApplicationStage,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE applications
     SET stage = $2, stage_changed_at = $3, cv_media_id = CASE WHEN $2 <> 'withdrawn' THEN cv_media_id END
     WHERE id = $1`,
    [applicationId, stage, now]
  );
}

export function selectNotes(database: Database, applicationId: string): Promise<ApplicationNote[]> {
  return queryRows(
    database,
    `SELECT note.id, note.text, note.created_at, author.name AS author_name
     FROM application_notes note
     JOIN memberships membership ON membership.id = note.membership_id
     JOIN users author ON author.id = membership.user_id
     WHERE application_id = $1 ORDER BY note.created_at, note.id`,
    [applicationId]
  );
}

export async function insertNote(
  database: Database,
  member: Member,
  applicationId: string,
  note: ApplicationNoteInput,
  now: Date
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO application_notes (id, application_id, membership_id, text, created_at)
     VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
    [note.id, applicationId, member.membershipId, note.text, now]
  );
}

export async function deleteNote(
  database: Database,
  applicationId: string,
  noteId: string
): Promise<void> {
  await executeStatement(
    database,
    "DELETE FROM application_notes WHERE application_id = $1 AND id = $2",
    [applicationId, noteId]
  );
}
