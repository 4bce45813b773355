import { normalizeBarcode } from "@tradehall/shared";

/** Blur hides a code for a few frames. It has left the view after this many frames without it. */
export const MAX_MISSED_FRAME_COUNT = 15;

/** Returns a function that takes each frame's codes and returns those that have just appeared. */
export function createRepeatFilter(): (codes: string[]) => string[] {
  const lastFrameByCode = new Map<string, number>();
  let frameIndex = 0;
  return codes => {
    frameIndex++;
    return codes.filter(code => {
      const key = normalizeBarcode(code);
      const lastFrameIndex = lastFrameByCode.get(key) ?? -Infinity;
      lastFrameByCode.set(key, frameIndex);
      return frameIndex - lastFrameIndex > MAX_MISSED_FRAME_COUNT;
    });
  };
}
