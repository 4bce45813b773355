import { LABEL_LAYOUT_IDS, labelItemsSchema, parseLabelItems } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { getShelfLabelPdf } from "./shelf_label_service";

export const shelfLabelRoute = defineRoute({
  method: "get",
  path: "/businesses/{businessId}/shelf-labels",
  operationId: "downloadShelfLabelPdf",
  summary: "Render sheets of barcode shelf labels as a PDF",
  access: "products.view",
  query: z.object({
    items: z
      .string()
      .max(5000)
      .transform(parseLabelItems)
      .pipe(labelItemsSchema)
      .describe("`productId:copyCount` pairs, separated by commas."),
    layoutId: z.enum(LABEL_LAYOUT_IDS),
    skippedCount: z.coerce
      .number()
      .int()
      .min(0)
      .default(0)
      .describe("Labels already used on the first sheet.")
  }),
  downloadType: "application/pdf",
  async handle({ context, member, query, response }) {
    const content = await getShelfLabelPdf(context, member, query);
    response.attachment("Shelf-labels.pdf").send(content);
  }
});
