import { queryRow, type Database } from "../../db/query";
import type { SetupProgress } from "./workspace_schemas";

export function selectSetupProgress(
  database: Database,
  businessId: string
): Promise<SetupProgress> {
  return queryRow(
    database,
    `SELECT address <> '' OR logo_media_id IS NOT NULL AS has_details,
       EXISTS (SELECT 1 FROM products WHERE business_id = $1) AS has_products,
       EXISTS (SELECT 1 FROM locations JOIN sales ON sales.location_id = locations.id
               WHERE locations.business_id = $1) AS has_sales,
       EXISTS (SELECT 1 FROM documents WHERE business_id = $1 AND kind = 'invoice'
               AND number IS NOT NULL AND NOT is_opening_balance) AS has_invoices,
       (SELECT count(*) > 1 FROM memberships WHERE business_id = $1) AS has_teammates
     FROM businesses WHERE id = $1`,
    [businessId]
  );
}
