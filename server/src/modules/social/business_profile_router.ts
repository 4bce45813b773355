import { publicProfileInputSchema } from "@tradehall/shared";
import { createPageSchema } from "../../http/pagination";
import { defineRoute } from "../../http/route";
import { changePublicProfile } from "../team/public_profile_service";
import {
  followBusiness,
  getBusinessProfile,
  listBusinesses,
  unfollowBusiness
} from "./business_profile_service";
import { businessProfileSchema, businessSummarySchema, searchQuerySchema } from "./social_schemas";

export const businessProfileRoutes = [
  defineRoute({
    method: "get",
    path: "/business-profiles",
    operationId: "searchBusinesses",
    summary: "List open businesses by name",
    access: "signedIn",
    query: searchQuerySchema,
    response: createPageSchema(businessSummarySchema),
    handle: ({ context, caller, query }) => listBusinesses(context, caller.userId, "all", query)
  }),
  defineRoute({
    method: "get",
    path: "/business-profiles/{businessId}",
    operationId: "getBusinessProfile",
    summary: "Get a business's public profile",
    access: "signedIn",
    response: businessProfileSchema,
    handle: ({ context, caller, params }) =>
      getBusinessProfile(context, caller.userId, params.businessId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/profile",
    operationId: "changePublicProfile",
    summary: "Set the business's description and logo",
    access: "business.post",
    body: publicProfileInputSchema,
    handle: ({ context, member, body }) => changePublicProfile(context, member, body)
  }),
  defineRoute({
    method: "get",
    path: "/me/follows",
    operationId: "listFollowedBusinesses",
    summary: "List the businesses that the signed-in user follows",
    access: "signedIn",
    query: searchQuerySchema,
    response: createPageSchema(businessSummarySchema),
    handle: ({ context, caller, query }) =>
      listBusinesses(context, caller.userId, "followed", query)
  }),
  defineRoute({
    method: "put",
    path: "/me/follows/{businessId}",
    operationId: "followBusiness",
    summary: "Follow a business",
    access: "signedIn",
    handle: ({ context, caller, params }) =>
      followBusiness(context, caller.userId, params.businessId)
  }),
  defineRoute({
    method: "delete",
    path: "/me/follows/{businessId}",
    operationId: "unfollowBusiness",
    summary: "Stop following a business",
    access: "signedIn",
    handle: ({ context, caller, params }) =>
      unfollowBusiness(context, caller.userId, params.businessId)
  })
];
