import type { BusinessSettingsInput, OptionalModule, Plan } from "@tradehall/shared";
import { executeStatement, type Transaction } from "../../db/query";

/** FOR NO KEY UPDATE does not block the inserts that refer to the business, such as sales. */
export async function lockBusinessRows(
  transaction: Transaction,
  businessIds: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    "SELECT 1 FROM businesses WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE",
    [businessIds]
  );
}

export async function updateBusinessSettings(
  transaction: Transaction,
  businessId: string,
  settings: BusinessSettingsInput
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE businesses SET name = $2, logo_media_id = $3, description = $4, address = $5,
       tax_number = $6, time_zone = $7, is_tax_registered = $8, prices_include_tax = $9,
       default_tax_rate = $10, allows_negative_stock = $11, number_prefixes = $12,
       receipt_footer = $13, invoice_footer = $14, locale = $15
     WHERE id = $1`,
    [
      businessId,
      settings.name,
      settings.logoMediaId,
      settings.description,
      settings.address,
      settings.taxNumber,
      settings.timeZone,
      settings.isTaxRegistered,
      settings.pricesIncludeTax,
      settings.defaultTaxRate,
      settings.allowsNegativeStock,
      settings.numberPrefixes,
      settings.receiptFooter,
      settings.invoiceFooter,
      settings.locale
    ]
  );
}

export async function updateActiveModules(
  transaction: Transaction,
  businessId: string,
  modules: OptionalModule[]
): Promise<void> {
  await executeStatement(transaction, "UPDATE businesses SET active_modules = $2 WHERE id = $1", [
    businessId,
    modules
  ]);
}

export async function updatePlan(
  transaction: Transaction,
  businessId: string,
  plan: Plan
): Promise<void> {
  await executeStatement(transaction, "UPDATE businesses SET plan = $2 WHERE id = $1", [
    businessId,
    plan
  ]);
}

export async function updateClosedAt(
  transaction: Transaction,
  businessId: string,
  closedAt: Date
): Promise<void> {
  await executeStatement(transaction, "UPDATE businesses SET closed_at = $2 WHERE id = $1", [
    businessId,
    closedAt
  ]);
}
