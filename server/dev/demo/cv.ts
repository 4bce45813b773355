import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import type { CandidateProfileInput } from "@tradehall/shared";
import PDFDocument from "pdfkit";
import type { ServerContext } from "../../src/context";
import { createMedia } from "../../src/modules/uploads/media_service";

export type DemoProfile = Omit<CandidateProfileInput, "cvMediaId" | "isOpenToWork">;

/** Renders `profile` as a PDF and stores it as an upload of `ownerId`. Returns the media id. */
export async function uploadCv(
  context: ServerContext,
  ownerId: string,
  name: string,
  profile: DemoProfile
): Promise<string> {
  const pdf = new PDFDocument({ size: "A4" });
  pdf.fontSize(24).text(name).fontSize(12).text(profile.location).moveDown().text(profile.summary);
  pdf
    .moveDown()
    .list(profile.experience.map(job => `${job.title}, ${job.employer}, ${job.period}`));
  pdf.moveDown().text(profile.skills.join(", ")).end();
  const filePath = path.join(tmpdir(), `${randomUUID()}.pdf`);
  await writeFile(filePath, pdf);
  try {
    return (await createMedia(context, ownerId, { path: filePath, name: `${name} CV.pdf` })).id;
  } finally {
    await rm(filePath);
  }
}
