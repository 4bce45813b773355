import { answerSchema, formFieldSchema, formInputSchema, type FormInput } from "@tradehall/shared";
import { z } from "zod";

export interface FormRecord extends FormInput {
  id: string;
  businessId: string;
  businessName: string;
  locale: string;
  version: number;
  linkToken: string | null;
  /** The form is open, its module is on and its business exists. */
  isAccepting: boolean;
  isCrmActive: boolean;
}

/** What someone who fills the form in sees. */
export type FormQuestions = Pick<FormRecord, "id" | "title" | "description" | "version" | "fields">;

export const formSchema = formInputSchema
  .extend({
    id: z.uuid(),
    version: z.int(),
    linkUrl: z
      .string()
      .nullable()
      .describe("Null without `forms.manage`, or while it has no public link."),
    responseCount: z.int().nullable().describe("Null without `forms.manage`.")
  })
  .meta({ id: "Form" });
export type Form = z.infer<typeof formSchema>;

export const formResponseSchema = z
  .object({
    id: z.uuid(),
    formId: z.uuid(),
    formTitle: z.string(),
    fields: z.array(formFieldSchema).describe("The questions as they were when it was sent."),
    answers: z.record(z.string(), answerSchema),
    memberName: z.string().nullable().describe("Null for a visitor."),
    leadId: z.uuid().nullable(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "FormResponse" });
export type FormResponse = z.infer<typeof formResponseSchema>;
