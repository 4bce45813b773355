import { siteInputSchema, sitePageInputSchema } from "@tradehall/shared";
import { z } from "zod";
import { defineRoute } from "../../http/route";
import { sitePageSchema, websiteSchema } from "./site_schemas";
import {
  getSitePage,
  getWebsite,
  movePageFirst,
  removeSitePage,
  saveSite,
  saveSitePage,
  setPagePublished
} from "./site_service";
import { createPreviewUrl } from "./site_view_service";

export const siteRoutes = [
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/website",
    operationId: "getWebsite",
    summary: "Get the site's settings and pages",
    access: "website.manage",
    response: websiteSchema,
    handle: ({ context, params }) => getWebsite(context, params.businessId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/website",
    operationId: "saveSite",
    summary: "Set the site's address and accent colour",
    access: "website.manage",
    body: siteInputSchema,
    handle: ({ context, params, body }) => saveSite(context, params.businessId, body)
  }),
  defineRoute({
    method: "get",
    path: "/businesses/{businessId}/website/pages/{pageId}",
    operationId: "getSitePage",
    summary: "Get a page's draft",
    access: "website.manage",
    response: sitePageSchema,
    handle: ({ context, member, params }) => getSitePage(context, member, params.pageId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/website/pages/{pageId}",
    operationId: "saveSitePage",
    summary: "Create a page or change its draft",
    access: "website.manage",
    body: sitePageInputSchema,
    handle: ({ context, member, params, body }) =>
      saveSitePage(context, member, params.pageId, body)
  }),
  defineRoute({
    method: "delete",
    path: "/businesses/{businessId}/website/pages/{pageId}",
    operationId: "removeSitePage",
    summary: "Delete a page",
    access: "website.manage",
    handle: ({ context, member, params }) => removeSitePage(context, member, params.pageId)
  }),
  defineRoute({
    method: "put",
    path: "/businesses/{businessId}/website/pages/{pageId}/publication",
    operationId: "setPagePublished",
    summary: "Freeze the draft as the page's snapshot, or unpublish it",
    access: "website.manage",
    body: z.object({ isPublished: z.boolean() }),
    handle: ({ context, member, params, body }) =>
      setPagePublished(context, member, params.pageId, body.isPublished)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/website/pages/{pageId}/move-first",
    operationId: "movePageFirst",
    summary: "Put a page first, where it is the home page once published",
    access: "website.manage",
    handle: ({ context, member, params }) => movePageFirst(context, member, params.pageId)
  }),
  defineRoute({
    method: "post",
    path: "/businesses/{businessId}/website/pages/{pageId}/preview",
    operationId: "createPagePreview",
    summary: "Get an address that shows the draft for 15 minutes",
    access: "website.manage",
    response: z.object({ url: z.string() }),
    handle: ({ context, member, params }) => createPreviewUrl(context, member, params.pageId)
  })
];
