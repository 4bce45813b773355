import {
  calculateBilledPct,
  calculateRetention,
  calculateStageCharge,
  sumDecimals,
  toAmountString,
  type ProgressInvoiceInput,
  type RetentionReleaseInput
} from "@tradehall/shared";
import Big from "big.js";
import type { ServerContext } from "../../context";
import { ApiError, requireRecord } from "../../http/api_error";
import { toBookingAmount } from "../accounts/booking";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { lockContactAccount, runOperation } from "../documents/document_access";
import { createProjectInvoice, requireClientId } from "../projects/finance_service";
import { lockProject } from "../projects/project_access";
import { createLocalizer, type Localizer } from "../../i18n/localizer";
import { getTranslator } from "../../i18n/translator";
import { insertProgressInvoice, type NewProgressInvoice } from "./schedule_repository";
import type { Schedule } from "./schedule_schemas";
import { findSchedule } from "./schedule_service";

interface InvoiceContent extends Pick<NewProgressInvoice, "kind"> {
  charges: { stageId: string; description: string; amount: string }[];
  /** Negative when it is withheld, and positive when it is released. */
  retention: { description: string; amount: string } | null;
}

/** Issues the invoice that `buildContent` describes, once for each `id`. */
function issueProjectInvoice(
  context: ServerContext,
  member: Member,
  { id, projectId }: { id: string; projectId: string },
  buildContent: (schedule: Schedule) => InvoiceContent
): Promise<void> {
  assertPermission(member, "sales.manage");
  return runOperation(context, member, async operation => {
    const { transaction } = operation;
    const project = await lockProject(transaction, member, projectId);
    const contactId = requireClientId(project);
    // A cancellation takes this lock too, so the billed amounts cannot change from here on.
    await lockContactAccount(transaction, contactId);
    const schedule = requireRecord(
      await findSchedule(transaction, member, projectId),
      `billing schedule of projectId ${projectId}`
    );
    if (schedule.invoices.some(invoice => invoice.id === id)) return;
    if (
      schedule.invoices.some(
        invoice => invoice.status !== "cancelled" && invoice.contactId !== contactId
      )
    ) {
      throw new ApiError(
        "BILLING_CLIENT_CHANGED",
        `projectId ${projectId} has invoices to a client other than contactId ${contactId}`
      );
    }

    const { kind, charges, retention } = buildContent(schedule);
    const taxRate = member.business.isTaxRegistered ? schedule.taxRate : "0";
    const defersTax = kind === "progress" && retention !== null && new Big(taxRate).gt(0);
    const lines = [
      ...charges,
      ...(retention ? [{ ...retention, retentionProjectId: projectId }] : [])
    ];
    await createProjectInvoice(operation, project, {
      id,
      locationId: schedule.locationId,
      shouldIssue: true,
      notes: [
        project.name,
        ...(defersTax ? [getTranslator(member.business.locale)("progress.deferredTax")] : [])
      ].join("\n"),
      lines: lines.map(line => ({
        ...line,
        qty: "1",
        unitPrice: line.amount,
        taxRate,
        discountPct: "0"
      }))
    });
    await insertProgressInvoice(transaction, member.business.id, { id, projectId, kind, charges });
  });
}

function buildCharges(
  schedule: Schedule,
  input: ProgressInvoiceInput,
  currency: string,
  { t, formatPercent }: Localizer
): InvoiceContent["charges"] {
  return input.stages.flatMap(({ id, completePct }) => {
    const stage = requireRecord(
      schedule.stages.find(stage => stage.id === id),
      `stageId ${id}`
    );
    const { name } = stage;
    const billedPct = calculateBilledPct(stage);
    const amount = calculateStageCharge(stage, completePct, currency);
    if (amount.lt(0)) {
      throw new ApiError(
        "STAGE_PROGRESS_BELOW_BILLED",
        `completePct ${completePct} is below the billed ${billedPct} of stageId ${id}`,
        { parameters: { name, billedPct } }
      );
    }
    if (amount.eq(0)) return [];
    const complete = formatPercent(new Big(completePct).div(100));
    const description = new Big(stage.billedAmount).gt(0)
      ? t("progress.furtherStage", {
          name,
          complete,
          billed: formatPercent(new Big(billedPct).div(100))
        })
      : t("progress.stage", { name, complete });
    return { stageId: id, description, amount: toAmountString(amount, currency) };
  });
}

/** Invoices each stage up to its `completePct`, less retention. */
export function billProgress(
  context: ServerContext,
  member: Member,
  projectId: string,
  input: ProgressInvoiceInput
): Promise<void> {
  const { currency } = member.business;
  const localizer = createLocalizer(member.business);
  const { t, formatPercent } = localizer;
  return issueProjectInvoice(context, member, { id: input.id, projectId }, schedule => {
    const charges = buildCharges(schedule, input, currency, localizer);
    if (charges.length === 0)
      throw new ApiError(
        "NO_PROGRESS_TO_BILL",
        `stages of projectId ${projectId} are already billed to completePct`
      );
    const chargedAmount = sumDecimals(charges.map(charge => charge.amount));
    const amount = calculateRetention(schedule, chargedAmount, currency);
    const description = t("progress.retention", {
      rate: formatPercent(new Big(schedule.retentionPct).div(100))
    });
    const retention = new Big(amount).gt(0) ? { description, amount: `-${amount}` } : null;
    return { kind: "progress", charges, retention };
  });
}

/** Invoices all or part of the retention that the client holds, with its tax. */
export function releaseRetention(
  context: ServerContext,
  member: Member,
  projectId: string,
  input: RetentionReleaseInput
): Promise<void> {
  const amount = toBookingAmount(member.business, "amount", input.amount);
  return issueProjectInvoice(context, member, { id: input.id, projectId }, ({ heldAmount }) => {
    if (new Big(amount).gt(heldAmount)) {
      throw new ApiError(
        "RELEASE_EXCEEDS_RETENTION",
        `amount ${amount} exceeds heldAmount ${heldAmount} of projectId ${projectId}`,
        { field: "amount" }
      );
    }
    return {
      kind: "release",
      charges: [],
      retention: { description: getTranslator(member.business.locale)("progress.release"), amount }
    };
  });
}
