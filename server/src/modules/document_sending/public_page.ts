import { Eta } from "eta";
import type { DocumentView } from "./document_view";
import { PUBLIC_PAGE_STYLES } from "./public_page_styles";

export interface PublicPage {
  view: DocumentView;
  pdfUrl: string;
  /** Where the form posts, or null if the document cannot be accepted. */
  acceptanceUrl: string | null;
  notice: string | null;
}

// Templates are strings so that the bundle holds them. `<%= %>` escapes; `<%~ %>` does not.
const eta = new Eta();

eta.loadTemplate(
  "@layout",
  `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <link rel="icon" href="data:,">
  <title><%= it.pageTitle %></title>
  <style>${PUBLIC_PAGE_STYLES}</style>
</head>
<body><main><%~ it.body %><footer class="secondary">Sent with Tradehall</footer></main></body>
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
  <a class="button" href="<%= it.pdfUrl %>">Download PDF</a>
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
      <p class="secondary"><%= [line.quantity + " × " + line.unitPrice, line.detail, view.hasTax && line.taxRate + " tax"].filter(Boolean).join(" · ") %></p>
    </div>
    <span class="figure"><%= line.amount %></span>
  </div>
  <% } %>
  <% for (const subtotal of view.subtotals) { %>
  <p class="row secondary"><%= subtotal.label %><span class="figure"><%= subtotal.value %></span></p>
  <% } %>
  <strong class="row"><%= view.finalTotal.label %><span class="figure"><%= view.finalTotal.value %></span></strong>
  <% for (const row of view.taxRates) { %>
  <p class="row secondary">Tax at <%= row.rate %> on <%= row.net %><span class="figure"><%= row.tax %></span></p>
  <% } %>
</section>
<% if (view.notes || view.footer) { %>
<section>
  <% if (view.notes) { %><div><h2>Notes</h2><p class="multiline"><%= view.notes %></p></div><% } %>
  <% if (view.footer) { %><p class="secondary multiline"><%= view.footer %></p><% } %>
</section>
<% } %>
<% if (it.acceptanceUrl) { %>
<section>
  <form method="post" action="<%= it.acceptanceUrl %>">
    <p>Happy with this quotation? <%= view.issuer.name %> is told as soon as you accept.</p>
    <button class="button">Accept quotation</button>
  </form>
</section>
<% } %>`
);

eta.loadTemplate(
  "@invalidLink",
  `<% layout("@layout") %>
<section>
  <h1><%= it.pageTitle %></h1>
  <p>Check that you have the whole link, or ask the sender for a new one.</p>
</section>`
);

export function renderPublicPage(page: PublicPage): string {
  const { title, number, issuer } = page.view;
  return eta.render("@document", { ...page, pageTitle: `${title} ${number} · ${issuer.name}` });
}

export function renderInvalidLinkPage(): string {
  return eta.render("@invalidLink", { pageTitle: "This link doesn’t work" });
}
