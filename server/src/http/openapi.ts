import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig
} from "@asteasolutions/zod-to-openapi";
import { z } from "zod";
import type { SocketContract } from "../websocket/events";
import { describeSocketContract } from "../websocket/socket_contract";
import { problemSchema } from "./api_error";
import { acceptsApiKey, getParamsSchema, type RouteContract } from "./route";

const binarySchema = z.string().meta({ format: "binary" });

function describeRequestBody(route: RouteContract): NonNullable<RouteConfig["request"]>["body"] {
  if (route.isUpload) {
    return {
      required: true,
      content: { "multipart/form-data": { schema: z.object({ file: binarySchema }) } }
    };
  }
  return route.body && { required: true, content: { "application/json": { schema: route.body } } };
}

function describeSuccessResponse(route: RouteContract): RouteConfig["responses"] {
  if (route.response) {
    return {
      200: { description: "OK", content: { "application/json": { schema: route.response } } }
    };
  }
  if (route.downloadType) {
    return {
      200: { description: "OK", content: { [route.downloadType]: { schema: binarySchema } } }
    };
  }
  return { 204: { description: "No content" } };
}

export function createOpenApiDocument(
  routes: readonly RouteContract[],
  socketContract: SocketContract
): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "accessToken", { type: "http", scheme: "bearer" });
  registry.registerComponent("securitySchemes", "apiKey", { type: "http", scheme: "bearer" });
  registry.registerComponent("responses", "Problem", {
    description: "A refusal or failure",
    content: { "application/problem+json": { schema: { $ref: "#/components/schemas/Problem" } } }
  });

  for (const route of routes) {
    const isAnonymous = route.access === "public" || route.access === "linkToken";
    registry.registerPath({
      method: route.method,
      path: route.path,
      operationId: route.operationId,
      summary: route.summary,
      "x-access": route.access,
      security: isAnonymous
        ? []
        : [{ accessToken: [] }, ...(acceptsApiKey(route) ? [{ apiKey: [] }] : [])],
      request: {
        params: getParamsSchema(route),
        query: route.query,
        body: describeRequestBody(route)
      },
      responses: {
        ...describeSuccessResponse(route),
        default: { $ref: "#/components/responses/Problem" }
      }
    });
  }
  const schemas = [problemSchema, ...describeSocketContract(socketContract)];
  return new OpenApiGeneratorV31([...registry.definitions, ...schemas]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Tradehall API", version: "0.1.0" }
  });
}
