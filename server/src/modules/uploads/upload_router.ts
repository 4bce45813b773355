import { MAX_FILE_BYTES, MAX_VIDEO_BYTES } from "@tradehall/shared";
import { receiveFile } from "../../http/multipart";
import { defineRoute } from "../../http/route";
import { mediaSchema } from "./media_schemas";
import { createMedia, setVideoPoster } from "./media_service";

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
  }),
  defineRoute({
    method: "put",
    path: "/media/{mediaId}/poster",
    operationId: "setVideoPoster",
    summary: "Give an uploaded video its poster frame",
    access: "signedIn",
    isUpload: true,
    response: mediaSchema,
    handle: ({ context, caller, params, request, response }) =>
      receiveFile({ request, response }, MAX_FILE_BYTES, file =>
        setVideoPoster(context, caller.userId, params.mediaId, file)
      )
  })
];
