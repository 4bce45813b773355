import type { LocalFile } from "../../platform/media";
import type { Account } from "../../services/account";
import type { Schemas } from "../../services/api/types";
import { createUploadRequest } from "./uploadRequest";

interface UploadOptions {
  signal?: AbortSignal;
  onUploadProgress?(fraction: number): void;
}

/** Compresses and uploads a file, with its poster frame if it is a video. */
export async function uploadFile(
  { api, runtime }: Pick<Account, "api" | "runtime">,
  file: LocalFile,
  options: UploadOptions = {}
): Promise<Schemas["Media"]> {
  const { media } = runtime.services;
  const compressedFile = await media.compressFile(file);
  const uploadedMedia = await api.post("/media", {
    ...(await createUploadRequest(media, compressedFile)),
    ...options
  });
  const poster = uploadedMedia.kind === "video" && (await media.extractPoster(compressedFile));
  if (!poster) return uploadedMedia;
  return api.put("/media/{mediaId}/poster", {
    ...(await createUploadRequest(media, poster)),
    path: { mediaId: uploadedMedia.id },
    signal: options.signal
  });
}
