import type { ApplicationNoteInput, HireInput, RecruiterStage } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError } from "../../http/api_error";
import { assertPermission } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import { notifyUsers, withdrawNotifications } from "../notifications/notification_service";
import { setPayRate } from "../payroll/pay_rate_service";
import { assertPayrollAccess } from "../payroll/payroll_access";
import { logChange, runAdministration } from "../team/administration";
import { createInvitation } from "../team/invitation_service";
import {
  deleteNote,
  insertNote,
  selectNewApplicationCount,
  selectNotes,
  updateStage
} from "./application_repository";
import {
  assertNotHired,
  getApplication,
  loadApplication,
  lockApplication
} from "./application_service";
import { selectProfile } from "./candidate_repository";
import type { ApplicationRecord, ApplicationScope, ReceivedApplication } from "./jobs_schemas";

export function toRecruiterScope(member: Member): ApplicationScope {
  return { viewerId: member.userId, businessId: member.business.id };
}

export function getRecruitmentSummary(
  context: ServerContext,
  member: Member
): Promise<{ newApplicationCount: number }> {
  return selectNewApplicationCount(context.pool, member);
}

export async function getReceivedApplication(
  context: ServerContext,
  member: Member,
  applicationId: string
): Promise<ReceivedApplication> {
  const application = await getApplication(context, toRecruiterScope(member), applicationId);
  const isWithdrawn = application.stage === "withdrawn";
  return {
    ...application,
    profile: isWithdrawn ? null : await selectProfile(context.pool, application.applicant.id),
    privateNotes: await selectNotes(context.pool, applicationId)
  };
}

function assertUndecided(application: ApplicationRecord): void {
  if (application.stage === "withdrawn")
    throw new ApiError("APPLICATION_WITHDRAWN", `applicationId ${application.id} is withdrawn`);
  assertNotHired(application);
}

/** The applicant keeps one notification, of the latest stage, so that a correction replaces a mistake. */
async function recordStage(
  transaction: Transaction,
  { id, businessId, applicant, vacancyTitle }: ApplicationRecord,
  stage: RecruiterStage,
  now: Date
): Promise<void> {
  await updateStage(transaction, id, stage, now);
  await withdrawNotifications(transaction, {
    subjectId: id,
    kinds: ["applicationAdvanced", "applicationRejected"]
  });
  if (stage === "applied") return;
  await notifyUsers(transaction, [applicant.id], {
    kind: stage === "rejected" ? "applicationRejected" : "applicationAdvanced",
    businessId,
    subjectId: id,
    parameters: { vacancyTitle, stage },
    createdAt: now
  });
}

/** `hired` is accepted here only for an applicant who already has a membership. */
export function changeStage(
  context: ServerContext,
  member: Member,
  applicationId: string,
  stage: RecruiterStage
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    const application = await lockApplication(transaction, toRecruiterScope(member), applicationId);
    if (application.stage === stage) return;
    assertUndecided(application);
    if (stage === "hired" && !application.membership)
      throw new ApiError(
        "HIRE_NEEDS_INVITATION",
        `the applicant of applicationId ${applicationId} has no membership; use hireApplicant`
      );
    await recordStage(transaction, application, stage, context.clock.getNow());
  });
}

/** The invitation, the rate and the stage are written together or not at all. */
export function hireApplicant(
  context: ServerContext,
  member: Member,
  applicationId: string,
  { rate, effectiveDate, ...access }: HireInput
): Promise<void> {
  return runAdministration(context, member, "recruitment.manage", async administration => {
    const { transaction, actor, businessId, now } = administration;
    assertPermission(actor, "team.manage");
    if (rate !== null) assertPayrollAccess(actor);
    const application = await lockApplication(transaction, toRecruiterScope(actor), applicationId);
    assertUndecided(application);
    const userId = application.applicant.id;
    const membershipId = await createInvitation(administration, { ...access, userId });
    if (rate !== null) {
      await setPayRate(transaction, businessId, membershipId, { rate, effectiveDate });
      await logChange(administration, "payRateChanged", userId);
    }
    await recordStage(transaction, application, "hired", now);
  });
}

export async function addPrivateNote(
  context: ServerContext,
  member: Member,
  applicationId: string,
  input: ApplicationNoteInput
): Promise<void> {
  await loadApplication(context.pool, toRecruiterScope(member), applicationId);
  await insertNote(context.pool, member, applicationId, input, context.clock.getNow());
}

export async function removePrivateNote(
  context: ServerContext,
  member: Member,
  applicationId: string,
  noteId: string
): Promise<void> {
  await loadApplication(context.pool, toRecruiterScope(member), applicationId);
  await deleteNote(context.pool, applicationId, noteId);
}
