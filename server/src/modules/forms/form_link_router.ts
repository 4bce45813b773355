import { createTextSchema } from "@tradehall/shared";
import type { Response } from "express";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { renderFormHtml } from "./form_html";
import type { FormRecord } from "./form_schemas";
import { findLinkedForm, FORM_LINK_PATH } from "./form_service";
import { sendMissingPage, sendNarrowPage } from "./public_layout";
import {
  createFormView,
  getVisitorRateLimit,
  HTTP_STATUS_BY_FORM_STATUS,
  submitVisitorForm,
  type FormView
} from "./visitor_submission";

const linkQuerySchema = z.object({
  token: createTextSchema(64).default(""),
  sent: z.string().optional()
});

function sendFormPage(response: Response, form: FormRecord, view: FormView): void {
  sendNarrowPage(
    response,
    form.locale,
    form.businessName,
    renderFormHtml(view, `?token=${form.linkToken}`, form.locale)
  );
}

export const formLinkRoutes = [
  defineRoute({
    method: "get",
    path: FORM_LINK_PATH,
    operationId: "viewLinkedForm",
    summary: "Show a form to whoever has its link",
    access: "linkToken",
    query: linkQuerySchema,
    downloadType: "text/html",
    async handle({ context, query, response }) {
      const form = await findLinkedForm(context, query.token);
      if (!form) return sendMissingPage(response);
      const status = form.isAccepting ? "open" : "closed";
      sendFormPage(response, form, createFormView(form, query.sent ? "sent" : status));
    }
  }),
  defineRoute({
    method: "post",
    path: FORM_LINK_PATH,
    operationId: "submitLinkedForm",
    summary: "Take a linked form's URL-encoded answers",
    access: "linkToken",
    query: linkQuerySchema,
    downloadType: "text/html",
    getRateLimit: getVisitorRateLimit,
    async handle({ context, query, request, response }) {
      const form = await findLinkedForm(context, query.token);
      if (!form) return sendMissingPage(response);
      const view = await submitVisitorForm(context, form, { request, response });
      if (view.status === "sent") return response.redirect(303, `?token=${form.linkToken}&sent=1`);
      sendFormPage(response.status(HTTP_STATUS_BY_FORM_STATUS[view.status]), form, view);
    }
  })
];
