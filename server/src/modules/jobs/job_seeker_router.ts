import { applicationInputSchema, candidateProfileInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import {
  applyToVacancy,
  getApplication,
  listApplications,
  toApplicantScope,
  withdrawApplication
} from "./application_service";
import { getCandidateProfile, saveCandidateProfile } from "./candidate_service";
import {
  applicationSchema,
  applicationSummarySchema,
  candidateProfileSchema,
  vacancySchema,
  vacancySearchQuerySchema
} from "./jobs_schemas";
import {
  getVacancy,
  listSavedVacancies,
  searchVacancies,
  setVacancySaved
} from "./vacancy_service";

export const jobSeekerRoutes = [
  defineRoute({
    method: "get",
    path: "/vacancies",
    operationId: "searchVacancies",
    summary: "Search open vacancies, newest first",
    access: "signedIn",
    query: vacancySearchQuerySchema,
    response: createPageSchema(vacancySchema),
    handle: ({ context, caller, query }) => searchVacancies(context, caller.userId, query)
  }),
  defineRoute({
    method: "get",
    path: "/vacancies/{vacancyId}",
    operationId: "getVacancy",
    summary: "Get an open or closed vacancy",
    access: "signedIn",
    response: vacancySchema,
    handle: ({ context, caller, params }) => getVacancy(context, caller.userId, params.vacancyId)
  }),
  defineRoute({
    method: "post",
    path: "/vacancies/{vacancyId}/applications",
    operationId: "applyToVacancy",
    summary: "Apply with a CV and a note",
    access: "signedIn",
    body: applicationInputSchema,
    response: applicationSchema,
    handle: ({ context, caller, params, body }) =>
      applyToVacancy(context, caller.userId, params.vacancyId, body)
  }),
  defineRoute({
    method: "get",
    path: "/me/saved-vacancies",
    operationId: "listSavedVacancies",
    summary: "List the caller's saved vacancies",
    access: "signedIn",
    query: pageQuerySchema,
    response: createPageSchema(vacancySchema),
    handle: ({ context, caller, query }) => listSavedVacancies(context, caller.userId, query)
  }),
  defineRoute({
    method: "put",
    path: "/me/saved-vacancies/{vacancyId}",
    operationId: "setVacancySaved",
    summary: "Add a vacancy to the saved ones, or remove it",
    access: "signedIn",
    body: z.object({ isSaved: z.boolean() }),
    handle: ({ context, caller, params, body }) =>
      setVacancySaved(context, caller.userId, params.vacancyId, body.isSaved)
  }),
  defineRoute({
    method: "get",
    path: "/me/applications",
    operationId: "listOwnApplications",
    summary: "List the caller's applications, newest first",
    access: "signedIn",
    query: pageQuerySchema,
    response: createPageSchema(applicationSummarySchema),
    handle: ({ context, caller, query }) =>
      listApplications(context, toApplicantScope(caller.userId), query)
  }),
  defineRoute({
    method: "get",
    path: "/me/applications/{applicationId}",
    operationId: "getOwnApplication",
    summary: "Get one of the caller's applications",
    access: "signedIn",
    response: applicationSchema,
    handle: ({ context, caller, params }) =>
      getApplication(context, toApplicantScope(caller.userId), params.applicationId)
  }),
  defineRoute({
    method: "post",
    path: "/me/applications/{applicationId}/withdrawal",
    operationId: "withdrawApplication",
    summary: "Withdraw an application and its CV",
    access: "signedIn",
    handle: ({ context, caller, params }) =>
      withdrawApplication(context, caller.userId, params.applicationId)
  }),
  defineRoute({
    method: "get",
    path: "/me/candidate-profile",
    operationId: "getCandidateProfile",
    summary: "Get the caller's candidate profile",
    access: "signedIn",
    response: candidateProfileSchema,
    handle: ({ context, caller }) => getCandidateProfile(context, caller.userId)
  }),
  defineRoute({
    method: "put",
    path: "/me/candidate-profile",
    operationId: "saveCandidateProfile",
    summary: "Set the caller's candidate profile and saved CV",
    access: "signedIn",
    body: candidateProfileInputSchema,
    handle: ({ context, caller, body }) => saveCandidateProfile(context, caller.userId, body)
  })
];
