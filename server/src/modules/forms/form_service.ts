import { randomBytes } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { hasPermission, MAX_FORM_COUNT, type FormInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { assertModuleActive } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import {
  deleteForm,
  selectForm,
  selectFormByToken,
  selectForms,
  updateLinkToken,
  upsertForm
} from "./form_repository";
import type { Form, FormRecord } from "./form_schemas";
import { selectResponseCounts } from "./response_repository";

export const FORM_LINK_PATH = "/form";

export async function findBusinessForm(
  database: Database,
  businessId: string,
  formId: string
): Promise<FormRecord | null> {
  const form = await selectForm(database, formId);
  return form?.businessId === businessId ? form : null;
}

export async function getBusinessForm(
  database: Database,
  businessId: string,
  formId: string
): Promise<FormRecord> {
  return requireRecord(await findBusinessForm(database, businessId, formId), `formId ${formId}`);
}

export async function listAcceptingForms(
  database: Database,
  businessId: string
): Promise<FormRecord[]> {
  return (await selectForms(database, businessId)).filter(form => form.isAccepting);
}

export function findLinkedForm(
  context: ServerContext,
  linkToken: string
): Promise<FormRecord | null> {
  return selectFormByToken(context.pool, linkToken);
}

/** Without `forms.manage`, a member sees only the open forms, to fill them in. */
export async function listForms(context: ServerContext, member: Member): Promise<Form[]> {
  assertModuleActive(member, "forms");
  if (!hasPermission(member, "forms.manage")) {
    const openForms = await listAcceptingForms(context.pool, member.business.id);
    return openForms.map(form => ({ ...form, linkUrl: null, responseCount: null }));
  }
  const forms = await selectForms(context.pool, member.business.id);
  const counts = await selectResponseCounts(
    context.pool,
    forms.map(form => form.id)
  );
  return forms.map(form => ({
    ...form,
    linkUrl: form.linkToken && toLinkUrl(context, form.linkToken),
    responseCount: counts.find(count => count.formId === form.id)?.responseCount ?? 0
  }));
}

function toLinkUrl(context: ServerContext, linkToken: string): string {
  return `${context.config.PUBLIC_URL}${FORM_LINK_PATH}?token=${linkToken}`;
}

export function saveForm(
  context: ServerContext,
  businessId: string,
  formId: string,
  input: FormInput
): Promise<void> {
  if (
    input.createsLead &&
    !input.fields.some(
      ({ type, isRequired }) => isRequired && (type === "email" || type === "phone")
    )
  )
    throw new ApiError(
      "FORM_NEEDS_CONTACT_FIELD",
      "createsLead needs a required email or phone field"
    );
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `forms:${businessId}`);
    const previous = await selectForm(transaction, formId);
    if (previous && previous.businessId !== businessId)
      throw new ApiError("ID_CONFLICT", `formId ${formId} belongs to another business`);
    if (!previous && (await selectForms(transaction, businessId)).length >= MAX_FORM_COUNT)
      throw new ApiError("FORM_LIMIT_REACHED", `limit is ${MAX_FORM_COUNT} forms`, {
        parameters: { limit: String(MAX_FORM_COUNT) }
      });
    const version =
      (previous?.version ?? 0) + (isDeepStrictEqual(previous?.fields, input.fields) ? 0 : 1);
    await upsertForm(
      transaction,
      { ...input, id: formId, businessId, version },
      context.clock.getNow()
    );
  });
}

export async function createFormLink(
  context: ServerContext,
  businessId: string,
  formId: string
): Promise<{ url: string }> {
  await updateLinkToken(context.pool, businessId, formId, randomBytes(24).toString("base64url"));
  const { linkToken } = await getBusinessForm(context.pool, businessId, formId);
  return { url: toLinkUrl(context, requireRecord(linkToken, `link of formId ${formId}`)) };
}

export function revokeFormLink(
  context: ServerContext,
  businessId: string,
  formId: string
): Promise<void> {
  return updateLinkToken(context.pool, businessId, formId, null);
}

/** Its responses go with it. The leads that they created stay. */
export function removeForm(
  context: ServerContext,
  businessId: string,
  formId: string
): Promise<void> {
  return deleteForm(context.pool, businessId, formId);
}
