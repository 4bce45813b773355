import { randomUUID } from "node:crypto";
import {
  createAnswersSchema,
  formResponseInputSchema,
  type Answers,
  type FormField
} from "@tradehall/shared";
import { subHours } from "date-fns";
import type { Request, Response } from "express";
import type { TFunction } from "i18next";
import type { z } from "zod";
import type { Config } from "../../config";
import type { ServerContext } from "../../context";
import { parseInput } from "../../http/api_error";
import { readFormBody } from "../../http/form_body";
import type { RateLimit } from "../../http/rate_limit";
import { getTranslator } from "../../i18n/translator";
import type { FormQuestions, FormRecord } from "./form_schemas";
import { selectVisitorResponseCount } from "./response_repository";
import { getVersionFields, recordResponse } from "./response_service";

export const MAX_VISITOR_RESPONSES_PER_DAY = 1000;
/** Hidden from people. A program that fills it in is thanked and ignored. */
export const HONEYPOT_FIELD = "homepage";

/** A form as a page shows it. */
export interface FormView extends FormQuestions {
  responseId: string;
  status: "open" | "sent" | "closed" | "busy";
  answers: Answers;
  errorsByFieldId: Record<string, string>;
}

export function getVisitorRateLimit(config: Config): RateLimit {
  return { limit: config.PUBLIC_FORM_RESPONSES_PER_IP_PER_HOUR, windowSeconds: 3600 };
}

export function createFormView(questions: FormQuestions, status: FormView["status"]): FormView {
  return { ...questions, status, responseId: randomUUID(), answers: {}, errorsByFieldId: {} };
}

function readAnswer({ id, type }: FormField, body: Record<string, unknown>): Answers[string] {
  const values = [body[id] ?? []].flat().map(String);
  if (type === "multipleChoice") return values;
  // Browsers send each line break as CRLF, but count it as one character.
  return type === "checkbox" ? values.length > 0 : (values[0]?.replaceAll("\r\n", "\n") ?? null);
}

function describeIssue(t: TFunction, issue: z.core.$ZodIssue): string {
  if (issue.input === null) return t("form.required");
  return issue.code === "too_big" ? t("form.tooLong", { limit: issue.maximum }) : t("form.invalid");
}

/** Records a posted HTML form. Unless the result is `sent`, it holds what the visitor typed. */
export async function submitVisitorForm(
  context: ServerContext,
  form: FormRecord,
  { request, response }: { request: Request; response: Response }
): Promise<FormView> {
  const body = await readFormBody(request, response);
  const { id, version } = parseInput(formResponseInputSchema, {
    id: body.responseId,
    version: Number(body.version),
    answers: {}
  });
  if (!form.isAccepting) return createFormView(form, "closed");
  if (body[HONEYPOT_FIELD]) return createFormView(form, "sent");

  const fields = await getVersionFields(context.pool, form.id, version);
  const answers = Object.fromEntries(fields.map(field => [field.id, readAnswer(field, body)]));
  const view: FormView = {
    ...createFormView({ ...form, version, fields }, "open"),
    responseId: id,
    answers
  };
  const { error } = createAnswersSchema(fields).safeParse(answers, { reportInput: true });
  if (error)
    return {
      ...view,
      errorsByFieldId: Object.fromEntries(
        error.issues.map(issue => [issue.path[0], describeIssue(getTranslator(form.locale), issue)])
      )
    };
  const recentCount = await selectVisitorResponseCount(
    context.pool,
    form.id,
    subHours(context.clock.getNow(), 24)
  );
  if (recentCount >= MAX_VISITOR_RESPONSES_PER_DAY) return { ...view, status: "busy" };

  await recordResponse(context, form, { id, version, answers }, null);
  return createFormView(form, "sent");
}

export const HTTP_STATUS_BY_FORM_STATUS = { open: 422, closed: 409, busy: 429 };
