import {
  DELIVERY_FAILURE_REASONS,
  DELIVERY_RUN_STATUSES,
  DELIVERY_STOP_STATUSES,
  idSchema
} from "@tradehall/shared";
import { z } from "zod";
import { pageQuerySchema, searchSchema } from "../../http/pagination";

const stopSubjectSchema = z.object({
  salesOrderId: z.uuid().nullable(),
  failedStopId: z.uuid().nullable(),
  orderNumber: z
    .string()
    .nullable()
    .describe("The marketplace order's, or else the sales order's."),
  contactId: z.uuid(),
  contactName: z.string(),
  address: z.string(),
  instructions: z.string()
});

export const stopCandidateSchema = z
  .object({
    ...stopSubjectSchema.shape,
    id: z.uuid(),
    hasFailed: z.boolean(),
    createdAt: z.iso.datetime()
  })
  .meta({ id: "StopCandidate" });
export type StopCandidate = z.infer<typeof stopCandidateSchema>;

const stopSchema = z
  .object({
    ...stopSubjectSchema.shape,
    id: z.uuid(),
    marketOrderId: z.uuid().nullable(),
    phone: z.string(),
    lines: z.array(z.object({ description: z.string(), qty: z.string() })),
    status: z.enum(DELIVERY_STOP_STATUSES),
    receiverName: z.string().nullable(),
    photoUrl: z.string().nullable(),
    failureReason: z.enum(DELIVERY_FAILURE_REASONS).nullable(),
    outcomeNote: z.string(),
    resolvedAt: z.iso.datetime().nullable()
  })
  .meta({ id: "DeliveryStop" });
export type StopRecord = Omit<z.infer<typeof stopSchema>, "photoUrl"> & {
  photoMediaId: string | null;
};
export type StopOutcome = Pick<
  StopRecord,
  "status" | "receiverName" | "photoMediaId" | "failureReason" | "outcomeNote"
>;

const stopCountsSchema = z.object({
  pendingCount: z.int(),
  deliveredCount: z.int(),
  failedCount: z.int()
});

export const runSummarySchema = z
  .object({
    id: z.uuid(),
    locationId: z.uuid(),
    date: z.iso.date(),
    status: z.enum(DELIVERY_RUN_STATUSES),
    driverMembershipId: z.uuid(),
    driverName: z.string(),
    ...stopCountsSchema.shape
  })
  .meta({ id: "DeliveryRunSummary" });
export type RunSummary = z.infer<typeof runSummarySchema>;

export const runSchema = z
  .object({ ...runSummarySchema.shape, stops: z.array(stopSchema) })
  .meta({ id: "DeliveryRun" });
export type Run = z.infer<typeof runSchema>;

export const deliveryOverviewSchema = z
  .object({
    runCount: z.int().describe("The runs of today, and earlier ones that are not completed."),
    ...stopCountsSchema.shape,
    retryCount: z.int().describe("Failed stops that are on no other run. 0 for a driver.")
  })
  .meta({ id: "DeliveryOverview" });
export type DeliveryOverview = z.infer<typeof deliveryOverviewSchema>;

export const driverSchema = z
  .object({ membershipId: z.uuid(), userId: z.uuid(), name: z.string() })
  .meta({ id: "Driver" });
export type Driver = z.infer<typeof driverSchema>;

export const locationQuerySchema = z.object({ locationId: idSchema });

export const ownRunListQuerySchema = pageQuerySchema.extend({
  scope: z
    .enum(["open", "completed"])
    .default("open")
    .describe("Open runs are oldest first; completed ones newest first.")
});
export type OwnRunListQuery = z.infer<typeof ownRunListQuerySchema>;
export const runListQuerySchema = ownRunListQuerySchema.extend(locationQuerySchema.shape);

export const candidateQuerySchema = pageQuerySchema.extend({
  locationId: idSchema,
  search: searchSchema
});
export type CandidateQuery = z.infer<typeof candidateQuerySchema>;

/** A null `driverMembershipId` selects every driver's runs. */
export interface RunFilter {
  locationIds: string[];
  driverMembershipId: string | null;
}
