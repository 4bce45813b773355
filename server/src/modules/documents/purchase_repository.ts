import { queryOptionalRow, type Database } from "../../db/query";

/** Returns whether the document's own entry posted to the tax paid account. */
export async function selectHasReclaimedTax(
  database: Database,
  businessId: string,
  documentId: string
): Promise<boolean> {
  const line = await queryOptionalRow(
    database,
    `SELECT 1 FROM journal_entries entry
     JOIN journal_lines line ON line.business_id = entry.business_id AND line.entry_id = entry.id
     WHERE entry.business_id = $1 AND source_kind = 'document' AND source_id = $2
       AND account_key = 'taxPaid'`,
    [businessId, documentId]
  );
  return line !== null;
}
