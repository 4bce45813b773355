import { MAX_VIDEO_BYTES } from "@tradehall/shared";
import { receiveFile } from "../../http/multipart";
import { defineRoute } from "../../http/route";
import { mediaSchema } from "./media_schemas";
import { createMedia } from "./media_service";

export const uploadRoutes = [
  defineRoute({
    method: "post",
    path: "/media",
    operationId: "uploadMedia",
    summary: "Upload a file, to attach to a record afterwards",
    access: "signedIn",
    isUpload: true,
    response: mediaSchema,
    handle: ({ context, caller, request, response }) =>
      receiveFile({ request, response }, MAX_VIDEO_BYTES, file =>
        createMedia(context, caller.userId, file)
      )
  })
];
