import { queryRows } from "../../db/query";
import type { ReportRow } from "./report_schemas";
import type { DailyAmount, ReportScope } from "./report_scope";

export const AGES = [
  "notDue",
  "overdue1To30",
  "overdue31To60",
  "overdue61To90",
  "overdueOver90"
] as const;

export const DEBT_SIDES = { receivables: "sales", payables: "purchases" } as const;
export type DebtAccountKey = keyof typeof DEBT_SIDES;

export interface PurchaseTotal {
  key: string;
  name: string | null;
  amount: string;
  previousAmount: string;
}

/** Lines of bills less supplier credit notes, for business $1 and locations $2, from $3 to $4. */
export const PURCHASE_LINES = `
  SELECT document.id, document.contact_id, document.issue_date, document.issued_at, line.product_id,
    sign * line.qty * line.units_per_pack AS quantity, sign * line.subtotal AS amount
  FROM documents document
  JOIN (VALUES ('bill', 1), ('supplierCreditNote', -1)) AS signs (kind, sign) USING (kind)
  JOIN document_lines line ON line.document_id = document.id
  WHERE document.business_id = $1 AND side = 'purchases' AND location_id = ANY($2)
    AND issue_date BETWEEN $3 AND $4
    AND status NOT IN ('draft', 'cancelled') AND NOT is_opening_balance`;

/**
 * What was left to pay at the end of day $3 on side $4, for business $1 and locations $2. Unlike
 * the open_items view, it ignores later payments and refunds.
 */
export const AGED_ITEMS = `
  SELECT *, (ARRAY['${AGES.join("', '")}'])[
    1 + width_bucket($3::date - due_date, ARRAY[1, 31, 61, 91])] AS age
  FROM (
    SELECT id, 'document' AS source_kind, contact_id, issued_at AS occurred_at,
      coalesce(due_date, issue_date) AS due_date,
      total - (SELECT coalesce(sum(allocation.amount), 0) FROM active_allocations allocation
               JOIN payments payment ON payment.id = allocation.payment_id
               WHERE document_id = document.id AND paid_on <= $3) AS amount
    FROM documents document
    WHERE business_id = $1 AND location_id = ANY($2) AND issue_date <= $3 AND side = $4
      AND kind IN ('invoice', 'bill') AND status NOT IN ('draft', 'cancelled')
    UNION ALL
    SELECT sale.id, 'sale', sale.contact_id, sales.created_at,
      issue_date + contact.payment_term_days,
      sale.total
        - (SELECT coalesce(sum(account_amount), 0) FROM refunds WHERE sale_id = sale.id
             AND (created_at AT TIME ZONE business.time_zone)::date <= $3)
        - (SELECT coalesce(sum(allocation.amount), 0) FROM active_allocations allocation
           JOIN payments payment ON payment.id = allocation.payment_id
           WHERE sale_id = sale.id AND paid_on <= $3)
    FROM account_sales sale
    JOIN sales USING (id)
    JOIN contacts contact ON contact.id = sale.contact_id
    JOIN businesses business ON business.id = sale.business_id
    WHERE sale.business_id = $1 AND sale.location_id = ANY($2) AND issue_date <= $3 AND $4 = 'sales'
  ) item
  WHERE amount > 0`;

const PERIOD_AMOUNTS = `coalesce(sum(amount) FILTER (WHERE issue_date >= $5), 0) AS amount,
  coalesce(sum(amount) FILTER (WHERE issue_date < $5), 0) AS previous_amount`;

function toComparisonParameters(scope: ReportScope): unknown[] {
  const { business, locationIds, period, previousPeriod } = scope;
  return [business.id, locationIds, previousPeriod.startDate, period.endDate, period.startDate];
}

export function selectPurchasesBySupplier(scope: ReportScope): Promise<PurchaseTotal[]> {
  return queryRows(
    scope.database,
    `SELECT contact.id AS key, contact.name, ${PERIOD_AMOUNTS}
     FROM (${PURCHASE_LINES}) line JOIN contacts contact ON contact.id = line.contact_id
     GROUP BY contact.id ORDER BY amount DESC, key`,
    toComparisonParameters(scope)
  );
}

export function selectPurchasesByProduct(
  scope: ReportScope
): Promise<(PurchaseTotal & { quantity: string; product: ReportRow["product"] | null })[]> {
  return queryRows(
    scope.database,
    `SELECT coalesce(product.id::text, '') AS key, product.name, ${PERIOD_AMOUNTS},
       trim_scale(coalesce(sum(quantity) FILTER (WHERE issue_date >= $5), 0)) AS quantity,
       CASE WHEN product.id IS NOT NULL THEN
         json_build_object('id', product.id, 'icon', product.icon, 'unit', product.unit)
       END AS product
     FROM (${PURCHASE_LINES}) line LEFT JOIN products product ON product.id = line.product_id
     GROUP BY product.id ORDER BY amount DESC, key`,
    toComparisonParameters(scope)
  );
}

export function selectDailyPurchases(scope: ReportScope): Promise<DailyAmount[]> {
  return queryRows(
    scope.database,
    `SELECT issue_date AS day, sum(amount) AS amount FROM (${PURCHASE_LINES}) line GROUP BY day`,
    [scope.business.id, scope.locationIds, scope.period.startDate, scope.period.endDate]
  );
}

export function selectAgedTotals(
  scope: ReportScope,
  accountKey: DebtAccountKey
): Promise<
  { contactId: string; name: string; age: string; amount: string; previousAmount: null }[]
> {
  return queryRows(
    scope.database,
    `SELECT contact_id, contact.name, age, sum(amount) AS amount, NULL AS previous_amount
     FROM (${AGED_ITEMS}) item JOIN contacts contact ON contact.id = item.contact_id
     GROUP BY contact_id, contact.name, age`,
    [scope.business.id, scope.locationIds, scope.period.endDate, DEBT_SIDES[accountKey]]
  );
}
