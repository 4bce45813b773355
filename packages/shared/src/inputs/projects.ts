import { z } from "zod";
import { MAX_LOGGED_HOURS_PER_DAY, MAX_PROJECT_MEMBER_COUNT } from "../projects_rules";
import { documentDateSchema } from "./document";
import {
  amountSchema,
  createDecimalSchema,
  createTextSchema,
  idSchema,
  nameSchema
} from "./primitives";

export const projectInputSchema = z.object({
  name: nameSchema,
  description: createTextSchema(2000),
  contactId: idSchema.nullable().describe("The client. Null for internal work."),
  budget: amountSchema.nullable().describe("The most that the project should cost."),
  billingRate: amountSchema.nullable().describe("The price of an hour, before tax."),
  costRate: amountSchema.nullable().describe("What an hour costs the business."),
  membershipIds: z.array(idSchema).max(MAX_PROJECT_MEMBER_COUNT)
});
export type ProjectInput = z.infer<typeof projectInputSchema>;

export const taskInputSchema = z.object({
  projectId: idSchema.describe("Cannot change after the task is created."),
  title: createTextSchema(200).min(1),
  description: createTextSchema(4000),
  assigneeMembershipId: idSchema.nullable(),
  dueDate: documentDateSchema.nullable()
});
export type TaskInput = z.infer<typeof taskInputSchema>;

export const taskCommentInputSchema = z.object({
  id: idSchema,
  text: createTextSchema(2000).min(1)
});
export type TaskCommentInput = z.infer<typeof taskCommentInputSchema>;

export const timeEntryInputSchema = z.object({
  id: idSchema,
  date: documentDateSchema,
  hours: createDecimalSchema({
    maxDecimals: 2,
    maxValue: String(MAX_LOGGED_HOURS_PER_DAY),
    isPositive: true
  }),
  note: createTextSchema(500),
  isBillable: z.boolean()
});
export type TimeEntryInput = z.infer<typeof timeEntryInputSchema>;

export const libraryFileInputSchema = z.object({
  title: createTextSchema(200).min(1),
  notes: createTextSchema(2000),
  projectId: idSchema.nullable(),
  mediaId: idSchema
});
export type LibraryFileInput = z.infer<typeof libraryFileInputSchema>;
