import type { CandidateProfileInput } from "@tradehall/shared";
import type { ServerContext } from "../../src/context";
import { uploadPdf } from "./files";

export type DemoProfile = Omit<CandidateProfileInput, "cvMediaId" | "isOpenToWork">;

/** Renders `profile` as a PDF and stores it as an upload of `ownerId`. Returns the media id. */
export async function uploadCv(
  context: ServerContext,
  ownerId: string,
  name: string,
  profile: DemoProfile
): Promise<string> {
  const jobs = profile.experience.map(job => `${job.title}, ${job.employer}, ${job.period}`);
  const paragraphs = [name, profile.location, profile.summary, ...jobs, profile.skills.join(", ")];
  return (await uploadPdf(context, ownerId, `${name} CV.pdf`, paragraphs)).id;
}
