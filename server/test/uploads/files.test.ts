import { MAX_FILE_BYTES, MAX_STORED_BYTES_PER_USER } from "@tradehall/shared";
import { describe, expect, it } from "vitest";
import { createFillerVideo } from "../../dev/filler_video";
import { deleteUnusedMedia } from "../../src/modules/uploads/media_service";
import { addTestMember, createTestBusiness } from "../support/businesses";
import { uploadFile, uploadPhoto } from "../support/media";
import { createTestProduct } from "../support/products";
import { clock, context, createClient } from "../support/test_server";
import { createTestUser } from "../support/users";

const PDF = Buffer.from("%PDF-1.4\n%%EOF\n");

async function uploadAs(user, content, fileName) {
  return (await uploadFile(user, content, fileName).expect(200)).body;
}

describe("videos", () => {
  it("returns the dimensions and duration", async () => {
    const media = await uploadAs(
      await createTestUser(),
      await createFillerVideo(50, 100),
      "clip.mp4"
    );
    expect(media).toMatchObject({ kind: "video", width: 640, height: 360, durationMs: 2000 });
  });

  it("removes the location tag", async () => {
    const video = await createFillerVideo(5, 100, { raw: { "©xyz": "+51.4545-002.5879/" } });
    expect(video.includes("+51.4545")).toBe(true);
    const media = await uploadAs(await createTestUser(), video, "clip.mp4");
    const { body } = await createClient().get(media.url).expect(200);
    expect(body.includes("+51.4545")).toBe(false);
  });

  it("accepts a video above the limit for other files", async () => {
    const media = await uploadAs(
      await createTestUser(),
      await createFillerVideo(110, MAX_FILE_BYTES / 100),
      "clip.mp4"
    );
    expect(media.sizeBytes).toBeGreaterThan(MAX_FILE_BYTES);
  });
});

describe("documents", () => {
  it("decodes a percent-encoded file name", async () => {
    expect(await uploadAs(await createTestUser(), PDF, "Men%C3%BA.pdf")).toMatchObject({
      kind: "document",
      fileName: "Menú.pdf"
    });
  });

  it("returns 401 without the bearer token", async () => {
    const media = await uploadAs(await createTestUser(), PDF, "menu.pdf");
    expect((await createClient().get(media.url)).status).toBe(401);
  });

  it("returns 404 to another user", async () => {
    const media = await uploadAs(await createTestUser(), PDF, "menu.pdf");
    expect((await (await createTestUser()).client.get(media.url)).status).toBe(404);
  });

  it("returns 415 for an HTML file", async () => {
    expect(
      (await uploadFile(await createTestUser(), Buffer.from("<html></html>"), "page.html")).status
    ).toBe(415);
  });

  it("serves HTML in a .txt file as a sandboxed plain-text attachment", async () => {
    const user = await createTestUser();
    const media = await uploadAs(user, Buffer.from("<html></html>"), "notes.txt");
    expect((await user.client.get(media.url)).headers).toMatchObject({
      "content-type": "text/plain; charset=utf-8",
      "content-disposition": "attachment; filename=notes.txt",
      "content-security-policy": "sandbox; default-src 'none'",
      "x-content-type-options": "nosniff"
    });
  });
});

describe("a product's photo", () => {
  async function createProductPhoto() {
    const business = await createTestBusiness();
    const photo = await uploadPhoto(business.owner);
    await createTestProduct(business, { photoIds: [photo.id] });
    return { business, photo };
  }

  it("is readable by a member who may see products", async () => {
    const { business, photo } = await createProductPhoto();
    const cashier = await addTestMember(business, "cashier");
    expect((await cashier.client.get(`/media/${photo.id}`)).status).toBe(200);
  });

  it("returns 404 to a user outside the business", async () => {
    const { photo } = await createProductPhoto();
    expect((await (await createTestUser()).client.get(`/media/${photo.id}`)).status).toBe(404);
  });

  it("survives the cleanup of unattached uploads", async () => {
    const { photo } = await createProductPhoto();
    clock.advanceMinutes(25 * 60);
    await deleteUnusedMedia(context);
    expect(
      (await context.pool.query("SELECT 1 FROM media WHERE id = $1", [photo.id])).rowCount
    ).toBe(1);
  });
});

describe("storage", () => {
  it("deletes the file of an upload that is unattached after 24 hours", async () => {
    const photo = await uploadPhoto(await createTestUser());
    clock.advanceMinutes(25 * 60);
    await deleteUnusedMedia(context);
    await expect(context.storage.readFile(`${photo.id}-original`)).rejects.toThrow("ENOENT");
  });

  it("returns 413 STORAGE_QUOTA_EXCEEDED when the user's files fill the quota", async () => {
    const user = await createTestUser();
    await context.pool.query(
      `INSERT INTO media (id, owner_id, kind, mime, size_bytes, created_at)
       SELECT gen_random_uuid(), $1, 'video', 'video/mp4', $2, now() FROM generate_series(1, 64)`,
      [user.userId, MAX_STORED_BYTES_PER_USER / 64]
    );
    expect((await uploadFile(user, PDF, "menu.pdf")).body.code).toBe("STORAGE_QUOTA_EXCEEDED");
  });
});
