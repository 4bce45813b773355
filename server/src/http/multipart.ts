import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { promisify } from "node:util";
import type { Request, Response } from "express";
import multer from "multer";
import { ApiError } from "./api_error";

function toUploadError(error: Error, maxBytes: number): Error {
  if (error instanceof multer.MulterError && error.code === "LIMIT_FILE_SIZE") {
    return new ApiError("FILE_TOO_LARGE", `file exceeds ${maxBytes} bytes`, {
      parameters: { maxMegabytes: String(maxBytes / 1024 / 1024) }
    });
  }
  // A system error, such as a full disk, is not the client's fault.
  return "syscall" in error ? error : new ApiError("MALFORMED_REQUEST", error.message);
}

/** Streams the request's `file` part to a temporary file, which exists while `processFile` runs. */
export async function receiveFile<Result>(
  { request, response }: { request: Request; response: Response },
  maxBytes: number,
  processFile: (file: Express.Multer.File) => Promise<Result>
): Promise<Result> {
  const parser = multer({ dest: tmpdir(), limits: { fileSize: maxBytes, files: 1, fields: 0 } });
  await promisify(parser.single("file"))(request, response).catch((error: Error) => {
    throw toUploadError(error, maxBytes);
  });
  const { file } = request;
  if (!file) throw new ApiError("MALFORMED_REQUEST", "expected a multipart part named file");
  try {
    return await processFile(file);
  } finally {
    await rm(file.path, { force: true });
  }
}
