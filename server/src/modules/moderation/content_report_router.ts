import { contentReportInputSchema } from "@tradehall/shared";
import { defineRoute } from "../../http/route";
import { reportContent } from "./content_report_service";

export const contentReportRoutes = [
  defineRoute({
    method: "post",
    path: "/content-reports",
    operationId: "reportContent",
    summary: "Report a person, post or comment to the operator",
    access: "signedIn",
    body: contentReportInputSchema,
    handle: ({ context, caller, body }) => reportContent(context, caller.userId, body)
  })
];
