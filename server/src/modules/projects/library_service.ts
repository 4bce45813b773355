import type { LibraryFileInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import type { Database } from "../../db/query";
import { runInTransaction } from "../../db/transaction";
import { ApiError, requireRecord } from "../../http/api_error";
import { loadTimePage, type Page } from "../../http/pagination";
import type { Member } from "../businesses/business_schemas";
import { getMediaRecord, loadMediaById, setAttachedFiles, toMedia } from "../uploads/media_service";
import {
  deleteLibraryFile,
  selectLibraryFile,
  selectLibraryPage,
  upsertLibraryFile
} from "./library_repository";
import type { LibraryFile, LibraryFileRecord, LibraryQuery } from "./library_schemas";
import { loadProject } from "./project_access";

const MEDIA_KINDS = ["document", "image", "video"] as const;

async function loadLibraryFile(
  database: Database,
  member: Member,
  fileId: string
): Promise<LibraryFileRecord> {
  const file = await selectLibraryFile(database, fileId);
  return requireRecord(file?.businessId === member.business.id ? file : null, `fileId ${fileId}`);
}

export async function listLibraryFiles(
  context: ServerContext,
  member: Member,
  query: LibraryQuery
): Promise<Page<LibraryFile>> {
  const page = await loadTimePage(query, (afterKey, rowLimit) =>
    selectLibraryPage(context.pool, member.business.id, query, afterKey, rowLimit)
  );
  const mediaById = await loadMediaById(
    context,
    page.items.map(file => file.mediaId)
  );
  const items = page.items.flatMap(file => {
    const media = mediaById.get(file.mediaId);
    return media ? { ...file, media } : [];
  });
  return { ...page, items };
}

export async function getLibraryFile(
  context: ServerContext,
  member: Member,
  fileId: string
): Promise<LibraryFile> {
  const file = await loadLibraryFile(context.pool, member, fileId);
  return { ...file, media: toMedia(context, await getMediaRecord(context.pool, file.mediaId)) };
}

export function saveLibraryFile(
  context: ServerContext,
  member: Member,
  fileId: string,
  input: LibraryFileInput
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    if (input.projectId) await loadProject(transaction, member, input.projectId);
    await setAttachedFiles(
      transaction,
      { kind: "libraryFile", id: fileId },
      [input.mediaId],
      member.userId,
      MEDIA_KINDS
    );
    // Throwing undoes the attachment.
    if (
      !(await upsertLibraryFile(
        transaction,
        member.business.id,
        { ...input, id: fileId },
        context.clock.getNow()
      ))
    )
      throw new ApiError("ID_CONFLICT", `fileId ${fileId} belongs to another business`);
  });
}

export function removeLibraryFile(
  context: ServerContext,
  member: Member,
  fileId: string
): Promise<void> {
  return runInTransaction(context.pool, async transaction => {
    await loadLibraryFile(transaction, member, fileId);
    await setAttachedFiles(
      transaction,
      { kind: "libraryFile", id: fileId },
      [],
      member.userId,
      MEDIA_KINDS
    );
    await deleteLibraryFile(transaction, fileId);
  });
}
