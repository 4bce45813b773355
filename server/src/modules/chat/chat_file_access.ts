import type { ServerContext } from "../../context";
import type { AttachedMedia } from "../uploads/media_schemas";
import { selectCanReadAttachment } from "./participant_repository";

/** A file is readable in the group that it pictures, and wherever a message still carries it. */
export function canReadChatFile(
  context: ServerContext,
  userId: string,
  media: AttachedMedia
): Promise<boolean> {
  return selectCanReadAttachment(context.pool, userId, media.attachedId);
}
