import { queryRow, type Database } from "../../db/query";

export async function countLowStockProducts(
  database: Database,
  businessId: string,
  locationId: string
): Promise<number> {
  const { productCount } = await queryRow<{ productCount: number }>(
    database,
    `SELECT count(*)::integer AS product_count
     FROM products product
     LEFT JOIN stock_levels level ON level.product_id = product.id AND level.location_id = $2
     WHERE product.business_id = $1 AND NOT product.is_archived
       AND coalesce(level.quantity, 0) <= product.reorder_level`,
    [businessId, locationId]
  );
  return productCount;
}
