import { randomUUID } from "node:crypto";
import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { Readable } from "node:stream";
import { getMaxFileBytes, MAX_STORED_BYTES_PER_USER, toMegabytes } from "@tradehall/shared";
import { subHours } from "date-fns";
import type { ServerContext } from "../../context";
import type { Database, Transaction } from "../../db/query";
import { acquireTransactionLock, runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { createFileTooLargeError, type ReceivedFile } from "../../http/multipart";
import { createMediaUrl } from "./media_link_service";
import { detectMediaType, encodePoster, IMAGE_MIME, writeMediaVariants } from "./media_processing";
import {
  clearOtherAttachments,
  deleteUnattachedMedia,
  insertMedia,
  selectMedia,
  selectStoredByteCount,
  updateAttachments,
  updateHasPoster
} from "./media_repository";
import {
  mediaVariantSchema,
  type Attachment,
  type Media,
  type MediaKind,
  type MediaRecord,
  type MediaVariant
} from "./media_schemas";
import type { ByteRange } from "../../storage/file_storage";

const UNATTACHED_LIFETIME_HOURS = 24;
const DELETION_BATCH_SIZE = 200;

function getStorageKey(mediaId: string, variant: string): string {
  return `${mediaId}-${variant}`;
}

function throwStorageError(context: ServerContext, error: unknown): never {
  context.logger.error({ err: error }, "file store failed");
  throw new ApiError("SERVICE_UNAVAILABLE", "the file store is full or unreachable");
}

/** Call it only for a user who may read the file. */
export function toMedia(context: ServerContext, record: MediaRecord): Media {
  return {
    ...record,
    url:
      record.kind === "document"
        ? `/files/${record.id}`
        : createMediaUrl(context, record.id, "original"),
    thumbnailUrl:
      record.kind === "image" || record.hasPoster
        ? createMediaUrl(context, record.id, "thumbnail")
        : null
  };
}

function insertWithinQuota(context: ServerContext, record: MediaRecord): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await acquireTransactionLock(transaction, `storageQuota:${record.ownerId}`);
    if (
      (await selectStoredByteCount(transaction, record.ownerId)) + record.sizeBytes >
      MAX_STORED_BYTES_PER_USER
    ) {
      throw new ApiError(
        "STORAGE_QUOTA_EXCEEDED",
        `limit is ${MAX_STORED_BYTES_PER_USER} stored bytes for one user`,
        {
          parameters: { maxMegabytes: toMegabytes(MAX_STORED_BYTES_PER_USER) }
        }
      );
    }
    await insertMedia(transaction, record, context.clock.getNow());
  });
}

async function runInTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), "tradehall-media-"));
  return operation(directory).finally(() => rm(directory, { recursive: true }));
}

/** Stores `file` without its metadata. Its content decides its type and size limit. */
export async function createMedia(
  context: ServerContext,
  ownerId: string,
  file: ReceivedFile
): Promise<Media> {
  const type = await detectMediaType(file);
  const maxBytes = getMaxFileBytes(type.mime);
  if ((await stat(file.path)).size > maxBytes) throw createFileTooLargeError(maxBytes);

  return runInTemporaryDirectory(async outputDirectory => {
    const properties = await writeMediaVariants(file.path, type, outputDirectory);
    const { size: sizeBytes } = await stat(path.join(outputDirectory, "original"));
    const record = {
      ...properties,
      id: randomUUID(),
      ownerId,
      fileName: file.name,
      sizeBytes,
      hasPoster: false,
      attachedKind: null,
      attachedId: null
    };
    // The row comes first, so that the cleanup job finds the files of an interrupted upload.
    await insertWithinQuota(context, record);
    for (const variant of await readdir(outputDirectory)) {
      await context.storage
        .storeFile(getStorageKey(record.id, variant), path.join(outputDirectory, variant))
        .catch(error => throwStorageError(context, error));
    }
    return toMedia(context, record);
  });
}

