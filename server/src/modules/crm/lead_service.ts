import { randomUUID } from "node:crypto";
import {
  isOpenLeadStage,
  LEAD_STAGES,
  sumDecimals,
  toAmountString,
  type LeadInput,
  type LeadStageInput,
  type NewDocumentInput,
  type NewLeadInput
} from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadPage, timeKeySchema, type Page, type TimeKey } from "../../http/pagination";
import { toBookingAmount } from "../accounts/booking";
import { assertPermission } from "../businesses/access_service";
import type { Business, Member } from "../businesses/business_schemas";
import {
  loadDocument,
  requireContact,
  runOperation,
  type Operation
} from "../documents/document_access";
import { createDocument } from "../documents/draft_service";
import { withdrawNotifications } from "../notifications/notification_service";
import { insertActivity, selectDueFollowUpCount } from "./activity_repository";
import { type Lead, type LeadListQuery, type LeadSummary, type StageTotal } from "./crm_schemas";
import {
  selectLead,
  selectLeadPage,
  selectStageTotals,
  type StageTotalFilter
} from "./lead_read_repository";
import {
  deleteLeadRow,
  insertLead,
  lockLead,
  updateLead,
  updateLeadStage
} from "./lead_write_repository";
import { emitLeadEvent } from "./lead_events";

export async function getLead(database: Database, member: Member, leadId: string): Promise<Lead> {
  return requireRecord(await selectLead(database, member.business.id, leadId), `leadId ${leadId}`);
}

export async function getLockedLead(
  { transaction, member }: Operation,
  leadId: string
): Promise<Lead> {
  await lockLead(transaction, member.business.id, leadId);
  return getLead(transaction, member, leadId);
}

export function listLeads(
  context: ServerContext,
  member: Member,
  query: LeadListQuery
): Promise<Page<Lead>> {
  return loadPage<Lead, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: lead => [lead.updatedAt, lead.id],
    selectRows: (afterKey, rowLimit) =>
      selectLeadPage(context.pool, member.business.id, query, afterKey, rowLimit)
  });
}

/** Returns every stage in order, and the value of the open ones. */
export async function getPipeline(
  database: Database,
  business: Business,
  filter: StageTotalFilter
): Promise<{ stages: StageTotal[]; openValue: string }> {
  const totals = await selectStageTotals(database, business, filter);
  const stages = LEAD_STAGES.map(stage => {
    const { count = 0, value = "0" } = totals.find(total => total.stage === stage) ?? {};
    return { stage, count, value: toAmountString(value, business.currency) };
  });
  const openValues = stages.filter(total => isOpenLeadStage(total.stage)).map(total => total.value);
  return { stages, openValue: toAmountString(sumDecimals(openValues), business.currency) };
}

export async function getLeadSummary(
  context: ServerContext,
  { business }: Member,
  search: string
): Promise<LeadSummary> {
  return {
    ...(await getPipeline(context.pool, business, { search })),
    ...(await selectDueFollowUpCount(context.pool, business.id, context.clock.getNow()))
  };
}

/** A retry with the same `input.id` returns the first result. */
export function addLead(
  context: ServerContext,
  member: Member,
  input: NewLeadInput
): Promise<Lead> {
  const { business } = member;
  const value = toBookingAmount(business, "value", input.value);
  return runOperation(context, member, async operation => {
    const { transaction, now } = operation;
    await requireContact(operation, input.contactId);
    if (await insertLead(transaction, business.id, { ...input, value, source: "manual" }, now))
      await emitLeadEvent(
        transaction,
        { businessId: business.id, leadId: input.id },
        "created",
        now
      );
    const lead = await selectLead(transaction, business.id, input.id);
    if (!lead) throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another business`);
    return lead;
  });
}

/** Runs `change` on the locked lead, and returns the result. */
function changeLead(
  context: ServerContext,
  member: Member,
  leadId: string,
  change: (operation: Operation, lead: Lead) => Promise<void>
): Promise<Lead> {
  return runOperation(context, member, async operation => {
    await change(operation, await getLockedLead(operation, leadId));
    return getLead(operation.transaction, member, leadId);
  });
}

export function editLead(
  context: ServerContext,
  member: Member,
  leadId: string,
  input: LeadInput
): Promise<Lead> {
  const value = toBookingAmount(member.business, "value", input.value);
  return changeLead(context, member, leadId, ({ transaction, now }) =>
    updateLead(transaction, leadId, { title: input.title, value }, now)
  );
}

async function changeStage(
  { transaction, member, now }: Operation,
  lead: Lead,
  input: LeadStageInput
): Promise<void> {
  if (lead.stage === input.stage) return;
  await updateLeadStage(transaction, lead.id, input, now);
  await emitLeadEvent(
    transaction,
    { businessId: member.business.id, leadId: lead.id },
    "moved",
    now
  );
  await insertActivity(transaction, {
    id: randomUUID(),
    businessId: member.business.id,
    contactId: lead.contactId,
    leadId: lead.id,
    kind: "stageChange",
    text: input.stage,
    userId: member.userId,
    createdAt: now
  });
}

/** Any stage can follow any other, so that a lead won or lost by mistake can be reopened. */
export function moveLead(
  context: ServerContext,
  member: Member,
  leadId: string,
  input: LeadStageInput
): Promise<Lead> {
  return changeLead(context, member, leadId, (operation, lead) =>
    changeStage(operation, lead, input)
  );
}

/** Creates a quotation for the lead's contact. The lead takes its total and becomes qualified. */
export function quoteLead(
  context: ServerContext,
  member: Member,
  leadId: string,
  input: Omit<NewDocumentInput, "kind" | "contactId" | "sourceDocumentId">
): Promise<Lead> {
  assertPermission(member, "sales.manage");
  return changeLead(context, member, leadId, async (operation, lead) => {
    const { transaction, now } = operation;
    const { contactId } = lead;
    if (lead.quotationId === input.id) return;
    if (!isOpenLeadStage(lead.stage))
      throw new ApiError("LEAD_CLOSED", `leadId ${leadId} has stage ${lead.stage}`);
    await createDocument(operation, { ...input, kind: "quote", contactId, sourceDocumentId: null });
    const quotation = await loadDocument(transaction, member.business, input.id, now);
    if (quotation.kind !== "quote" || quotation.contactId !== contactId)
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another document`);
    await updateLead(transaction, leadId, { quotationId: input.id, value: quotation.total }, now);
    await changeStage(operation, lead, { stage: "qualified", lostReason: "" });
  });
}

/** Deletes the lead with its activities. Its quotation stays. */
export function deleteLead(context: ServerContext, member: Member, leadId: string): Promise<void> {
  return runOperation(context, member, async operation => {
    await getLockedLead(operation, leadId);
    await withdrawNotifications(operation.transaction, {
      subjectId: leadId,
      kinds: ["leadReceived"]
    });
    await deleteLeadRow(operation.transaction, leadId);
  });
}
