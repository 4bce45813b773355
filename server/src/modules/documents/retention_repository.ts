import { queryRow, type Database } from "../../db/query";

/** Returns what the project's active invoices have withheld, less what they have released. */
export async function selectHeldRetention(database: Database, projectId: string): Promise<string> {
  const { amount } = await queryRow<{ amount: string }>(
    database,
    `SELECT coalesce(-sum(line.subtotal), 0) AS amount
     FROM document_lines line JOIN documents invoice ON invoice.id = document_id
     WHERE retention_project_id = $1 AND status <> 'cancelled'`,
    [projectId]
  );
  return amount;
}
