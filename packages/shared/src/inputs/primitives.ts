import Big from "big.js";
import { z } from "zod";

/** The `params.rule` of a custom zod issue. The app translates each rule. */
export type ValidationRule =
  | "decimal"
  | "nonNegative"
  | "positive"
  | "maxDecimals"
  | "maxValue"
  | "percentage"
  | "belowAmount"
  | "otherAccount"
  | "printable"
  | "required"
  | "unique"
  | "slug"
  | "currency"
  | "timeZone";

interface DecimalLimits {
  maxDecimals: number;
  maxValue: string;
  maxValueRule?: ValidationRule;
  isPositive?: boolean;
}

const DECIMAL_PATTERN = /^-?\d{1,20}(\.\d{1,20})?$/;

function findViolatedRule(text: string, limits: DecimalLimits): ValidationRule | null {
  if (!DECIMAL_PATTERN.test(text)) return "decimal";
  const value = new Big(text);
  if (limits.isPositive && value.lte(0)) return "positive";
  if (text.startsWith("-")) return "nonNegative";
  if (value.gt(limits.maxValue)) return limits.maxValueRule ?? "maxValue";
  if (!value.round(limits.maxDecimals).eq(value)) return "maxDecimals";
  return null;
}

export function createDecimalSchema(limits: DecimalLimits): z.ZodString {
  const range = `${limits.isPositive ? "above" : "from"} 0 to ${limits.maxValue}`;
  const description = `decimal string ${range} with at most ${limits.maxDecimals} decimals`;
  return z
    .string()
    .superRefine((text, context) => {
      const rule = findViolatedRule(text, limits);
      if (!rule) return;
      const params = { rule, maxDecimals: limits.maxDecimals, maxValue: limits.maxValue };
      context.addIssue({ code: "custom", params, message: `expected a ${description}` });
    })
    .meta({ format: "decimal", description });
}

/** Trimmed text. NUL and unpaired surrogates are refused because PostgreSQL cannot store them. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !/[\0\ud800-\udfff]/u.test(text), {
      params: { rule: "printable" },
      message: "expected text without NUL characters or unpaired surrogates"
    });
}

export const amountSchema = createDecimalSchema({ maxDecimals: 3, maxValue: "999999999999" });
export const unitPriceSchema = createDecimalSchema({ maxDecimals: 6, maxValue: "999999999999" });
export const quantitySchema = createDecimalSchema({ maxDecimals: 3, maxValue: "999999999" });
export const positiveQuantitySchema = createDecimalSchema({
  maxDecimals: 3,
  maxValue: "999999999",
  isPositive: true
});
export const taxRateSchema = createDecimalSchema({
  maxDecimals: 6,
  maxValue: "1",
  maxValueRule: "percentage"
});
export const percentageSchema = createDecimalSchema({
  maxDecimals: 4,
  maxValue: "100",
  maxValueRule: "percentage"
});

export const nameSchema = createTextSchema(120).min(1);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

// Ids are compared as strings, and PostgreSQL returns them in lower case.
export const idSchema = z.uuid().toLowerCase();
