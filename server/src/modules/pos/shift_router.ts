import { defineRoute } from "../../http/route";
import { shiftInputSchema, shiftSchema } from "./shift_schemas";
import { openShift } from "./shift_service";

export const shiftRoutes = [
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/shifts",
    operationId: "openShift",
    summary: "Open a shift on this device",
    access: "pos.sell",
    body: shiftInputSchema,
    response: shiftSchema,
    handle: ({ context, member, caller, body }) => openShift(context, member, caller, body)
  })
];
