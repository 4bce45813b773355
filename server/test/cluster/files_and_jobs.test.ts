import { describe, expect, it } from "vitest";
import { createFillerVideo } from "../../dev/filler_video";
import { uploadFile } from "../support/media";
import { context } from "../support/test_server";
import { createTestUser, generateEmail } from "../support/users";
import { startCluster } from "./cluster";

const { first, second, deliveries } = await startCluster();

async function uploadToFirstInstance(content, fileName) {
  const user = await createTestUser();
  const { body } = await uploadFile({ client: first.createClient(user) }, content, fileName).expect(
    200
  );
  return { media: body, client: second.createClient(user) };
}

describe("uploads", () => {
  it("serves a document from the other instance", async () => {
    const { media, client } = await uploadToFirstInstance(Buffer.from("Price list"), "prices.txt");
    expect((await client.get(media.url).expect(200)).text).toBe("Price list");
  });

  it("serves the whole of a video that was stored in several parts", async () => {
    const { media, client } = await uploadToFirstInstance(
      await createFillerVideo(300, 40_000),
      "clip.mp4"
    );
    const { body } = await client.get(media.url).responseType("blob").expect(200);
    expect(body).toHaveLength(media.sizeBytes);
  });

  it("serves a byte range of a video", async () => {
    const { media, client } = await uploadToFirstInstance(
      await createFillerVideo(5, 1000),
      "clip.mp4"
    );
    const response = await client
      .get(media.url)
      .set("Range", "bytes=4-7")
      .responseType("blob")
      .expect(206);
    expect(response.body.toString()).toBe("ftyp");
  });
});

it("runs each job once, whichever instance added it", async () => {
  const emails = Array.from({ length: 20 }, generateEmail);
  await Promise.all(
    emails.map((email, index) =>
      [first, second][index % 2].createClient().post("/auth/codes").send({ email }).expect(204)
    )
  );

  const countJobs = async () =>
    (await context.pool.query("SELECT 1 FROM graphile_worker.jobs")).rowCount;
  await expect.poll(countJobs, { timeout: 30_000 }).toBe(0);
  expect(deliveries.map(delivery => delivery.recipient).sort()).toEqual(emails.sort());
});
