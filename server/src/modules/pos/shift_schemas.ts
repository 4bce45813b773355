import {
  amountSchema,
  cashMovementFieldsSchema,
  idSchema,
  TENDER_METHODS
} from "@tradehall/shared";
import { z } from "zod";
import { deviceTimeSchema } from "../../http/device_time";
import { pageQuerySchema } from "../../http/pagination";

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
    openedAt: z.iso.datetime(),
    closedAt: z.iso.datetime().nullable(),
    countedCash: z.string().nullable().describe("Null until the drawer has been counted.")
  })
  .meta({ id: "Shift" });
export type Shift = z.infer<typeof shiftSchema>;

export const shiftSummarySchema = z
  .object({
    ...shiftSchema.shape,
    cashierName: z.string(),
    saleCount: z.int(),
    netTotal: z.string().describe("Sales less refunds."),
    tipTotal: z.string().describe("Included in methodTotals and expectedCash, not in netTotal."),
    expectedCash: z.string(),
    cashDifference: z.string().nullable().describe("countedCash less expectedCash.")
  })
  .meta({ id: "ShiftSummary" });
export type ShiftSummary = z.infer<typeof shiftSummarySchema>;

export const shiftReportSchema = z
  .object({
    ...shiftSummarySchema.shape,
    unpaidTips: z.string().describe("What the whole business still owes its staff in tips."),
    methodTotals: z.array(
      z.object({ method: z.enum(TENDER_METHODS), salesTotal: z.string(), refundsTotal: z.string() })
    ),
    cashMovements: z.array(
      z.object({
        id: z.uuid(),
        amount: z.string().describe("Negative for cash taken out."),
        note: z.string(),
        createdAt: z.iso.datetime()
      })
    )
  })
  .meta({ id: "ShiftReport" });
export type ShiftReport = z.infer<typeof shiftReportSchema>;

export const shiftListQuerySchema = pageQuerySchema.extend({ locationId: idSchema });
export type ShiftListQuery = z.infer<typeof shiftListQuerySchema>;

export const cashMovementInputSchema = cashMovementFieldsSchema.extend({ id: idSchema });
export type CashMovementInput = z.infer<typeof cashMovementInputSchema>;
