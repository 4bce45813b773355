import type { ServerContext } from "../../context";
import type { AttachedMedia } from "../uploads/media_schemas";

export async function canReadCv(
  _context: ServerContext,
  _userId: string,
  _media: AttachedMedia
): Promise<boolean> {
  return false;
}
