import { idSchema } from "@tradehall/shared";
import { Router, type Request, type RequestHandler } from "express";
import type { ServerContext } from "../context";
import { authenticateCaller } from "../modules/auth/session_service";
import {
  assertLocationAccess,
  assertPermission,
  getActiveMember
} from "../modules/businesses/access_service";
import type { Member } from "../modules/businesses/business_schemas";
import { authenticateApiKey, extractApiKey } from "../modules/integrations/api_key_service";
import { ApiError, parseInput } from "./api_error";
import { createRateLimiters } from "./rate_limit";
import { acceptsApiKey, getParamsSchema, isMemberAccess, type Caller, type Route } from "./route";

/** Matches the top-level inputs that name a location, such as `locationId` or `toLocationId`. */
export const LOCATION_INPUT_PATTERN = /(^l|L)ocationId$/;

interface Principal {
  caller?: Caller;
  member?: Member;
}

function findLocationIds(request: Request): string[] {
  return [request.params, request.query, request.body ?? {}]
    .flatMap(input => Object.entries<unknown>(input))
    .filter(([name]) => LOCATION_INPUT_PATTERN.test(name))
    .flatMap(([, value]) => idSchema.safeParse(value).data ?? []);
}

async function authenticateKeyHolder(
  context: ServerContext,
  route: Route,
  request: Request,
  apiKey: string
): Promise<Member> {
  const member = await authenticateApiKey(context, apiKey);
  if (acceptsApiKey(route) && request.params.businessId === member.business.id) return member;
  throw new ApiError(
    "API_KEY_NOT_ACCEPTED",
    `${route.operationId} takes no API key, or the key is another business's`
  );
}

async function authenticateRequest(
  context: ServerContext,
  route: Route,
  request: Request
): Promise<Principal> {
  const apiKey = extractApiKey(request.headers.authorization);
  if (apiKey) return { member: await authenticateKeyHolder(context, route, request, apiKey) };
  const caller = await authenticateCaller(context, request.headers.authorization);
  if (!isMemberAccess(route.access)) return { caller };
  const businessId = parseInput(idSchema, request.params.businessId);
  return { caller, member: await getActiveMember(context.pool, businessId, caller.userId) };
}

async function authorizeRequest(
  context: ServerContext,
  route: Route,
  request: Request
): Promise<Principal> {
  const { access } = route;
  if (access === "public" || access === "linkToken") return {};
  const principal = await authenticateRequest(context, route, request);
  const { member } = principal;
  if (!member || access === "signedIn") return principal;
  if (access !== "member") assertPermission(member, access);
  for (const locationId of findLocationIds(request)) assertLocationAccess(member, locationId);
  return principal;
}

function createRouteHandler(context: ServerContext, route: Route): RequestHandler {
  const paramsSchema = getParamsSchema(route);
  return async (request, response) => {
    const principal = await authorizeRequest(context, route, request);
    const result = await route.handle({
      context,
      request,
      response,
      ...principal,
      params: parseInput(paramsSchema, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body)
    });
    // Parsing strips the properties that the contract does not declare.
    if (route.response) response.json(route.response.parse(result));
    else if (!route.downloadType) response.status(204).end();
  };
}

export function createApiRouter(context: ServerContext, routes: readonly Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replace(/{(\w+)}/g, ":$1");
    const limiters = route.getRateLimit
      ? createRateLimiters(context, route.operationId, route.getRateLimit(context.config))
      : [];
    router[route.method](expressPath, ...limiters, createRouteHandler(context, route));
  }
  return router;
}
