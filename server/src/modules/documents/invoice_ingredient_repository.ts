import type { ProductQuantity } from "@tradehall/shared";
import { executeStatement, queryRows, toColumns, type Transaction } from "../../db/query";

export interface UsedIngredient extends ProductQuantity {
  unitCost: string;
}

export async function insertInvoiceIngredients(
  transaction: Transaction,
  businessId: string,
  documentId: string,
  ingredients: UsedIngredient[]
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO invoice_ingredients (business_id, document_id, product_id, qty, unit_cost)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::numeric[], $5::numeric[])`,
    [businessId, documentId, ...toColumns(ingredients, ["productId", "qty", "unitCost"])]
  );
}

export function selectInvoiceIngredients(
  transaction: Transaction,
  documentId: string
): Promise<UsedIngredient[]> {
  return queryRows(
    transaction,
    "SELECT product_id, qty, unit_cost FROM invoice_ingredients WHERE document_id = $1",
    [documentId]
  );
}
