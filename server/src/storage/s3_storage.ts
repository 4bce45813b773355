import http, { type ClientRequest, type IncomingMessage, type RequestOptions } from "node:http";
import https from "node:https";
import { Client } from "minio";
import { getRelativePath, type FileStorage } from "./file_storage";

// The client buffers each part of an upload. This is the smallest size that S3 accepts.
const PART_SIZE_BYTES = 5 * 1024 * 1024;
const RESPONSE_TIMEOUT_MS = 30_000;

export interface S3Settings {
  /** The store's origin, with the bucket as its path. */
  bucketUrl: string;
  region: string;
  accessKey: string;
  secretKey: string;
}

/** The client has no timeout of its own. A response's body may be read as slowly as needed. */
function sendRequestWithTimeout(
  options: RequestOptions,
  onResponse: (response: IncomingMessage) => void
): ClientRequest {
  const request = (options.protocol === "https:" ? https : http).request(options, onResponse);
  request.setTimeout(RESPONSE_TIMEOUT_MS, () =>
    request.destroy(new Error(`the S3 store was silent for ${RESPONSE_TIMEOUT_MS} ms`))
  );
  return request.once("response", () => request.setTimeout(0));
}

export function createS3Storage({ bucketUrl, ...credentials }: S3Settings): FileStorage {
  const url = new URL(bucketUrl);
  const bucket = url.pathname.replaceAll("/", "");
  const client = new Client({
    ...credentials,
    endPoint: url.hostname,
    port: Number(url.port) || undefined,
    useSSL: url.protocol === "https:",
    partSize: PART_SIZE_BYTES,
    transport: { request: sendRequestWithTimeout as typeof http.request }
  });

  return {
    async storeFile(key, sourcePath) {
      await client.fPutObject(bucket, getRelativePath(key), sourcePath);
    },
    readFile: (key, range) =>
      range
        ? client.getPartialObject(
            bucket,
            getRelativePath(key),
            range.start,
            range.end - range.start + 1
          )
        : client.getObject(bucket, getRelativePath(key)),
    deleteFile: key => client.removeObject(bucket, getRelativePath(key))
  };
}
