import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import {
  buildTextLine,
  createBusinessWithContact,
  createTestDocument,
  getDocumentPath
} from "../support/documents";
import { readPdfPages } from "../support/pdf";
import { createClient, mailbox, runPendingJobs } from "../support/test_server";
import { generateEmail } from "../support/users";

async function emailInvoice(businessOverrides) {
  const { business, contact } = await createBusinessWithContact(businessOverrides);
  const document = await createTestDocument(business, contact, [buildTextLine("12345.50")]);
  const email = { id: randomUUID(), kind: "email", recipient: generateEmail(), message: "" };
  await business.owner.client
    .post(`${getDocumentPath(business, document)}/emails`)
    .send(email)
    .expect(204);
  await runPendingJobs();
  return mailbox.listMail(email.recipient)[0];
}

it("writes a document's email in the business's language", async () => {
  expect((await emailInvoice({ locale: "fr-FR" })).subject).toBe(
    "Facture INV-2026-0001 de Corner Shop"
  );
});

it.each([
  ["es-ES", "EUR", "Fecha", "15 jun 2026", "12.345,50 €"],
  ["es-MX", "MXN", "Fecha", "15 jun 2026", "$12,345.50"],
  ["fr-FR", "EUR", "Désignation", "15 juin 2026", "12 345,50 €"],
  ["en-US", "USD", "Description", "Jun 15, 2026", "$12,345.50"]
])(
  "writes a PDF's labels, dates and amounts for %s",
  async (locale, currency, ...expectedTexts) => {
    const [page] = await readPdfPages(
      (await emailInvoice({ locale, currency })).attachments[0].content
    );
    for (const expectedText of expectedTexts) expect(page).toContain(expectedText);
  }
);

it("shows a document's public page in the business's language", async () => {
  const { text } = await emailInvoice({ locale: "es-ES" });
  const page = await createClient()
    .get(text.match(/\/shared\/\S+/)[0])
    .expect(200);
  expect(page.text).toContain("Descargar PDF");
});

it("keeps translation syntax in a business's name as text", async () => {
  const name = "$t(document.total) {{document}}";
  expect((await emailInvoice({ name })).subject).toBe(`Invoice INV-2026-0001 from ${name}`);
});

it("answers an invalid link in the visitor's language", async () => {
  const page = await createClient()
    .get("/shared/document?token=unknown")
    .set("Accept-Language", "fr-CA,fr;q=0.9");
  expect(page.text).toContain("Ce lien ne fonctionne pas");
});

it("writes a sign-in code's email in the requested language", async () => {
  const email = generateEmail();
  await createClient().post("/auth/codes").send({ email, language: "es" }).expect(204);
  await runPendingJobs();
  expect(mailbox.listMail(email)[0].subject).toMatch(/^\d{8} es tu código de Tradehall$/);
});
