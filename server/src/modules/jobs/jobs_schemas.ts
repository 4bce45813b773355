import {
  APPLICATION_STAGES,
  idSchema,
  PAY_PERIODS,
  VACANCY_TYPES,
  vacancyFilterSchema,
  type CandidateProfileInput
} from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";
import { mediaSchema } from "../uploads/media_schemas";
import { userSummarySchema, type UserSummaryRecord } from "../users/user_schemas";

const stageSchema = z.enum(APPLICATION_STAGES);
export const vacancyStatusSchema = z.enum(["open", "closed"]);
export type VacancyStatus = z.infer<typeof vacancyStatusSchema>;

export const vacancySchema = z
  .object({
    id: z.uuid(),
    businessId: z.uuid(),
    businessName: z.string(),
    logoUrl: z.string().nullable(),
    title: z.string(),
    description: z.string(),
    type: z.enum(VACANCY_TYPES),
    status: vacancyStatusSchema,
    location: z.string(),
    isRemote: z.boolean(),
    minPay: z.string().nullable(),
    maxPay: z.string().nullable(),
    payPeriod: z.enum(PAY_PERIODS),
    currency: z.string(),
    createdAt: z.iso.datetime(),
    isSaved: z.boolean(),
    isOwnBusiness: z.boolean().describe("The caller is an active member of the business."),
    applicationId: z.uuid().nullable().describe("The caller's own application.")
  })
  .meta({ id: "Vacancy" });
export type Vacancy = z.infer<typeof vacancySchema>;
export type VacancyRecord = Omit<Vacancy, "logoUrl"> & { logoMediaId: string | null };

export const postedVacancySchema = z
  .object({
    ...vacancySchema.shape,
    applicationCount: z.int(),
    newApplicationCount: z.int().describe("Applications in the stage `applied`.")
  })
  .meta({ id: "PostedVacancy" });
export type PostedVacancy = z.infer<typeof postedVacancySchema>;
export type PostedVacancyRecord = VacancyRecord & Omit<PostedVacancy, keyof Vacancy>;

export const vacancySearchQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  type: z.enum(VACANCY_TYPES).optional(),
  location: searchSchema,
  isRemote: z.stringbool().default(false).describe("True lists only remote work."),
  minPay: vacancyFilterSchema.shape.minPay.unwrap().optional(),
  payPeriod: z.enum(PAY_PERIODS).default("hour").describe("Applies only with `minPay`."),
  employerId: idSchema.optional()
});
export type VacancySearchQuery = z.infer<typeof vacancySearchQuerySchema>;

export const postedVacancyQuerySchema = pageQuerySchema.extend({
  status: vacancyStatusSchema.default("open")
});
export type PostedVacancyQuery = z.infer<typeof postedVacancyQuerySchema>;

const qualificationsShape = {
  isOpenToWork: z.boolean(),
  summary: z.string(),
  location: z.string(),
  skills: z.array(z.string()),
  experience: z.array(z.object({ title: z.string(), employer: z.string(), period: z.string() }))
};

export const candidateProfileSchema = z
  .object({ ...qualificationsShape, cv: mediaSchema.nullable() })
  .meta({ id: "CandidateProfile" });
export type CandidateProfile = z.infer<typeof candidateProfileSchema>;

/** What a recruiter sees of a person. It never includes the saved CV. */
export const candidateSchema = z
  .object({ ...userSummarySchema.shape, ...qualificationsShape })
  .meta({ id: "Candidate" });
export type Candidate = z.infer<typeof candidateSchema>;
export type CandidateRecord = UserSummaryRecord & CandidateProfileInput & { updatedAt: string };

export const candidateSearchQuerySchema = pageQuerySchema.extend({ search: searchSchema });
export type CandidateSearchQuery = z.infer<typeof candidateSearchQuerySchema>;

export const applicationSummarySchema = z
  .object({
    id: z.uuid(),
    vacancyId: z.uuid(),
    vacancyTitle: z.string(),
    businessId: z.uuid(),
    businessName: z.string(),
    logoUrl: z.string().nullable(),
    applicant: userSummarySchema,
    stage: stageSchema,
    stageChangedAt: z.iso.datetime(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "ApplicationSummary" });
export type ApplicationSummary = z.infer<typeof applicationSummarySchema>;

export const applicationSchema = z
  .object({
    ...applicationSummarySchema.shape,
    note: z.string(),
    cv: mediaSchema.nullable().describe("Null once the application is withdrawn."),
    membership: z
      .object({ id: z.uuid(), status: z.enum(["invited", "active"]) })
      .nullable()
      .describe("The applicant's membership of the business.")
  })
  .meta({ id: "Application" });
export type Application = z.infer<typeof applicationSchema>;
export type ApplicationRecord = Omit<Application, "logoUrl" | "applicant" | "cv"> & {
  logoMediaId: string | null;
  applicant: UserSummaryRecord;
  cvMediaId: string | null;
};

const applicationNoteSchema = z.object({
  id: z.uuid(),
  text: z.string(),
  authorName: z.string(),
  createdAt: z.iso.datetime()
});
export type ApplicationNote = z.infer<typeof applicationNoteSchema>;

export const receivedApplicationSchema = z
  .object({
    ...applicationSchema.shape,
    profile: z.object(qualificationsShape).nullable(),
    privateNotes: z.array(applicationNoteSchema)
  })
  .meta({ id: "ReceivedApplication" });
export type ReceivedApplication = z.infer<typeof receivedApplicationSchema>;

export const applicationListQuerySchema = pageQuerySchema.extend({
  vacancyId: idSchema.optional(),
  stage: stageSchema.optional()
});
export type ApplicationListQuery = z.infer<typeof applicationListQuerySchema>;

/** A null `businessId` addresses the viewer's own applications; any other, those it received. */
export interface ApplicationScope {
  viewerId: string;
  businessId: string | null;
}
