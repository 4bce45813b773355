import { Eta } from "eta";
import type { Response } from "express";
import { getTranslator } from "../../i18n/translator";
import { renderFormHtml } from "../forms/form_html";
import { sendPublicPage } from "../forms/public_layout";
import type { FormView } from "../forms/visitor_submission";
import type { MediaVariant } from "../uploads/media_schemas";
import type { SiteFrame, Snapshot } from "./site_schemas";
import { SITE_STYLES } from "./site_styles";
import { listPictureIds } from "./snapshot_builder";

// `<%= %>` escapes; `<%~ %>` does not, and holds only constants and rendered templates.
const eta = new Eta();

eta.loadTemplate(
  "@head",
  `<meta name="description" content="<%= it.page.description %>">
<link rel="canonical" href="<%= it.origin + it.getPagePath(it.page.slug) %>">
<link rel="icon" href="<%= it.logoPath ?? "data:," %>">
<meta property="og:type" content="website">
<meta property="og:site_name" content="<%= it.frame.name %>">
<meta property="og:title" content="<%= it.title %>">
<meta property="og:description" content="<%= it.page.description %>">
<meta property="og:url" content="<%= it.origin + it.getPagePath(it.page.slug) %>">
<% if (it.coverId) { %><meta property="og:image" content="<%= it.origin + it.getPicturePath(it.coverId, "original") %>"><% } %>
<meta name="twitter:card" content="<%= it.coverId ? "summary_large_image" : "summary" %>">`
);

eta.loadTemplate(
  "@body",
  `<% const { frame, page, getPagePath, getPicturePath } = it; const hasHeadline = page.blocks[0]?.type === "heading" %>
<% if (it.isPreview) { %><p class="banner"><%= it.t("site.preview") %></p><% } %>
<header class="wide">
  <a class="brand" href="<%= getPagePath(frame.links[0]?.slug) %>">
    <% if (it.logoPath) { %><img alt="" src="<%= it.logoPath %>"><% } else { %><span class="monogram" aria-hidden="true"><%= [...frame.name][0] %></span><% } %>
    <%= frame.name %>
  </a>
  <% if (frame.links.length > 1) { %><nav aria-label="<%= it.t("site.pages") %>">
    <% for (const link of frame.links) { %><a href="<%= getPagePath(link.slug) %>"<%~ link.slug === page.slug ? ' aria-current="page"' : "" %>><%= link.title %></a><% } %>
  </nav><% } %>
</header>
<main>
  <div class="hero"><div class="wide">
    <h1><%= hasHeadline ? page.blocks[0].text : page.title %></h1>
    <% if (page.description) { %><p><%= page.description %></p><% } %>
  </div></div>
  <div class="wide blocks">
  <% for (const [index, block] of page.blocks.slice(hasHeadline ? 1 : 0).entries()) { %>
    <% if (block.type === "heading") { %><h2><%= block.text %></h2><% } %>
    <% if (block.type === "text") { %><p><%= block.text %></p><% } %>
    <% if (block.type === "image") { %><img src="<%= getPicturePath(block.mediaId, "original") %>" alt="<%= block.altText %>" width="<%= block.width %>" height="<%= block.height %>"<%~ index > 1 ? ' loading="lazy"' : "" %>><% } %>
    <% if (block.type === "productGrid") { %><ul class="products">
      <% for (const product of block.products) { %><li><% if (product.photoId) { %><img src="<%= getPicturePath(product.photoId, "thumbnail") %>" alt="" loading="lazy"><% } %><div><strong><%= product.name %></strong><span><%= product.priceText %></span></div></li><% } %>
    </ul><% } %>
    <% if (block.type === "form") { %><%~ it.formHtml %><% } %>
  <% } %>
  </div>
</main>
<footer><div class="wide">
  <% if (it.locations.length > 0) { %><h2><%= it.t("site.locations") %></h2><div class="locations">
    <% for (const location of it.locations) { %><address><strong><%= location.name %></strong><p class="secondary"><%= location.address %></p></address><% } %>
  </div><% } %>
  <p class="secondary"><%= frame.name %> · <%= it.t("site.footer") %></p>
</div></footer>`
);

export interface SiteView {
  frame: SiteFrame;
  page: Snapshot;
  form: FormView | null;
  isPreview: boolean;
  /** The scheme and host that precede every path. */
  origin: string;
  getPagePath(slug: string | undefined): string;
  getPicturePath(mediaId: string, variant: MediaVariant): string;
}

export function sendSitePage(response: Response, view: SiteView): void {
  const { frame, page, form, isPreview } = view;
  const title = page.slug === frame.links[0]?.slug ? frame.name : `${page.title} · ${frame.name}`;
  const data = {
    ...view,
    t: getTranslator(frame.locale),
    title,
    logoPath: frame.logoMediaId && view.getPicturePath(frame.logoMediaId, "thumbnail"),
    coverId: listPictureIds(page)[0] ?? frame.logoMediaId,
    locations: frame.locations.filter(location => location.address),
    formHtml:
      form && renderFormHtml(form, isPreview ? null : view.getPagePath(page.slug), frame.locale)
  };
  sendPublicPage(response, {
    title,
    locale: frame.locale,
    accent: frame.accent,
    styles: SITE_STYLES,
    headHtml: isPreview ? undefined : eta.render("@head", data),
    bodyHtml: eta.render("@body", data)
  });
}
