import { runPendingJobs } from "./test_server";

export function uploadImportFile(business, kind, content, user = business.owner) {
  return user.client
    .post(`${business.path}/imports`)
    .query({ kind })
    .attach("file", Buffer.from(content), "upload");
}

async function postImportStep(business, kind, content, step, settings) {
  const { body: upload } = await uploadImportFile(business, kind, content).expect(200);
  const path = `${business.path}/imports/${upload.id}`;
  const { body } = await business.owner.client
    .post(`${path}/${step}`)
    .send({ mapping: upload.mapping, locationId: business.locationId, ...settings })
    .expect(200);
  return { path, body };
}

export async function previewFile(business, kind, content, settings = {}) {
  return (await postImportStep(business, kind, content, "preview", settings)).body;
}

/** Runs the import to its end, and returns its status. */
export async function importFile(business, kind, content, settings = {}) {
  const { path } = await postImportStep(business, kind, content, "start", settings);
  await runPendingJobs();
  return (await business.owner.client.get(path).expect(200)).body;
}

export async function listRecords(business, kind) {
  return (await business.owner.client.get(`${business.path}/${kind}`).expect(200)).body.items;
}

export async function exportFile(business, kind, user = business.owner) {
  return (
    await user.client
      .get(`${business.path}/exports/${kind}`)
      .query({ locationId: business.locationId })
      .expect(200)
  ).text;
}
