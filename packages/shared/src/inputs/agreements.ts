import { z } from "zod";
import { createTextSchema, emailSchema, idSchema, nameSchema } from "./primitives";

export const agreementInputSchema = z.object({
  title: nameSchema,
  message: createTextSchema(1000),
  mediaId: idSchema,
  recipientName: nameSchema,
  recipientEmail: emailSchema,
  projectId: idSchema.nullable()
});
export type AgreementInput = z.infer<typeof agreementInputSchema>;

export const fileHashSchema = z
  .hash("sha256")
  .max(64)
  .describe("The hash of the file that the signer read.");
