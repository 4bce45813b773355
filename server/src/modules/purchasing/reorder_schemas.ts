import { PRODUCT_ICONS, PRODUCT_UNITS } from "@tradehall/shared";
import { z } from "zod";

const proposedLineSchema = z
  .object({
    productId: z.uuid(),
    name: z.string(),
    icon: z.enum(PRODUCT_ICONS),
    unit: z.enum(PRODUCT_UNITS),
    stockQty: z.string(),
    onOrderQty: z.string().describe("In selling units."),
    reorderLevel: z.string(),
    qty: z.string().describe("The packs to order."),
    unitsPerPack: z.string(),
    unitPrice: z.string().describe("For one pack."),
    taxRate: z.string()
  })
  .meta({ id: "ProposedLine" });
export type ProposedLine = z.infer<typeof proposedLineSchema>;

const supplierShape = {
  supplierId: z.uuid().nullable().describe("Null for the products that have no supplier."),
  supplierName: z.string().nullable()
};

const reorderProposalSchema = z
  .object({ ...supplierShape, lines: z.array(proposedLineSchema) })
  .meta({ id: "ReorderProposal" });
export type ReorderProposal = z.infer<typeof reorderProposalSchema>;

export const reorderProposalsSchema = z
  .object({
    proposals: z.array(reorderProposalSchema),
    hasMore: z.boolean().describe("Further products follow once these are ordered.")
  })
  .meta({ id: "ReorderProposals" });
export type ReorderProposals = z.infer<typeof reorderProposalsSchema>;

export type LowStockRow = Omit<ProposedLine, "qty"> &
  Omit<ReorderProposal, "lines"> & { minPackCount: string };
