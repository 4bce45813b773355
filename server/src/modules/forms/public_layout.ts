import { SITE_ACCENT_COLORS, type SiteAccent } from "@tradehall/shared";
import { Eta } from "eta";
import type { Response } from "express";
import { getTranslator, getVisitorLanguage } from "../../i18n/translator";
import { FORM_STYLES } from "./form_html";

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

const BASE_STYLES = `
:root { color-scheme: light dark; --page: #FFFFFF; --text: #111B21; --secondary: #54656F; --outline: #8696A0;
  --separator: #E1E6EA; --danger: #B3261E; --surface: color-mix(in srgb, var(--accent) 7%, var(--page)); --link: var(--accent); }
@media (prefers-color-scheme: dark) {
  :root { --page: #111B21; --text: #E9EDEF; --secondary: #A0AEB6; --separator: #2F3E47; --danger: #FF8A80;
    --surface: color-mix(in srgb, var(--accent) 14%, #1E2C33); --link: color-mix(in srgb, var(--accent) 35%, #FFFFFF); }
}
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--text); font: 17px/1.55 system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2 { font-weight: 800; line-height: 1.15; letter-spacing: -0.02em; text-wrap: balance; }
h2 { font-size: clamp(24px, 4vw, 32px); }
p { white-space: pre-line; }
h2 + p.secondary { margin-top: 8px; }
a { color: var(--link); font-weight: 600; }
.secondary { color: var(--secondary); }
:focus-visible { outline: 3px solid var(--link); outline-offset: 2px; }
.narrow { display: grid; gap: 16px; max-width: 680px; margin: 0 auto; padding: 32px 16px; }
.narrow h1 { font-size: 20px; }${FORM_STYLES}`;

const eta = new Eta();

eta.loadTemplate(
  "@page",
  `<!doctype html>
<html lang="<%= it.locale %>" style="--accent: <%= it.accentColor %>">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title><%= it.title %></title>
<%~ it.headHtml ?? '<meta name="robots" content="noindex"><link rel="icon" href="data:,">' %>
<style>${BASE_STYLES}<%~ it.styles ?? "" %></style>
</head>
<body><%~ it.bodyHtml %></body>
</html>`
);

eta.loadTemplate(
  "@narrow",
  `<main class="narrow"><h1><%= it.heading %></h1><%~ it.contentHtml %></main>`
);

eta.loadTemplate("@missing", `<p class="secondary"><%= it.t("site.missingMessage") %></p>`);

interface PublicPage {
  locale: string;
  title: string;
  accent: SiteAccent;
  /** Without it, search engines are told to skip the page. */
  headHtml?: string;
  styles?: string;
  bodyHtml: string;
}

export function sendPublicPage(response: Response, page: PublicPage): void {
  response
    .set("Content-Security-Policy", CONTENT_SECURITY_POLICY)
    .send(eta.render("@page", { ...page, accentColor: SITE_ACCENT_COLORS[page.accent] }));
}

export function sendNarrowPage(
  response: Response,
  locale: string,
  heading: string,
  contentHtml: string
): void {
  sendPublicPage(response, {
    locale,
    title: heading,
    accent: "green",
    bodyHtml: eta.render("@narrow", { heading, contentHtml })
  });
}

export function sendMissingPage(response: Response): void {
  const language = getVisitorLanguage(response.req);
  const t = getTranslator(language);
  sendNarrowPage(
    response.status(404),
    language,
    t("site.missingTitle"),
    eta.render("@missing", { t })
  );
}