/** The device extracts the frame, since the server decodes no video. */
export async function setVideoPoster(
  context: ServerContext,
  ownerId: string,
  mediaId: string,
  file: ReceivedFile
): Promise<Media> {
  const record = await getMediaRecord(context.pool, mediaId);
  if (record.ownerId !== ownerId || record.kind !== "video" || record.attachedId)
    throw new ApiError(
      "NOT_FOUND",
      `mediaId ${mediaId} is not an unattached video of userId ${ownerId}`
    );
  await runInTemporaryDirectory(async outputDirectory => {
    const posterPath = path.join(outputDirectory, "poster");
    await encodePoster(file, posterPath);
    await context.storage
      .storeFile(getStorageKey(mediaId, "thumbnail"), posterPath)
      .catch(error => throwStorageError(context, error));
  });
  await updateHasPoster(context.pool, mediaId);
  return toMedia(context, { ...record, hasPoster: true });
}

/** Makes `mediaIds` the attachment's only files. Each new one must be an unused upload of `userId`. */
export async function setAttachedFiles(
  transaction: Transaction,
  attachment: Attachment,
  mediaIds: string[],
  userId: string,
  kinds: readonly MediaKind[]
): Promise<void> {
  await clearOtherAttachments(transaction, attachment, mediaIds);
  const attachedCount = await updateAttachments(transaction, attachment, mediaIds, userId, kinds);
  if (attachedCount !== mediaIds.length) {
    throw new ApiError(
      "MEDIA_UNAVAILABLE",
      `mediaIds ${mediaIds.join(", ")} are not all unattached ${kinds.join(" or ")} files of userId ${userId}`
    );
  }
}

export function setAttachedImages(
  transaction: Transaction,
  attachment: Attachment,
  mediaIds: string[],
  userId: string
): Promise<void> {
  return setAttachedFiles(transaction, attachment, mediaIds, userId, ["image"]);
}

export async function getMediaRecord(database: Database, mediaId: string): Promise<MediaRecord> {
  const [record] = await selectMedia(database, [mediaId]);
  return requireRecord(record ?? null, `mediaId ${mediaId}`);
}

/** Loads the files in one query. Call it only for a user who may read them. */
export async function loadMediaById(
  context: ServerContext,
  mediaIds: string[],
  database: Database = context.pool
): Promise<Map<string, Media>> {
  const records = mediaIds.length > 0 ? await selectMedia(database, mediaIds) : [];
  return new Map(records.map(record => [record.id, toMedia(context, record)]));
}

export function getVariantMime(record: MediaRecord, variant: MediaVariant): string {
  return variant === "thumbnail" ? IMAGE_MIME : record.mime;
}

export function readMediaContent(
  context: ServerContext,
  mediaId: string,
  variant: MediaVariant,
  range?: ByteRange
): Promise<Readable> {
  return context.storage
    .readFile(getStorageKey(mediaId, variant), range)
    .catch(error => throwStorageError(context, error));
}

async function deleteMediaFiles(context: ServerContext, mediaIds: string[]): Promise<void> {
  const keys = mediaIds.flatMap(mediaId =>
    mediaVariantSchema.options.map(variant => getStorageKey(mediaId, variant))
  );
  await Promise.all(keys.map(key => context.storage.deleteFile(key)));
}

/** Deletes the uploads that were never attached, or no longer are. */
export async function deleteUnusedMedia(context: ServerContext): Promise<void> {
  const createdBefore = subHours(context.clock.getNow(), UNATTACHED_LIFETIME_HOURS);
  let deletedCount;
  do {
    // The rows are deleted only if their files are, so a storage failure is retried.
    deletedCount = await runInTransaction(context.pool, async transaction => {
      const mediaIds = await deleteUnattachedMedia(transaction, createdBefore, DELETION_BATCH_SIZE);
      await deleteMediaFiles(context, mediaIds);
      return mediaIds.length;
    });
  } while (deletedCount === DELETION_BATCH_SIZE);
}
