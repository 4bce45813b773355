import {
  isActiveStatus,
  MAX_DOCUMENT_LINE_COUNT,
  roundAmount,
  sumDecimals,
  toAmountString
} from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { ApiError } from "../../http/api_error";
import { assertPermission, getLocationIds } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { lockContactAccount, runOperation, type Operation } from "../documents/document_access";
import type { DraftInputLine } from "../documents/draft_builder";
import { createDocument, EMPTY_FIELDS } from "../documents/draft_service";
import {
  insertProjectLink,
  selectDocumentExists,
  selectLinkedProject,
  selectProjectLinks
} from "./link_repository";
import { lockProject } from "./project_access";
import type { ProjectFinances, ProjectLink, ProjectRecord } from "./project_schemas";
import { selectLoggedHours, selectUnbilledTime, updateEntriesInvoice } from "./time_repository";

function sumAmounts(links: ProjectLink[]): Big {
  return sumDecimals(links.map(link => link.amount));
}

/** Time is costed at the project's own rate, so that no figure reveals a member's pay. */
export async function calculateProjectFinances(
  database: Database,
  member: Member,
  { id, budget, billingRate, costRate }: ProjectRecord
): Promise<ProjectFinances> {
  const { currency } = member.business;
  const links = await selectProjectLinks(database, id, getLocationIds(member));
  const loggedHours = await selectLoggedHours(database, id);
  const unbilledTasks = await selectUnbilledTime(database, id);
  const postedLinks = links.filter(link => isActiveStatus(link.status));
  const revenue = sumAmounts(postedLinks.filter(link => link.kind === "invoice"));
  const expenseCost = sumAmounts(postedLinks.filter(link => link.kind === "expense"));
  const billCost = sumAmounts(postedLinks.filter(link => link.kind === "bill"));
  const timeCost = roundAmount(new Big(loggedHours).times(costRate ?? 0), currency);
  const totalCost = sumDecimals([billCost, expenseCost, timeCost]);
  const margin = revenue.minus(totalCost);
  const unbilledAmounts = unbilledTasks.map(({ hours }) =>
    roundAmount(new Big(hours).times(billingRate ?? 0), currency)
  );
  return {
    budget,
    billingRate,
    costRate,
    revenue: toAmountString(revenue, currency),
    draftAmount: toAmountString(
      sumAmounts(links.filter(link => link.kind === "invoice" && link.status === "draft")),
      currency
    ),
    billCost: toAmountString(billCost, currency),
    expenseCost: toAmountString(expenseCost, currency),
    timeCost: toAmountString(timeCost, currency),
    totalCost: toAmountString(totalCost, currency),
    margin: toAmountString(margin, currency),
    marginPct: revenue.gt(0) ? margin.times(100).div(revenue).toFixed(1) : null,
    loggedHours,
    unbilledHours: sumDecimals(unbilledTasks.map(task => task.hours)).toFixed(),
    unbilledAmount: toAmountString(sumDecimals(unbilledAmounts), currency)
  };
}

export function requireClientId({ id, contactId }: ProjectRecord): string {
  if (contactId) return contactId;
  throw new ApiError("PROJECT_WITHOUT_CLIENT", `projectId ${id} has no contactId`);
}

interface ProjectInvoiceInput {
  id: string;
  locationId: string;
  notes: string;
  shouldIssue: boolean;
  /** Free-text lines, priced before tax. */
  lines: Omit<DraftInputLine, "productId" | "sourceLineNumber" | "unitsPerPack">[];
}

/** Creates an invoice to the locked project's client, and links it to the project. */
export async function createProjectInvoice(
  operation: Operation,
  project: ProjectRecord,
  input: ProjectInvoiceInput
): Promise<void> {
  const { transaction, member } = operation;
  const contactId = requireClientId(project);
  await lockContactAccount(transaction, contactId);
  if (await selectDocumentExists(transaction, input.id))
    throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another document`);
  await createDocument(operation, {
    ...EMPTY_FIELDS,
    ...input,
    kind: "invoice",
    contactId,
    pricesIncludeTax: false,
    lines: input.lines.map(line => ({
      ...line,
      productId: null,
      sourceLineNumber: null,
      unitsPerPack: "1"
    }))
  });
  await insertProjectLink(transaction, member.business.id, project.id, {
    kind: "invoice",
    recordId: input.id
  });
}

/** Creates a draft invoice with one line for each task, once for each `input.id`. */
export function invoiceUnbilledTime(
  context: ServerContext,
  member: Member,
  projectId: string,
  input: { id: string; locationId: string }
): Promise<void> {
  assertPermission(member, "sales.manage");
  const { business } = member;
  return runOperation(context, member, async operation => {
    const { transaction } = operation;
    const project = await lockProject(transaction, member, projectId);
    const { name, billingRate } = project;
    if ((await selectLinkedProject(transaction, input.id))?.id === projectId) return;
    requireClientId(project);
    if (billingRate === null)
      throw new ApiError("PROJECT_WITHOUT_RATE", `projectId ${projectId} has no billingRate`);
    const tasks = (await selectUnbilledTime(transaction, projectId)).slice(
      0,
      MAX_DOCUMENT_LINE_COUNT
    );
    if (tasks.length === 0)
      throw new ApiError("NO_UNBILLED_TIME", `projectId ${projectId} has no unbilled time`);

    await createProjectInvoice(operation, project, {
      ...input,
      notes: name,
      shouldIssue: false,
      lines: tasks.map(task => ({
        description: task.title,
        qty: task.hours,
        unitPrice: billingRate,
        taxRate: business.isTaxRegistered ? business.defaultTaxRate : "0"
      }))
    });
    await updateEntriesInvoice(
      transaction,
      tasks.flatMap(task => task.entryIds),
      input.id
    );
  });
}
