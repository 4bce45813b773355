import { MAX_FILE_BYTES } from "@tradehall/shared";
import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { clock, createClient } from "../support/test_server";
import { createPhoto, uploadFile, uploadPhoto } from "../support/media";
import { createTestUser } from "../support/users";

describe("POST /media", () => {
  it("returns the dimensions of an image", async () => {
    expect(await uploadPhoto(await createTestUser())).toMatchObject({
      kind: "image",
      width: 60,
      height: 40
    });
  });

  it("removes EXIF metadata", async () => {
    const media = await uploadPhoto(await createTestUser());
    const { body } = await createClient().get(media.url).expect(200);
    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });

  it("returns 415 for an SVG file named as a JPEG", async () => {
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>');
    expect((await uploadFile(await createTestUser(), svg, "photo.jpg")).status).toBe(415);
  });

  it("returns 415 for a truncated image", async () => {
    const truncatedPhoto = (await createPhoto()).subarray(0, 100);
    expect((await uploadFile(await createTestUser(), truncatedPhoto, "photo.jpg")).status).toBe(
      415
    );
  });

  it("returns 413 with the limit for an oversized image", async () => {
    const oversizedPhoto = Buffer.concat([await createPhoto(), Buffer.alloc(MAX_FILE_BYTES)]);
    const response = await uploadFile(await createTestUser(), oversizedPhoto, "photo.jpg");
    expect(response.body).toMatchObject({ status: 413, parameters: { maxMegabytes: "25" } });
  });
});

describe("media links", () => {
  it("returns 403 after 15 minutes", async () => {
    const media = await uploadPhoto(await createTestUser());
    clock.advanceMinutes(15);
    expect((await createClient().get(media.url)).status).toBe(403);
  });

  it("returns 403 for another file's signature", async () => {
    const user = await createTestUser();
    const [media, otherMedia] = [await uploadPhoto(user), await uploadPhoto(user)];
    expect((await createClient().get(media.url.replace(media.id, otherMedia.id))).status).toBe(403);
  });
});

describe("PUT /me/profile", () => {
  function setAvatar(user, media) {
    return user.client
      .put("/me/profile")
      .send({ name: "Ada", headline: "", avatarMediaId: media.id });
  }

  it("returns a readable avatarUrl", async () => {
    const user = await createTestUser();
    const { body } = await setAvatar(user, await uploadPhoto(user));
    expect((await createClient().get(body.avatarUrl)).type).toBe("image/webp");
  });

  it("refuses another user's upload as the avatar", async () => {
    const media = await uploadPhoto(await createTestUser());
    expect((await setAvatar(await createTestUser(), media)).body.code).toBe("MEDIA_UNAVAILABLE");
  });
});
