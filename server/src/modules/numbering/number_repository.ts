import type { NumberedKind } from "@tradehall/shared";
import { queryRow, type Transaction } from "../../db/query";

export async function incrementNumberCounter(
  transaction: Transaction,
  businessId: string,
  kind: NumberedKind,
  year: number
): Promise<number> {
  const { lastSequence } = await queryRow<{ lastSequence: number }>(
    transaction,
    `INSERT INTO number_counters AS counter (business_id, kind, year, last_sequence)
     VALUES ($1, $2, $3, 1)
     ON CONFLICT (business_id, kind, year) DO UPDATE SET last_sequence = counter.last_sequence + 1
     RETURNING last_sequence`,
    [businessId, kind, year]
  );
  return lastSequence;
}
