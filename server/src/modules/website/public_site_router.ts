import { createTextSchema, idSchema, MAX_SLUG_LENGTH } from "@tradehall/shared";
import { z } from "zod";
import { ApiError } from "../../http/api_error";
import { defineRoute, type Route } from "../../http/route";
import { sendMissingPage } from "../forms/public_layout";
import {
  getVisitorRateLimit,
  HTTP_STATUS_BY_FORM_STATUS,
  submitVisitorForm
} from "../forms/visitor_submission";
import { sendMedia } from "../uploads/media_response";
import { mediaVariantSchema } from "../uploads/media_schemas";
import { getMediaRecord } from "../uploads/media_service";
import { sendSitePage } from "./site_html";
import { isPublishedPicture, loadPreviewView, loadPublishedView } from "./site_view_service";

const pathSlugSchema = createTextSchema(MAX_SLUG_LENGTH).toLowerCase();
const pageParamsSchema = z.object({ siteSlug: pathSlugSchema, pageSlug: pathSlugSchema });

/** A page is read and its form is posted at the same path. Without `pageSlug`, it is the home page. */
function definePageRoutes(path: string, name: string): Route[] {
  const contract = {
    path,
    access: "public",
    params: pageParamsSchema,
    downloadType: "text/html"
  } as const;
  return [
    defineRoute({
      ...contract,
      method: "get",
      operationId: `view${name}`,
      summary: "Show a published page",
      query: z.object({ sent: z.string().optional() }),
      async handle({ context, params, query, response }) {
        const view = await loadPublishedView(context, params.siteSlug, params.pageSlug ?? null);
        if (!view) return sendMissingPage(response);
        sendSitePage(
          response,
          view.form && query.sent ? { ...view, form: { ...view.form, status: "sent" } } : view
        );
      }
    }),
    defineRoute({
      ...contract,
      method: "post",
      operationId: `submit${name}Form`,
      summary: "Take the URL-encoded answers to a published page's form",
      getRateLimit: getVisitorRateLimit,
      async handle({ context, params, request, response }) {
        const view = await loadPublishedView(context, params.siteSlug, params.pageSlug ?? null);
        if (!view?.liveForm) return sendMissingPage(response);
        const form = await submitVisitorForm(context, view.liveForm, { request, response });
        if (form.status === "sent")
          return response.redirect(303, `${view.getPagePath(view.page.slug)}?sent=1#form`);
        sendSitePage(response.status(HTTP_STATUS_BY_FORM_STATUS[form.status]), { ...view, form });
      }
    })
  ];
}

export const publicSiteRoutes = [
  ...definePageRoutes("/sites/{siteSlug}", "HomePage"),
  ...definePageRoutes("/sites/{siteSlug}/{pageSlug}", "PublishedPage"),
  defineRoute({
    method: "get",
    path: "/sites/{siteSlug}/{pageSlug}/{mediaId}/{variant}",
    operationId: "downloadSitePicture",
    summary: "Read a picture of a published page",
    access: "public",
    params: pageParamsSchema.extend({ variant: mediaVariantSchema }),
    downloadType: "image/webp",
    async handle({ context, params, response }) {
      const media =
        (await isPublishedPicture(context, params)) &&
        (await getMediaRecord(context.pool, params.mediaId));
      // A photo that was removed from its product stays in the snapshot, but is no longer served.
      if (!media || !media.attachedId)
        throw new ApiError("NOT_FOUND", `mediaId ${params.mediaId} is not published`);
      response.set({
        "Cache-Control": "public, max-age=600",
        "Cross-Origin-Resource-Policy": "cross-origin"
      });
      await sendMedia(context, response, media, params.variant);
    }
  }),
  defineRoute({
    method: "get",
    path: "/site-previews/{pageId}",
    operationId: "viewPagePreview",
    summary: "Show a page's draft through an expiring address",
    access: "linkToken",
    query: z.object({
      userId: idSchema,
      expires: z.coerce.number().int(),
      signature: z.string().max(100)
    }),
    downloadType: "text/html",
    async handle({ context, params, query, response }) {
      const view = await loadPreviewView(context, { ...params, ...query });
      return view ? sendSitePage(response, view) : sendMissingPage(response);
    }
  })
];
