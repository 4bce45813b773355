import { extractImages } from "unpdf";
import { describe, expect, it } from "vitest";
import { addTestLocation, addTestMember } from "../support/businesses";
import {
  buildTextLine,
  createBusinessWithContact,
  createTestDocument,
  getDocumentPath,
  postPayment
} from "../support/documents";
import { uploadPhoto } from "../support/media";
import { readPdfPages } from "../support/pdf";
import { createSendableDocument } from "../support/sending";
import { context } from "../support/test_server";

async function downloadPdf(business, document) {
  const request = business.owner.client.get(`${getDocumentPath(business, document)}/pdf`);
  return (await request.expect("Content-Type", "application/pdf")).body;
}

async function renderPages(lines) {
  const { business, contact } = await createBusinessWithContact();
  return readPdfPages(
    await downloadPdf(business, await createTestDocument(business, contact, lines))
  );
}

describe("a document's PDF", () => {
  it.each(["Łódź Żywność Phở", "Καφενείο Ψαρρά", "Пекарня Їжачок"])(
    "prints the name %s",
    async name => {
      const { business, document } = await createSendableDocument({}, { name });
      expect((await readPdfPages(await downloadPdf(business, document)))[0]).toContain(name);
    }
  );

  it("prints both addresses and tax numbers", async () => {
    const { business, document } = await createSendableDocument(
      {},
      { address: "3 Quay\nBath", taxNumber: "GB2" }
    );
    await context.pool.query(
      "UPDATE businesses SET address = '1 Mill Rd', tax_number = 'GB1' WHERE id = $1",
      [business.id]
    );
    const [page] = await readPdfPages(await downloadPdf(business, document));
    expect(page).toContain("Corner Shop 1 Mill Rd Tax number GB1");
    expect(page).toContain("Grace Hopper 3 Quay Bath Tax number GB2");
  });

  it("embeds the logo", async () => {
    const { business, document } = await createSendableDocument();
    const logo = await uploadPhoto(business.owner);
    await context.pool.query("UPDATE businesses SET logo_media_id = $2 WHERE id = $1", [
      business.id,
      logo.id
    ]);
    const images = await extractImages(new Uint8Array(await downloadPdf(business, document)), 1);
    expect(images).toMatchObject([{ width: 60, height: 40 }]);
  });

  it("adds up net and tax for each rate", async () => {
    const [page] = await renderPages([
      buildTextLine("10.00", { taxRate: "0.05" }),
      buildTextLine("90.00", { taxRate: "0.2" }),
      buildTextLine("10.00", { taxRate: "0.20" })
    ]);
    expect(page).toContain("20% £100.00 £20.00 5% £10.00 £0.50");
  });

  it("repeats the table header and numbers each page of a long document", async () => {
    const pages = await renderPages(Array.from({ length: 60 }, () => buildTextLine("1.00")));
    expect(pages).toHaveLength(3);
    pages.forEach((page, index) => {
      expect(page).toContain("Description Qty Price Tax Amount");
      expect(page).toContain(`Page ${index + 1} of 3`);
    });
    expect(pages.join().match(/Consulting/g)).toHaveLength(60);
  });

  it("shows what is left to pay after a payment", async () => {
    const { business, document } = await createSendableDocument();
    await postPayment(business, document, "50.00").expect(200);
    expect((await readPdfPages(await downloadPdf(business, document)))[0]).toContain(
      "Left to pay £70.00"
    );
  });

  it("returns 403 to a member of another location", async () => {
    const { business, path } = await createSendableDocument();
    const manager = await addTestMember(business, "manager", [await addTestLocation(business)]);
    expect((await manager.client.get(`${path}/pdf`)).body.code).toBe("LOCATION_DENIED");
  });
});

describe("a statement's PDF", () => {
  it("lists invoices and payments with a running balance", async () => {
    const { business, document, client } = await createSendableDocument();
    await postPayment(business, document, "50.00").expect(200);
    const { body } = await client
      .get(`${business.path}/contacts/${document.contactId}/statement/sales/pdf`)
      .query({ from: "2026-06-01", to: "2026-06-30" })
      .expect(200);
    const [page] = await readPdfPages(body);
    expect(page).toMatch(/15 Jun 2026 £120.00 £120.00 ?Invoice INV-2026-0001/);
    expect(page).toMatch(/15 Jun 2026 -£50.00 £70.00 ?Payment/);
    expect(page).toContain("Balance due £70.00");
  });
});
