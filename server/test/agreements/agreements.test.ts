import { createHash, randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addTestMember, createTestBusiness, setActiveModules } from "../support/businesses";
import { uploadFile } from "../support/media";
import { context, createClient, mailbox, runPendingJobs } from "../support/test_server";
import { generateEmail } from "../support/users";

const PDF = Buffer.from("%PDF-1.4\n% terms\n%%EOF\n");
const PDF_HASH = createHash("sha256").update(PDF).digest("hex");

async function listMail(email) {
  await runPendingJobs();
  return mailbox.listMail(email);
}

async function createSentAgreement(overrides = {}) {
  const business = await createTestBusiness();
  await setActiveModules(business, ["projects"]);
  const { client } = business.owner;
  const path = `${business.path}/agreements/${randomUUID()}`;
  const mediaId = (await uploadFile(business.owner, PDF, "terms.pdf")).body.id;
  const input = {
    title: "Terms",
    message: "",
    mediaId,
    recipientName: "Grace",
    recipientEmail: generateEmail(),
    projectId: null,
    ...overrides
  };
  await client.put(path).send(input).expect(204);
  const link = new URL((await listMail(input.recipientEmail))[0].text.match(/http\S+/)[0]);
  return {
    business,
    client,
    path,
    input,
    link,
    signAsMember: () => client.post(`${path}/signature`).send({ fileHash: PDF_HASH }),
    signAsRecipient: () =>
      createClient()
        .post(link.pathname + link.search)
        .type("form")
        .send({ signerName: "Grace Hopper", fileHash: PDF_HASH, isAgreed: "on" }),
    async replaceFile() {
      const { body } = await uploadFile(
        business.owner,
        Buffer.from("%PDF-1.4\n% other terms\n"),
        "terms.pdf"
      );
      return client.put(path).send({ ...input, mediaId: body.id });
    }
  };
}

describe("signing", () => {
  it("records who signed on each side, when, and the file's hash", async () => {
    const { client, path, business, input, signAsMember, signAsRecipient } =
      await createSentAgreement();
    await signAsRecipient().expect(303);
    await signAsMember().expect(204);
    const { fileHash, signatures } = (await client.get(path).expect(200)).body;
    expect(fileHash).toBe(PDF_HASH);
    expect(
      signatures
        .map(({ side, signerEmail, signedAt }) => [
          side,
          signerEmail,
          new Date(signedAt).toISOString()
        ])
        .sort()
    ).toEqual([
      ["business", business.owner.email, "2026-06-15T12:00:00.000Z"],
      ["recipient", input.recipientEmail, "2026-06-15T12:00:00.000Z"]
    ]);
  });

  it("counts a double submission once", async () => {
    const { client, path, signAsRecipient } = await createSentAgreement();
    await Promise.all([signAsRecipient().expect(303), signAsRecipient().expect(303)]);
    expect((await client.get(path)).body.signatures).toHaveLength(1);
  });

  it("mails the recipient the hash once both have signed", async () => {
    const { input, signAsMember, signAsRecipient } = await createSentAgreement();
    await signAsMember().expect(204);
    await signAsRecipient().expect(303);
    expect((await listMail(input.recipientEmail))[0].text).toContain(PDF_HASH);
  });

  it("refuses a signature for a file that was replaced since it was read", async () => {
    const { replaceFile, signAsRecipient } = await createSentAgreement();
    await replaceFile();
    expect((await signAsRecipient()).status).toBe(409);
  });

  it("refuses a signature after the agreement is withdrawn", async () => {
    const { client, path, signAsRecipient } = await createSentAgreement();
    await client.post(`${path}/cancel`).expect(204);
    expect((await signAsRecipient()).status).toBe(409);
  });
});

describe("a signed agreement", () => {
  it("refuses another file after the first signature", async () => {
    const { replaceFile, signAsRecipient } = await createSentAgreement();
    await signAsRecipient().expect(303);
    expect((await replaceFile()).body.code).toBe("AGREEMENT_SIGNED");
  });

  it("keeps its hash against a direct update too", async () => {
    const { business, signAsMember } = await createSentAgreement();
    await signAsMember().expect(204);
    await expect(
      context.pool.query("UPDATE agreements SET file_hash = 'other' WHERE business_id = $1", [
        business.id
      ])
    ).rejects.toThrow("foreign key");
  });

  it("cannot be withdrawn once both have signed", async () => {
    const { client, path, signAsMember, signAsRecipient } = await createSentAgreement();
    await signAsMember().expect(204);
    await signAsRecipient().expect(303);
    expect((await client.post(`${path}/cancel`)).body.code).toBe("AGREEMENT_SIGNED");
  });
});

describe("access", () => {
  it("gives the recipient the file's exact bytes", async () => {
    const { link } = await createSentAgreement();
    expect(
      (await createClient().get(`${link.pathname}/file${link.search}`).expect(200)).body
    ).toEqual(PDF);
  });

  it("voids the link when the recipient's address changes", async () => {
    const { client, path, input, link } = await createSentAgreement();
    await client
      .put(path)
      .send({ ...input, recipientEmail: generateEmail() })
      .expect(204);
    expect((await createClient().get(link.pathname + link.search)).status).toBe(404);
  });

  it("shows markup on the recipient's page as text", async () => {
    const markup = '"><img src=x>';
    const { link } = await createSentAgreement({
      title: markup,
      message: markup,
      recipientName: markup
    });
    expect(
      (
        await createClient()
          .get(link.pathname + link.search)
          .expect(200)
      ).text
    ).not.toContain("<img src=x");
  });

  it("returns 404 for the file to a member who does not manage projects", async () => {
    const { business, input } = await createSentAgreement();
    expect(
      (await (await addTestMember(business, "staff")).client.get(`/files/${input.mediaId}`)).status
    ).toBe(404);
  });
});
