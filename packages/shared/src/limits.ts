const MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 25 * MEGABYTE;
export const MAX_VIDEO_BYTES = 100 * MEGABYTE;
export const MAX_STORED_BYTES_PER_USER = 5120 * MEGABYTE;
export const MAX_JSON_BODY_BYTES = 2 * MEGABYTE;
export const MAX_PAGE_SIZE = 100;
export const MAX_SALE_LINE_COUNT = 200;
export const MAX_SALES_PER_SYNC = 25;
export const MAX_OWNED_BUSINESS_COUNT = 20;
export const SIGN_IN_CODE_LENGTH = 8;

export function getMaxFileBytes(mime: string): number {
  return mime.startsWith("video/") ? MAX_VIDEO_BYTES : MAX_FILE_BYTES;
}

export function toMegabytes(byteCount: number): string {
  return String(byteCount / MEGABYTE);
}
