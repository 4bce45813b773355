import type { Response } from "express";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { defineRoute, type Route, type RouteContract } from "../../http/route";
import { getVisitorLanguage } from "../../i18n/translator";
import {
  acceptLinkedQuotation,
  findLinkOrigin,
  getQuotationState,
  LINK_PATH
} from "./link_service";
import { renderInvalidLinkPage, renderPublicPage } from "./public_page";
import type { DocumentOrigin } from "./sending_schemas";
import { createPdfFile, loadDocumentView, loadOwnedDocument } from "./view_service";

const PAGE_HEADERS = {
  "Content-Security-Policy":
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  "X-Robots-Tag": "noindex, nofollow"
};

interface LinkRequest {
  context: ServerContext;
  response: Response;
  origin: DocumentOrigin;
  /** Relative, so that they hold behind a proxy that adds a path prefix. */
  urls: { page: string; pdf: string };
}

/** Declares a route that answers an unknown token with a page that a person can read. */
function defineLinkRoute(
  contract: Pick<RouteContract, "method" | "path" | "operationId" | "summary" | "downloadType">,
  respond: (request: LinkRequest) => Promise<void>
): Route {
  return defineRoute({
    ...contract,
    access: "linkToken",
    query: z.object({ token: z.string().default("") }),
    getRateLimit: config => ({
      limit: config.DOCUMENT_LINK_REQUESTS_PER_IP_PER_MINUTE,
      windowSeconds: 60
    }),
    async handle({ context, response, query: { token } }) {
      response.set(PAGE_HEADERS);
      const origin = await findLinkOrigin(context, token);
      if (!origin)
        return void response
          .status(404)
          .send(renderInvalidLinkPage(getVisitorLanguage(response.req)));
      const urls = { page: `document?token=${token}`, pdf: `document.pdf?token=${token}` };
      await respond({ context, response, origin, urls });
    }
  });
}

export const publicRoutes = [
  defineLinkRoute(
    {
      method: "get",
      path: LINK_PATH,
      operationId: "viewLinkedDocument",
      summary: "Show a document to whoever has its link",
      downloadType: "text/html"
    },
    async ({ context, response, origin, urls }) => {
      const ownedDocument = await loadOwnedDocument(context, origin);
      const quotationState = getQuotationState(ownedDocument, context.clock.getNow());
      response.send(
        renderPublicPage({
          view: await loadDocumentView(context, ownedDocument),
          pdfUrl: urls.pdf,
          acceptanceUrl: quotationState === "open" ? urls.page : null,
          notice: quotationState === "open" ? null : quotationState
        })
      );
    }
  ),
  defineLinkRoute(
    {
      method: "post",
      path: LINK_PATH,
      operationId: "acceptLinkedQuotation",
      summary: "Accept a linked quotation, and redirect to its page",
      downloadType: "text/html"
    },
    async ({ context, response, origin, urls }) => {
      await acceptLinkedQuotation(context, origin);
      response.redirect(303, urls.page);
    }
  ),
  defineLinkRoute(
    {
      method: "get",
      path: `${LINK_PATH}.pdf`,
      operationId: "downloadLinkedDocument",
      summary: "Download a linked document as a PDF",
      downloadType: "application/pdf"
    },
    async ({ context, response, origin }) => {
      const view = await loadDocumentView(context, await loadOwnedDocument(context, origin));
      const file = await createPdfFile(view);
      response.attachment(file.filename).send(file.content);
    }
  )
];
