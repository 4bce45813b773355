import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import PDFDocument from "pdfkit";
import type { ServerContext } from "../../src/context";
import type { Media } from "../../src/modules/uploads/media_schemas";
import { createMedia } from "../../src/modules/uploads/media_service";

export async function uploadContent(
  context: ServerContext,
  ownerId: string,
  name: string,
  content: Buffer | NodeJS.ReadableStream
): Promise<Media> {
  const filePath = path.join(tmpdir(), randomUUID());
  await writeFile(filePath, content);
  try {
    return await createMedia(context, ownerId, { path: filePath, name });
  } finally {
    await rm(filePath);
  }
}

/** The first paragraph is the document's heading. */
export function uploadPdf(
  context: ServerContext,
  ownerId: string,
  fileName: string,
  [heading = "", ...paragraphs]: string[]
): Promise<Media> {
  const pdf = new PDFDocument({ size: "A4" });
  pdf.fontSize(24).text(heading).fontSize(12).text(paragraphs.join("\n\n")).end();
  return uploadContent(context, ownerId, fileName, pdf);
}
