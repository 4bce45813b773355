import type { ContentReportInput } from "@tradehall/shared";
import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Viewer } from "../feed/feed_schemas";
import type { SubjectSnapshot } from "./report_subjects";

export interface OpenReport extends ContentReportInput {
  id: string;
  reporterUserId: string;
  authorUserId: string;
  authorName: string;
  subjectText: string;
  subjectMediaIds: string[];
  createdAt: string;
}

export type Resolution = "dismissed" | "removed" | "suspended";

const OPEN_REPORT_SELECT = `
  SELECT report.id, report.created_at, subject_kind, subject_id, reason, note, reporter_user_id,
    author_user_id, author.name AS author_name, subject_text, subject_media_ids
  FROM content_reports report JOIN users author ON author.id = author_user_id
  WHERE resolution IS NULL`;

/** A user has one open report of a subject. A second one replaces its reason and note. */
export async function upsertReport(
  database: Database,
  reporter: Viewer,
  report: ContentReportInput,
  subject: SubjectSnapshot
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO content_reports (reporter_user_id, created_at, subject_kind, subject_id, reason, note,
       author_user_id, subject_text, subject_media_ids)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (subject_id, subject_kind, reporter_user_id) WHERE resolution IS NULL
       DO UPDATE SET reason = $5, note = $6`,
    [
      reporter.userId,
      reporter.now,
      report.subjectKind,
      report.subjectId,
      report.reason,
      report.note,
      subject.authorId,
      subject.text,
      subject.mediaIds
    ]
  );
}

export function selectOpenReports(database: Database, rowLimit: number): Promise<OpenReport[]> {
  return queryRows(
    database,
    `${OPEN_REPORT_SELECT} ORDER BY report.created_at, report.id LIMIT $1`,
    [rowLimit]
  );
}

export function lockOpenReport(
  transaction: Transaction,
  reportId: string
): Promise<OpenReport | null> {
  return queryOptionalRow(
    transaction,
    `${OPEN_REPORT_SELECT} AND report.id = $1 FOR NO KEY UPDATE OF report`,
    [reportId]
  );
}

/** Resolves every open report of one subject. */
export async function updateResolution(
  transaction: Transaction,
  subject: Pick<ContentReportInput, "subjectKind" | "subjectId">,
  resolution: Resolution,
  now: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE content_reports SET resolution = $3, resolved_at = $4
     WHERE subject_kind = $1 AND subject_id = $2 AND resolution IS NULL`,
    [subject.subjectKind, subject.subjectId, resolution, now]
  );
}
