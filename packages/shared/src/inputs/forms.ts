import { z } from "zod";
import {
  FORM_FIELD_TYPES,
  isChoiceType,
  MAX_ANSWER_LENGTHS,
  MAX_FORM_FIELD_COUNT,
  MAX_FORM_OPTION_COUNT
} from "../forms_rules";
import { createTextSchema, emailSchema, idSchema, nameSchema } from "./primitives";

export const formFieldSchema = z
  .object({
    id: idSchema,
    type: z.enum(FORM_FIELD_TYPES),
    label: createTextSchema(200).min(1),
    isRequired: z.boolean(),
    options: z
      .array(createTextSchema(120))
      .overwrite(options => [...new Set(options.filter(Boolean))])
      .max(MAX_FORM_OPTION_COUNT)
      .describe("Blank and repeated options are dropped.")
  })
  .refine(field => !isChoiceType(field.type) || field.options.length > 0, {
    path: ["options"],
    params: { rule: "required" },
    error: "a choice needs options"
  });
export type FormField = z.infer<typeof formFieldSchema>;

export const formInputSchema = z.object({
  title: nameSchema,
  description: createTextSchema(1000),
  fields: z
    .array(formFieldSchema)
    .min(1)
    .max(MAX_FORM_FIELD_COUNT)
    .refine(
      fields => new Set(fields.map(field => field.id)).size === fields.length,
      "expected distinct field ids"
    ),
  isOpen: z.boolean(),
  createsLead: z.boolean()
});
export type FormInput = z.infer<typeof formInputSchema>;

export const answerSchema = z.union([z.string(), z.array(z.string()), z.boolean(), z.null()]);
export type Answer = z.infer<typeof answerSchema>;
/** By field id. */
export type Answers = Record<string, Answer>;

function createValueSchema({ type, options }: FormField): z.ZodType<Answer> {
  switch (type) {
    case "shortText":
    case "longText":
      return createTextSchema(MAX_ANSWER_LENGTHS[type]).min(1);
    case "number":
      return z.string().regex(/^-?\d{1,15}(\.\d{1,6})?$/);
    case "date":
      return z.iso.date();
    case "singleChoice":
      return z.enum(options);
    case "multipleChoice":
      return z.array(z.enum(options)).max(options.length);
    case "checkbox":
      return z.literal(true);
    case "email":
      return emailSchema;
    case "phone":
      return z
        .string()
        .trim()
        .regex(/^(?=(\D*\d){5})[+\d ()./-]{5,40}$/);
  }
}

function isBlank(value: unknown): boolean {
  if (typeof value === "string") return value.trim() === "";
  return Array.isArray(value) ? value.length === 0 : !value && value !== 0;
}

/** Every kind of blank answer becomes null, which a required field refuses. */
export function createAnswersSchema(fields: readonly FormField[]): z.ZodType<Answers> {
  const entries = fields.map(field => {
    const valueSchema = createValueSchema(field);
    return [
      field.id,
      z.preprocess(
        value => (isBlank(value) ? null : value),
        field.isRequired ? valueSchema : valueSchema.nullable()
      )
    ] as const;
  });
  return z.object(Object.fromEntries(entries));
}

export const formResponseInputSchema = z.object({
  id: idSchema,
  version: z
    .int()
    .min(1)
    .max(1_000_000)
    .describe("The version of the questions that was answered."),
  answers: z.record(z.string(), answerSchema)
});
export type FormResponseInput = z.infer<typeof formResponseInputSchema>;
