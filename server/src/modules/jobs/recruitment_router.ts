import {
  applicationNoteInputSchema,
  hireInputSchema,
  RECRUITER_STAGES,
  vacancyInputSchema
} from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { listApplications } from "./application_service";
import { getCandidate, searchCandidates } from "./candidate_service";
import {
  applicationListQuerySchema,
  applicationSummarySchema,
  candidateSchema,
  candidateSearchQuerySchema,
  postedVacancyQuerySchema,
  postedVacancySchema,
  receivedApplicationSchema,
  vacancySchema,
  vacancyStatusSchema
} from "./jobs_schemas";
import {
  addPrivateNote,
  changeStage,
  getReceivedApplication,
  getRecruitmentSummary,
  hireApplicant,
  removePrivateNote,
  toRecruiterScope
} from "./recruitment_service";
import { listPostedVacancies, saveVacancy, setVacancyStatus } from "./vacancy_service";

export const recruitmentRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/recruitment-summary",
    operationId: "getRecruitmentSummary",
    summary: "Count the applications that await a first decision",
    access: "recruitment.manage",
    response: z.object({ newApplicationCount: z.int() }),
    handle: ({ context, member }) => getRecruitmentSummary(context, member)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/vacancies",
    operationId: "listPostedVacancies",
    summary: "List the business's vacancies with their application counts",
    access: "recruitment.manage",
    query: postedVacancyQuerySchema,
    response: createPageSchema(postedVacancySchema),
    handle: ({ context, member, query }) => listPostedVacancies(context, member, query)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/vacancies/{vacancyId}",
    operationId: "saveVacancy",
    summary: "Post or edit a vacancy",
    access: "recruitment.manage",
    body: vacancyInputSchema,
    response: vacancySchema,
    handle: ({ context, member, params, body }) =>
      saveVacancy(context, member, params.vacancyId, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/vacancies/{vacancyId}/status",
    operationId: "setVacancyStatus",
    summary: "Close or reopen a vacancy",
    access: "recruitment.manage",
    body: z.object({ status: vacancyStatusSchema }),
    handle: ({ context, member, params, body }) =>
      setVacancyStatus(context, member, params.vacancyId, body.status)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/applications",
    operationId: "listReceivedApplications",
    summary: "List received applications, newest first",
    access: "recruitment.manage",
    query: applicationListQuerySchema,
    response: createPageSchema(applicationSummarySchema),
    handle: ({ context, member, query }) =>
      listApplications(context, toRecruiterScope(member), query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/applications/{applicationId}",
    operationId: "getReceivedApplication",
    summary: "Get an application with its CV, profile and private notes",
    access: "recruitment.manage",
    response: receivedApplicationSchema,
    handle: ({ context, member, params }) =>
      getReceivedApplication(context, member, params.applicationId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/applications/{applicationId}/stage",
    operationId: "changeApplicationStage",
    summary: "Move an application to a stage and notify the applicant",
    access: "recruitment.manage",
    body: z.object({ stage: z.enum(RECRUITER_STAGES) }),
    handle: ({ context, member, params, body }) =>
      changeStage(context, member, params.applicationId, body.stage)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/applications/{applicationId}/hire",
    operationId: "hireApplicant",
    summary: "Invite the applicant to the team; also needs team.manage",
    access: "recruitment.manage",
    body: hireInputSchema,
    handle: ({ context, member, params, body }) =>
      hireApplicant(context, member, params.applicationId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/applications/{applicationId}/notes",
    operationId: "addApplicationNote",
    summary: "Add a note that only recruiters see",
    access: "recruitment.manage",
    body: applicationNoteInputSchema,
    handle: ({ context, member, params, body }) =>
      addPrivateNote(context, member, params.applicationId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/applications/{applicationId}/notes/{noteId}",
    operationId: "deleteApplicationNote",
    summary: "Delete a private note",
    access: "recruitment.manage",
    handle: ({ context, member, params }) =>
      removePrivateNote(context, member, params.applicationId, params.noteId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/candidates",
    operationId: "searchCandidates",
    summary: "Search the people who are open to work",
    access: "recruitment.manage",
    query: candidateSearchQuerySchema,
    response: createPageSchema(candidateSchema),
    handle: ({ context, member, query }) => searchCandidates(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/candidates/{userId}",
    operationId: "getCandidate",
    summary: "Get a person who is open to work",
    access: "recruitment.manage",
    response: candidateSchema,
    handle: ({ context, member, params }) => getCandidate(context, member, params.userId)
  })
];
