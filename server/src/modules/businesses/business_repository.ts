import {
  BUILT_IN_ROLE_KINDS,
  type LocationInput,
  type NewBusinessInput,
  type OptionalModule
} from "@tradehall/shared";
import { executeStatement, queryRow, type Transaction } from "../../db/query";

/** Returns false if a business with `business.id` exists. */
const DEFAULT_LOCALE = "en-GB";

export async function insertBusiness(
  transaction: Transaction,
  business: NewBusinessInput,
  activeModules: OptionalModule[],
  createdAt: Date
): Promise<boolean> {
  const insertedCount = await executeStatement(
    transaction,
    `INSERT INTO businesses (id, name, industry, currency, time_zone, is_tax_registered,
       prices_include_tax, default_tax_rate, active_modules, created_at, locale)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     ON CONFLICT DO NOTHING`,
    [
      business.id,
      business.name,
      business.industry,
      business.currency,
      business.timeZone,
      business.isTaxRegistered,
      business.pricesIncludeTax,
      business.defaultTaxRate,
      activeModules,
      createdAt,
      business.locale ?? DEFAULT_LOCALE
    ]
  );
  return insertedCount === 1;
}

export async function insertBuiltInRoles(
  transaction: Transaction,
  businessId: string
): Promise<void> {
  await executeStatement(
    transaction,
    "INSERT INTO roles (business_id, kind) SELECT $1, unnest($2::text[])",
    [businessId, BUILT_IN_ROLE_KINDS]
  );
}

export async function insertLocation(
  transaction: Transaction,
  businessId: string,
  location: LocationInput,
  createdAt: Date
): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    transaction,
    `INSERT INTO locations (business_id, name, address, created_at) VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [businessId, location.name, location.address, createdAt]
  );
  return id;
}
