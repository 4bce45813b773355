import type { ProjectInput, ProjectStatus } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  toContainsPattern,
  type Database,
  type Transaction
} from "../../db/query";
import { buildNameCondition, selectIdsByName } from "../../db/search_repository";
import type { TimeKey } from "../../http/pagination";
import type { PersonRecord, ProjectListQuery, ProjectRecord } from "./project_schemas";

const PROJECT_SELECT = `
  SELECT project.id, project.name, description, project.status, contact_id,
    contact.name AS contact_name, budget, billing_rate, cost_rate, project.created_at,
    ARRAY(SELECT membership_id::text FROM project_members WHERE project_id = project.id) AS membership_ids,
    (SELECT json_build_object(
       'todo', count(*) FILTER (WHERE status = 'todo'),
       'doing', count(*) FILTER (WHERE status = 'doing'),
       'done', count(*) FILTER (WHERE status = 'done'))
     FROM tasks WHERE project_id = project.id) AS task_counts
  FROM projects project LEFT JOIN contacts contact ON contact.id = contact_id`;

export function selectProject(
  database: Database,
  businessId: string,
  projectId: string
): Promise<ProjectRecord | null> {
  return queryOptionalRow(
    database,
    `${PROJECT_SELECT} WHERE project.business_id = $1 AND project.id = $2`,
    [businessId, projectId]
  );
}

/** A null `membershipId` selects every project of the business. */
export async function selectProjectPage(
  database: Database,
  { businessId, membershipId }: { businessId: string; membershipId: string | null },
  { search, status }: ProjectListQuery,
  afterKey: TimeKey | null,
  rowLimit: number
): Promise<ProjectRecord[]> {
  const contactIds = await selectIdsByName(database, "contacts", businessId, search);
  return queryRows(
    database,
    `${PROJECT_SELECT}
     WHERE project.business_id = $1
       AND ($2::uuid IS NULL OR EXISTS (
         SELECT FROM project_members WHERE project_id = project.id AND membership_id = $2))
       AND (project.name ILIKE $3 OR ${buildNameCondition("project.contact_id", "contacts", { ids: "$8", pattern: "$3" })})
       AND ($4::text IS NULL OR project.status = $4)
       AND ($5::timestamptz IS NULL OR (project.created_at, project.id) < ($5, $6))
     ORDER BY project.created_at DESC, project.id DESC LIMIT $7`,
    [
      businessId,
      membershipId,
      toContainsPattern(search),
      status,
      afterKey?.[0],
      afterKey?.[1],
      rowLimit,
      contactIds
    ]
  );
}

/** Returns false if `projectId` belongs to another business. */
export async function upsertProject(
  transaction: Transaction,
  businessId: string,
  project: ProjectInput & { id: string },
  now: Date
): Promise<boolean> {
  const { id, name, description, contactId, budget, billingRate, costRate } = project;
  const rowCount = await executeStatement(
    transaction,
    `INSERT INTO projects (id, business_id, name, description, contact_id, budget, billing_rate, cost_rate, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE SET name = $3, description = $4, contact_id = $5, budget = $6,
       billing_rate = $7, cost_rate = $8
     WHERE projects.business_id = $2`,
    [id, businessId, name, description, contactId, budget, billingRate, costRate, now]
  );
  return rowCount === 1;
}

export async function updateProjectStatus(
  transaction: Transaction,
  projectId: string,
  status: ProjectStatus
): Promise<void> {
  await executeStatement(transaction, "UPDATE projects SET status = $2 WHERE id = $1", [
    projectId,
    status
  ]);
}

export async function insertProjectMembers(
  transaction: Transaction,
  businessId: string,
  projectId: string,
  membershipIds: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO project_members (business_id, project_id, membership_id)
     SELECT $1, $2, unnest($3::uuid[]) ON CONFLICT DO NOTHING`,
    [businessId, projectId, membershipIds]
  );
}

/** Also unassigns the unfinished tasks of the members that it removes. */
export async function deleteOtherProjectMembers(
  transaction: Transaction,
  projectId: string,
  retainedMembershipIds: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    `WITH removed AS (
       DELETE FROM project_members WHERE project_id = $1 AND membership_id <> ALL($2) RETURNING membership_id
     )
     UPDATE tasks SET assignee_membership_id = NULL FROM removed
     WHERE project_id = $1 AND assignee_membership_id = removed.membership_id AND status <> 'done'`,
    [projectId, retainedMembershipIds]
  );
}

/** Selects active members by name. Null `membershipIds` means all of them. */
export function selectPeople(
  database: Database,
  businessId: string,
  membershipIds: string[] | null
): Promise<PersonRecord[]> {
  return queryRows(
    database,
    `SELECT membership.id AS membership_id, user_id, person.name, person.avatar_media_id
     FROM memberships membership JOIN users person ON person.id = user_id
     WHERE business_id = $1 AND membership.status = 'active'
       AND ($2::uuid[] IS NULL OR membership.id = ANY($2))
     ORDER BY person.name, membership.id`,
    [businessId, membershipIds]
  );
}
