import { z } from "zod";

export const mediaVariantSchema = z.enum(["original", "thumbnail"]);
export type MediaVariant = z.infer<typeof mediaVariantSchema>;

/** What a file is attached to decides who may read it. */
export interface Attachment {
  kind: "avatar" | "businessLogo" | "product";
  id: string;
}

export const mediaSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(["image", "video", "audio", "document"]),
    mime: z.string(),
    sizeBytes: z.int(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    url: z.string(),
    thumbnailUrl: z.string()
  })
  .meta({ id: "Media" });
export type Media = z.infer<typeof mediaSchema>;

export type MediaRecord = Omit<Media, "url" | "thumbnailUrl"> & { ownerId: string };
