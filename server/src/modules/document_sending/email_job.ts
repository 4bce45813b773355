import { z } from "zod";
import type { ServerContext } from "../../context";
import { getTranslator } from "../../i18n/translator";
import { defineJobHandler, type JobType } from "../../jobs/job";
import type { Mail } from "../../mail/mailer";
import type { DocumentView } from "./document_view";
import { toLinkUrl } from "./link_service";
import { selectEmail, updateMailStatus } from "./sending_repository";
import type { StoredEmail } from "./sending_schemas";
import { createPdfFile, loadDocumentView, loadOwnedDocument } from "./view_service";

// With exponential backoff, ten attempts span about three and a half hours.
export const SEND_DOCUMENT_EMAIL: JobType<{ emailId: string }> = {
  name: "send_document_email",
  payloadSchema: z.object({ emailId: z.uuid() }),
  maxAttempts: 10
};

function composeText(email: StoredEmail, view: DocumentView, linkUrl: string | null): string {
  const t = getTranslator(view.locale);
  const summary = [...view.facts, view.finalTotal].map(({ label, value }) =>
    t("documentMail.fact", { label, value })
  );
  return [
    email.message,
    [`${view.title} ${view.number}`, ...summary].join("\n"),
    linkUrl && t("documentMail.link", { url: linkUrl }),
    t("documentMail.closing", { name: view.issuer.name })
  ]
    .filter(Boolean)
    .join("\n\n");
}

async function composeMail(context: ServerContext, email: StoredEmail): Promise<Mail> {
  const view = await loadDocumentView(context, await loadOwnedDocument(context, email));
  const subject = getTranslator(view.locale)(
    email.kind === "reminder" ? "documentMail.reminderSubject" : "documentMail.subject",
    { document: `${view.title} ${view.number}`, name: view.issuer.name }
  );
  return {
    to: email.recipient,
    replyTo: email.senderAddress ?? undefined,
    subject: subject.replace(/\s+/g, " "),
    text: composeText(email, view, email.token && toLinkUrl(context, email.token)),
    attachments: [await createPdfFile(view)]
  };
}

export const sendDocumentEmailHandler = defineJobHandler(
  SEND_DOCUMENT_EMAIL,
  async (context, { emailId }) => {
    const email = await selectEmail(context.pool, emailId);
    if (!email || email.mailStatus === "sent") return;
    try {
      await context.mailer.sendMail(await composeMail(context, email));
    } catch (error) {
      await updateMailStatus(context.pool, emailId, "failed");
      throw error;
    }
    await updateMailStatus(context.pool, emailId, "sent");
  }
);
