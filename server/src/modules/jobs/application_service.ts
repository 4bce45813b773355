import type { ApplicationInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadTimePage, type Page } from "../../http/pagination";
import { listPermittedUserIds } from "../businesses/access_service";
import { notifyUsers } from "../notifications/notification_service";
import { isBlockedEitherWay } from "../social/relationship_service";
import { createThumbnailUrl } from "../uploads/media_link_service";
import { addAvatarUrl } from "../users/user_service";
import {
  insertApplication,
  lockApplicationRow,
  selectApplication,
  selectApplications,
  updateStage
} from "./application_repository";
import { loadCv, runCvChange } from "./cv_service";
import type {
  Application,
  ApplicationListQuery,
  ApplicationRecord,
  ApplicationScope,
  ApplicationSummary
} from "./jobs_schemas";
import { lockVacancyRow } from "./vacancy_repository";
import { loadVacancy } from "./vacancy_service";

export function toApplicantScope(userId: string): ApplicationScope {
  return { viewerId: userId, businessId: null };
}

function toSummary(
  context: ServerContext,
  record: ApplicationRecord
): ApplicationRecord & ApplicationSummary {
  return {
    ...record,
    logoUrl: createThumbnailUrl(context, record.logoMediaId),
    applicant: addAvatarUrl(context, record.applicant)
  };
}

export async function loadApplication(
  database: Database,
  scope: ApplicationScope,
  applicationId: string
): Promise<ApplicationRecord> {
  return requireRecord(
    await selectApplication(database, scope, applicationId),
    `applicationId ${applicationId}`
  );
}

export async function lockApplication(
  transaction: Transaction,
  scope: ApplicationScope,
  applicationId: string
): Promise<ApplicationRecord> {
  await lockApplicationRow(transaction, applicationId);
  return loadApplication(transaction, scope, applicationId);
}

/** A hire stands while its invitation is open or accepted. */
export function assertNotHired({ id, stage, membership }: ApplicationRecord): void {
  if (stage === "hired" && membership)
    throw new ApiError(
      "APPLICANT_ALREADY_HIRED",
      `applicationId ${id} is hired, and the membership is ${membership.status}`
    );
}

export async function getApplication(
  context: ServerContext,
  scope: ApplicationScope,
  applicationId: string
): Promise<Application> {
  const record = await loadApplication(context.pool, scope, applicationId);
  return { ...toSummary(context, record), cv: await loadCv(context, record.cvMediaId) };
}

export async function listApplications(
  context: ServerContext,
  scope: ApplicationScope,
  query: ApplicationListQuery
): Promise<Page<ApplicationSummary>> {
  const page = await loadTimePage(query, (afterKey, rowLimit) =>
    selectApplications(context.pool, scope, query, afterKey, rowLimit)
  );
  return { ...page, items: page.items.map(record => toSummary(context, record)) };
}

async function notifyRecruiters(
  transaction: Transaction,
  { id, businessId, applicant, vacancyTitle }: ApplicationRecord,
  kind: "applicationReceived" | "applicationWithdrawn",
  now: Date
): Promise<void> {
  const recruiterIds = await listPermittedUserIds(
    transaction,
    businessId,
    "recruitment.manage",
    null
  );
  const userIds = [];
  for (const userId of recruiterIds) {
    if (userId !== applicant.id && !(await isBlockedEitherWay(transaction, userId, applicant.id)))
      userIds.push(userId);
  }
  await notifyUsers(transaction, userIds, {
    kind,
    businessId,
    subjectId: id,
    actorUserId: applicant.id,
    parameters: { vacancyTitle },
    createdAt: now
  });
}

/** A retry with the same `input.id` succeeds; any other second application is refused. */
export async function applyToVacancy(
  context: ServerContext,
  userId: string,
  vacancyId: string,
  input: ApplicationInput
): Promise<Application> {
  const scope = toApplicantScope(userId);
  const now = context.clock.getNow();
  await runCvChange(context, userId, async transaction => {
    await lockVacancyRow(transaction, vacancyId);
    const vacancy = await loadVacancy(transaction, userId, vacancyId);
    if (vacancy.applicationId === input.id) return;
    if (vacancy.applicationId)
      throw new ApiError(
        "ALREADY_APPLIED",
        `userId ${userId} has applicationId ${vacancy.applicationId} for vacancyId ${vacancyId}`
      );
    if (vacancy.status === "closed")
      throw new ApiError("VACANCY_CLOSED", `vacancyId ${vacancyId} is closed`);
    if (!(await insertApplication(transaction, userId, vacancy, input, now)))
      throw new ApiError("ID_CONFLICT", `id ${input.id} belongs to another application`);
    const application = await loadApplication(transaction, scope, input.id);
    await notifyRecruiters(transaction, application, "applicationReceived", now);
  });
  return getApplication(context, scope, input.id);
}

export function withdrawApplication(
  context: ServerContext,
  userId: string,
  applicationId: string
): Promise<void> {
  const now = context.clock.getNow();
  return runCvChange(context, userId, async transaction => {
    const application = await lockApplication(transaction, toApplicantScope(userId), applicationId);
    if (application.stage === "withdrawn") return;
    assertNotHired(application);
    await updateStage(transaction, applicationId, "withdrawn", now);
    if (application.stage !== "rejected")
      await notifyRecruiters(transaction, application, "applicationWithdrawn", now);
  });
}
