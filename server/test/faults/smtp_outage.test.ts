import { randomUUID } from "node:crypto";
import { runOnce } from "graphile-worker";
import { expect, it, onTestFinished } from "vitest";
import { createRunnerOptions } from "../../src/jobs/job_runner";
import { createSmtpMailer } from "../../src/mail/smtp_mailer";
import { JOB_HANDLERS } from "../../src/modules";
import { expectCleanLedger } from "../support/ledger";
import { createSendableDocument } from "../support/sending";
import { startSmtpServer } from "../support/smtp";
import { context } from "../support/test_server";
import { generateEmail } from "../support/users";

/** Runs every job at once, skipping its backoff. */
async function runJobsThrough(smtpUrl) {
  const mailer = createSmtpMailer(smtpUrl, "shop@example.test");
  const logger = context.logger.child({}, { level: "silent" });
  await context.pool.query(
    "SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())"
  );
  await runOnce(createRunnerOptions({ ...context, mailer, logger }, JOB_HANDLERS));
}

it("sends an invoice once after SMTP was down", async () => {
  const { business, client, path } = await createSendableDocument();
  const stoppedServer = await startSmtpServer();
  await stoppedServer.stop();
  const email = { id: randomUUID(), kind: "email", recipient: generateEmail(), message: "" };
  await client.post(`${path}/emails`).send(email).expect(204);
  await runJobsThrough(stoppedServer.url);

  const { url, deliveries, stop } = await startSmtpServer();
  onTestFinished(stop);
  await runJobsThrough(url);
  await runJobsThrough(url);

  expect(deliveries.map(delivery => delivery.recipient)).toEqual([email.recipient]);
  await expectCleanLedger(business);
});
