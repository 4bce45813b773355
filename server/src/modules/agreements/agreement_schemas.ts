import { agreementInputSchema, idSchema } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema } from "../../http/pagination";
import { mediaSchema } from "../uploads/media_schemas";

const signatureSchema = z.object({
  side: z.enum(["business", "recipient"]),
  signerName: z.string(),
  signerEmail: z.string(),
  signedAt: z.iso.datetime({ offset: true })
});
export type Signature = z.infer<typeof signatureSchema>;

export const agreementSummarySchema = agreementInputSchema
  .extend({
    id: z.uuid(),
    projectName: z.string().nullable(),
    fileHash: z.string().describe("SHA-256, in hexadecimal."),
    isCancelled: z.boolean(),
    mailStatus: z
      .enum(["queued", "sent", "failed"])
      .describe("That of the latest email to the recipient."),
    signatures: z.array(signatureSchema),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "AgreementSummary" });
export type AgreementSummary = z.infer<typeof agreementSummarySchema>;

export const agreementSchema = agreementSummarySchema
  .extend({ file: mediaSchema })
  .meta({ id: "Agreement" });
export type Agreement = z.infer<typeof agreementSchema>;

export interface AgreementRecord extends AgreementSummary {
  businessId: string;
  businessName: string;
  locale: string;
  timeZone: string;
}

export const agreementListQuerySchema = pageQuerySchema.extend({ projectId: idSchema.optional() });
export type AgreementListQuery = z.infer<typeof agreementListQuerySchema>;
