import { z } from "zod";
import { DELIVERY_FAILURE_REASONS, MAX_RUN_STOP_COUNT } from "../delivery_runs_rules";
import { workDateSchema } from "./hr";
import { createTextSchema, idSchema, nameSchema } from "./primitives";

const stopNoteSchema = createTextSchema(300);

export const deliveryStopInputSchema = z.object({
  id: idSchema,
  salesOrderId: idSchema.nullable().describe("Null on a plain stop."),
  failedStopId: idSchema.nullable().describe("The failed plain stop that this one attempts again."),
  contactId: idSchema,
  address: createTextSchema(500).min(1),
  instructions: createTextSchema(500)
});
export type DeliveryStopInput = z.infer<typeof deliveryStopInputSchema>;

export const deliveryRunInputSchema = z.object({
  locationId: idSchema,
  date: workDateSchema,
  driverMembershipId: idSchema,
  stops: z
    .array(deliveryStopInputSchema)
    .min(1)
    .max(MAX_RUN_STOP_COUNT)
    .describe("The stops that have no outcome yet, in driving order.")
});
export type DeliveryRunInput = z.infer<typeof deliveryRunInputSchema>;

export const deliveryProofSchema = z.object({
  receiverName: nameSchema,
  photoMediaId: idSchema.nullable(),
  note: stopNoteSchema
});
export type DeliveryProof = z.infer<typeof deliveryProofSchema>;

export const deliveryFailureSchema = z
  .object({ reason: z.enum(DELIVERY_FAILURE_REASONS), note: stopNoteSchema })
  .refine(({ reason, note }) => reason !== "other" || note !== "", {
    path: ["note"],
    params: { rule: "required" },
    message: "expected a note when reason is other"
  });
export type DeliveryFailure = z.infer<typeof deliveryFailureSchema>;
