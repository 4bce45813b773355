import { z } from "zod";
import { isCurrencyCode } from "../currencies";
import { localeSchema } from "../languages";
import { INDUSTRIES } from "../modules";
import { DEFAULT_NUMBER_PREFIXES, type NumberedKind } from "../numbering";
import { createTextSchema, idSchema, nameSchema, taxRateSchema } from "./primitives";

function isTimeZoneName(name: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    // Offsets such as "+01:00" are refused: PostgreSQL reads their sign the other way.
    return /^[A-Za-z]/.test(name);
  } catch {
    return false;
  }
}

const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZoneName, {
    params: { rule: "timeZone" },
    message: "expected an IANA time zone name"
  });

const currencySchema = z
  .string()
  .max(3)
  .refine(isCurrencyCode, {
    params: { rule: "currency" },
    message: "expected an ISO 4217 currency code"
  });

export const locationInputSchema = z.object({ name: nameSchema, address: createTextSchema(300) });
export type LocationInput = z.infer<typeof locationInputSchema>;

export const newBusinessInputSchema = z.object({
  id: idSchema,
  name: nameSchema,
  industry: z.enum(INDUSTRIES),
  currency: currencySchema,
  timeZone: timeZoneSchema,
  locale: localeSchema
    .optional()
    .describe("For documents, emails and public pages. The default is en-GB."),
  isTaxRegistered: z.boolean(),
  pricesIncludeTax: z.boolean(),
  defaultTaxRate: taxRateSchema,
  location: locationInputSchema
});
export type NewBusinessInput = z.infer<typeof newBusinessInputSchema>;

export const newLocationInputSchema = locationInputSchema.extend({ id: idSchema });
export type NewLocationInput = z.infer<typeof newLocationInputSchema>;

export const NUMBERED_KINDS = Object.keys(DEFAULT_NUMBER_PREFIXES) as NumberedKind[];
export const MAX_NUMBER_PREFIX_LENGTH = 8;

const numberPrefixSchema = z
  .string()
  .trim()
  .toUpperCase()
  .max(MAX_NUMBER_PREFIX_LENGTH)
  .regex(/^[A-Z0-9]+$/);

export const businessSettingsInputSchema = newBusinessInputSchema
  .pick({
    name: true,
    timeZone: true,
    isTaxRegistered: true,
    pricesIncludeTax: true,
    defaultTaxRate: true
  })
  .extend({
    locale: localeSchema,
    logoMediaId: idSchema.nullable(),
    description: createTextSchema(1000),
    address: createTextSchema(300),
    taxNumber: createTextSchema(40),
    allowsNegativeStock: z.boolean(),
    numberPrefixes: z.object(
      Object.fromEntries(NUMBERED_KINDS.map(kind => [kind, numberPrefixSchema])) as Record<
        NumberedKind,
        z.ZodString
      >
    ),
    receiptFooter: createTextSchema(500),
    invoiceFooter: createTextSchema(1000)
  });
export type BusinessSettingsInput = z.infer<typeof businessSettingsInputSchema>;

export type TaxSettings = Pick<
  NewBusinessInput,
  "isTaxRegistered" | "pricesIncludeTax" | "defaultTaxRate"
>;

/** Clears the tax settings of a business that charges no tax. */
export function applyTaxRegistration<Settings extends TaxSettings>(settings: Settings): Settings {
  return settings.isTaxRegistered
    ? settings
    : { ...settings, pricesIncludeTax: false, defaultTaxRate: "0" };
}

export const activationInputSchema = z.object({ code: createTextSchema(40).min(1) });

export const businessClosureInputSchema = z.object({
  name: nameSchema.describe("The business's name, as confirmation.")
});
