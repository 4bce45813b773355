import { classInputSchema, enrolmentInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { enrolPupil, getClass, listClasses, saveClass, withdrawPupil } from "./class_service";
import { classSchema, classSummarySchema, locationPageQuerySchema } from "./session_schemas";

export const classRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/classes",
    operationId: "listClasses",
    summary: "List classes, newest first",
    access: "attendanceRegisters.manage",
    query: locationPageQuerySchema,
    response: createPageSchema(classSummarySchema),
    handle: ({ context, query }) => listClasses(context, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/classes/{classId}",
    operationId: "getClass",
    summary: "Get a class with its pupils and next lessons",
    access: "attendanceRegisters.manage",
    response: classSchema,
    handle: ({ context, member, params }) => getClass(context, member, params.classId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/classes/{classId}",
    operationId: "saveClass",
    summary: "Create or change a class and its timetable",
    access: "attendanceRegisters.manage",
    body: classInputSchema,
    handle: ({ context, member, params, body }) => saveClass(context, member, params.classId, body)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/classes/{classId}/enrolments",
    operationId: "enrolPupil",
    summary: "Enrol a pupil",
    access: "attendanceRegisters.manage",
    body: enrolmentInputSchema,
    handle: ({ context, member, params, body }) => enrolPupil(context, member, params.classId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/classes/{classId}/enrolments/{enrolmentId}",
    operationId: "withdrawPupil",
    summary: "Withdraw a pupil",
    access: "attendanceRegisters.manage",
    handle: ({ context, member, params }) => withdrawPupil(context, member, params)
  })
];
