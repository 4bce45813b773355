import type { ErrorCode, Totals } from "@tradehall/shared";
import { executeStatement, prepareStatement, toColumns, type Transaction } from "../../db/query";
import type { Caller } from "../../http/route";
import type { SaleInput, SaleLine } from "./sale_schemas";

export interface SaleStamp {
  userId: string;
  createdAt: Date;
  receivedAt: Date;
}

const INSERT_SALE = prepareStatement(`
  INSERT INTO sales (business_id, id, location_id, shift_id, number, prices_include_tax, cash_received,
    subtotal, tax, total, user_id, created_at, received_at, contact_id, tip, search_text)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
  ON CONFLICT DO NOTHING`);

/** Claims `sale.id`. Returns false if it is taken, after waiting for a concurrent claim to end. */
export async function insertSale(
  transaction: Transaction,
  sale: SaleInput,
  totals: Totals,
  stamp: SaleStamp
): Promise<boolean> {
  const insertedCount = await executeStatement(transaction, INSERT_SALE, [
    sale.businessId,
    sale.id,
    sale.shift.locationId,
    sale.shift.id,
    sale.number,
    sale.pricesIncludeTax,
    sale.cashReceived,
    totals.subtotal,
    totals.tax,
    totals.total,
    stamp.userId,
    stamp.createdAt,
    stamp.receivedAt,
    sale.contactId,
    sale.tip ?? 0,
    [sale.number, totals.total, ...sale.lines.map(line => line.description)].join("\n")
  ]);
  return insertedCount === 1;
}

const INSERT_SALE_LINES = prepareStatement(`
  INSERT INTO sale_lines (business_id, sale_id, product_id, description, qty, unit_price, tax_rate,
    discount_pct, discount_amount, unit_cost, subtotal, tax, line_number)
  SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[], $5::numeric[], $6::numeric[], $7::numeric[],
    $8::numeric[], $9::numeric[], $10::numeric[], $11::numeric[], $12::numeric[]) WITH ORDINALITY`);

export async function insertSaleLines(
  transaction: Transaction,
  sale: SaleInput,
  lines: (SaleLine & Partial<Totals> & { unitCost: string })[]
): Promise<void> {
  await executeStatement(transaction, INSERT_SALE_LINES, [
    sale.businessId,
    sale.id,
    ...toColumns(lines, [
      "productId",
      "description",
      "qty",
      "unitPrice",
      "taxRate",
      "discountPct",
      "discountAmount",
      "unitCost",
      "subtotal",
      "tax"
    ])
  ]);
}

const INSERT_SALE_TENDERS = prepareStatement(`
  INSERT INTO sale_tenders (business_id, sale_id, method, amount, line_number)
  SELECT $1, $2, * FROM unnest($3::text[], $4::numeric[]) WITH ORDINALITY`);

export async function insertSaleTenders(transaction: Transaction, sale: SaleInput): Promise<void> {
  await executeStatement(transaction, INSERT_SALE_TENDERS, [
    sale.businessId,
    sale.id,
    ...toColumns(sale.tenders, ["method", "amount"])
  ]);
}

export async function insertFlaggedSale(
  transaction: Transaction,
  sale: SaleInput,
  reasons: ErrorCode[]
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO flagged_sales (business_id, sale_id, reasons, location_id, received_at)
     SELECT business_id, id, $3, location_id, received_at FROM sales WHERE business_id = $1 AND id = $2`,
    [sale.businessId, sale.id, reasons]
  );
}

/** Returns false if the sale is already held. */
export async function insertHeldSale(
  transaction: Transaction,
  caller: Caller,
  sale: SaleInput,
  total: string,
  receivedAt: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO held_sales (id, business_id, user_id, device_id, location_id, total, sale, received_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT DO NOTHING`,
    [
      sale.id,
      sale.businessId,
      caller.userId,
      caller.deviceId,
      sale.shift.locationId,
      total,
      sale,
      receivedAt
    ]
  );
  return insertedCount === 1;
}
