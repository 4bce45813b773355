import { API_KEY_PERMISSIONS, idSchema, type Permission } from "@tradehall/shared";
import type { Request, Response } from "express";
import { z } from "zod";
import type { Config } from "../config";
import type { ServerContext } from "../context";
import type { Member } from "../modules/businesses/business_schemas";
import type { RateLimit } from "./rate_limit";

/** The user and device that a request's access token belongs to. */
export interface Caller {
  userId: string;
  deviceId: string;
}

/**
 * - "public": anyone.
 * - "linkToken": anyone with the unguessable token in the address, which the handler verifies.
 * - "signedIn": any user; the handler checks access to private resources.
 * - "member": any active member of the business in the path.
 * - A permission: a member or an API key that holds it, while its module is active.
 */
export type Access = "public" | "linkToken" | "signedIn" | "member" | Permission;

export function isMemberAccess(access: Access): access is "member" | Permission {
  return access !== "public" && access !== "linkToken" && access !== "signedIn";
}

export function acceptsApiKey({ access, requiresDevice }: RouteContract): boolean {
  return !requiresDevice && API_KEY_PERMISSIONS.some(permission => permission === access);
}

type Principal<RouteAccess extends Access, RequiresDevice> = RouteAccess extends
  "public" | "linkToken"
  ? unknown
  : RouteAccess extends "signedIn"
    ? { caller: Caller }
    : { member: Member } & (RequiresDevice extends true ? { caller: Caller } : unknown);

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteContract {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI form. Every `{parameter}` is a UUID unless `params` declares it otherwise. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The JSON response. Without it or `downloadType` the route answers 204. */
  response?: z.ZodType;
  /** The request is multipart/form-data with a `file` part, which the handler reads. */
  isUpload?: boolean;
  /** The media type of a response that the handler writes itself. */
  downloadType?: string;
  /** Refuses API keys on a member route, and gives the handler its `caller`. */
  requiresDevice?: boolean;
  /** An additional limit by IP address for this route. */
  getRateLimit?: (config: Config) => RateLimit;
}

type PathParameters<Path> = Path extends `${string}{${infer Name}}${infer Rest}`
  ? Record<Name, string> & PathParameters<Rest>
  : unknown;

interface BaseHandlerInput {
  context: ServerContext;
  request: Request;
  response: Response;
}

interface RouteDefinition<
  Path,
  RouteAccess extends Access,
  Params,
  Query,
  Body,
  Result,
  RequiresDevice
> {
  requiresDevice?: RequiresDevice;
  path: Path;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  response?: Result;
  handle(
    input: BaseHandlerInput &
      Principal<RouteAccess, RequiresDevice> & {
        params: PathParameters<Path> & (Params extends z.ZodType ? z.output<Params> : unknown);
        query: Parsed<Query>;
        body: Parsed<Body>;
      }
  ): Promise<Result extends z.ZodType ? z.output<Result> : void>;
}

export interface Route extends RouteContract {
  handle(input: BaseHandlerInput & Record<string, unknown>): Promise<unknown>;
}

/** Declares a route once. Validation, authorization and the OpenAPI file all derive from it. */
export function defineRoute<
  Path extends string,
  RouteAccess extends Access,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Result extends z.ZodType | undefined = undefined,
  RequiresDevice extends boolean = false
>(
  route: Omit<
    RouteContract,
    "path" | "access" | "params" | "query" | "body" | "response" | "requiresDevice"
  > &
    RouteDefinition<Path, RouteAccess, Params, Query, Body, Result, RequiresDevice>
): Route {
  if (isMemberAccess(route.access) !== route.path.startsWith("/businesses/{businessId}")) {
    throw new Error(
      `${route.operationId}: member access is required exactly on paths under /businesses/{businessId}`
    );
  }
  return route as RouteContract as Route;
}

/** Returns the schema of all the route's path parameters. */
export function getParamsSchema(route: RouteContract): z.ZodObject {
  const names = route.path.match(/(?<={)\w+/g) ?? [];
  return z.object(
    Object.fromEntries(names.map(name => [name, route.params?.shape[name] ?? idSchema]))
  );
}
