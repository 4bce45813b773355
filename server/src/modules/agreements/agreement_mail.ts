import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { getTranslator } from "../../i18n/translator";
import { addJob, defineJobHandler, type JobType } from "../../jobs/job";
import type { Mail } from "../../mail/mailer";
import { createSignature } from "../../signing";
import {
  insertEmail,
  selectAgreementOfUnsentEmail,
  updateEmailStatus
} from "./agreement_repository";
import type { AgreementRecord, Signature } from "./agreement_schemas";

const EMAIL_JOB: JobType<{ emailId: string }> = {
  name: "sendAgreementEmail",
  payloadSchema: z.object({ emailId: z.string() }),
  maxAttempts: 10
};

export function isFullySigned({ signatures }: AgreementRecord): boolean {
  return signatures.length === 2;
}

/** Only the recipient's mailbox gets the token, so a member cannot sign for them. A new address voids it. */
export function createLinkToken(
  context: ServerContext,
  { id, recipientEmail }: AgreementRecord
): string {
  return createSignature(context.config, "agreementLink", [id, recipientEmail]);
}

export function describeSignature(
  { locale, timeZone }: AgreementRecord,
  { signerName, signerEmail, signedAt }: Signature
): string {
  const time = new Date(signedAt).toLocaleString(locale, {
    timeZone,
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "2-digit",
    minute: "2-digit",
    timeZoneName: "shortOffset"
  });
  return `${signerName} (${signerEmail}), ${time}`;
}

function composeMail(context: ServerContext, agreement: AgreementRecord): Mail {
  const { id, title, businessName, recipientName, signatures } = agreement;
  const url = `${context.config.PUBLIC_URL}/agreements/${id}?token=${createLinkToken(context, agreement)}`;
  const t = getTranslator(agreement.locale);
  const subject = t(
    isFullySigned(agreement) ? "agreement.signedSubject" : "agreement.requestSubject",
    { title, name: businessName }
  );
  const paragraphs = isFullySigned(agreement)
    ? [
        t("agreement.bothSigned", { title }),
        signatures.map(signature => describeSignature(agreement, signature)).join("\n"),
        t("agreement.fileHash", { hash: agreement.fileHash }),
        t("agreement.copyLink", { url })
      ]
    : [
        t("agreement.request", { name: businessName, title }),
        agreement.message,
        t("agreement.privateLink", { url })
      ];
  return {
    to: agreement.recipientEmail,
    subject: subject.replace(/\s+/g, " "),
    text: [t("agreement.greeting", { name: recipientName }), ...paragraphs]
      .filter(Boolean)
      .join("\n\n")
  };
}

export async function queueAgreementEmail(
  transaction: Transaction,
  agreement: { id: string; businessId: string },
  now: Date
): Promise<void> {
  await addJob(transaction, EMAIL_JOB, await insertEmail(transaction, agreement, now));
}

export const agreementEmailHandler = defineJobHandler(EMAIL_JOB, async (context, { emailId }) => {
  const agreement = await selectAgreementOfUnsentEmail(context.pool, emailId);
  if (!agreement || agreement.isCancelled) return;
  await context.mailer.sendMail(composeMail(context, agreement)).catch(async (error: unknown) => {
    await updateEmailStatus(context.pool, emailId, "failed");
    throw error;
  });
  await updateEmailStatus(context.pool, emailId, "sent");
});
