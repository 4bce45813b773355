import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import querystring from "node:querystring";
import { promisify } from "node:util";
import { toMegabytes } from "@tradehall/shared";
import type { Request, Response } from "express";
import multer from "multer";
import { ApiError } from "./api_error";

const MAX_MULTIPART_OVERHEAD_BYTES = 4096;
const MAX_FILE_NAME_LENGTH = 200;

export interface ReceivedFile {
  path: string;
  /** As the user named it. Never use it as a path. */
  name: string;
}

export function createFileTooLargeError(maxBytes: number): ApiError {
  return new ApiError("FILE_TOO_LARGE", `file exceeds ${maxBytes} bytes`, {
    parameters: { maxMegabytes: toMegabytes(maxBytes) }
  });
}

function toUploadError(error: Error, maxBytes: number): Error {
  if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE")
    return createFileTooLargeError(maxBytes);
  // A system error, such as a full disk, is not the client's fault.
  return "syscall" in error ? error : new ApiError("MALFORMED_REQUEST", error.message);
}

/** Streams the request's `file` part to a temporary file, which exists while `processFile` runs. */
export async function receiveFile<Result>(
  { request, response }: { request: Request; response: Response },
  maxBytes: number,
  processFile: (file: ReceivedFile) => Promise<Result>
): Promise<Result> {
  if (Number(request.headers["content-length"]) > maxBytes + MAX_MULTIPART_OVERHEAD_BYTES)
    throw createFileTooLargeError(maxBytes);
  const parser = multer({
    dest: tmpdir(),
    defParamCharset: "utf8",
    limits: { fileSize: maxBytes, files: 1, fields: 0 }
  });
  await promisify(parser.single("file"))(request, response).catch((error: Error) => {
    throw toUploadError(error, maxBytes);
  });
  const { file } = request;
  if (!file) throw new ApiError("MALFORMED_REQUEST", "expected a multipart part named file");
  try {
    // React Native percent-encodes file names.
    const name = querystring
      .unescape(file.originalname)
      .replace(/\p{Cc}/gu, "")
      .slice(-MAX_FILE_NAME_LENGTH);
    return await processFile({ path: file.path, name });
  } finally {
    await rm(file.path, { force: true });
  }
}
