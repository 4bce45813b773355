import { z } from "zod";
import {
  MAX_GRID_PRODUCT_COUNT,
  MAX_PAGE_BLOCK_COUNT,
  MAX_SLUG_LENGTH,
  SITE_ACCENTS
} from "../website_rules";
import { createTextSchema, idSchema, nameSchema } from "./primitives";

const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_SLUG_LENGTH)
  .refine(slug => /^[a-z0-9]+(-[a-z0-9]+)*$/.test(slug), {
    params: { rule: "slug" },
    error: "expected lowercase letters and digits, joined by hyphens"
  });

export const siteInputSchema = z.object({ slug: slugSchema, accent: z.enum(SITE_ACCENTS) });
export type SiteInput = z.infer<typeof siteInputSchema>;

export const pageBlockSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("heading"), text: createTextSchema(150).min(1) }),
  z.object({ type: z.literal("text"), text: createTextSchema(3000).min(1) }),
  z.object({ type: z.literal("image"), mediaId: idSchema, altText: createTextSchema(200) }),
  z.object({
    type: z.literal("productGrid"),
    productIds: z.array(idSchema).min(1).max(MAX_GRID_PRODUCT_COUNT)
  }),
  z.object({ type: z.literal("form"), formId: idSchema })
]);
export type PageBlock = z.infer<typeof pageBlockSchema>;

export const sitePageInputSchema = z.object({
  title: nameSchema,
  slug: slugSchema,
  description: createTextSchema(200).describe("For search results and social previews."),
  blocks: z.array(pageBlockSchema).max(MAX_PAGE_BLOCK_COUNT)
});
export type SitePageInput = z.infer<typeof sitePageInputSchema>;
