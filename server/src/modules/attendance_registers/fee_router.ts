import { feeInvoiceInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { invoiceFees, listUnbilledFees } from "./fee_service";
import { locationPageQuerySchema, payerFeesSchema } from "./session_schemas";

export const feeRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/unbilled-fees",
    operationId: "listUnbilledFees",
    summary: "List the payers who have unbilled lessons or visits",
    access: "attendanceRegisters.manage",
    query: locationPageQuerySchema,
    response: createPageSchema(payerFeesSchema),
    handle: ({ context, member, query }) => listUnbilledFees(context, member, query)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/fee-invoices",
    operationId: "invoiceFees",
    summary: "Invoice a payer's unbilled fees. Also needs `sales.manage`",
    access: "attendanceRegisters.manage",
    body: feeInvoiceInputSchema,
    handle: ({ context, member, body }) => invoiceFees(context, member, body)
  })
];
