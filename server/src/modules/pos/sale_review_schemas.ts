import { z } from "zod";
import { errorCodeSchema } from "../../http/api_error";

export const saleReviewSchema = z
  .object({
    id: z.uuid().describe("The sale's id."),
    locationId: z.uuid(),
    number: z.string(),
    total: z.string(),
    cashierName: z.string(),
    receivedAt: z.iso.datetime(),
    state: z.enum(["flagged", "held", "reviewed"]).describe("A held sale has posted nothing."),
    reasons: z.array(errorCodeSchema),
    reviewerName: z.string().nullable()
  })
  .meta({ id: "SaleReview" });
export type SaleReview = z.infer<typeof saleReviewSchema>;
