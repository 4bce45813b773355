import { expect, it, onTestFinished } from "vitest";
import { createSmtpMailer } from "../../src/mail/smtp_mailer";
import { startSmtpServer } from "../support/smtp";

it("delivers mail to the server in smtpUrl", async () => {
  const { url, deliveries, stop } = await startSmtpServer();
  onTestFinished(stop);

  const mailer = createSmtpMailer(url, "shop@example.test");
  await mailer.sendMail({ to: "ada@example.test", subject: "Code", text: "12345678" });

  expect(deliveries).toEqual([
    { recipient: "ada@example.test", message: expect.stringContaining("12345678") }
  ]);
});
