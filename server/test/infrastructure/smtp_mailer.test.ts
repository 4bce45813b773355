import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { expect, it, onTestFinished } from "vitest";
import { createSmtpMailer } from "../../src/mail/smtp_mailer";

it("delivers mail to the server in smtpUrl", async () => {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, { envelope }, acknowledge) {
      deliveries.push({ recipient: envelope.rcptTo[0].address, message: await text(stream) });
      acknowledge();
    }
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => smtpServer.close());

  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    "shop@example.test"
  );
  await mailer.sendMail({ to: "ada@example.test", subject: "Code", text: "12345678" });

  expect(deliveries).toEqual([
    { recipient: "ada@example.test", message: expect.stringContaining("12345678") }
  ]);
});
