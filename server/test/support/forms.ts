import { randomUUID } from "node:crypto";
import { createTestBusiness, setActiveModules } from "./businesses";
import { createClient } from "./test_server";

export async function createPublishingBusiness() {
  const business = await createTestBusiness();
  await setActiveModules(business, [...business.activeModules, "forms", "website"]);
  return business;
}

export function buildField(type, overrides = {}) {
  return { id: randomUUID(), type, label: type, isRequired: true, options: [], ...overrides };
}

export function putForm(business, form) {
  return business.owner.client.put(`${business.path}/forms/${form.id}`).send(form);
}

export function buildForm(overrides = {}) {
  const fields = [
    buildField("shortText", { label: "Name" }),
    buildField("email", { label: "Email" })
  ];
  return {
    id: randomUUID(),
    title: "Contact us",
    description: "",
    fields,
    isOpen: true,
    createsLead: false,
    ...overrides
  };
}

export async function createTestForm(business, overrides?) {
  const form = buildForm(overrides);
  await putForm(business, form).expect(204);
  return form;
}

/** Posts as a browser does. `values` are the answers, in the order of the form's fields. */
export function postAnswers(path, form, values, overrides = {}) {
  const answers = Object.fromEntries(values.map((value, index) => [form.fields[index].id, value]));
  const pairs = Object.entries({
    responseId: randomUUID(),
    version: 1,
    ...answers,
    ...overrides
  }).flatMap(([name, value]) => [value].flat().map(item => [name, item]));
  return createClient().post(path).type("form").send(new URLSearchParams(pairs).toString());
}

export async function listResponses(business, form) {
  return (
    await business.owner.client.get(`${business.path}/forms/${form.id}/responses`).expect(200)
  ).body.items;
}
