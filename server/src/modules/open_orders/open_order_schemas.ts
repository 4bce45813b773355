import {
  coverCountSchema,
  idSchema,
  itemNoteSchema,
  MAX_ORDER_ITEM_QTY,
  MAX_SALE_LINE_COUNT,
  OPEN_ORDER_KINDS,
  ORDER_ITEM_STATUSES,
  shortNameSchema,
  unitPriceSchema
} from "@tradehall/shared";
import { z } from "zod";
import { saleInputSchema } from "../pos/sale_schemas";

const MAX_CHOICE_COUNT = 50;

const itemQtySchema = z.int().min(1).max(MAX_ORDER_ITEM_QTY);

function createItemListSchema<Item extends z.ZodType<{ id: string }>>(
  itemSchema: Item
): z.ZodArray<Item> {
  return z
    .array(itemSchema)
    .min(1)
    .max(MAX_SALE_LINE_COUNT)
    .refine(
      items => new Set(items.map(item => item.id)).size === items.length,
      "expected distinct item ids"
    );
}

export const locationQuerySchema = z.object({ locationId: idSchema });

export const diningTableSchema = z
  .object({ id: z.uuid(), name: z.string(), area: z.string(), seatCount: z.int() })
  .meta({ id: "DiningTable" });
export type DiningTable = z.infer<typeof diningTableSchema>;

export const optionGroupSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    isRequired: z.boolean(),
    allowsMultiple: z.boolean(),
    options: z.array(z.object({ name: z.string(), priceDelta: z.string() })),
    productIds: z.array(z.uuid())
  })
  .meta({ id: "OptionGroup" });
export type OptionGroup = z.infer<typeof optionGroupSchema>;

export const seatingInputSchema = z
  .discriminatedUnion("kind", [
    z.object({ kind: z.literal("table"), tableId: idSchema, coverCount: coverCountSchema }),
    z.object({
      kind: z.enum(["tab", "takeaway"]),
      name: shortNameSchema,
      coverCount: coverCountSchema
    })
  ])
  .meta({ id: "SeatingInput" });
export type SeatingInput = z.infer<typeof seatingInputSchema>;

export const openOrderInputSchema = z.object({
  id: idSchema,
  locationId: idSchema,
  seating: seatingInputSchema
});
export type OpenOrderInput = z.infer<typeof openOrderInputSchema>;

const itemInputSchema = z
  .object({
    id: idSchema,
    productId: idSchema,
    qty: itemQtySchema,
    choices: z.array(z.object({ groupId: idSchema, name: shortNameSchema })).max(MAX_CHOICE_COUNT),
    note: itemNoteSchema
  })
  .meta({ id: "OrderItemInput" });
export type ItemInput = z.infer<typeof itemInputSchema>;

export const roundInputSchema = z.object({ items: createItemListSchema(itemInputSchema) });

export const itemPriceSchema = z.object({ unitPrice: unitPriceSchema });

export const voidInputSchema = z.object({
  voidedQty: itemQtySchema.describe(
    "The item's voided quantity afterwards, so a retry is a no-op."
  ),
  reason: itemNoteSchema.min(1)
});
export type VoidInput = z.infer<typeof voidInputSchema>;

export const itemIdsInputSchema = z.object({
  itemIds: z.array(idSchema).min(1).max(MAX_SALE_LINE_COUNT)
});
export const itemStatusInputSchema = itemIdsInputSchema.extend({
  status: z.enum(ORDER_ITEM_STATUSES)
});
export type ItemStatusInput = z.infer<typeof itemStatusInputSchema>;

export const orderPaymentInputSchema = saleInputSchema
  .pick({
    id: true,
    shift: true,
    contactId: true,
    number: true,
    createdAt: true,
    tenders: true,
    tip: true,
    cashReceived: true
  })
  .extend({
    items: createItemListSchema(z.object({ id: idSchema, qty: itemQtySchema })),
    isResent: z
      .boolean()
      .default(false)
      .describe(
        "An earlier attempt got no answer. The payment then enters its shift even if that has closed."
      )
  })
  .meta({ id: "OrderPaymentInput" });
export type OrderPaymentInput = z.infer<typeof orderPaymentInputSchema>;

const kitchenItemSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    optionNames: z.array(z.string()),
    note: z.string(),
    qty: z.int(),
    voidedQty: z.int(),
    status: z.enum(ORDER_ITEM_STATUSES)
  })
  .meta({ id: "KitchenItem" });

const orderItemSchema = z
  .object({
    ...kitchenItemSchema.shape,
    productId: z.uuid(),
    roundNumber: z.int(),
    unitPrice: z.string(),
    taxRate: z.string(),
    paidQty: z.int(),
    voidReasons: z.array(z.string())
  })
  .meta({ id: "OpenOrderItem" });
export type OrderItem = z.infer<typeof orderItemSchema>;

const orderSummarySchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(OPEN_ORDER_KINDS),
    tableId: z.uuid().nullable(),
    name: z.string(),
    coverCount: z.int(),
    openedAt: z.iso.datetime(),
    unpaidTotal: z.string(),
    preparingQty: z.int(),
    readyQty: z.int()
  })
  .meta({ id: "OpenOrderSummary" });

export const openOrderSchema = z
  .object({
    ...orderSummarySchema.shape,
    locationId: z.uuid(),
    closedAt: z.iso.datetime().nullable(),
    items: z.array(orderItemSchema),
    sales: z.array(
      z.object({ id: z.uuid(), number: z.string(), total: z.string(), tip: z.string() })
    )
  })
  .meta({ id: "OpenOrder" });
export type OpenOrder = z.infer<typeof openOrderSchema>;
export type OrderRecord = Omit<OpenOrder, "unpaidTotal" | "preparingQty" | "readyQty">;
export type Seating = Pick<OpenOrder, "kind" | "tableId" | "name" | "coverCount">;

export const floorSchema = z
  .object({
    tables: z.array(diningTableSchema),
    orders: z.array(orderSummarySchema),
    todayCoverCount: z.int()
  })
  .meta({ id: "Floor" });
export type Floor = z.infer<typeof floorSchema>;

export const kitchenTicketSchema = z
  .object({
    orderId: z.uuid(),
    roundNumber: z.int(),
    kind: z.enum(OPEN_ORDER_KINDS),
    name: z.string(),
    waiterName: z.string(),
    sentAt: z.iso.datetime(),
    items: z.array(kitchenItemSchema)
  })
  .meta({ id: "KitchenTicket" });
export type KitchenTicket = z.infer<typeof kitchenTicketSchema>;
