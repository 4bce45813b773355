import { queryOptionalRow, type Database } from "../../db/query";

export async function selectProductBusinessId(
  database: Database,
  productId: string
): Promise<string | undefined> {
  const product = await queryOptionalRow<{ businessId: string }>(
    database,
    "SELECT business_id FROM products WHERE id = $1",
    [productId]
  );
  return product?.businessId;
}

export function selectExpenseScope(
  database: Database,
  expenseId: string
): Promise<{ businessId: string; locationId: string } | null> {
  return queryOptionalRow(database, "SELECT business_id, location_id FROM expenses WHERE id = $1", [
    expenseId
  ]);
}
