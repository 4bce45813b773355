import { z } from "zod";
import {
  createTextSchema,
  emailSchema,
  idSchema,
  nameSchema,
  percentageSchema
} from "./primitives";

export const CONTACT_KINDS = ["customer", "supplier", "partner"] as const;
export type ContactKind = (typeof CONTACT_KINDS)[number];

export const DEFAULT_PAYMENT_TERM_DAYS = 30;
export const MAX_CONTACT_TAG_COUNT = 20;
export const MAX_CONTACT_TAG_LENGTH = 40;
/** The tag of the contacts who follow the business. */
export const FOLLOWER_TAG = "Follower";
export const contactTagSchema = createTextSchema(MAX_CONTACT_TAG_LENGTH).min(1);

const optionalEmailSchema = createTextSchema(254)
  .toLowerCase()
  .superRefine((text, context) => {
    if (text === "" || emailSchema.safeParse(text).success) return;
    context.addIssue({ code: "invalid_format", format: "email", message: "expected an email" });
  });

/** An empty string means that the contact has no such detail. */
export const contactInputSchema = z.object({
  name: nameSchema,
  kind: z.enum(CONTACT_KINDS),
  phone: createTextSchema(40).default(""),
  email: optionalEmailSchema.default(""),
  address: createTextSchema(500).default(""),
  taxNumber: createTextSchema(40).default(""),
  tags: z.array(contactTagSchema).max(MAX_CONTACT_TAG_COUNT).default([]),
  paymentTermDays: z.int().min(0).max(365).optional().describe("Omit to keep the current terms."),
  discountPct: percentageSchema.optional().describe("Omit to keep the standing discount.")
});
export type ContactInput = z.infer<typeof contactInputSchema>;

export const newContactInputSchema = contactInputSchema.extend({ id: idSchema });
export type NewContactInput = z.infer<typeof newContactInputSchema>;

/** Keeps the first spelling of tags that differ only in case. */
export function removeDuplicateTags(tags: readonly string[]): string[] {
  const keys = tags.map(tag => tag.toLowerCase());
  return tags.filter((tag, index) => keys.indexOf(tag.toLowerCase()) === index);
}
