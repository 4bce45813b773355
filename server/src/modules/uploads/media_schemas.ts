import { z } from "zod";

export const mediaVariantSchema = z.enum(["original", "thumbnail"]);
export type MediaVariant = z.infer<typeof mediaVariantSchema>;

export type AttachmentKind =
  | "avatar"
  | "businessLogo"
  | "product"
  | "expense"
  | "post"
  | "message"
  | "conversation"
  | "deliveryStop"
  | "cv"
  | "task"
  | "libraryFile"
  | "sitePage"
  | "agreement";

/** What a file is attached to decides who may read it. */
export interface Attachment {
  kind: AttachmentKind;
  id: string;
}

export const mediaSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(["image", "video", "audio", "document"]),
    mime: z.string(),
    fileName: z.string(),
    sizeBytes: z.int(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationMs: z.int().nullable(),
    url: z.string().describe("A document's address needs the bearer token. Any other expires."),
    thumbnailUrl: z
      .string()
      .nullable()
      .describe("A small copy of an image, or a video's poster frame.")
  })
  .meta({ id: "Media" });
export type Media = z.infer<typeof mediaSchema>;

export type MediaKind = Media["kind"];

export interface MediaRecord extends Omit<Media, "url" | "thumbnailUrl"> {
  ownerId: string;
  hasPoster: boolean;
  attachedKind: AttachmentKind | null;
  attachedId: string | null;
}

export type AttachedMedia = MediaRecord & { attachedKind: AttachmentKind; attachedId: string };
