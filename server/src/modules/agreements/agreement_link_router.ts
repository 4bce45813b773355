import { createTextSchema, fileHashSchema, nameSchema } from "@tradehall/shared";
import { Eta } from "eta";
import type { Response } from "express";
import { z } from "zod";
import type { Config } from "../../config";
import { ApiError } from "../../http/api_error";
import { readFormBody } from "../../http/form_body";
import type { RateLimit } from "../../http/rate_limit";
import { defineRoute } from "../../http/route";
import { getTranslator } from "../../i18n/translator";
import { sendMissingPage, sendNarrowPage } from "../forms/public_layout";
import { sendMedia } from "../uploads/media_response";
import { getMediaRecord } from "../uploads/media_service";
import { describeSignature } from "./agreement_mail";
import type { AgreementRecord } from "./agreement_schemas";
import { findLinkedAgreement, signAsRecipient } from "./agreement_service";

const signingSchema = z.object({
  signerName: nameSchema,
  fileHash: fileHashSchema,
  isAgreed: z.literal("on")
});

const eta = new Eta();
eta.loadTemplate(
  "@agreement",
  `<% const { agreement, token } = it %>
<section class="form">
  <div><h2><%= agreement.title %></h2><% if (agreement.message) { %><p class="secondary"><%= agreement.message %></p><% } %></div>
  <% if (agreement.isCancelled) { %><p class="notice" role="status"><%= it.t("agreement.withdrawn", { name: agreement.businessName }) %></p><% } else { %>
  <p><a href="<%= agreement.id %>/file?token=<%= token %>"><%= it.t("agreement.download") %></a></p>
  <% if (it.problem) { %><p class="error" role="alert"><%= it.problem %></p><% } %>
  <% for (const signature of it.signatures) { %><p class="notice" role="status"><%= it.t("agreement.signedBy", { signature }) %></p><% } %>
  <% if (it.canSign) { %>
  <form method="post" action="?token=<%= token %>">
    <input type="hidden" name="fileHash" value="<%= agreement.fileHash %>">
    <div class="question"><label for="name"><%= it.t("agreement.fullName") %></label><input id="name" name="signerName" value="<%= agreement.recipientName %>" maxlength="120" autocomplete="name" required></div>
    <label class="option"><input type="checkbox" name="isAgreed" required><%= it.t("agreement.consent") %></label>
    <button><%= it.t("agreement.sign") %></button>
  </form>
  <% } %>
  <small><%= it.t("agreement.fileHash", { hash: agreement.fileHash }) %></small>
  <% } %>
</section>`
);

function sendAgreementPage(
  response: Response,
  agreement: AgreementRecord,
  token: string,
  problem?: "incomplete" | "changed"
): void {
  const t = getTranslator(agreement.locale);
  const signatures = agreement.signatures.map(signature => describeSignature(agreement, signature));
  const canSign = !agreement.signatures.some(signature => signature.side === "recipient");
  sendNarrowPage(
    response,
    agreement.locale,
    agreement.businessName,
    eta.render("@agreement", {
      agreement,
      token,
      signatures,
      canSign,
      t,
      problem: problem && t(`agreement.problems.${problem}`)
    })
  );
}

const linkContract = {
  access: "linkToken",
  query: z.object({ token: createTextSchema(100).default("") }),
  getRateLimit: (config: Config): RateLimit => ({
    limit: config.DOCUMENT_LINK_REQUESTS_PER_IP_PER_MINUTE,
    windowSeconds: 60
  })
} as const;

export const agreementLinkRoutes = [
  defineRoute({
    ...linkContract,
    method: "get",
    path: "/agreements/{agreementId}",
    operationId: "viewLinkedAgreement",
    summary: "Show an agreement to its recipient",
    downloadType: "text/html",
    async handle({ context, params, query: { token }, response }) {
      const agreement = await findLinkedAgreement(context, params.agreementId, token);
      return agreement ? sendAgreementPage(response, agreement, token) : sendMissingPage(response);
    }
  }),
  defineRoute({
    ...linkContract,
    method: "post",
    path: "/agreements/{agreementId}",
    operationId: "signLinkedAgreement",
    summary: "Sign as the recipient, from the page's form",
    downloadType: "text/html",
    async handle({ context, params, query: { token }, request, response }) {
      const agreement = await findLinkedAgreement(context, params.agreementId, token);
      if (!agreement) return sendMissingPage(response);
      const { data: signing } = signingSchema.safeParse(await readFormBody(request, response));
      if (!signing) return sendAgreementPage(response.status(422), agreement, token, "incomplete");
      try {
        await signAsRecipient(context, agreement.id, { ...signing, token });
        response.redirect(303, `?token=${token}`);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        sendAgreementPage(response.status(error.problem.status), agreement, token, "changed");
      }
    }
  }),
  defineRoute({
    ...linkContract,
    method: "get",
    path: "/agreements/{agreementId}/file",
    operationId: "downloadLinkedAgreement",
    summary: "Download an agreement's file as its recipient",
    downloadType: "*/*",
    async handle({ context, params, query, response }) {
      const agreement = await findLinkedAgreement(context, params.agreementId, query.token);
      if (!agreement || agreement.isCancelled) return sendMissingPage(response);
      const media = await getMediaRecord(context.pool, agreement.mediaId);
      await sendMedia(context, response.attachment(media.fileName), media, "original");
    }
  })
];
