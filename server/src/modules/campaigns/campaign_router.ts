import {
  campaignAudienceSchema,
  campaignInputSchema,
  newCampaignInputSchema
} from "@tradehall/shared";
import { createPageSchema, pageQuerySchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import {
  audiencePreviewSchema,
  campaignPreferenceSchema,
  campaignSchema
} from "./campaign_schemas";
import {
  addCampaign,
  deleteCampaign,
  editCampaign,
  getCampaign,
  listCampaigns,
  previewAudience,
  sendCampaign
} from "./campaign_service";
import { getPreference, recordPostOpened, setPreference } from "./recipient_service";

export const campaignRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/campaigns",
    operationId: "listCampaigns",
    summary: "List campaigns with their counts, newest first",
    access: "campaigns.manage",
    query: pageQuerySchema,
    response: createPageSchema(campaignSchema),
    handle: ({ context, member, query }) => listCampaigns(context, member, query)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/campaign-audience",
    operationId: "previewCampaignAudience",
    summary: "Count whom a tag reaches on a channel, and whom it does not",
    access: "campaigns.manage",
    query: campaignAudienceSchema,
    response: audiencePreviewSchema,
    handle: ({ context, member, query }) => previewAudience(context, member, query)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/campaigns",
    operationId: "addCampaign",
    summary: "Save a draft campaign",
    access: "campaigns.manage",
    body: newCampaignInputSchema,
    response: campaignSchema,
    handle: ({ context, member, body }) => addCampaign(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/campaigns/{campaignId}",
    operationId: "getCampaign",
    summary: "Get a campaign with its progress and counts",
    access: "campaigns.manage",
    response: campaignSchema,
    handle: ({ context, member, params }) => getCampaign(context, member, params.campaignId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/campaigns/{campaignId}",
    operationId: "editCampaign",
    summary: "Edit a draft campaign",
    access: "campaigns.manage",
    body: campaignInputSchema,
    response: campaignSchema,
    handle: ({ context, member, params, body }) =>
      editCampaign(context, member, params.campaignId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/campaigns/{campaignId}",
    operationId: "deleteCampaign",
    summary: "Delete a draft campaign",
    access: "campaigns.manage",
    handle: ({ context, member, params }) => deleteCampaign(context, member, params.campaignId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/campaigns/{campaignId}/send",
    operationId: "sendCampaign",
    summary: "Start sending a draft campaign in the background",
    access: "campaigns.manage",
    response: campaignSchema,
    handle: ({ context, member, params }) => sendCampaign(context, member, params.campaignId)
  }),
  defineRoute({
    method: "get",
    path: "/me/campaign-preferences/{businessId}",
    operationId: "getCampaignPreference",
    summary: "Get whether the user has opted out of a business's campaigns",
    access: "signedIn",
    response: campaignPreferenceSchema,
    handle: ({ context, caller, params }) =>
      getPreference(context, caller.userId, params.businessId)
  }),
  defineRoute({
    method: "put",
    path: "/me/campaign-preferences/{businessId}",
    operationId: "setCampaignPreference",
    summary: "Opt out of a business's campaigns, or back in",
    access: "signedIn",
    body: campaignPreferenceSchema,
    response: campaignPreferenceSchema,
    handle: ({ context, caller, params, body }) =>
      setPreference(context, caller.userId, params.businessId, body)
  }),
  defineRoute({
    method: "put",
    path: "/posts/{postId}/opened",
    operationId: "recordPostOpened",
    summary: "Record that the user opened a promoted post",
    access: "signedIn",
    handle: ({ context, caller, params }) => recordPostOpened(context, caller.userId, params.postId)
  })
];
