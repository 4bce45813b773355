import { executeStatement, queryRow, type Database, type Transaction } from "../../db/query";
import type { PlanStatus } from "./team_schemas";

export function selectPlanUsage(
  database: Database,
  businessId: string
): Promise<PlanStatus["usage"]> {
  return queryRow(
    database,
    `SELECT
       (SELECT count(*)::integer FROM locations WHERE business_id = $1 AND NOT is_archived) AS locations,
       (SELECT count(*)::integer FROM memberships WHERE business_id = $1 AND status <> 'removed') AS members`,
    [businessId]
  );
}

export async function insertActivationCode(
  database: Database,
  codeHash: string,
  issuedAt: Date
): Promise<void> {
  await executeStatement(
    database,
    "INSERT INTO activation_codes (code_hash, issued_at) VALUES ($1, $2)",
    [codeHash, issuedAt]
  );
}

/** Returns false if the code is unknown or already redeemed. */
export async function claimActivationCode(
  transaction: Transaction,
  codeHash: string,
  businessId: string,
  now: Date
): Promise<boolean> {
  const claimedCount = await executeStatement(
    transaction,
    `UPDATE activation_codes SET business_id = $2, redeemed_at = $3
     WHERE code_hash = $1 AND redeemed_at IS NULL`,
    [codeHash, businessId, now]
  );
  return claimedCount === 1;
}
