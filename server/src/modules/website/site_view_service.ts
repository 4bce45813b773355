import { addMinutes, getUnixTime } from "date-fns";
import type { ServerContext } from "../../context";
import { createSignature, isSameSignature } from "../../signing";
import { findMember } from "../businesses/access_service";
import type { Member } from "../businesses/business_schemas";
import type { FormQuestions, FormRecord } from "../forms/form_schemas";
import { findBusinessForm } from "../forms/form_service";
import { createFormView } from "../forms/visitor_submission";
import { createMediaUrl } from "../uploads/media_link_service";
import type { SiteView } from "./site_html";
import { selectFrame, selectPage, selectPublishedPage } from "./site_repository";
import type { SiteFrame, Snapshot } from "./site_schemas";
import { getPageRecord } from "./site_service";
import { buildSnapshot, listPictureIds } from "./snapshot_builder";

const PREVIEW_LIFETIME_MINUTES = 15;

export interface PreviewLink {
  pageId: string;
  userId: string;
  expires: number;
  signature: string;
}

function findQuestions(page: Snapshot): FormQuestions | undefined {
  return page.blocks.find(block => block.type === "form")?.form;
}

function getPathPrefix(context: ServerContext): string {
  return new URL(context.config.PUBLIC_URL).pathname.replace(/\/$/, "");
}

function createView(context: ServerContext, frame: SiteFrame, page: Snapshot): SiteView {
  const sitePath = `${getPathPrefix(context)}/sites/${frame.slug}`;
  const questions = findQuestions(page);
  return {
    frame,
    page,
    form: questions ? createFormView(questions, "open") : null,
    isPreview: false,
    origin: new URL(context.config.PUBLIC_URL).origin,
    getPagePath: slug => (slug === frame.links[0]?.slug ? sitePath : `${sitePath}/${slug}`),
    getPicturePath: (mediaId, variant) => `${sitePath}/${page.slug}/${mediaId}/${variant}`
  };
}

/** `liveForm` is the present state of the page's form, which may have closed since publishing. */
export async function loadPublishedView(
  context: ServerContext,
  siteSlug: string,
  pageSlug: string | null
): Promise<(SiteView & { liveForm: FormRecord | null }) | null> {
  const row = await selectPublishedPage(context.pool, siteSlug, pageSlug);
  if (!row) return null;
  const view = createView(context, row, row.snapshot);
  const liveForm =
    view.form && (await findBusinessForm(context.pool, row.businessId, view.form.id));
  return {
    ...view,
    liveForm,
    form: view.form && { ...view.form, status: liveForm?.isAccepting ? "open" : "closed" }
  };
}

export async function isPublishedPicture(
  context: ServerContext,
  picture: { siteSlug: string; pageSlug: string; mediaId: string }
): Promise<boolean> {
  const row = await selectPublishedPage(context.pool, picture.siteSlug, picture.pageSlug);
  return (
    row !== null && [row.logoMediaId, ...listPictureIds(row.snapshot)].includes(picture.mediaId)
  );
}

function signPreview(
  context: ServerContext,
  { pageId, userId, expires }: Omit<PreviewLink, "signature">
): string {
  return createSignature(context.config, "sitePreview", [pageId, userId, String(expires)]);
}

export async function createPreviewUrl(
  context: ServerContext,
  { business, userId }: Member,
  pageId: string
): Promise<{ url: string }> {
  await getPageRecord(context.pool, business.id, pageId);
  const expires = getUnixTime(addMinutes(context.clock.getNow(), PREVIEW_LIFETIME_MINUTES));
  const signature = signPreview(context, { pageId, userId, expires });
  return {
    url: `${context.config.PUBLIC_URL}/site-previews/${pageId}?userId=${userId}&expires=${expires}&signature=${signature}`
  };
}

export async function loadPreviewView(
  context: ServerContext,
  link: PreviewLink
): Promise<SiteView | null> {
  const isValid =
    link.expires > getUnixTime(context.clock.getNow()) &&
    isSameSignature(signPreview(context, link), link.signature);
  const page = isValid && (await selectPage(context.pool, link.pageId));
  if (!page) return null;
  const member = await findMember(context.pool, page.businessId, link.userId);
  const frame = await selectFrame(context.pool, page.businessId);
  if (member?.status !== "active" || !frame) return null;
  return {
    ...createView(
      context,
      frame,
      await buildSnapshot(context.pool, context, member.business, page)
    ),
    isPreview: true,
    getPicturePath: (mediaId, variant) =>
      getPathPrefix(context) + createMediaUrl(context, mediaId, variant)
  };
}
