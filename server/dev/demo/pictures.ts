import sharp from "sharp";
import type { ServerContext } from "../../src/context";
import type { Media } from "../../src/modules/uploads/media_schemas";
import { uploadContent } from "./files";

const PORTRAIT_STYLES = [
  { background: "#FFD9A8", skin: "#8D5A3B", hair: "#221510", shirt: "#007A64", hairRadius: 31 },
  { background: "#C9DEFF", skin: "#D9A273", hair: "#2E2118", shirt: "#1B5FC1", hairRadius: 21 },
  { background: "#CDEFE3", skin: "#F2C9A8", hair: "#B5651D", shirt: "#B5441A", hairRadius: 27 },
  { background: "#E2D6FB", skin: "#B47A52", hair: "#15100E", shirt: "#6B3FC4", hairRadius: 26 },
  { background: "#FFD6D0", skin: "#EDBE9B", hair: "#8A8F94", shirt: "#54656F", hairRadius: 21 },
  { background: "#FFF1D6", skin: "#E0B089", hair: "#6B3FC4", shirt: "#B3261E", hairRadius: 29 },
  { background: "#BFE6F2", skin: "#6E4429", hair: "#15100E", shirt: "#E09A2F", hairRadius: 33 },
  { background: "#E4EFC8", skin: "#F0C2A0", hair: "#A34A1F", shirt: "#24504A", hairRadius: 20 },
  { background: "#FBD9EA", skin: "#F5D3B8", hair: "#E2B94F", shirt: "#1B5FC1", hairRadius: 28 },
  { background: "#DDE3EA", skin: "#A96F48", hair: "#1E1A18", shirt: "#B5441A", hairRadius: 21 }
] as const;

export function drawPortrait(index: number): string {
  const style = PORTRAIT_STYLES[index % PORTRAIT_STYLES.length] ?? PORTRAIT_STYLES[0];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${style.background}"/>
    <circle cx="50" cy="42" r="${style.hairRadius}" fill="${style.hair}"/>
    <ellipse cx="50" cy="104" rx="36" ry="30" fill="${style.shirt}"/>
    <rect x="43" y="60" width="14" height="21" rx="7" fill="${style.skin}"/>
    <ellipse cx="50" cy="48" rx="18" ry="20" fill="${style.skin}"/>
    <path d="M30 44q2-21 22-20q17 1 18 20q-12-2-17-11q-8 10-23 11" fill="${style.hair}"/>
    <circle cx="43" cy="49" r="1.8" fill="#221510"/><circle cx="57" cy="49" r="1.8" fill="#221510"/>
    <path d="M44 57q6 5 12 0" fill="none" stroke="#221510" stroke-width="1.6" stroke-linecap="round"/>
  </svg>`;
}

/** Renders `svg` and stores it as an upload of `ownerId`. */
export async function uploadPicture(
  context: ServerContext,
  ownerId: string,
  svg: string
): Promise<Media> {
  return uploadContent(
    context,
    ownerId,
    "picture.png",
    await sharp(Buffer.from(svg)).png().toBuffer()
  );
}
