import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, it } from "vitest";
import { setActiveModules } from "../support/businesses";
import { closeVacancy, createRecruitingBusiness, createVacancy, putVacancy } from "../support/jobs";
import { describeResponse } from "../support/team";
import { context } from "../support/test_server";
import { createTestUser } from "../support/users";

async function searchTitles(business, query = {}) {
  const { client } = await createTestUser();
  const { body } = await client
    .get("/vacancies")
    .query({ employerId: business.id, ...query })
    .expect(200);
  return body.items.map(vacancy => vacancy.title).sort();
}

describe("vacancy search", () => {
  let business;
  beforeAll(async () => {
    business = await createRecruitingBusiness({ name: "Juniper" });
    await createVacancy(business);
    await createVacancy(business, {
      title: "Designer",
      description: "A logo",
      type: "freelance",
      location: "Leeds",
      isRemote: true,
      minPay: "400",
      maxPay: null,
      payPeriod: "project"
    });
  });

  it.each([
    [{ search: "bake" }, ["Baker"]],
    [{ search: "LOGO" }, ["Designer"]],
    [{ search: "junip" }, ["Baker", "Designer"]],
    [{ search: "%" }, []],
    [{ type: "freelance" }, ["Designer"]],
    [{ location: "bris" }, ["Baker"]],
    [{ isRemote: true }, ["Designer"]],
    [{ minPay: "14", payPeriod: "hour" }, ["Baker"]],
    [{ minPay: "14.01", payPeriod: "hour" }, []]
  ])("with %o returns %o", async (query, expectedTitles) => {
    expect(await searchTitles(business, query)).toEqual(expectedTitles);
  });
});

it.each([
  ["it is closed", (business, vacancy) => closeVacancy(business, vacancy).expect(204)],
  ["recruitment is switched off", business => setActiveModules(business, [])],
  [
    "the business is closed",
    business =>
      context.pool.query("UPDATE businesses SET closed_at = now() WHERE id = $1", [business.id])
  ]
])("hides a vacancy from search when %s", async (_, hideVacancy) => {
  const business = await createRecruitingBusiness();
  await hideVacancy(business, await createVacancy(business));
  expect(await searchTitles(business)).toEqual([]);
});

it("edits a vacancy that is saved again with the same id", async () => {
  const business = await createRecruitingBusiness();
  const { id } = await createVacancy(business);
  await createVacancy(business, { id, title: "Head baker" });
  expect(await searchTitles(business)).toEqual(["Head baker"]);
});

it("refuses a maxPay below minPay", async () => {
  const { body } = await putVacancy(await createRecruitingBusiness(), { maxPay: "9.50" });
  expect(body).toMatchObject({ code: "PAY_RANGE_INVALID", field: "maxPay" });
});

it("refuses to edit or close another business's vacancy", async () => {
  const vacancy = await createVacancy(await createRecruitingBusiness());
  const other = await createRecruitingBusiness();
  expect(describeResponse(await putVacancy(other, { id: vacancy.id }))).toBe("409 ID_CONFLICT");
  await closeVacancy(other, vacancy).expect(404);
});

it("lists a vacancy as saved only until it is removed", async () => {
  const { id } = await createVacancy(await createRecruitingBusiness());
  const { client } = await createTestUser();
  await client.put(`/me/saved-vacancies/${id}`).send({ isSaved: true }).expect(204);
  expect((await client.get("/me/saved-vacancies")).body.items).toMatchObject([
    { id, isSaved: true }
  ]);
  await client.put(`/me/saved-vacancies/${id}`).send({ isSaved: false }).expect(204);
  expect((await client.get("/me/saved-vacancies")).body.items).toEqual([]);
});

it("returns 404 when an unknown vacancy is saved", async () => {
  const { client } = await createTestUser();
  const response = await client.put(`/me/saved-vacancies/${randomUUID()}`).send({ isSaved: true });
  expect(response.status).toBe(404);
});
