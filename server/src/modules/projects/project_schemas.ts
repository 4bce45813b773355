import { DOCUMENT_STATUSES, PROJECT_LINK_KINDS, PROJECT_STATUSES } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";

export const projectPersonSchema = z
  .object({ membershipId: z.uuid(), name: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: "ProjectPerson" });
export type ProjectPerson = z.infer<typeof projectPersonSchema>;
export type PersonRecord = Omit<ProjectPerson, "avatarUrl"> & {
  userId: string;
  avatarMediaId: string | null;
};

export const projectSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    status: z.enum(PROJECT_STATUSES),
    contactId: z.uuid().nullable(),
    contactName: z.string().nullable(),
    taskCounts: z.object({ todo: z.int(), doing: z.int(), done: z.int() })
  })
  .meta({ id: "ProjectSummary" });

const projectTermsSchema = z.object({
  budget: z.string().nullable(),
  billingRate: z.string().nullable(),
  costRate: z.string().nullable()
});

export interface ProjectRecord
  extends z.infer<typeof projectSummarySchema>, z.infer<typeof projectTermsSchema> {
  description: string;
  membershipIds: string[];
  createdAt: string;
}

export const projectFinancesSchema = projectTermsSchema
  .extend({
    revenue: z.string().describe("Issued invoices less their credit notes, before tax."),
    draftAmount: z.string().describe("Draft invoices, before tax."),
    billCost: z.string().describe("Issued supplier bills less their credit notes."),
    expenseCost: z.string(),
    timeCost: z.string(),
    totalCost: z.string(),
    margin: z.string(),
    marginPct: z.string().nullable().describe("Null without revenue."),
    loggedHours: z.string(),
    unbilledHours: z.string(),
    unbilledAmount: z.string()
  })
  .meta({ id: "ProjectFinances" });
export type ProjectFinances = z.infer<typeof projectFinancesSchema>;

export const projectSchema = z
  .object({
    ...projectSummarySchema.shape,
    description: z.string(),
    people: z.array(projectPersonSchema),
    finances: projectFinancesSchema.optional().describe("Needs `projects.manage`.")
  })
  .meta({ id: "Project" });
export type Project = z.infer<typeof projectSchema>;

export const projectListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  status: z.enum(PROJECT_STATUSES).optional()
});
export type ProjectListQuery = z.infer<typeof projectListQuerySchema>;

export const projectLinkSchema = z
  .object({
    id: z.uuid().describe("The id of the invoice, bill or expense."),
    kind: z.enum(PROJECT_LINK_KINDS),
    title: z.string().describe("A document's number or an expense's description. May be empty."),
    date: z.iso.date(),
    amount: z.string().describe("Before tax, and after a document's credit notes."),
    status: z
      .enum(DOCUMENT_STATUSES)
      .describe("An expense is `paid`, or `cancelled` once it is reversed."),
    hasTime: z.boolean()
  })
  .meta({ id: "ProjectLink" });
export type ProjectLink = z.infer<typeof projectLinkSchema>;
