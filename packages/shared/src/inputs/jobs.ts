import { z } from "zod";
import {
  MAX_EXPERIENCE_COUNT,
  MAX_SKILL_COUNT,
  MAX_SKILL_LENGTH,
  PAY_PERIODS,
  VACANCY_TYPES
} from "../jobs_rules";
import { payRateInputSchema, workDateSchema } from "./hr";
import { createDecimalSchema, createTextSchema, idSchema } from "./primitives";
import { memberAccessInputSchema } from "./team";

const paySchema = createDecimalSchema({ maxDecimals: 3, maxValue: "999999999", isPositive: true });

export const vacancyInputSchema = z.object({
  title: createTextSchema(100).min(1),
  description: createTextSchema(5000).min(1),
  type: z.enum(VACANCY_TYPES),
  location: createTextSchema(100).min(1),
  isRemote: z.boolean(),
  minPay: paySchema.nullable(),
  maxPay: paySchema.nullable(),
  payPeriod: z.enum(PAY_PERIODS)
});
export type VacancyInput = z.infer<typeof vacancyInputSchema>;

export const vacancyFilterSchema = z.object({
  location: createTextSchema(100),
  isRemote: z.boolean(),
  minPay: paySchema.nullable(),
  payPeriod: z.enum(PAY_PERIODS)
});
export type VacancyFilter = z.infer<typeof vacancyFilterSchema>;

export const candidateProfileInputSchema = z.object({
  isOpenToWork: z.boolean(),
  summary: createTextSchema(1000),
  location: createTextSchema(100),
  skills: z.array(createTextSchema(MAX_SKILL_LENGTH).min(1)).max(MAX_SKILL_COUNT),
  experience: z
    .array(
      z.object({
        title: createTextSchema(100).min(1),
        employer: createTextSchema(100).min(1),
        period: createTextSchema(40)
      })
    )
    .max(MAX_EXPERIENCE_COUNT),
  cvMediaId: idSchema.nullable()
});
export type CandidateProfileInput = z.infer<typeof candidateProfileInputSchema>;

export const applicationInputSchema = z.object({
  id: idSchema,
  cvMediaId: idSchema,
  note: createTextSchema(2000)
});
export type ApplicationInput = z.infer<typeof applicationInputSchema>;

export const applicationNoteInputSchema = z.object({
  id: idSchema,
  text: createTextSchema(2000).min(1)
});
export type ApplicationNoteInput = z.infer<typeof applicationNoteInputSchema>;

export const hireInputSchema = memberAccessInputSchema.extend({
  rate: payRateInputSchema.shape.rate.nullable().describe("Hourly. Needs payroll access."),
  effectiveDate: workDateSchema
});
export type HireInput = z.infer<typeof hireInputSchema>;
