import type { ServerContext } from "../../context";
import type { AttachedMedia } from "../uploads/media_schemas";
import { createViewer } from "./post_access";
import { selectReadablePost } from "./post_repository";

export async function canReadPostFile(
  context: ServerContext,
  userId: string,
  media: AttachedMedia
): Promise<boolean> {
  const viewer = createViewer(context, userId);
  return (await selectReadablePost(context.pool, viewer, media.attachedId)) !== null;
}
