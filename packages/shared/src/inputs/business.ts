import { z } from "zod";
import { isCurrencyCode } from "../currencies";
import { INDUSTRIES } from "../modules";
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

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZoneName, {
    params: { rule: "timeZone" },
    message: "expected an IANA time zone name"
  });

export const currencySchema = z.string().refine(isCurrencyCode, {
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
  isTaxRegistered: z.boolean(),
  pricesIncludeTax: z.boolean(),
  defaultTaxRate: taxRateSchema,
  location: locationInputSchema
});
export type NewBusinessInput = z.infer<typeof newBusinessInputSchema>;
