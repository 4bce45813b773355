import type { CandidateProfileInput } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import { loadPage, timeKeySchema, type Page, type TimeKey } from "../../http/pagination";
import type { Member } from "../businesses/business_schemas";
import { addAvatarUrl } from "../users/user_service";
import {
  selectOpenCandidate,
  selectOpenCandidates,
  selectProfile,
  upsertProfile
} from "./candidate_repository";
import { loadCv, runCvChange } from "./cv_service";
import type {
  Candidate,
  CandidateProfile,
  CandidateRecord,
  CandidateSearchQuery
} from "./jobs_schemas";

const EMPTY_PROFILE: CandidateProfileInput = {
  isOpenToWork: false,
  summary: "",
  location: "",
  skills: [],
  experience: [],
  cvMediaId: null
};

export async function getCandidateProfile(
  context: ServerContext,
  userId: string
): Promise<CandidateProfile> {
  const profile = (await selectProfile(context.pool, userId)) ?? EMPTY_PROFILE;
  return { ...profile, cv: await loadCv(context, profile.cvMediaId) };
}

export function saveCandidateProfile(
  context: ServerContext,
  userId: string,
  input: CandidateProfileInput
): Promise<void> {
  const profile = { ...input, skills: [...new Set(input.skills)] };
  return runCvChange(context, userId, transaction =>
    upsertProfile(transaction, userId, profile, context.clock.getNow())
  );
}

export async function searchCandidates(
  context: ServerContext,
  member: Member,
  query: CandidateSearchQuery
): Promise<Page<Candidate>> {
  const page = await loadPage<CandidateRecord, TimeKey>(query, {
    keySchema: timeKeySchema,
    getKey: candidate => [candidate.updatedAt, candidate.id],
    selectRows: (afterKey, rowLimit) =>
      selectOpenCandidates(context.pool, member.userId, query.search, afterKey, rowLimit)
  });
  return { ...page, items: page.items.map(candidate => addAvatarUrl(context, candidate)) };
}

export async function getCandidate(
  context: ServerContext,
  member: Member,
  userId: string
): Promise<Candidate> {
  const candidate = await selectOpenCandidate(context.pool, member.userId, userId);
  return addAvatarUrl(context, requireRecord(candidate, `open-to-work userId ${userId}`));
}
