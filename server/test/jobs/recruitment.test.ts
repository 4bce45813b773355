import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addMemberWithPermissions, addTestMember } from "../support/businesses";
import { createApplication, createRecruitingBusiness, putProfile, uploadCv } from "../support/jobs";
import { blockUser } from "../support/social";
import { answerInvitation, describeResponse, getRoleId, listNotifications } from "../support/team";
import { context } from "../support/test_server";
import { createTestUser } from "../support/users";

function putStage({ business, path }, stage) {
  return business.owner.client.put(`${path}/stage`).send({ stage });
}

async function postHire({ business, path }, { recruiter = business.owner, rate = "12.5" } = {}) {
  const roleId = await getRoleId(business, "staff");
  return recruiter.client
    .post(`${path}/hire`)
    .send({ roleId, locationIds: null, rate, effectiveDate: "2026-06-01" });
}

async function getOwnView({ applicant, ownPath }) {
  return (await applicant.client.get(ownPath).expect(200)).body;
}

describe("a stage change", () => {
  it("leaves the applicant one notification, of the latest stage", async () => {
    const application = await createApplication();
    await putStage(application, "rejected").expect(204);
    await putStage(application, "interview").expect(204);
    expect(await listNotifications(application.applicant)).toMatchObject([
      { kind: "applicationAdvanced", parameters: { stage: "interview" } }
    ]);
  });

  it("updates the vacancy's count of new applications", async () => {
    const application = await createApplication();
    const { owner, path } = application.business;
    await putStage(application, "shortlisted").expect(204);
    expect((await owner.client.get(`${path}/vacancies`)).body.items).toMatchObject([
      { applicationCount: 1, newApplicationCount: 0 }
    ]);
  });

  it("is refused after a withdrawal", async () => {
    const application = await createApplication();
    await application.applicant.client.post(`${application.ownPath}/withdrawal`).expect(204);
    expect(describeResponse(await putStage(application, "offered"))).toBe(
      "409 APPLICATION_WITHDRAWN"
    );
  });

  it("to hired is refused without a membership", async () => {
    expect(describeResponse(await putStage(await createApplication(), "hired"))).toBe(
      "409 HIRE_NEEDS_INVITATION"
    );
  });
});

it("shows a private note to recruiters and not to the applicant", async () => {
  const application = await createApplication();
  const { client } = application.business.owner;
  await client
    .post(`${application.path}/notes`)
    .send({ id: randomUUID(), text: "Arrived late" })
    .expect(204);
  expect((await client.get(application.path)).body.privateNotes).toMatchObject([
    { text: "Arrived late" }
  ]);
  expect(JSON.stringify(await getOwnView(application))).not.toContain("Arrived late");
});

describe("hiring", () => {
  it("invites the applicant with the rate", async () => {
    const application = await createApplication();
    await postHire(application);
    const { stage, membership } = await getOwnView(application);
    const { rows } = await context.pool.query(
      "SELECT rate::float FROM pay_rates WHERE membership_id = $1",
      [membership.id]
    );
    expect([stage, membership.status, rows]).toEqual(["hired", "invited", [{ rate: 12.5 }]]);
  });

  it("changes nothing when the plan has no room", async () => {
    const application = await createApplication();
    await addTestMember(application.business, "staff");
    await addTestMember(application.business, "staff");
    expect((await postHire(application)).body.code).toBe("MEMBER_LIMIT_REACHED");
    expect(await getOwnView(application)).toMatchObject({ stage: "applied", membership: null });
  });

  it("needs team.manage", async () => {
    const application = await createApplication();
    const recruiter = await addMemberWithPermissions(application.business, ["recruitment.manage"]);
    expect(describeResponse(await postHire(application, { recruiter, rate: null }))).toBe(
      "403 PERMISSION_DENIED"
    );
  });

  it.each([
    ["12.5", "403 PERMISSION_DENIED"],
    [null, "204"]
  ])("by a manager with rate %s returns %s", async (rate, expectedResponse) => {
    const application = await createApplication();
    const recruiter = await addTestMember(application.business, "manager");
    expect(describeResponse(await postHire(application, { recruiter, rate }))).toBe(
      expectedResponse
    );
  });

  it("fixes the stage while the invitation stands", async () => {
    const application = await createApplication();
    await postHire(application);
    expect(describeResponse(await putStage(application, "rejected"))).toBe(
      "409 APPLICANT_ALREADY_HIRED"
    );
  });

  it("can be repeated after the invitation is declined", async () => {
    const application = await createApplication();
    await postHire(application);
    const { membership } = await getOwnView(application);
    await answerInvitation(application.applicant, membership.id, false).expect(204);
    expect(describeResponse(await postHire(application))).toBe("204");
  });
});

describe("candidate search", () => {
  async function createCandidate(overrides = {}) {
    const skill = randomUUID();
    const user = await createTestUser();
    const { owner, path } = await createRecruitingBusiness();
    await putProfile(user, {
      skills: [skill],
      cvMediaId: (await uploadCv(user)).id,
      ...overrides
    }).expect(204);
    const searchCandidates = async () =>
      (await owner.client.get(`${path}/candidates?search=${skill}`).expect(200)).body.items;
    return { user, owner, path, searchCandidates };
  }

  it("finds a person by skill, without the saved CV", async () => {
    const { user, searchCandidates } = await createCandidate();
    const [candidate] = await searchCandidates();
    expect(candidate.id).toBe(user.userId);
    expect(Object.keys(candidate).join()).not.toContain("cv");
  });

  it("hides a person who is not open to work", async () => {
    const { user, owner, path, searchCandidates } = await createCandidate({ isOpenToWork: false });
    expect(await searchCandidates()).toEqual([]);
    await owner.client.get(`${path}/candidates/${user.userId}`).expect(404);
  });

  it("hides a person who blocked the recruiter", async () => {
    const { user, owner, searchCandidates } = await createCandidate();
    await blockUser(user, owner);
    expect(await searchCandidates()).toEqual([]);
  });
});
