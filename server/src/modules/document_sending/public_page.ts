import { Eta } from "eta";
import { getTranslator } from "../../i18n/translator";
import type { DocumentView } from "./document_view";
import { PUBLIC_PAGE_STYLES } from "./public_page_styles";

export interface PublicPage {
  view: DocumentView;
  pdfUrl: string;
  /** Where the form posts, or null if the document cannot be accepted. */
  acceptanceUrl: string | null;
  notice: "accepted" | "expired" | null;
}

// Templates are strings so that the bundle holds them. `<%= %>` escapes; `<%~ %>` does not.
const eta = new Eta();

eta.loadTemplate(
  "@layout",
  `<!doctype html>
<html lang="<%= it.locale %>">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <link rel="icon" href="data:,">
  <title><%= it.pageTitle %></title>
  <style>${PUBLIC_PAGE_STYLES}</style>
</head>
<body><main><%~ it.body %><footer class="secondary"><%= it.t("documentPage.footer") %></footer></main></body>
</html>`
);

eta.loadTemplate(
  "@document",
  `<% const { view } = it; layout("@layout") %>
<header>
  <% if (view.logoPng) { %><img alt="" src="data:image/png;base64,<%= view.logoPng.toString("base64") %>"><% } %>
  <%= view.issuer.name %>
</header>
<section>
  <div class="row">
    <h1><%= view.title %> <%= view.number %></h1>
    <% if (view.statusLabel) { %><span class="badge<%= view.isStatusAdverse ? " adverse" : "" %>"><%= view.statusLabel %></span><% } %>
  </div>
  <div><p class="secondary"><%= view.finalTotal.label %></p><p class="amount"><%= view.finalTotal.value %></p></div>
  <dl class="columns">
    <% for (const fact of view.facts) { %><div><dt><%= fact.label %></dt><dd><%= fact.value %></dd></div><% } %>
  </dl>
  <% if (it.notice) { %><p class="notice" role="status"><%= it.notice %></p><% } %>
  <a class="button" href="<%= it.pdfUrl %>"><%= it.t("documentPage.download") %></a>
</section>
<section class="columns">
  <% for (const party of [view.issuer, ...view.recipients]) { %>
  <div>
    <h2><%= party.label %></h2>
    <strong><%= party.name %></strong>
    <% for (const detail of party.details) { %><p class="secondary"><%= detail %></p><% } %>
  </div>
  <% } %>
</section>
<section>
  <% for (const line of view.lines) { %>
  <div class="row line">
    <div>
      <strong class="multiline"><%= line.description %></strong>
      <p class="secondary"><%= [line.quantity + " × " + line.unitPrice, line.detail, view.hasTax && it.t("documentPage.lineTax", { rate: line.taxRate })].filter(Boolean).join(" · ") %></p>
    </div>
    <span class="figure"><%= line.amount %></span>
  </div>
  <% } %>
  <% for (const subtotal of view.subtotals) { %>
  <p class="row secondary"><%= subtotal.label %><span class="figure"><%= subtotal.value %></span></p>
  <% } %>
  <strong class="row"><%= view.finalTotal.label %><span class="figure"><%= view.finalTotal.value %></span></strong>
  <% for (const row of view.taxRates) { %>
  <p class="row secondary"><%= it.t("documentPage.taxAtRate", row) %><span class="figure"><%= row.tax %></span></p>
  <% } %>
</section>
<% if (view.notes || view.footer) { %>
<section>
  <% if (view.notes) { %><div><h2><%= it.t("document.notes") %></h2><p class="multiline"><%= view.notes %></p></div><% } %>
  <% if (view.footer) { %><p class="secondary multiline"><%= view.footer %></p><% } %>
</section>
<% } %>
<% if (it.acceptanceUrl) { %>
<section>
  <form method="post" action="<%= it.acceptanceUrl %>">
    <p><%= it.t("documentPage.acceptPrompt", { name: view.issuer.name }) %></p>
    <button class="button"><%= it.t("documentPage.accept") %></button>
  </form>
</section>
<% } %>`
);

eta.loadTemplate(
  "@invalidLink",
  `<% layout("@layout") %>
<section>
  <h1><%= it.pageTitle %></h1>
  <p><%= it.t("documentPage.invalidMessage") %></p>
</section>`
);

export function renderPublicPage(page: PublicPage): string {
  const { title, number, issuer, locale } = page.view;
  const t = getTranslator(locale);
  return eta.render("@document", {
    ...page,
    t,
    locale,
    notice: page.notice && t(`documentPage.notices.${page.notice}`),
    pageTitle: `${title} ${number} · ${issuer.name}`
  });
}

export function renderInvalidLinkPage(locale: string): string {
  const t = getTranslator(locale);
  return eta.render("@invalidLink", { t, locale, pageTitle: t("documentPage.invalidTitle") });
}
