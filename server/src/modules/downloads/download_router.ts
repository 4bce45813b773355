import { z } from "zod";
import { defineRoute } from "../../http/route";
import { assertValidMediaLink } from "../uploads/media_link_service";
import { sendMedia } from "../uploads/media_response";
import { mediaSchema, mediaVariantSchema } from "../uploads/media_schemas";
import { getMediaRecord, toMedia } from "../uploads/media_service";
import { getReadableMedia } from "./download_service";

export const downloadRoutes = [
  defineRoute({
    method: "get",
    path: "/media/{mediaId}",
    operationId: "getMedia",
    summary: "Get a file's properties, with fresh addresses",
    access: "signedIn",
    response: mediaSchema,
    handle: async ({ context, caller, params }) =>
      toMedia(context, await getReadableMedia(context, caller.userId, params.mediaId))
  }),
  defineRoute({
    method: "get",
    path: "/media/{mediaId}/{variant}",
    operationId: "downloadMedia",
    summary: "Read an image or a recording through an expiring address, whole or by byte range",
    access: "linkToken",
    params: z.object({ variant: mediaVariantSchema }),
    query: z.object({ expires: z.coerce.number().int(), signature: z.string().max(100) }),
    downloadType: "*/*",
    async handle({ context, params, query, response }) {
      assertValidMediaLink(context, { ...params, ...query });
      const media = await getMediaRecord(context.pool, params.mediaId);
      // The signature is the access check, so a page on any origin may show the file.
      response.set({
        "Cache-Control": "private, max-age=600",
        "Cross-Origin-Resource-Policy": "cross-origin"
      });
      await sendMedia(context, response, media, params.variant);
    }
  }),
  defineRoute({
    method: "get",
    path: "/files/{mediaId}",
    operationId: "downloadFile",
    summary: "Download a file as an attachment",
    access: "signedIn",
    downloadType: "*/*",
    async handle({ context, caller, params, response }) {
      const media = await getReadableMedia(context, caller.userId, params.mediaId);
      await sendMedia(context, response.attachment(media.fileName), media, "original");
    }
  })
];
