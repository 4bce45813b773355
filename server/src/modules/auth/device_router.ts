import { createTextSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { deviceSchema } from "./auth_schemas";
import { listDevices, registerPushToken, revokeDevice } from "./device_service";

export const deviceRoutes = [
  defineRoute({
    method: "get",
    path: "/me/devices",
    operationId: "listDevices",
    summary: "List the user's signed-in devices",
    access: "signedIn",
    response: z.array(deviceSchema),
    handle: ({ context, caller }) => listDevices(context, caller)
  }),
  defineRoute({
    method: "delete",
    path: "/me/devices/{deviceId}",
    operationId: "revokeDevice",
    summary: "Sign one of the user's devices out",
    access: "signedIn",
    handle: ({ context, caller, params }) => revokeDevice(context, caller, params.deviceId)
  }),
  defineRoute({
    method: "put",
    path: "/me/push-token",
    operationId: "registerPushToken",
    summary: "Set the calling device's push token",
    access: "signedIn",
    body: z.object({ pushToken: createTextSchema(512).min(1) }),
    handle: ({ context, caller, body }) => registerPushToken(context, caller, body.pushToken)
  })
];
