import { TZDate } from "@date-fns/tz";
import { format } from "date-fns";
import { z } from "zod";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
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
  { timeZone }: AgreementRecord,
  { signerName, signerEmail, signedAt }: Signature
): string {
  return `${signerName} (${signerEmail}), ${format(new TZDate(signedAt, timeZone), "d MMM yyyy, HH:mm O")}`;
}

function composeMail(context: ServerContext, agreement: AgreementRecord): Mail {
  const { id, title, businessName, recipientName, signatures } = agreement;
  const url = `${context.config.PUBLIC_URL}/agreements/${id}?token=${createLinkToken(context, agreement)}`;
  const paragraphs = isFullySigned(agreement)
    ? [
        `Both sides have signed ${title}:`,
        signatures.map(signature => describeSignature(agreement, signature)).join("\n"),
        `SHA-256 of the file: ${agreement.fileHash}`,
        `Download your copy:\n${url}`
      ]
    : [
        `${businessName} asks you to read and sign ${title}.`,
        agreement.message,
        `This link is for you alone, so please don’t forward it:\n${url}`
      ];
  return {
    to: agreement.recipientEmail,
    subject:
      `${isFullySigned(agreement) ? "Signed" : "Please sign"}: ${title}, from ${businessName}`.replace(
        /\s+/g,
        " "
      ),
    text: [`Dear ${recipientName},`, ...paragraphs].filter(Boolean).join("\n\n")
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
