import type { LocationInput, NewLocationInput } from "@tradehall/shared";
import { executeStatement, queryRows, type Transaction } from "../../db/query";

/** Returns false if a location with `location.id` exists. */
export async function insertFurtherLocation(
  transaction: Transaction,
  businessId: string,
  location: NewLocationInput,
  createdAt: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO locations (id, business_id, name, address, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT DO NOTHING`,
    [location.id, businessId, location.name, location.address, createdAt]
  );
  return insertedCount === 1;
}

export async function updateLocationDetails(
  transaction: Transaction,
  locationId: string,
  location: LocationInput
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE locations SET name = $2, address = $3 WHERE id = $1",
    [locationId, location.name, location.address]
  );
}

export async function updateLocationArchived(
  transaction: Transaction,
  locationId: string,
  isArchived: boolean
): Promise<void> {
  await executeStatement(transaction, "UPDATE locations SET is_archived = $2 WHERE id = $1", [
    locationId,
    isArchived
  ]);
}

export async function selectOpenLocationIds(
  transaction: Transaction,
  businessId: string
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    "SELECT id FROM locations WHERE business_id = $1 AND NOT is_archived",
    [businessId]
  );
  return rows.map(row => row.id);
}
