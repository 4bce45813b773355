import { pipeline } from "node:stream/promises";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { assertValidMediaLink } from "../uploads/media_link_service";
import { mediaVariantSchema } from "../uploads/media_schemas";
import { readMediaContent } from "../uploads/media_service";

export const downloadRoutes = [
  defineRoute({
    method: "get",
    path: "/media/{mediaId}/{variant}",
    operationId: "downloadMedia",
    summary: "Read a file through an expiring address",
    access: "linkToken",
    params: z.object({ variant: mediaVariantSchema }),
    query: z.object({ expires: z.coerce.number().int(), signature: z.string().max(100) }),
    downloadType: "image/webp",
    async handle({ context, params, query, response }) {
      assertValidMediaLink(context, { ...params, ...query });
      const { mime, content } = await readMediaContent(context, params.mediaId, params.variant);
      response.type(mime).set("Cache-Control", "private, max-age=600");
      await pipeline(content, response);
    }
  })
];
