import type { VacancyInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toContainsPattern,
  type Database,
  type Transaction
} from "../../db/query";
import type { Member } from "../businesses/business_schemas";
import type { TimeKey } from "../../http/pagination";
import type {
  PostedVacancyRecord,
  VacancyRecord,
  VacancySearchQuery,
  VacancyStatus
} from "./jobs_schemas";

// In each statement that uses these fragments, $1 is the viewer's id.
// A vacancy counts as closed while its business has recruitment switched off.
const VACANCY_COLUMNS = `
  vacancy.id, vacancy.business_id, business.name AS business_name, business.logo_media_id,
  business.currency, vacancy.title, vacancy.description, vacancy.type, vacancy.location,
  vacancy.is_remote, vacancy.min_pay, vacancy.max_pay, vacancy.pay_period, vacancy.created_at,
  CASE WHEN 'recruitment' = ANY(business.active_modules) THEN vacancy.status ELSE 'closed' END AS status,
  EXISTS (SELECT FROM saved_vacancies WHERE user_id = $1 AND vacancy_id = vacancy.id) AS is_saved,
  EXISTS (
    SELECT FROM memberships WHERE user_id = $1 AND business_id = business.id AND status = 'active'
  ) AS is_own_business,
  (SELECT id FROM applications WHERE applicant_id = $1 AND vacancy_id = vacancy.id) AS application_id`;

const VACANCY_SOURCE = `
  vacancies vacancy
  JOIN businesses business ON business.id = vacancy.business_id AND business.closed_at IS NULL`;

// Takes the key in $2 and $3, and the row limit in $4.
const NEWEST_FIRST_PAGE = `
  ($2::timestamptz IS NULL OR (vacancy.created_at, vacancy.id) < ($2, $3))
  ORDER BY vacancy.created_at DESC, vacancy.id DESC LIMIT $4`;

export function selectVacancy(
  database: Database,
  viewerId: string,
  vacancyId: string
): Promise<VacancyRecord | null> {
  return queryOptionalRow(
    database,
    `SELECT ${VACANCY_COLUMNS} FROM ${VACANCY_SOURCE} WHERE vacancy.id = $2`,
    [viewerId, vacancyId]
  );
}

export async function selectOpenVacancies(
  database: Database,
  viewerId: string,
  query: VacancySearchQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<VacancyRecord[]> {
  const pattern = query.search ? toContainsPattern(query.search) : null;
  // With the ids as a parameter, the planner can estimate a rare search and use the trigram index.
  const namedBusinesses = pattern
    ? await queryRows<{ id: string }>(database, "SELECT id FROM businesses WHERE name ILIKE $1", [
        pattern
      ])
    : [];
  return queryRows(
    database,
    `SELECT ${VACANCY_COLUMNS} FROM ${VACANCY_SOURCE}
     WHERE vacancy.status = 'open' AND 'recruitment' = ANY(business.active_modules)
       AND ($5::text IS NULL OR vacancy.search_text ILIKE $5 OR vacancy.business_id = ANY($12))
       AND ($6::text IS NULL OR vacancy.type = $6)
       AND ($7::text IS NULL OR vacancy.location ILIKE $7)
       AND (NOT $8 OR vacancy.is_remote)
       AND ($9::numeric IS NULL OR (pay_period = $10 AND coalesce(max_pay, min_pay) >= $9))
       AND ($11::uuid IS NULL OR vacancy.business_id = $11)
       AND ${NEWEST_FIRST_PAGE}`,
    [
      viewerId,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit,
      pattern,
      query.type,
      query.location ? toContainsPattern(query.location) : null,
      query.isRemote,
      query.minPay,
      query.payPeriod,
      query.employerId,
      namedBusinesses.map(business => business.id)
    ]
  );
}

export function selectSavedVacancies(
  database: Database,
  userId: string,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<VacancyRecord[]> {
  return queryRows(
    database,
    `SELECT ${VACANCY_COLUMNS} FROM ${VACANCY_SOURCE}
     JOIN saved_vacancies saved ON saved.vacancy_id = vacancy.id
     WHERE saved.user_id = $1 AND ${NEWEST_FIRST_PAGE}`,
    [userId, afterKey?.[0], afterKey?.[1], rowLimit]
  );
}

export function selectPostedVacancies(
  database: Database,
  member: Member,
  status: VacancyStatus,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<PostedVacancyRecord[]> {
  return queryRows(
    database,
    `SELECT ${VACANCY_COLUMNS}, counts.* FROM ${VACANCY_SOURCE}
     CROSS JOIN LATERAL (
       SELECT count(*)::integer AS application_count,
         count(*) FILTER (WHERE stage = 'applied')::integer AS new_application_count
       FROM applications JOIN visible_users($1) applicant ON applicant.id = applicant_id
       WHERE vacancy_id = vacancy.id
     ) counts
     WHERE vacancy.business_id = $5 AND vacancy.status = $6 AND ${NEWEST_FIRST_PAGE}`,
    [member.userId, afterKey?.[0], afterKey?.[1], rowLimit, member.business.id, status]
  );
}

/** Returns false if `vacancy.id` belongs to another business. */
export async function upsertVacancy(
  database: Database,
  businessId: string,
  vacancy: VacancyInput & { id: string },
  now: Date
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO vacancies (id, business_id, title, description, type, location, is_remote,
       min_pay, max_pay, pay_period, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT (id) DO UPDATE SET title = $3, description = $4, type = $5, location = $6,
       is_remote = $7, min_pay = $8, max_pay = $9, pay_period = $10
     WHERE vacancies.business_id = $2`,
    [
      vacancy.id,
      businessId,
      vacancy.title,
      vacancy.description,
      vacancy.type,
      vacancy.location,
      vacancy.isRemote,
      vacancy.minPay,
      vacancy.maxPay,
      vacancy.payPeriod,
      now
    ]
  );
  return rowCount === 1;
}

export function updateVacancyStatus(
  database: Database,
  businessId: string,
  vacancyId: string,
  status: VacancyStatus
): Promise<{ id: string } | null> {
  return queryOptionalRow(
    database,
    "UPDATE vacancies SET status = $3 WHERE business_id = $1 AND id = $2 RETURNING id",
    [businessId, vacancyId, status]
  );
}

/** Keeps the vacancy from closing until `transaction` ends. */
export async function lockVacancyRow(transaction: Transaction, vacancyId: string): Promise<void> {
  await executeStatement(transaction, "SELECT FROM vacancies WHERE id = $1 FOR SHARE", [vacancyId]);
}

export async function updateVacancySaved(
  database: Database,
  userId: string,
  vacancyId: string,
  isSaved: boolean
): Promise<void> {
  await executeStatement(
    database,
    isSaved
      ? "INSERT INTO saved_vacancies (user_id, vacancy_id) VALUES ($1, $2) ON CONFLICT DO NOTHING"
      : "DELETE FROM saved_vacancies WHERE user_id = $1 AND vacancy_id = $2",
    [userId, vacancyId]
  );
}
