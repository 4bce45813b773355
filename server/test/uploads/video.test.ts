import { describe, expect, it } from "vitest";
import { createFillerVideo } from "../../dev/filler_video";
import { createPhoto, uploadFile } from "../support/media";
import { createClient } from "../support/test_server";
import { createTestUser } from "../support/users";

async function uploadVideo(user) {
  return (await uploadFile(user, await createFillerVideo(50, 100), "clip.mp4").expect(200)).body;
}

function uploadPoster(user, video, content) {
  return user.client.put(`/media/${video.id}/poster`).attach("file", content, "poster.jpg");
}

describe("range requests", () => {
  it("returns the requested bytes with status 206", async () => {
    const video = await uploadVideo(await createTestUser());
    const wholeFile = await createClient().get(video.url).expect(200);
    const part = await createClient().get(video.url).set("Range", "bytes=10-29").expect(206);
    expect(part.headers["content-range"]).toBe(`bytes 10-29/${video.sizeBytes}`);
    expect(part.body).toEqual(wholeFile.body.subarray(10, 30));
  });

  it("returns the last bytes for a suffix range", async () => {
    const video = await uploadVideo(await createTestUser());
    const wholeFile = await createClient().get(video.url).expect(200);
    const part = await createClient().get(video.url).set("Range", "bytes=-16").expect(206);
    expect(part.body).toEqual(wholeFile.body.subarray(-16));
  });

  it("returns 416 for a range past the end", async () => {
    const video = await uploadVideo(await createTestUser());
    const response = await createClient().get(video.url).set("Range", `bytes=${video.sizeBytes}-`);
    expect(response.status).toBe(416);
    expect(response.headers["content-range"]).toBe(`bytes */${video.sizeBytes}`);
  });
});

describe("poster frames", () => {
  it("serves the poster as the video's thumbnail", async () => {
    const user = await createTestUser();
    const { body } = await uploadPoster(user, await uploadVideo(user), await createPhoto()).expect(
      200
    );
    expect((await createClient().get(body.thumbnailUrl).expect(200)).type).toBe("image/webp");
  });

  it("returns 404 for another user's video", async () => {
    const video = await uploadVideo(await createTestUser());
    expect((await uploadPoster(await createTestUser(), video, await createPhoto())).status).toBe(
      404
    );
  });

  it("returns 415 for a poster that is not an image", async () => {
    const user = await createTestUser();
    expect(
      (await uploadPoster(user, await uploadVideo(user), Buffer.from("%PDF-1.4\n"))).status
    ).toBe(415);
  });
});
