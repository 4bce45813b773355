import { DOCUMENT_EMAIL_KINDS, type DocumentEmailInput } from "@tradehall/shared";
import { z } from "zod";

const mailStatusSchema = z.enum(["queued", "sent", "failed"]);
export type MailStatus = z.infer<typeof mailStatusSchema>;

const sendingEventSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum([...DOCUMENT_EMAIL_KINDS, "acceptance"]),
    recipient: z.string().nullable(),
    mailStatus: mailStatusSchema.nullable().describe("A failed email is retried for some hours."),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "SendingEvent" });
export type SendingEvent = z.infer<typeof sendingEventSchema>;

export const sendingStateSchema = z
  .object({
    contactEmail: z.string(),
    hasLink: z.boolean(),
    events: z.array(sendingEventSchema).describe("The latest 50, newest first.")
  })
  .meta({ id: "SendingState" });
export type SendingState = z.infer<typeof sendingStateSchema>;

/** A document, and a user through whose membership its business is loaded. */
export interface DocumentOrigin {
  businessId: string;
  documentId: string;
  userId: string;
}

export interface StoredEmail extends DocumentEmailInput, DocumentOrigin {
  mailStatus: MailStatus;
  senderAddress: string | null;
  /** Null if the link was turned off before the email left. */
  token: string | null;
}
