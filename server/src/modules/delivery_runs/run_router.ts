import {
  deliveryFailureSchema,
  deliveryProofSchema,
  deliveryRunInputSchema
} from "@tradehall/shared";
import { z } from "zod";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { recordFailure, recordProof, startRun } from "./driving_service";
import { removeRun, saveRun } from "./planning_service";
import {
  createDriverFilter,
  createLocationFilter,
  getOverview,
  getRun,
  listCandidates,
  listDrivers,
  listRuns
} from "./run_query_service";
import {
  candidateQuerySchema,
  deliveryOverviewSchema,
  driverSchema,
  locationQuerySchema,
  ownRunListQuerySchema,
  runListQuerySchema,
  runSchema,
  runSummarySchema,
  stopCandidateSchema
} from "./run_schemas";

const RUN_PATH = "/businesses/{businessId}/delivery-runs/{runId}";

export const runRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/delivery-runs",
    operationId: "listDeliveryRuns",
    summary: "List a location's delivery runs",
    access: "deliveryRuns.manage",
    query: runListQuerySchema,
    response: createPageSchema(runSummarySchema),
    handle: ({ context, query }) => listRuns(context, createLocationFilter(query.locationId), query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/my-delivery-runs",
    operationId: "listOwnDeliveryRuns",
    summary: "List the runs that the member drives",
    access: "member",
    query: ownRunListQuerySchema,
    response: createPageSchema(runSummarySchema),
    handle: ({ context, member, query }) => listRuns(context, createDriverFilter(member), query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/delivery-overview",
    operationId: "getDeliveryOverview",
    summary: "Count today's stops: the location's for a planner, and otherwise the member's own",
    access: "member",
    query: locationQuerySchema,
    response: deliveryOverviewSchema,
    handle: ({ context, member, query }) => getOverview(context, member, query.locationId)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/delivery-candidates",
    operationId: "listStopCandidates",
    summary: "Search the orders and failed stops that are waiting for a run, newest first",
    access: "deliveryRuns.manage",
    query: candidateQuerySchema,
    response: createPageSchema(stopCandidateSchema),
    handle: ({ context, member, query }) => listCandidates(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/drivers",
    operationId: "listDrivers",
    summary: "List the members who can drive a run from a location",
    access: "deliveryRuns.manage",
    query: locationQuerySchema,
    response: z.array(driverSchema),
    handle: ({ context, member, query }) => listDrivers(context, member, query.locationId)
  }),
  defineRoute({
    method: "put",
    path: RUN_PATH,
    operationId: "saveDeliveryRun",
    summary: "Create a run, or replace its date, driver and pending stops",
    access: "deliveryRuns.manage",
    body: deliveryRunInputSchema,
    handle: ({ context, member, params, body }) => saveRun(context, member, params.runId, body)
  }),
  defineRoute({
    method: "delete",
    path: RUN_PATH,
    operationId: "removeDeliveryRun",
    summary: "Delete a run that has not started",
    access: "deliveryRuns.manage",
    handle: ({ context, member, params }) => removeRun(context, member, params.runId)
  }),
  defineRoute({
    method: "get",
    path: RUN_PATH,
    operationId: "getDeliveryRun",
    summary: "Get a run with its stops, as its driver or a planner",
    access: "member",
    response: runSchema,
    handle: ({ context, member, params }) => getRun(context, member, params.runId)
  }),
  defineRoute({
    method: "post",
    path: `${RUN_PATH}/start`,
    operationId: "startDeliveryRun",
    summary: "Start a run, which ships its marketplace orders",
    access: "member",
    handle: ({ context, member, params }) => startRun(context, member, params.runId)
  }),
  defineRoute({
    method: "post",
    path: `${RUN_PATH}/stops/{stopId}/proof`,
    operationId: "recordDeliveryProof",
    summary: "Record who received a stop's delivery, which delivers its order",
    access: "member",
    body: deliveryProofSchema,
    handle: ({ context, member, params, body }) => recordProof(context, member, params, body)
  }),
  defineRoute({
    method: "post",
    path: `${RUN_PATH}/stops/{stopId}/failure`,
    operationId: "recordDeliveryFailure",
    summary: "Record why a stop failed, which frees it for another run",
    access: "member",
    body: deliveryFailureSchema,
    handle: ({ context, member, params, body }) => recordFailure(context, member, params, body)
  })
];
