import { executeStatement, queryRows, type Transaction } from "../../db/query";
import { splitIntoSpans } from "./periods";
import type { ReportRow } from "./report_schemas";
import type { ReportScope } from "./report_scope";

export interface SalesTotal {
  key: string;
  quantity: string;
  amount: string;
  tax: string;
  previousAmount: string;
  previousTax: string;
}

export interface ProductTotal extends Pick<SalesTotal, "key" | "quantity" | "amount"> {
  previousAmount: string | null;
  name: string | null;
  category: string | null;
  product: ReportRow["product"] | null;
}

export async function addEntriesToSalesTotals(
  transaction: Transaction,
  businessId: string,
  entryIds: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO folded_sales_totals AS total
       (business_id, dimension, span, start_date, location_id, key, quantity, amount, tax)
     SELECT business_id, dimension, span, date_trunc(span, day::timestamp)::date, location_id, key,
       sum(quantity), sum(amount), sum(tax)
     FROM unfolded_sales_totals, (VALUES ('day'), ('week'), ('month')) AS spans (span)
     WHERE business_id = $1 AND entry_id = ANY($2)
     GROUP BY 1, 2, 3, 4, 5, 6
     -- Rows that are read together are stored together.
     ORDER BY 2, 3, 4, 5, 6
     ON CONFLICT (business_id, dimension, span, start_date, location_id, key)
     DO UPDATE SET quantity = total.quantity + excluded.quantity,
       amount = total.amount + excluded.amount, tax = total.tax + excluded.tax`,
    [businessId, entryIds]
  );
}

// Sums the days from $3 to $5. Those before $4 are the previous period.
const SALES_SUMS = `
  SELECT key,
    coalesce(sum(quantity) FILTER (WHERE start_date >= $4), 0) AS quantity,
    coalesce(sum(amount) FILTER (WHERE start_date >= $4), 0) AS amount,
    coalesce(sum(tax) FILTER (WHERE start_date >= $4), 0) AS tax,
    coalesce(sum(amount) FILTER (WHERE start_date < $4), 0) AS previous_amount,
    coalesce(sum(tax) FILTER (WHERE start_date < $4), 0) AS previous_tax
  FROM (
    SELECT total.start_date, key, quantity, amount, tax
    FROM unnest($7::text[], $8::daterange[]) AS part (span, days),
    LATERAL (
      SELECT * FROM folded_sales_totals
      WHERE business_id = $1 AND dimension = $6 AND span = part.span AND location_id = ANY($2)
        AND start_date >= lower(part.days) AND start_date < upper(part.days)
      OFFSET 0
    ) total
    UNION ALL
    SELECT day, key, quantity, amount, tax FROM unfolded_sales_totals
    WHERE business_id = $1 AND dimension = $6 AND location_id = ANY($2) AND day BETWEEN $3 AND $5
  ) total
  GROUP BY key`;

const SALES_TOTALS = `${SALES_SUMS}
  HAVING sum(quantity) <> 0 OR sum(amount) <> 0
    OR sum(amount) FILTER (WHERE start_date >= $4) <> 0`;

function toSalesParameters(scope: ReportScope, dimension: string, isCompared = true): unknown[] {
  const { period, previousPeriod } = scope;
  const ranges = (isCompared ? [previousPeriod, period] : [period]).flatMap(splitIntoSpans);
  return [
    scope.business.id,
    scope.locationIds,
    (isCompared ? previousPeriod : period).startDate,
    period.startDate,
    period.endDate,
    dimension,
    ranges.map(range => range.span),
    ranges.map(range => `[${range.startDate},${range.endDate}]`)
  ];
}

export function selectSalesTotals(
  scope: ReportScope,
  dimension: "paymentMethod" | "taxRate"
): Promise<SalesTotal[]> {
  return queryRows(
    scope.database,
    `${SALES_TOTALS} ORDER BY amount DESC, key`,
    toSalesParameters(scope, dimension)
  );
}

export function selectMemberTotals(
  scope: ReportScope
): Promise<(SalesTotal & { name: string | null })[]> {
  return queryRows(
    scope.database,
    `SELECT total.*, seller.name FROM (${SALES_TOTALS}) total
     LEFT JOIN users seller ON seller.id = nullif(total.key, '')::uuid
     ORDER BY amount DESC, key`,
    toSalesParameters(scope, "member")
  );
}

/** Free-text lines share one row, whose key is empty. */
function buildProductSelect(totalSelect: string): string {
  return `
    SELECT total.*, product.name, product.category,
      CASE WHEN product.id IS NOT NULL THEN
        json_build_object('id', product.id, 'icon', product.icon, 'unit', product.unit)
      END AS product
    FROM (${totalSelect}) total
    LEFT JOIN products product ON product.id = nullif(total.key, '')::uuid
    ORDER BY amount DESC, key`;
}

export function selectProductTotals(scope: ReportScope): Promise<ProductTotal[]> {
  return queryRows(
    scope.database,
    buildProductSelect(SALES_TOTALS),
    toSalesParameters(scope, "product")
  );
}

/** The planner drops the sums that this does not select. */
export function selectBestSellers(scope: ReportScope, rowLimit: number): Promise<ProductTotal[]> {
  return queryRows(
    scope.database,
    buildProductSelect(`
      SELECT key, quantity, amount, NULL AS previous_amount FROM (${SALES_SUMS}) total
      WHERE amount > 0 ORDER BY amount DESC, key LIMIT $9`),
    [...toSalesParameters(scope, "product", false), rowLimit]
  );
}
