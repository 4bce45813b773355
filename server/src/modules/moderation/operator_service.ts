import type { Pool } from "pg";
import type { Transaction } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { requireRecord } from "../../http/api_error";
import { revokeAllDevices } from "../auth/device_service";
import { notifyUsers } from "../notifications/notification_service";
import { setSuspendedAt } from "../users/user_service";
import {
  lockOpenReport,
  selectOpenReports,
  updateResolution,
  type OpenReport,
  type Resolution
} from "./content_report_repository";
import { REPORT_SUBJECTS } from "./report_subjects";

export const MAX_LISTED_REPORT_COUNT = 100;

export function listOpenReports(pool: Pool): Promise<OpenReport[]> {
  return selectOpenReports(pool, MAX_LISTED_REPORT_COUNT);
}

async function resolveReport(
  transaction: Transaction,
  reportId: string,
  resolution: Resolution,
  now: Date
): Promise<OpenReport> {
  const report = requireRecord(
    await lockOpenReport(transaction, reportId),
    `open reportId ${reportId}`
  );
  await updateResolution(transaction, report, resolution, now);
  return report;
}

export async function dismissReport(pool: Pool, reportId: string, now: Date): Promise<void> {
  await runInTransaction(pool, transaction =>
    resolveReport(transaction, reportId, "dismissed", now)
  );
}

export function removeReportedContent(pool: Pool, reportId: string, now: Date): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const { subjectKind, subjectId, authorUserId } = await resolveReport(
      transaction,
      reportId,
      "removed",
      now
    );
    await REPORT_SUBJECTS[subjectKind].removeContent(transaction, subjectId);
    await notifyUsers(transaction, [authorUserId], {
      kind: "contentRemoved",
      businessId: null,
      subjectId: authorUserId,
      parameters: {},
      createdAt: now
    });
  });
}

export function suspendUser(pool: Pool, userId: string, now: Date): Promise<void> {
  return runInTransaction(pool, async transaction => {
    await setSuspendedAt(transaction, userId, now);
    await revokeAllDevices(transaction, { userId }, now);
    await updateResolution(
      transaction,
      { subjectKind: "person", subjectId: userId },
      "suspended",
      now
    );
  });
}

export function restoreUser(pool: Pool, userId: string): Promise<void> {
  return runInTransaction(pool, transaction => setSuspendedAt(transaction, userId, null));
}
