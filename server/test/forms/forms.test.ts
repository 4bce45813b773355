import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { MAX_VISITOR_RESPONSES_PER_DAY } from "../../src/modules/forms/visitor_submission";
import { addTestMember } from "../support/businesses";
import {
  buildField,
  buildForm,
  createPublishingBusiness,
  createTestForm,
  listResponses,
  postAnswers,
  putForm
} from "../support/forms";
import { clock, context, createClient, createClientWith } from "../support/test_server";

const ANSWERS = ["Grace Hopper", "grace@example.test"];

async function createLinkedForm(overrides?) {
  const business = await createPublishingBusiness();
  const form = await createTestForm(business, overrides);
  const { body } = await business.owner.client
    .put(`${business.path}/forms/${form.id}/link`)
    .expect(200);
  const { pathname, search } = new URL(body.url);
  return { business, form, path: pathname + search };
}

async function listLeads(business) {
  const { rows } = await context.pool.query(
    "SELECT stage, source, name, email FROM leads JOIN contacts ON contacts.id = contact_id WHERE leads.business_id = $1",
    [business.id]
  );
  return rows;
}

describe("answers", () => {
  it.each([
    ["number", "-12.5", "-12.5"],
    ["date", "2026-02-28", "2026-02-28"],
    ["singleChoice", "Tea", "Tea"],
    ["multipleChoice", ["Tea", "Coffee"], ["Tea", "Coffee"]],
    ["multipleChoice", "Tea", ["Tea"]],
    ["checkbox", "on", true],
    ["email", " Grace@Example.test ", "grace@example.test"],
    ["phone", "+44 117 496 0000", "+44 117 496 0000"],
    ["longText", "One\r\nTwo", "One\nTwo"]
  ])("stores a %s answer of %j", async (type, value, expectedAnswer) => {
    const { business, form, path } = await createLinkedForm({
      fields: [buildField(type, { options: ["Tea", "Coffee"] })]
    });
    await postAnswers(path, form, [value]).expect(303);
    expect(Object.values((await listResponses(business, form))[0].answers)).toEqual([
      expectedAnswer
    ]);
  });

  it.each([
    ["number", "twelve"],
    ["date", "2026-02-30"],
    ["singleChoice", "Juice"],
    ["checkbox", []],
    ["email", "grace"],
    ["phone", "call me"],
    ["shortText", "  "]
  ])("refuses a %s answer of %j", async (type, value) => {
    const { form, path } = await createLinkedForm({
      fields: [buildField(type, { options: ["Tea"] })]
    });
    expect((await postAnswers(path, form, [value])).status).toBe(422);
  });

  it("shows a refused form again with what was typed, as text", async () => {
    const { form, path } = await createLinkedForm();
    const { text } = await postAnswers(path, form, ['"><script>', "grace"]);
    expect(text).toContain('value="&quot;&gt;&lt;script&gt;"');
    expect(text).toContain("Please check this answer.");
  });

  it("records a response that is posted twice once", async () => {
    const { business, form, path } = await createLinkedForm();
    const responseId = randomUUID();
    await Promise.all(
      [1, 2].map(() => postAnswers(path, form, ANSWERS, { responseId }).expect(303))
    );
    expect(await listResponses(business, form)).toHaveLength(1);
  });

  it("takes a member's response from the app", async () => {
    const { business, form } = await createLinkedForm({
      fields: [buildField("checkbox", { isRequired: false })]
    });
    const member = await addTestMember(business, "staff");
    await member.client
      .post(`${business.path}/forms/${form.id}/responses`)
      .send({ id: randomUUID(), version: 1, answers: {} })
      .expect(204);
    expect(await listResponses(business, form)).toMatchObject([{ memberName: expect.any(String) }]);
  });
});

