import {
  executeStatement,
  queryOptionalRow,
  type Database,
  type Transaction
} from "../../db/query";
import type { Attachment, MediaRecord } from "./media_schemas";

export async function insertMedia(
  database: Database,
  media: MediaRecord,
  createdAt: Date
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO media (id, owner_id, kind, mime, size_bytes, width, height, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [
      media.id,
      media.ownerId,
      media.kind,
      media.mime,
      media.sizeBytes,
      media.width,
      media.height,
      createdAt
    ]
  );
}

export function selectMedia(database: Database, mediaId: string): Promise<MediaRecord | null> {
  return queryOptionalRow(
    database,
    "SELECT id, owner_id, kind, mime, size_bytes, width, height FROM media WHERE id = $1",
    [mediaId]
  );
}

export async function clearOtherAttachments(
  transaction: Transaction,
  attachment: Attachment,
  retainedMediaIds: string[]
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE media SET attached_kind = NULL, attached_id = NULL
     WHERE attached_kind = $1 AND attached_id = $2 AND id <> ALL($3)`,
    [attachment.kind, attachment.id, retainedMediaIds]
  );
}

/** Returns the number of images that have this attachment afterwards. */
export function updateImageAttachments(
  transaction: Transaction,
  attachment: Attachment,
  mediaIds: string[],
  ownerId: string
): Promise<number> {
  return executeStatement(
    transaction,
    `UPDATE media SET attached_kind = $1, attached_id = $2
     WHERE id = ANY($3) AND kind = 'image'
       AND ((owner_id = $4 AND attached_id IS NULL) OR (attached_kind = $1 AND attached_id = $2))`,
    [attachment.kind, attachment.id, mediaIds, ownerId]
  );
}
