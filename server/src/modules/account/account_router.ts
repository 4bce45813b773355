import { accountDeletionInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import {
  cancelAccountDeletion,
  exportUserData,
  listDeletionBlockers,
  requestAccountDeletion
} from "./account_service";

export const accountRoutes = [
  defineRoute({
    method: "get",
    path: "/me/sole-owned-businesses",
    operationId: "listSoleOwnedBusinesses",
    summary: "List the businesses to transfer or close before deleting the account",
    access: "signedIn",
    response: z.array(z.object({ id: z.uuid(), name: z.string() })),
    handle: ({ context, caller }) => listDeletionBlockers(context, caller.userId)
  }),
  defineRoute({
    method: "post",
    path: "/me/deletion",
    operationId: "requestAccountDeletion",
    summary: "Schedule the account's purge and sign out every device",
    access: "signedIn",
    body: accountDeletionInputSchema,
    handle: ({ context, caller }) => requestAccountDeletion(context, caller)
  }),
  defineRoute({
    method: "delete",
    path: "/me/deletion",
    operationId: "cancelAccountDeletion",
    summary: "Cancel a pending deletion",
    access: "signedIn",
    handle: ({ context, caller }) => cancelAccountDeletion(context, caller.userId)
  }),
  defineRoute({
    method: "get",
    path: "/me/export",
    operationId: "exportUserData",
    summary: "Download the signed-in user's data",
    access: "signedIn",
    downloadType: "application/json",
    async handle({ context, caller, response }) {
      const data = await exportUserData(context, caller.userId);
      response
        .attachment("tradehall-data.json")
        .set("Cache-Control", "no-store")
        .send(JSON.stringify(data, null, 2));
    }
  })
];
