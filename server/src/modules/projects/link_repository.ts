import type { ProjectLinkKind } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { ProjectLink } from "./project_schemas";

export interface LinkTarget {
  kind: ProjectLinkKind;
  recordId: string;
}

/**
 * Selects the invoices, bills and expenses at `locationIds`, newest first. A document's amount is
 * net of its credit notes and ignores retention. It includes only tax that cannot be reclaimed.
 */
export function selectProjectLinks(
  database: Database,
  projectId: string,
  locationIds: string[]
): Promise<ProjectLink[]> {
  return queryRows(
    database,
    `SELECT document.id, document.kind, coalesce(number, '') AS title, issue_date AS date, status,
       (SELECT coalesce(sum(
           CASE WHEN part.id = document.id THEN 1 ELSE -1 END
           * (line.subtotal + CASE WHEN part.side = 'purchases' AND NOT is_tax_registered THEN line.tax ELSE 0 END)), 0)
        FROM documents part JOIN document_lines line ON line.document_id = part.id
        WHERE retention_project_id IS NULL AND (part.id = document.id
          OR part.source_document_id = document.id AND part.status NOT IN ('draft', 'cancelled'))
       ) AS amount,
       EXISTS (SELECT FROM time_entries WHERE invoice_id = document.id) AS has_time
     FROM project_links link JOIN documents document ON document.id = link.document_id
     JOIN businesses business ON business.id = link.business_id
     WHERE project_id = $1 AND location_id = ANY($2)
     UNION ALL
     SELECT expense.id, 'expense', description, date,
       CASE WHEN is_reversed THEN 'cancelled' ELSE 'paid' END, amount - tax, false
     FROM project_links link JOIN expenses expense ON expense.id = link.expense_id
     WHERE project_id = $1 AND location_id = ANY($2)
     ORDER BY date DESC, id`,
    [projectId, locationIds]
  );
}

/** An opening balance is neither revenue nor cost, so it cannot be linked. */
export function selectLinkableRecord(
  database: Database,
  businessId: string,
  { kind, recordId }: LinkTarget
): Promise<{ locationId: string } | null> {
  return queryOptionalRow(
    database,
    kind === "expense"
      ? "SELECT location_id FROM expenses WHERE business_id = $1 AND id = $2"
      : `SELECT location_id FROM documents
         WHERE business_id = $1 AND id = $2 AND kind = $3 AND NOT is_opening_balance`,
    kind === "expense" ? [businessId, recordId] : [businessId, recordId, kind]
  );
}

export async function selectDocumentExists(
  database: Database,
  documentId: string
): Promise<boolean> {
  return (
    (await queryOptionalRow(database, "SELECT id FROM documents WHERE id = $1", [documentId])) !==
    null
  );
}

export function selectLinkedProject(
  database: Database,
  recordId: string
): Promise<{ id: string; name: string } | null> {
  return queryOptionalRow(
    database,
    `SELECT id, name FROM project_links JOIN projects ON id = project_id
     WHERE document_id = $1 OR expense_id = $1`,
    [recordId]
  );
}

/** Changes nothing if the record already belongs to a project. */
export async function insertProjectLink(
  transaction: Transaction,
  businessId: string,
  projectId: string,
  { kind, recordId }: LinkTarget
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO project_links (business_id, project_id, document_id, expense_id)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
    [
      businessId,
      projectId,
      kind === "expense" ? null : recordId,
      kind === "expense" ? recordId : null
    ]
  );
}

export async function deleteProjectLink(
  transaction: Transaction,
  projectId: string,
  recordId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM project_links WHERE project_id = $1 AND $2 IN (document_id, expense_id)",
    [projectId, recordId]
  );
}
