import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { purgeDueAccounts } from "../../src/modules/account/account_service";
import { deleteUnusedMedia } from "../../src/modules/uploads/media_service";
import { addTestMember } from "../support/businesses";
import {
  closeVacancy,
  createApplication,
  createRecruitingBusiness,
  createVacancy,
  postApplication,
  putProfile,
  uploadCv
} from "../support/jobs";
import { uploadPhoto } from "../support/media";
import { blockUser } from "../support/social";
import { describeResponse, listNotifications } from "../support/team";
import { clock, context } from "../support/test_server";
import { createTestUser } from "../support/users";

async function getReadStatus(user, cv) {
  return (await user.client.get(cv.url)).status;
}

describe("applying", () => {
  it("notifies the recruiters", async () => {
    const { business, id } = await createApplication();
    expect(await listNotifications(business.owner)).toMatchObject([
      { kind: "applicationReceived", subjectId: id }
    ]);
  });

  it("accepts one of two concurrent applications to a vacancy", async () => {
    const { business, applicant, cv } = await createApplication();
    const vacancy = await createVacancy(business);
    const responses = await Promise.all([
      postApplication(applicant, vacancy, cv),
      postApplication(applicant, vacancy, cv)
    ]);
    expect(responses.map(describeResponse).sort()).toEqual(["200", "409 ALREADY_APPLIED"]);
  });

  it("returns the first result to a retry", async () => {
    const { vacancy, applicant, cv, id } = await createApplication();
    expect((await postApplication(applicant, vacancy, cv, id)).body.id).toBe(id);
  });

  it("is refused for a closed vacancy", async () => {
    const { business, vacancy } = await createApplication();
    await closeVacancy(business, vacancy);
    const user = await createTestUser();
    expect(describeResponse(await postApplication(user, vacancy, await uploadCv(user)))).toBe(
      "409 VACANCY_CLOSED"
    );
  });

  it.each([
    ["another user's CV", (_user, otherCv) => otherCv],
    ["a photo", user => uploadPhoto(user)],
    ["an unknown file", () => ({ id: randomUUID() })]
  ])("is refused with %s", async (_, getFile) => {
    const { vacancy, cv } = await createApplication();
    const user = await createTestUser();
    const { body } = await postApplication(user, vacancy, await getFile(user, cv));
    expect(body.code).toBe("MEDIA_UNAVAILABLE");
  });
});

describe("an application", () => {
  it("is not found by another user", async () => {
    const { business, ownPath } = await createApplication();
    const { client } = business.owner;
    await client.get(ownPath).expect(404);
    await client.post(`${ownPath}/withdrawal`).expect(404);
    expect((await client.get("/me/applications")).body.items).toEqual([]);
  });

  it("is not found by another business", async () => {
    const { id } = await createApplication();
    const other = await createRecruitingBusiness();
    expect((await other.owner.client.get(`${other.path}/applications/${id}`)).status).toBe(404);
  });

  it("is deleted by a purge, with its CV", async () => {
    const { applicant, cv, id } = await createApplication();
    await putProfile(applicant, { cvMediaId: cv.id }).expect(204);
    await applicant.client.post("/me/deletion").send({ confirmation: "DELETE" });
    clock.advanceMinutes(30 * 24 * 60);
    await purgeDueAccounts(context);
    await deleteUnusedMedia(context);
    const { rows } = await context.pool.query(
      "SELECT id FROM applications WHERE id = $1 UNION SELECT id FROM media WHERE id = $2",
      [id, cv.id]
    );
    expect(rows).toEqual([]);
  });
});

describe("a CV", () => {
  it("is readable only by its owner and that employer's recruiters", async () => {
    const { business, applicant, cv } = await createApplication();
    const readers = [
      applicant,
      business.owner,
      await addTestMember(business, "cashier"),
      (await createRecruitingBusiness()).owner
    ];
    expect(await Promise.all(readers.map(user => getReadStatus(user, cv)))).toEqual([
      200, 200, 404, 404
    ]);
  });

  it("stays with a past application when the saved CV is replaced", async () => {
    const { business, applicant, cv } = await createApplication();
    await putProfile(applicant, { cvMediaId: cv.id }).expect(204);
    await putProfile(applicant, { cvMediaId: (await uploadCv(applicant)).id }).expect(204);
    expect(await getReadStatus(business.owner, cv)).toBe(200);
  });

  it("is not readable by an employer who received a different one", async () => {
    const { business, applicant } = await createApplication();
    const savedCv = await uploadCv(applicant);
    await putProfile(applicant, { cvMediaId: savedCv.id }).expect(204);
    expect(await getReadStatus(business.owner, savedCv)).toBe(404);
  });

  it("is not readable by the employer after a withdrawal", async () => {
    const { business, applicant, cv, ownPath } = await createApplication();
    await putProfile(applicant, { cvMediaId: cv.id }).expect(204);
    await applicant.client.post(`${ownPath}/withdrawal`).expect(204);
    expect(await getReadStatus(business.owner, cv)).toBe(404);
  });

  it("is hidden, with its application, from a blocked recruiter", async () => {
    const { business, applicant, cv, path } = await createApplication();
    await blockUser(applicant, business.owner);
    await business.owner.client.get(path).expect(404);
    expect(await getReadStatus(business.owner, cv)).toBe(404);
  });
});
