import { copyFile } from "node:fs/promises";
import path from "node:path";
import { fileTypeFromFile } from "file-type";
import {
  ALL_FORMATS,
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Mp4OutputFormat,
  Output
} from "mediabunny";
import sharp, { type OutputInfo, type Sharp } from "sharp";
import { ApiError } from "../../http/api_error";
import type { ReceivedFile } from "../../http/multipart";
import type { Media, MediaVariant } from "./media_schemas";

const KINDS_BY_EXTENSION: Record<string, Media["kind"]> = {
  jpg: "image",
  png: "image",
  webp: "image",
  gif: "image",
  mp4: "video",
  mov: "video",
  m4v: "video",
  webm: "video",
  m4a: "audio",
  pdf: "document",
  docx: "document",
  xlsx: "document",
  pptx: "document",
  odt: "document",
  ods: "document",
  rtf: "document",
  vcf: "document"
};
// Plain text has no signature. It is served as a text/plain attachment, whatever it contains.
const PLAIN_TEXT_NAME_PATTERN = /\.(txt|csv)$/i;
const MAX_EDGE_PIXELS: Record<MediaVariant, number> = { original: 2560, thumbnail: 480 };
const MAX_POSTER_EDGE_PIXELS = 960;
const SOURCE_CACHE_BYTES = 1024 * 1024;

export const IMAGE_MIME = "image/webp";

export type MediaType = Pick<Media, "kind" | "mime">;
export type MediaProperties = MediaType & Pick<Media, "width" | "height" | "durationMs">;

export async function detectMediaType(file: ReceivedFile): Promise<MediaType> {
  const type = await fileTypeFromFile(file.path);
  if (!type && PLAIN_TEXT_NAME_PATTERN.test(file.name))
    return { kind: "document", mime: "text/plain" };
  const kind = type && KINDS_BY_EXTENSION[type.ext];
  if (!kind)
    throw new ApiError(
      "FILE_TYPE_UNSUPPORTED",
      `content type ${type?.mime ?? "unknown"} is not accepted`
    );
  return { kind, mime: type.mime };
}

/** Re-encoding applies the EXIF orientation and drops all metadata, including GPS tags. */
function createImageEncoder(inputPath: string, maxEdgePixels: number): Sharp {
  return sharp(inputPath)
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: "inside", withoutEnlargement: true })
    .webp();
}

async function encodeImage(inputPath: string, outputDirectory: string): Promise<MediaProperties> {
  function encodeVariant(variant: MediaVariant): Promise<OutputInfo> {
    return createImageEncoder(inputPath, MAX_EDGE_PIXELS[variant]).toFile(
      path.join(outputDirectory, variant)
    );
  }
  const { width, height } = await encodeVariant("original");
  await encodeVariant("thumbnail");
  return { kind: "image", mime: IMAGE_MIME, width, height, durationMs: null };
}

function toDecodingError(error: Error, mime: string): Error {
  return "syscall" in error
    ? error
    : new ApiError("FILE_TYPE_UNSUPPORTED", `${mime} content could not be read: ${error.message}`);
}

export async function encodePoster(file: ReceivedFile, outputPath: string): Promise<void> {
  const { kind, mime } = await detectMediaType(file);
  if (kind !== "image")
    throw new ApiError("FILE_TYPE_UNSUPPORTED", `poster type ${mime} is not an image`);
  await createImageEncoder(file.path, MAX_POSTER_EDGE_PIXELS)
    .toFile(outputPath)
    .catch((error: Error) => {
      throw toDecodingError(error, mime);
    });
}

/** Copies the audio and video tracks into a new MP4 file, without tags such as the location. */
async function remuxRecording(
  inputPath: string,
  outputDirectory: string
): Promise<MediaProperties> {
  const input = new Input({
    formats: ALL_FORMATS,
    source: new FilePathSource(inputPath, { maxCacheSize: SOURCE_CACHE_BYTES })
  });
  try {
    const target = new FilePathTarget(path.join(outputDirectory, "original"), { chunked: false });
    const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
    const conversion = await Conversion.init({ input, output, tags: {}, showWarnings: false });
    if (conversion.discardedTracks.length > 0) throw new Error("a track cannot be copied to MP4");
    await conversion.execute();
    const video = await input.getPrimaryVideoTrack();
    const durationMs = Math.round((await input.computeDuration()) * 1000);
    if (!video) return { kind: "audio", mime: "audio/mp4", width: null, height: null, durationMs };
    return {
      kind: "video",
      mime: "video/mp4",
      width: await video.getDisplayWidth(),
      height: await video.getDisplayHeight(),
      durationMs
    };
  } finally {
    input.dispose();
  }
}

/** Writes one file for each variant, named after it, into `outputDirectory`. */
export async function writeMediaVariants(
  inputPath: string,
  type: MediaType,
  outputDirectory: string
): Promise<MediaProperties> {
  if (type.kind === "document") {
    await copyFile(inputPath, path.join(outputDirectory, "original"));
    return { ...type, width: null, height: null, durationMs: null };
  }
  const convertFile = type.kind === "image" ? encodeImage : remuxRecording;
  return convertFile(inputPath, outputDirectory).catch((error: Error) => {
    throw toDecodingError(error, type.mime);
  });
}
