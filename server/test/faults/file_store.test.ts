import { describe, expect, it } from "vitest";
import { expectCleanLedger } from "../support/ledger";
import { createPhoto, uploadFile, uploadPhoto } from "../support/media";
import { context, createClientWith } from "../support/test_server";
import { createTestUser } from "../support/users";
import { createQueuedSales } from "./fault_injection";

function createFailure(code) {
  return () => Promise.reject(Object.assign(new Error(code), { code }));
}

function createClientOn(storageOverrides, user) {
  const storage = { ...context.storage, ...storageOverrides };
  return createClientWith({ storage, logger: context.logger.child({}, { level: "silent" }) }).auth(
    user.tokens.accessToken,
    { type: "bearer" }
  );
}

describe.each([
  ["full", { storeFile: createFailure("ENOSPC") }],
  [
    "unreachable",
    { storeFile: createFailure("ECONNREFUSED"), readFile: createFailure("ECONNREFUSED") }
  ]
])("while the file store is %s", (_state, storageOverrides) => {
  it("refuses an upload with 503", async () => {
    const client = createClientOn(storageOverrides, await createTestUser());
    const { body } = await uploadFile({ client }, await createPhoto(), "photo.jpg");
    expect(body).toMatchObject({ status: 503, code: "SERVICE_UNAVAILABLE" });
  });

  it("still records sales", async () => {
    const { business, sales } = await createQueuedSales();
    const { body } = await createClientOn(storageOverrides, business.owner)
      .post("/sales/sync")
      .send({ sales });
    expect(body.results.map(result => result.status)).toEqual(sales.map(() => "recorded"));
    await expectCleanLedger(business);
  });
});

it("does not acknowledge a photo of which only one variant was stored", async () => {
  const storeFile = (key, sourcePath) =>
    key.endsWith("thumbnail")
      ? createFailure("ENOSPC")()
      : context.storage.storeFile(key, sourcePath);
  const client = createClientOn({ storeFile }, await createTestUser());
  expect((await uploadFile({ client }, await createPhoto(), "photo.jpg")).status).toBe(503);
});

it("serves an acknowledged file again once the store is back", async () => {
  const user = await createTestUser();
  const { url } = await uploadPhoto(user);
  await createClientOn({ readFile: createFailure("ECONNREFUSED") }, user)
    .get(url)
    .expect(503);
  expect((await user.client.get(url)).type).toBe("image/webp");
});
