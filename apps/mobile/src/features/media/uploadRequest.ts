import { getMaxFileBytes, toMegabytes } from "@tradehall/shared";
import type { LocalFile, MediaServices } from "../../platform/media";
import { RequestError } from "../../services/api/requestError";

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

/** Returns the body and timeout of an upload. An oversized file is refused before it is sent. */
export async function createUploadRequest(
  media: MediaServices,
  file: LocalFile
): Promise<{ body: FormData; timeoutMs: number }> {
  const maxBytes = getMaxFileBytes(file.type);
  if (file.sizeBytes > maxBytes) {
    throw new RequestError({
      status: 413,
      code: "FILE_TOO_LARGE",
      detail: `sizeBytes ${file.sizeBytes} exceeds ${maxBytes}`,
      parameters: { maxMegabytes: toMegabytes(maxBytes) }
    });
  }
  return { body: await media.createUploadBody(file), timeoutMs: UPLOAD_TIMEOUT_MS };
}
