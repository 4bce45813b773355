import { TZDate } from "@date-fns/tz";
import {
  createAnswersSchema,
  type Answer,
  type Answers,
  type FormField,
  type FormFieldType,
  type FormResponseInput
} from "@tradehall/shared";
import { format } from "date-fns";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, parseInput, requireRecord } from "../../http/api_error";
import { formatCsv } from "../../http/csv";
import { loadTimePage, type Page, type PageQuery } from "../../http/pagination";
import { listPermittedUserIds } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import { findOrCreateVisitorContact } from "../contacts/visitor_contact_service";
import { openOrAddToLead } from "../crm/inbound_lead_service";
import { notifyUsers } from "../notifications/notification_service";
import { selectVersions } from "./form_repository";
import type { FormRecord, FormResponse } from "./form_schemas";
import { getBusinessForm } from "./form_service";
import {
  deleteResponse,
  insertResponse,
  selectAllAnswers,
  selectResponse,
  selectResponses,
  updateLeadId
} from "./response_repository";

const MAX_CONTACT_NAME_LENGTH = 120;

export async function getVersionFields(
  database: Database,
  formId: string,
  version: number
): Promise<FormField[]> {
  const [row] = await selectVersions(database, formId, version);
  return requireRecord(row, `version ${version} of formId ${formId}`).fields;
}

/** The contact's name is the answer to the first short question. */
async function createLead(
  transaction: Transaction,
  form: FormRecord,
  fields: FormField[],
  answers: Answers,
  now: Date
): Promise<string | null> {
  function findAnswer(type: FormFieldType): string {
    const field = fields.find(field => field.type === type && answers[field.id]);
    return field ? String(answers[field.id]) : "";
  }
  const [email, phone] = [findAnswer("email"), findAnswer("phone")];
  if (!email && !phone) return null;
  const name = [...(findAnswer("shortText") || email || phone)]
    .slice(0, MAX_CONTACT_NAME_LENGTH)
    .join("");
  const contactId = await findOrCreateVisitorContact(
    transaction,
    form.businessId,
    { name, email, phone },
    now
  );
  return (
    await openOrAddToLead(
      transaction,
      { businessId: form.businessId, contactId, source: "enquiry", title: form.title },
      now
    )
  ).leadId;
}

/**
 * Records the response once for each id. It is checked against the questions that were shown, so an
 * edit does not lose what someone is typing. A null `member` is a visitor.
 */
export async function recordResponse(
  context: ServerContext,
  form: FormRecord,
  input: FormResponseInput,
  member: Member | null
): Promise<void> {
  if (!form.isAccepting) throw new ApiError("FORM_CLOSED", `formId ${form.id} takes no responses`);
  const fields = await getVersionFields(context.pool, form.id, input.version);
  const answers = parseInput(createAnswersSchema(fields), input.answers);
  const now = context.clock.getNow();
  await runInTransaction(context.pool, async transaction => {
    if (
      !(await insertResponse(
        transaction,
        form,
        { ...input, answers, membershipId: member?.membershipId ?? null },
        now
      ))
    )
      return;
    const leadId =
      form.createsLead &&
      form.isCrmActive &&
      (await createLead(transaction, form, fields, answers, now));
    if (leadId) await updateLeadId(transaction, input.id, leadId);
    const userIds = await listPermittedUserIds(transaction, form.businessId, "forms.manage", null);
    await notifyUsers(
      transaction,
      userIds.filter(userId => userId !== member?.userId),
      {
        kind: "formAnswered",
        businessId: form.businessId,
        subjectId: input.id,
        parameters: { title: form.title },
        createdAt: now
      }
    );
  });
}

export async function listResponses(
  context: ServerContext,
  businessId: string,
  formId: string,
  query: PageQuery
): Promise<Page<FormResponse>> {
  await getBusinessForm(context.pool, businessId, formId);
  return loadTimePage(query, (afterKey, rowLimit) =>
    selectResponses(context.pool, formId, afterKey, rowLimit)
  );
}

export async function getResponse(
  context: ServerContext,
  businessId: string,
  responseId: string
): Promise<FormResponse> {
  return requireRecord(
    await selectResponse(context.pool, businessId, responseId),
    `responseId ${responseId}`
  );
}

export function removeResponse(
  context: ServerContext,
  businessId: string,
  responseId: string
): Promise<void> {
  return deleteResponse(context.pool, businessId, responseId);
}

function formatAnswer(answer: Answer = null): string {
  if (Array.isArray(answer)) return answer.join("; ");
  return answer === true ? "Yes" : answer || "";
}

/** Every question that the form has ever had gets a column, under its latest wording. */
export async function formatResponsesCsv(
  context: ServerContext,
  business: Business,
  formId: string
): Promise<string> {
  await getBusinessForm(context.pool, business.id, formId);
  const allFields = (await selectVersions(context.pool, formId, null)).flatMap(
    version => version.fields
  );
  const fields = allFields.filter(
    field => allFields.find(other => other.id === field.id) === field
  );
  const responses = await selectAllAnswers(context.pool, formId);
  return formatCsv(
    ["Received", "Filled in by", ...fields.map(field => field.label)],
    responses.map(({ createdAt, memberName, answers }) => [
      format(new TZDate(createdAt, business.timeZone), "yyyy-MM-dd HH:mm"),
      memberName ?? "Visitor",
      ...fields.map(field => formatAnswer(answers[field.id]))
    ])
  );
}
