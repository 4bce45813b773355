import type { ServerContext } from "../../context";
import { ApiError } from "../../http/api_error";
import { createSignature, isSameSignature } from "../../signing";
import type { MediaVariant } from "./media_schemas";

const EXPIRY_STEP_SECONDS = 5 * 60;
const EXPIRY_STEP_COUNT = 3;

export interface MediaLink {
  mediaId: string;
  variant: MediaVariant;
  expires: number;
  signature: string;
}

function signMediaLink(context: ServerContext, link: Omit<MediaLink, "signature">): string {
  return createSignature(context.config, "mediaLink", [
    link.mediaId,
    link.variant,
    String(link.expires)
  ]);
}

/**
 * Returns an address, relative to the API, that works for 10 to 15 minutes without a bearer token.
 * Call it only for a user who may read what the file is attached to.
 */
export function createMediaUrl(
  context: ServerContext,
  mediaId: string,
  variant: MediaVariant
): string {
  const currentStep = Math.floor(context.clock.getNow().getTime() / 1000 / EXPIRY_STEP_SECONDS);
  const expires = (currentStep + EXPIRY_STEP_COUNT) * EXPIRY_STEP_SECONDS;
  const signature = signMediaLink(context, { mediaId, variant, expires });
  return `/media/${mediaId}/${variant}?expires=${expires}&signature=${signature}`;
}

export function createThumbnailUrl(context: ServerContext, mediaId: string | null): string | null {
  return mediaId && createMediaUrl(context, mediaId, "thumbnail");
}

export function assertValidMediaLink(context: ServerContext, link: MediaLink): void {
  const isExpired = link.expires * 1000 <= context.clock.getNow().getTime();
  if (isExpired || !isSameSignature(signMediaLink(context, link), link.signature)) {
    throw new ApiError(
      "MEDIA_LINK_INVALID",
      `link to mediaId ${link.mediaId} is expired or altered`
    );
  }
}
