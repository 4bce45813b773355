import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { fileTypeFromFile } from "file-type";
import sharp, { type OutputInfo } from "sharp";
import type { ServerContext } from "../../context";
import type { Transaction } from "../../db/query";
import { ApiError, requireRecord } from "../../http/api_error";
import { createMediaUrl } from "./media_link_service";
import {
  clearOtherAttachments,
  insertMedia,
  selectMedia,
  updateImageAttachments
} from "./media_repository";
import type { Attachment, Media, MediaRecord, MediaVariant } from "./media_schemas";

const IMAGE_MIME_TYPES = ["image/jpeg", "image/png", "image/webp", "image/gif"];
const MAX_EDGE_PIXELS: Record<MediaVariant, number> = { original: 2560, thumbnail: 480 };

function getStorageKey(mediaId: string, variant: MediaVariant): string {
  return `${mediaId}-${variant}`;
}

/** Re-encoding applies the EXIF orientation and drops all metadata, including GPS tags. */
async function encodeImage(
  filePath: string,
  variant: MediaVariant
): Promise<{ data: Buffer; info: OutputInfo }> {
  const maxEdge = MAX_EDGE_PIXELS[variant];
  return sharp(filePath)
    .autoOrient()
    .resize(maxEdge, maxEdge, { fit: "inside", withoutEnlargement: true })
    .webp()
    .toBuffer({ resolveWithObject: true })
    .catch((error: Error) => {
      throw new ApiError("FILE_TYPE_UNSUPPORTED", `image could not be decoded: ${error.message}`);
    });
}

/** Stores the file at `filePath`. Its type is decided by its content, never by its name. */
export async function createMedia(
  context: ServerContext,
  ownerId: string,
  filePath: string
): Promise<Media> {
  const mime = (await fileTypeFromFile(filePath))?.mime ?? "unknown";
  if (!IMAGE_MIME_TYPES.includes(mime)) {
    throw new ApiError(
      "FILE_TYPE_UNSUPPORTED",
      `type ${mime} is not one of ${IMAGE_MIME_TYPES.join(", ")}`
    );
  }
  const id = randomUUID();
  const [original, thumbnail] = await Promise.all([
    encodeImage(filePath, "original"),
    encodeImage(filePath, "thumbnail")
  ]);
  await context.storage.writeFile(getStorageKey(id, "original"), Readable.from(original.data));
  await context.storage.writeFile(getStorageKey(id, "thumbnail"), Readable.from(thumbnail.data));

  const { size: sizeBytes, width, height } = original.info;
  const media: MediaRecord = {
    id,
    ownerId,
    kind: "image",
    mime: "image/webp",
    sizeBytes,
    width,
    height
  };
  await insertMedia(context.pool, media, context.clock.getNow());
  return {
    ...media,
    url: createMediaUrl(context, id, "original"),
    thumbnailUrl: createMediaUrl(context, id, "thumbnail")
  };
}

/** Makes `mediaIds` the attachment's only files. Each new one must be an unused upload of `userId`. */
export async function setAttachedImages(
  transaction: Transaction,
  attachment: Attachment,
  mediaIds: string[],
  userId: string
): Promise<void> {
  await clearOtherAttachments(transaction, attachment, mediaIds);
  const attachedCount = await updateImageAttachments(transaction, attachment, mediaIds, userId);
  if (attachedCount !== mediaIds.length) {
    throw new ApiError(
      "MEDIA_UNAVAILABLE",
      `mediaIds ${mediaIds.join(", ")} are not all unattached images of userId ${userId}`
    );
  }
}

export async function readMediaContent(
  context: ServerContext,
  mediaId: string,
  variant: MediaVariant
): Promise<{ mime: string; content: Readable }> {
  const media = requireRecord(await selectMedia(context.pool, mediaId), `mediaId ${mediaId}`);
  return {
    mime: media.mime,
    content: await context.storage.readFile(getStorageKey(mediaId, variant))
  };
}
