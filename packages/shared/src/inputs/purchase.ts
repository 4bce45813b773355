import { z } from "zod";
import { createTextSchema, emailSchema, idSchema } from "./primitives";

export const DOCUMENT_EMAIL_KINDS = ["email", "reminder"] as const;

export const documentEmailInputSchema = z.object({
  id: idSchema,
  kind: z.enum(DOCUMENT_EMAIL_KINDS),
  recipient: emailSchema,
  message: createTextSchema(2000).describe("Stands above the document's summary and link.")
});
export type DocumentEmailInput = z.infer<typeof documentEmailInputSchema>;
