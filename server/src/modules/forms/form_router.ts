import { formInputSchema, formResponseInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { assertModuleActive } from "../businesses/access_service";
import { formResponseSchema, formSchema } from "./form_schemas";
import {
  createFormLink,
  getBusinessForm,
  listForms,
  removeForm,
  revokeFormLink,
  saveForm
} from "./form_service";
import {
  formatResponsesCsv,
  getResponse,
  listResponses,
  recordResponse,
  removeResponse
} from "./response_service";

export const formRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/forms",
    operationId: "listForms",
    summary: "List the business's forms",
    access: "member",
    response: z.array(formSchema),
    handle: ({ context, member }) => listForms(context, member)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/forms/{formId}",
    operationId: "saveForm",
    summary: "Create or change a form",
    access: "forms.manage",
    body: formInputSchema,
    handle: ({ context, params, body }) => saveForm(context, params.businessId, params.formId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/forms/{formId}",
    operationId: "removeForm",
    summary: "Delete a form with its responses",
    access: "forms.manage",
    handle: ({ context, params }) => removeForm(context, params.businessId, params.formId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/forms/{formId}/link",
    operationId: "createFormLink",
    summary: "Get the form's public link, creating it if needed",
    access: "forms.manage",
    response: z.object({ url: z.string() }),
    handle: ({ context, params }) => createFormLink(context, params.businessId, params.formId)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/forms/{formId}/link",
    operationId: "revokeFormLink",
    summary: "Revoke the form's public link",
    access: "forms.manage",
    handle: ({ context, params }) => revokeFormLink(context, params.businessId, params.formId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/forms/{formId}/responses",
    operationId: "submitFormResponse",
    summary: "Fill in a form as a member",
    access: "member",
    body: formResponseInputSchema,
    async handle({ context, member, params, body }) {
      assertModuleActive(member, "forms");
      await recordResponse(
        context,
        await getBusinessForm(context.pool, params.businessId, params.formId),
        body,
        member
      );
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/forms/{formId}/responses",
    operationId: "listFormResponses",
    summary: "List a form's responses, newest first",
    access: "forms.manage",
    query: pageQuerySchema,
    response: createPageSchema(formResponseSchema),
    handle: ({ context, params, query }) =>
      listResponses(context, params.businessId, params.formId, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/forms/{formId}/responses.csv",
    operationId: "exportFormResponses",
    summary: "Download a form's responses",
    access: "forms.manage",
    downloadType: "text/csv",
    async handle({ context, member, params, response }) {
      const csv = await formatResponsesCsv(context, member.business, params.formId);
      response.attachment("responses.csv").send(csv);
    }
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/form-responses/{responseId}",
    operationId: "getFormResponse",
    summary: "Get a response with its questions",
    access: "forms.manage",
    response: formResponseSchema,
    handle: ({ context, params }) => getResponse(context, params.businessId, params.responseId)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/form-responses/{responseId}",
    operationId: "removeFormResponse",
    summary: "Delete a response",
    access: "forms.manage",
    handle: ({ context, params }) => removeResponse(context, params.businessId, params.responseId)
  })
];
