import { CONTACT_KINDS, contactTagSchema } from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";

export const contactSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    kind: z.enum(CONTACT_KINDS),
    phone: z.string(),
    email: z.string(),
    address: z.string(),
    taxNumber: z.string(),
    tags: z.array(z.string()),
    paymentTermDays: z.int(),
    discountPct: z.string(),
    isArchived: z.boolean(),
    linkedUserId: z
      .uuid()
      .nullable()
      .describe("The user that the contact is, or who last acted for `linkedBusinessId`."),
    linkedBusinessId: z.uuid().nullable()
  })
  .meta({ id: "Contact" });
export type Contact = z.infer<typeof contactSchema>;

export const contactListQuerySchema = pageQuerySchema.extend({
  search: searchSchema,
  kind: z.enum(CONTACT_KINDS).optional(),
  tag: contactTagSchema.optional(),
  status: z.enum(["active", "archived"]).default("active")
});
export type ContactListQuery = z.infer<typeof contactListQuerySchema>;

/** A user, or a business with the user who acted for it, if any. */
export type LinkedParty = { userId: string } | { businessId: string; userId?: string };
