import { idSchema } from "@tradehall/shared";
import { Command } from "commander";
import { migrateDatabase } from "../db/migrate";
import { verifyLedger } from "../modules/audit/ledger_audit_service";
import { issueActivationCode } from "../modules/team/plan_service";
import { getDatabaseUrl, runWithPool } from "./database";
import { addModerationCommands } from "./moderation_commands";

const program = new Command("tradehall").description("Operator commands. They need DATABASE_URL.");

program
  .command("migrate")
  .description("apply pending database migrations")
  .action(async () => {
    const names = await migrateDatabase(getDatabaseUrl());
    console.log(names.length > 0 ? `Applied ${names.join(", ")}` : "No pending migrations");
  });

program
  .command("verify-ledger")
  .description("check that a business's journal, stock and balances agree")
  .argument("<businessId>")
  .action(async (businessId: string) => {
    const discrepancies = await runWithPool(pool => verifyLedger(pool, idSchema.parse(businessId)));
    console.log(discrepancies.join("\n") || "No discrepancies");
    process.exitCode = discrepancies.length > 0 ? 1 : 0;
  });

program
  .command("issue-activation-code")
  .description("print a single-use code that moves one business to the Pro plan")
  .action(async () =>
    console.log(await runWithPool(pool => issueActivationCode(pool, new Date())))
  );

addModerationCommands(program);

await program.parseAsync().catch((error: Error) => program.error(error.message));
