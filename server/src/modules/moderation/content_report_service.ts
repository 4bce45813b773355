import type { ContentReportInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import { createViewer } from "../feed/post_access";
import { upsertReport } from "./content_report_repository";
import { REPORT_SUBJECTS } from "./report_subjects";

export async function reportContent(
  context: ServerContext,
  userId: string,
  report: ContentReportInput
): Promise<void> {
  const reporter = createViewer(context, userId);
  const subject = await REPORT_SUBJECTS[report.subjectKind].loadSnapshot(
    context.pool,
    reporter,
    report.subjectId
  );
  if (subject.authorId === userId)
    throw new ApiError(
      "SELF_NOT_ALLOWED",
      `subjectId ${report.subjectId} belongs to the signed-in user`
    );
  await upsertReport(context.pool, reporter, report, subject);
}
