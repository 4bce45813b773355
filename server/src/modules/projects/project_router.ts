import {
  idSchema,
  PROJECT_LINK_KINDS,
  PROJECT_STATUSES,
  projectInputSchema
} from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { invoiceUnbilledTime } from "./finance_service";
import { linkRecord, listProjectLinks, unlinkRecord } from "./link_service";
import {
  projectLinkSchema,
  projectListQuerySchema,
  projectPersonSchema,
  projectSchema,
  projectSummarySchema
} from "./project_schemas";
import {
  getProject,
  listPeople,
  listProjects,
  saveProject,
  setProjectStatus
} from "./project_service";

export const projectRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/projects",
    operationId: "listProjects",
    summary: "List the projects that the member may see, newest first",
    access: "member",
    query: projectListQuerySchema,
    response: createPageSchema(projectSummarySchema),
    handle: ({ context, member, query }) => listProjects(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/project-people",
    operationId: "listProjectPeople",
    summary: "List the members who can be put on a project",
    access: "projects.manage",
    response: z.array(projectPersonSchema),
    handle: ({ context, member }) => listPeople(context, member, null)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/projects/{projectId}",
    operationId: "getProject",
    summary: "Get a project",
    access: "member",
    response: projectSchema,
    handle: ({ context, member, params }) => getProject(context, member, params.projectId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/projects/{projectId}",
    operationId: "saveProject",
    summary: "Create or edit a project",
    access: "projects.manage",
    body: projectInputSchema,
    response: projectSchema,
    handle: ({ context, member, params, body }) =>
      saveProject(context, member, params.projectId, body)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/projects/{projectId}/status",
    operationId: "setProjectStatus",
    summary: "Complete or reopen a project",
    access: "projects.manage",
    body: z.object({ status: z.enum(PROJECT_STATUSES) }),
    handle: ({ context, member, params, body }) =>
      setProjectStatus(context, member, params.projectId, body.status)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/projects/{projectId}/links",
    operationId: "listProjectLinks",
    summary: "List a project's invoices and expenses",
    access: "projects.manage",
    response: z.array(projectLinkSchema),
    handle: ({ context, member, params }) => listProjectLinks(context, member, params.projectId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/projects/{projectId}/links",
    operationId: "linkProjectRecord",
    summary: "Add an invoice or an expense to a project",
    access: "projects.manage",
    body: z.object({ kind: z.enum(PROJECT_LINK_KINDS), recordId: idSchema }),
    handle: ({ context, member, params, body }) =>
      linkRecord(context, member, params.projectId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/projects/{projectId}/links/{recordId}",
    operationId: "unlinkProjectRecord",
    summary: "Take an invoice or an expense off a project",
    access: "projects.manage",
    handle: ({ context, member, params }) =>
      unlinkRecord(context, member, params.projectId, params.recordId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/projects/{projectId}/time-invoices",
    operationId: "invoiceUnbilledTime",
    summary: "Turn a project's unbilled time into a draft invoice. Also needs sales.manage",
    access: "projects.manage",
    body: z.object({ id: idSchema, locationId: idSchema }),
    handle: ({ context, member, params, body }) =>
      invoiceUnbilledTime(context, member, params.projectId, body)
  })
];