describe("editing", () => {
  it("keeps an old response with the questions that it answered", async () => {
    const { business, form, path } = await createLinkedForm();
    await postAnswers(path, form, ANSWERS).expect(303);
    await putForm(business, { ...form, fields: [buildField("phone")] }).expect(204);
    expect((await listResponses(business, form))[0].fields.map(field => field.label)).toEqual([
      "Name",
      "Email"
    ]);
  });

  it("accepts the answers to questions that were on screen before an edit", async () => {
    const { business, form, path } = await createLinkedForm();
    await putForm(business, { ...form, fields: [buildField("phone")] }).expect(204);
    expect((await postAnswers(path, form, ANSWERS)).status).toBe(303);
  });

  it("exports a removed question's column, and formulas as text", async () => {
    const { business, form, path } = await createLinkedForm();
    await postAnswers(path, form, ["=1+1", ANSWERS[1]]).expect(303);
    await putForm(business, {
      ...form,
      fields: [{ ...form.fields[1], label: "Your email" }]
    }).expect(204);
    const { text } = await business.owner.client
      .get(`${business.path}/forms/${form.id}/responses.csv`)
      .expect(200);
    expect(Papa.parse(text).data).toEqual([
      ["Received", "Filled in by", "Your email", "Name"],
      ["2026-06-15 13:00", "Visitor", ANSWERS[1], "'=1+1"]
    ]);
  });
});

describe("leads", () => {
  it("opens one lead for a visitor who writes twice", async () => {
    const { business, form, path } = await createLinkedForm({ createsLead: true });
    for (let count = 0; count < 2; count++) await postAnswers(path, form, ANSWERS).expect(303);
    expect(await listLeads(business)).toEqual([
      { stage: "new", source: "enquiry", name: ANSWERS[0], email: ANSWERS[1] }
    ]);
  });

  it("refuses a lead form that asks for no way to reply", async () => {
    const form = buildForm({ createsLead: true, fields: [buildField("shortText")] });
    expect((await putForm(await createPublishingBusiness(), form)).body.code).toBe(
      "FORM_NEEDS_CONTACT_FIELD"
    );
  });
});

describe("limits and access", () => {
  it("returns 409 once the form is closed", async () => {
    const { business, form, path } = await createLinkedForm();
    await putForm(business, { ...form, isOpen: false }).expect(204);
    expect((await postAnswers(path, form, ANSWERS)).status).toBe(409);
  });

  it("returns 404 once the link is revoked", async () => {
    const { business, form, path } = await createLinkedForm();
    await business.owner.client.delete(`${business.path}/forms/${form.id}/link`).expect(204);
    expect((await createClient().get(path)).status).toBe(404);
  });

  it("returns 413 for an oversized body", async () => {
    const { form, path } = await createLinkedForm();
    expect((await postAnswers(path, form, ["x".repeat(300_000)])).status).toBe(413);
  });

  it("returns 429 past the limit for one address", async () => {
    const { path } = await createLinkedForm();
    const client = createClientWith({
      config: { ...context.config, PUBLIC_FORM_RESPONSES_PER_IP_PER_HOUR: 1 }
    });
    await client.post(path);
    expect((await client.post(path)).status).toBe(429);
  });

  it("returns 429 past the form's daily limit", async () => {
    const { business, form, path } = await createLinkedForm();
    await context.pool.query(
      `INSERT INTO form_responses (id, business_id, form_id, version, answers, created_at)
       SELECT gen_random_uuid(), $1, $2, 1, '{}', $3 FROM generate_series(1, $4)`,
      [business.id, form.id, clock.getNow(), MAX_VISITOR_RESPONSES_PER_DAY]
    );
    expect((await postAnswers(path, form, ANSWERS)).status).toBe(429);
  });

  it("hides the link and the response count from a member who only fills forms in", async () => {
    const { business } = await createLinkedForm();
    const { body } = await (
      await addTestMember(business, "staff")
    ).client
      .get(`${business.path}/forms`)
      .expect(200);
    expect(body).toMatchObject([{ linkUrl: null, responseCount: null }]);
  });

  it("returns 404 for another business's responses", async () => {
    const { form } = await createLinkedForm();
    const otherBusiness = await createPublishingBusiness();
    expect(
      (await otherBusiness.owner.client.get(`${otherBusiness.path}/forms/${form.id}/responses`))
        .status
    ).toBe(404);
  });
});
