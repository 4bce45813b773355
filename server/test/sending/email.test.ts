import { randomUUID } from "node:crypto";
import { describe, expect, it, onTestFinished } from "vitest";
import { sendDocumentEmailHandler } from "../../src/modules/document_sending/email_job";
import { postPayment } from "../support/documents";
import { createSendableDocument } from "../support/sending";
import { context, mailbox, runPendingJobs } from "../support/test_server";

function buildEmail(overrides = {}) {
  return {
    id: randomUUID(),
    kind: "email",
    recipient: `${randomUUID()}@example.test`,
    message: "Thanks!",
    ...overrides
  };
}

describe("emailing a document", () => {
  it("sends the message, link and PDF, with replies going to the sender", async () => {
    const { business, client, path } = await createSendableDocument();
    const email = buildEmail();
    await client.post(`${path}/emails`).send(email).expect(204);
    await runPendingJobs();
    const [mail] = mailbox.listMail(email.recipient);
    expect(mail).toMatchObject({
      subject: "Invoice INV-2026-0001 from Corner Shop",
      replyTo: business.owner.email,
      text: expect.stringMatching(/^Thanks![^]*\/shared\/document\?token=[\w-]{32}/)
    });
    expect(mail.attachments).toMatchObject([
      { filename: "INV-2026-0001.pdf", contentType: "application/pdf" }
    ]);
  });

  it("sends once for two requests with one id", async () => {
    const { client, path } = await createSendableDocument();
    const email = buildEmail();
    await Promise.all([1, 2].map(() => client.post(`${path}/emails`).send(email).expect(204)));
    await runPendingJobs();
    expect(mailbox.listMail(email.recipient)).toHaveLength(1);
  });

  it("shows the email as failed when the mail server refuses it", async () => {
    const { client, path } = await createSendableDocument();
    const email = buildEmail();
    await client.post(`${path}/emails`).send(email).expect(204);
    const mailer = { sendMail: () => Promise.reject(new Error("refused")) };
    await expect(
      sendDocumentEmailHandler.run({ ...context, mailer }, { emailId: email.id })
    ).rejects.toThrow("refused");
    expect((await client.get(`${path}/sending`)).body.events).toMatchObject([
      { mailStatus: "failed" }
    ]);
  });

  it("returns 429 EMAIL_LIMIT_REACHED past the business's daily limit", async () => {
    const { client, path } = await createSendableDocument();
    const originalConfig = { ...context.config };
    onTestFinished(() => void Object.assign(context.config, originalConfig));
    context.config.DOCUMENT_EMAILS_PER_BUSINESS_PER_DAY = 1;
    await client.post(`${path}/emails`).send(buildEmail()).expect(204);
    expect((await client.post(`${path}/emails`).send(buildEmail())).body.code).toBe(
      "EMAIL_LIMIT_REACHED"
    );
  });

  it("returns 422 for a list of recipients", async () => {
    const { client, path } = await createSendableDocument();
    const email = buildEmail({ recipient: "a@example.test, b@example.test" });
    expect((await client.post(`${path}/emails`).send(email)).body.field).toBe("recipient");
  });
});

describe("a reminder", () => {
  it("states what is left to pay", async () => {
    const { business, document, client, path } = await createSendableDocument();
    await postPayment(business, document, "50.00").expect(200);
    const reminder = buildEmail({ kind: "reminder" });
    await client.post(`${path}/emails`).send(reminder).expect(204);
    await runPendingJobs();
    expect(mailbox.listMail(reminder.recipient)).toMatchObject([
      {
        subject: expect.stringMatching(/^Reminder: /),
        text: expect.stringContaining("Left to pay: £70.00")
      }
    ]);
  });

  it("is refused for a paid invoice", async () => {
    const { business, document, client, path } = await createSendableDocument();
    await postPayment(business, document, "120.00").expect(200);
    const response = await client.post(`${path}/emails`).send(buildEmail({ kind: "reminder" }));
    expect(response.body.code).toBe("REMINDER_NOT_NEEDED");
  });

  it("goes out once when two people send one at the same time", async () => {
    const { client, path } = await createSendableDocument();
    const responses = await Promise.all(
      [1, 2].map(() =>
        client
          .post(`${path}/emails`)
          .send(buildEmail({ kind: "reminder", recipient: "a@example.test" }))
      )
    );
    expect(responses.map(response => response.body.code).sort()).toEqual([
      "REMINDER_ALREADY_SENT",
      undefined
    ]);
  });
});
