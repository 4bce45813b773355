import {
  PRODUCT_ICONS,
  siteInputSchema,
  sitePageInputSchema,
  type PageBlock,
  type SiteAccent,
  type SitePageInput
} from "@tradehall/shared";
import { z } from "zod";
import type { FormQuestions } from "../forms/form_schemas";

export interface SnapshotProduct {
  name: string;
  priceText: string;
  photoId: string | null;
}

export type SnapshotBlock =
  | Extract<PageBlock, { type: "heading" | "text" }>
  | (Extract<PageBlock, { type: "image" }> & { width: number; height: number })
  | { type: "productGrid"; products: SnapshotProduct[] }
  | { type: "form"; form: FormQuestions };

/** A page with its products and form resolved, so that later edits to them do not reach visitors. */
export interface Snapshot {
  slug: string;
  title: string;
  description: string;
  blocks: SnapshotBlock[];
}

export interface PageRecord extends SitePageInput {
  id: string;
  businessId: string;
  snapshot: Snapshot | null;
  publishedAt: string | null;
}

/** What surrounds every page. It follows the business's present details. */
export interface SiteFrame {
  businessId: string;
  slug: string;
  accent: SiteAccent;
  locale: string;
  name: string;
  logoMediaId: string | null;
  locations: { name: string; address: string }[];
  /** The published pages, starting with the home page. */
  links: { slug: string; title: string }[];
}

const pageSummarySchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    slug: z.string(),
    publishedAt: z.iso.datetime().nullable(),
    url: z.string().nullable().describe("Null while it is not published."),
    isHomePage: z.boolean()
  })
  .meta({ id: "SitePageSummary" });

export const websiteSchema = z
  .object({
    baseUrl: z.string().describe("What precedes the site's slug."),
    site: siteInputSchema.nullable(),
    pages: z.array(pageSummarySchema),
    forms: z
      .array(z.object({ id: z.uuid(), title: z.string() }))
      .describe("The forms that a page can show.")
  })
  .meta({ id: "Website" });
export type Website = z.infer<typeof websiteSchema>;

export const sitePageSchema = z
  .object({
    ...pageSummarySchema.shape,
    ...sitePageInputSchema.shape,
    hasUnpublishedChanges: z
      .boolean()
      .describe("The page, or a product or form on it, differs from its snapshot."),
    pictures: z.array(z.object({ id: z.uuid(), thumbnailUrl: z.string() })),
    products: z.array(
      z.object({
        id: z.uuid(),
        name: z.string(),
        icon: z.enum(PRODUCT_ICONS),
        thumbnailUrl: z.string().nullable()
      })
    )
  })
  .meta({ id: "SitePage" });
export type SitePage = z.infer<typeof sitePageSchema>;
