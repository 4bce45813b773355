import { MIN_USER_SEARCH_LENGTH } from "@tradehall/shared";
import type { ServerContext } from "../../context";
import { requireRecord } from "../../http/api_error";
import type { Page } from "../../http/pagination";
import { addAvatarUrl } from "../users/user_service";
import { loadUserPage } from "./name_page";
import {
  selectNetworkSummary,
  selectPeople,
  selectPersonProfile,
  selectSuggestions,
  type PeopleScope
} from "./people_repository";
import type {
  NetworkSummary,
  Person,
  PersonProfile,
  SearchQuery,
  Suggestion
} from "./social_schemas";

const MAX_SUGGESTION_COUNT = 30;

export function listPeople(
  context: ServerContext,
  viewerId: string,
  scope: PeopleScope,
  query: SearchQuery
): Promise<Page<Person>> {
  const filter = { viewerId, scope, search: query.search };
  return loadUserPage(context, query, (afterKey, rowLimit) =>
    selectPeople(context.pool, filter, afterKey, rowLimit)
  );
}

/** A short or empty search covers only connections and teammates. */
export function searchPeople(
  context: ServerContext,
  viewerId: string,
  query: SearchQuery
): Promise<Page<Person>> {
  const scope = query.search.length < MIN_USER_SEARCH_LENGTH ? "known" : "everyone";
  return listPeople(context, viewerId, scope, query);
}

export async function getPersonProfile(
  context: ServerContext,
  viewerId: string,
  userId: string
): Promise<PersonProfile> {
  const profile = await selectPersonProfile(context.pool, viewerId, userId);
  return addAvatarUrl(context, requireRecord(profile, `userId ${userId}`));
}

export async function listSuggestions(
  context: ServerContext,
  viewerId: string
): Promise<Page<Suggestion>> {
  const people = await selectSuggestions(context.pool, viewerId, MAX_SUGGESTION_COUNT);
  return { items: people.map(person => addAvatarUrl(context, person)), nextCursor: null };
}

export function getNetworkSummary(
  context: ServerContext,
  viewerId: string
): Promise<NetworkSummary> {
  return selectNetworkSummary(context.pool, viewerId);
}
