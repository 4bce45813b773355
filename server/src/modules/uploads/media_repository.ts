import {
  executeStatement,
  queryRow,
  queryRows,
  type Database,
  type Transaction
} from "../../db/query";
import type { Attachment, MediaKind, MediaRecord } from "./media_schemas";

export async function insertMedia(
  transaction: Transaction,
  media: MediaRecord,
  createdAt: Date
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO media (id, owner_id, kind, mime, file_name, size_bytes, width, height, duration_ms, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`,
    [
      media.id,
      media.ownerId,
      media.kind,
      media.mime,
      media.fileName,
      media.sizeBytes,
      media.width,
      media.height,
      media.durationMs,
      createdAt
    ]
  );
}

export function selectMedia(database: Database, mediaIds: string[]): Promise<MediaRecord[]> {
  return queryRows(
    database,
    `SELECT id, owner_id, kind, mime, file_name, size_bytes, width, height, duration_ms, has_poster, attached_kind, attached_id
     FROM media WHERE id = ANY($1)`,
    [mediaIds]
  );
}

export async function selectStoredByteCount(
  transaction: Transaction,
  ownerId: string
): Promise<number> {
  const { byteCount } = await queryRow<{ byteCount: string }>(
    transaction,
    "SELECT coalesce(sum(size_bytes), 0) AS byte_count FROM media WHERE owner_id = $1",
    [ownerId]
  );
  return Number(byteCount);
}

/** Returns the ids of the deleted rows. */
export async function deleteUnattachedMedia(
  transaction: Transaction,
  createdBefore: Date,
  rowLimit: number
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    transaction,
    `DELETE FROM media WHERE id IN (
       SELECT id FROM media WHERE attached_id IS NULL AND created_at < $1 LIMIT $2 FOR UPDATE SKIP LOCKED
     )
     RETURNING id`,
    [createdBefore, rowLimit]
  );
  return rows.map(row => row.id);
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

/** Returns the number of files that have this attachment afterwards. */
export function updateAttachments(
  transaction: Transaction,
  attachment: Attachment,
  mediaIds: string[],
  ownerId: string,
  kinds: readonly MediaKind[]
): Promise<number> {
  return executeStatement(
    transaction,
    `UPDATE media SET attached_kind = $1, attached_id = $2
     WHERE id = ANY($3) AND kind = ANY($5)
       AND ((owner_id = $4 AND attached_id IS NULL) OR (attached_kind = $1 AND attached_id = $2))`,
    [attachment.kind, attachment.id, mediaIds, ownerId, kinds]
  );
}

export async function updateHasPoster(database: Database, mediaId: string): Promise<void> {
  await executeStatement(database, "UPDATE media SET has_poster = true WHERE id = $1", [mediaId]);
}
