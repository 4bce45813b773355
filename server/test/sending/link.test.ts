import { describe, expect, it } from "vitest";
import { getTestDocument, postDocumentAction } from "../support/documents";
import { createSendableDocument } from "../support/sending";
import { clock, context, createClient, createClientWith } from "../support/test_server";

async function createLinkedDocument(overrides = {}, contactOverrides = {}) {
  const sendable = await createSendableDocument({ kind: "quote", ...overrides }, contactOverrides);
  const { body } = await sendable.client.put(`${sendable.path}/link`).expect(200);
  return { ...sendable, url: body.url, linkPath: body.url.replace(context.config.PUBLIC_URL, "") };
}

describe("a document's link", () => {
  it("shows the document without an account, and asks not to be indexed", async () => {
    const { linkPath } = await createLinkedDocument();
    const page = await createClient()
      .get(linkPath)
      .expect("X-Robots-Tag", /noindex/);
    expect(page.text).toContain("Quotation QUO-2026-0001");
  });

  it("escapes users' text", async () => {
    const { linkPath } = await createLinkedDocument(
      { notes: "<b>Note</b>" },
      { name: "<b>Ann</b>" }
    );
    const { text } = await createClient().get(linkPath);
    expect(text).toContain("&lt;b&gt;Ann&lt;/b&gt;");
    expect(text).not.toContain("<b>");
  });

  it("serves the PDF", async () => {
    const { linkPath } = await createLinkedDocument();
    const { body } = await createClient().get(linkPath.replace("?", ".pdf?")).expect(200);
    expect(body.toString("latin1")).toMatch(/^%PDF-/);
  });

  it("keeps its address when it is shared again", async () => {
    const { client, path, url } = await createLinkedDocument();
    expect((await client.put(`${path}/link`)).body.url).toBe(url);
  });

  it("returns a 404 page once it is turned off", async () => {
    const { client, path, linkPath } = await createLinkedDocument();
    await client.delete(`${path}/link`).expect(204);
    expect((await createClient().get(linkPath).expect(404)).text).toContain(
      "This link doesn’t work"
    );
  });

  it("returns 404 for a truncated token", async () => {
    const { linkPath } = await createLinkedDocument();
    expect((await createClient().get(linkPath.slice(0, -1))).status).toBe(404);
  });

  it("is refused for a draft", async () => {
    const { client, path } = await createSendableDocument({ shouldIssue: false });
    expect((await client.put(`${path}/link`)).body.code).toBe("DOCUMENT_NOT_ACTIVE");
  });

  it("returns 429 past the limit for one IP address", async () => {
    const { linkPath } = await createLinkedDocument();
    const client = createClientWith({
      config: { ...context.config, DOCUMENT_LINK_REQUESTS_PER_IP_PER_MINUTE: 1 }
    });
    await client.get(linkPath).expect(200);
    expect((await client.get(linkPath)).status).toBe(429);
  });
});

describe("accepting a linked quotation", () => {
  it("does not happen on a GET", async () => {
    const { business, document, linkPath } = await createLinkedDocument();
    await createClient().get(linkPath).expect(200);
    expect((await getTestDocument(business, document)).status).toBe("sent");
  });

  it("accepts it and notifies the owner once for a double submission", async () => {
    const { business, client, document, linkPath } = await createLinkedDocument();
    await Promise.all([1, 2].map(() => createClient().post(linkPath).expect(303)));
    expect((await getTestDocument(business, document)).status).toBe("accepted");
    expect((await client.get("/me/notifications")).body.items).toMatchObject([
      { kind: "quotationAccepted", subjectId: document.id }
    ]);
  });

  it("changes nothing after its last valid day, and says so", async () => {
    const { linkPath } = await createLinkedDocument({ dueDate: "2026-06-15" });
    clock.setTime("2026-06-15T23:00:00Z");
    await createClient().post(linkPath).expect(303);
    expect((await createClient().get(linkPath)).text).toContain("This quotation has expired");
  });

  it("changes nothing once it is cancelled", async () => {
    const { business, document, linkPath } = await createLinkedDocument();
    await postDocumentAction(business, document, "cancel").expect(200);
    await createClient().post(linkPath).expect(303);
    expect((await getTestDocument(business, document)).status).toBe("cancelled");
  });
});
