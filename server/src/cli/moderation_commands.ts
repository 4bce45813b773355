import { inspect } from "node:util";
import { idSchema } from "@tradehall/shared";
import type { Command } from "commander";
import type { Pool } from "pg";
import {
  dismissReport,
  listOpenReports,
  MAX_LISTED_REPORT_COUNT,
  removeReportedContent,
  restoreUser,
  suspendUser
} from "../modules/moderation/operator_service";
import { runWithPool } from "./database";

function createAction(
  operation: (pool: Pool, id: string, now: Date) => Promise<void>,
  successMessage: string
): (id: string) => Promise<void> {
  return async id => {
    if (!idSchema.safeParse(id).success) throw new Error(`${id} is not a UUID`);
    await runWithPool(pool => operation(pool, id, new Date()));
    console.log(successMessage);
  };
}

export function addModerationCommands(program: Command): void {
  program
    .command("list-reports")
    .description(`print the ${MAX_LISTED_REPORT_COUNT} oldest open reports`)
    .action(async () => {
      const reports = await runWithPool(listOpenReports);
      // `inspect` escapes control characters, so that users' text cannot drive the terminal.
      console.log(reports.map(report => inspect(report)).join("\n") || "No open reports");
    });

  program
    .command("dismiss-report")
    .description("close every open report of the same subject, and change nothing else")
    .argument("<reportId>")
    .action(createAction(dismissReport, "Report dismissed"));

  program
    .command("remove-content")
    .description("remove the reported content, or a reported person's headline and photo")
    .argument("<reportId>")
    .action(createAction(removeReportedContent, "Content removed"));

  program
    .command("suspend-user")
    .description("sign a user out, refuse their sign-in, and hide their profile and posts")
    .argument("<userId>")
    .action(createAction(suspendUser, "User suspended"));

  program
    .command("restore-user")
    .description("end a suspension")
    .argument("<userId>")
    .action(createAction(restoreUser, "User restored"));
}
