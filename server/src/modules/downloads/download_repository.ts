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
