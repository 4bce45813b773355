import type { ProductQuantity } from "@tradehall/shared";
import { prepareStatement, queryRows, toColumns, type Transaction } from "../../db/query";

const ADD_FRACTIONAL_USES = prepareStatement(`
  INSERT INTO fractional_ingredient_totals AS total (business_id, location_id, product_id, qty)
  SELECT $1, $2, * FROM unnest($3::uuid[], $4::numeric[])
  ON CONFLICT (product_id, location_id) DO UPDATE SET qty = total.qty + excluded.qty
  RETURNING product_id, qty`);

/** Returns each product's new total. */
export function addFractionalUses(
  transaction: Transaction,
  businessId: string,
  locationId: string,
  uses: ProductQuantity[]
): Promise<ProductQuantity[]> {
  return queryRows(transaction, ADD_FRACTIONAL_USES, [
    businessId,
    locationId,
    ...toColumns(uses, ["productId", "qty"])
  ]);
}
