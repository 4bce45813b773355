import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import type { ByteRange } from "../../storage/file_storage";
import type { MediaRecord, MediaVariant } from "./media_schemas";
import { getVariantMime, readMediaContent } from "./media_service";

const UNSATISFIABLE_RANGE = -1;

/** A malformed header or several ranges get the whole file, as RFC 9110 allows. */
function getRequestedRange(response: Response, sizeBytes: number): ByteRange | undefined {
  const ranges = response.req.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set("Content-Range", `bytes */${sizeBytes}`);
    throw new ApiError("RANGE_NOT_SATISFIABLE", `range is outside the file's ${sizeBytes} bytes`);
  }
  return Array.isArray(ranges) && ranges.type === "bytes" && ranges.length === 1
    ? ranges[0]
    : undefined;
}

/** Streams a file to a caller whose access has been checked. */
export async function sendMedia(
  context: ServerContext,
  response: Response,
  media: MediaRecord,
  variant: MediaVariant
): Promise<void> {
  const isOriginal = variant === "original";
  const range = isOriginal ? getRequestedRange(response, media.sizeBytes) : undefined;
  const content = await readMediaContent(context, media.id, variant, range);
  // With helmet's nosniff header, the sandbox keeps a browser from running anything in the file.
  response
    .type(getVariantMime(media, variant))
    .set("Content-Security-Policy", "sandbox; default-src 'none'");
  if (isOriginal) response.set({ "Accept-Ranges": "bytes", "Content-Length": media.sizeBytes });
  if (range) {
    response.status(206).set({
      "Content-Range": `bytes ${range.start}-${range.end}/${media.sizeBytes}`,
      "Content-Length": range.end - range.start + 1
    });
  }
  await pipeline(content, response).catch((error: NodeJS.ErrnoException) => {
    // A player closes the connection whenever it seeks.
    if (error.code !== "ERR_STREAM_PREMATURE_CLOSE") throw error;
  });
}
