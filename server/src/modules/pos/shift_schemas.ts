import { amountSchema, idSchema } from "@tradehall/shared";
import { z } from "zod";
import { deviceTimeSchema } from "../../http/device_time";

export const shiftInputSchema = z
  .object({
    id: idSchema,
    locationId: idSchema,
    openFloat: amountSchema,
    openedAt: deviceTimeSchema
  })
  .meta({ id: "ShiftInput" });
export type ShiftInput = z.infer<typeof shiftInputSchema>;

export const shiftSchema = z
  .object({
    id: z.uuid(),
    locationId: z.uuid(),
    userId: z.uuid(),
    state: z.enum(["open", "closed"]),
    openFloat: z.string(),
    openedAt: z.iso.datetime()
  })
  .meta({ id: "Shift" });
export type Shift = z.infer<typeof shiftSchema>;
