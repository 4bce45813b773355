import { randomUUID } from "node:crypto";
import { createTestBusiness, setActiveModules } from "./businesses";
import { uploadFile } from "./media";
import { createTestUser } from "./users";

export async function createRecruitingBusiness(overrides = {}) {
  const business = await createTestBusiness(overrides);
  await setActiveModules(business, ["recruitment", "hr", "payroll"]);
  return business;
}

export function putVacancy(business, { id = randomUUID(), ...overrides } = {}) {
  return business.owner.client.put(`${business.path}/vacancies/${id}`).send({
    title: "Baker",
    description: "Early starts",
    type: "job",
    location: "Bristol",
    isRemote: false,
    minPay: "12",
    maxPay: "14",
    payPeriod: "hour",
    ...overrides
  });
}

export async function createVacancy(business, overrides = {}) {
  return (await putVacancy(business, overrides).expect(200)).body;
}

export function closeVacancy(business, vacancy) {
  return business.owner.client
    .put(`${business.path}/vacancies/${vacancy.id}/status`)
    .send({ status: "closed" });
}

export async function uploadCv(user) {
  return (await uploadFile(user, Buffer.from("%PDF-1.4\n%%EOF\n"), "cv.pdf").expect(200)).body;
}

export function postApplication(user, vacancy, cv, id = randomUUID()) {
  return user.client
    .post(`/vacancies/${vacancy.id}/applications`)
    .send({ id, cvMediaId: cv.id, note: "Hello" });
}

export function putProfile(user, overrides = {}) {
  return user.client.put("/me/candidate-profile").send({
    isOpenToWork: true,
    summary: "",
    location: "",
    skills: [],
    experience: [],
    cvMediaId: null,
    ...overrides
  });
}

/** `path` addresses the application for recruiters, and `ownPath` for the applicant. */
export async function createApplication() {
  const business = await createRecruitingBusiness();
  const vacancy = await createVacancy(business);
  const applicant = await createTestUser("Priya");
  const cv = await uploadCv(applicant);
  const { id } = (await postApplication(applicant, vacancy, cv).expect(200)).body;
  const path = `${business.path}/applications/${id}`;
  return { business, vacancy, applicant, cv, id, path, ownPath: `/me/applications/${id}` };
}
