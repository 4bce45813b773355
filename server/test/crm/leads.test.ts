import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addMemberWithPermissions, createTestBusiness } from "../support/businesses";
import { createTestContact } from "../support/contacts";
import { createTestLead, getResource, listLeads, moveTestLead } from "../support/crm";
import { buildTextLine } from "../support/documents";
import { getDashboard } from "../support/reports";
import { describeResponse } from "../support/team";

function postLead(business, input) {
  return business.owner.client
    .post(`${business.path}/leads`)
    .send({ id: randomUUID(), title: "Bread", value: null, ...input });
}

function postQuotation(business, lead, id = randomUUID(), user = business.owner) {
  const lines = [buildTextLine("99.99", { taxRate: "0.2" })];
  return user.client
    .post(`${business.path}/leads/${lead.id}/quotations`)
    .send({ id, locationId: business.locationId, lines, shouldIssue: true });
}

describe("leads", () => {
  it("adds a manual lead in stage new", async () => {
    expect(await createTestLead(await createTestBusiness())).toMatchObject({
      stage: "new",
      source: "manual",
      value: "100.00"
    });
  });

  it("refuses another business's contact", async () => {
    const contact = await createTestContact(await createTestBusiness());
    const response = await postLead(await createTestBusiness(), { contactId: contact.id });
    expect(response.body.code).toBe("CONTACT_UNKNOWN");
  });

  it("refuses a value with more decimals than the currency", async () => {
    const business = await createTestBusiness();
    const contact = await createTestContact(business);
    const response = await postLead(business, { contactId: contact.id, value: "1.005" });
    expect(response.body).toMatchObject({ code: "AMOUNT_TOO_PRECISE", field: "value" });
  });

  it("returns 404 for another business's lead", async () => {
    const lead = await createTestLead(await createTestBusiness());
    const other = await createTestBusiness();
    await other.owner.client.delete(`${other.path}/leads/${lead.id}`).expect(404);
  });

  it("totals each stage, and only the open ones as open", async () => {
    const business = await createTestBusiness();
    await createTestLead(business, { value: "0.10" });
    await createTestLead(business, { value: "0.20" });
    await moveTestLead(business, await createTestLead(business), "won");
    const { stages, openValue } = await getResource(business, "/lead-summary");
    expect([openValue, ...stages.map(total => `${total.count} ${total.value}`)]).toEqual([
      "0.30",
      "2 0.30",
      "0 0.00",
      "0 0.00",
      "1 100.00",
      "0 0.00"
    ]);
  });

  it("clears the reason when a lost lead is reopened", async () => {
    const business = await createTestBusiness();
    const lead = await moveTestLead(business, await createTestLead(business), "lost", "Price");
    const reopened = await moveTestLead(business, lead, "contacted");
    expect([lead.lostReason, reopened.lostReason]).toEqual(["Price", ""]);
  });

  it("searches a wildcard character literally", async () => {
    const business = await createTestBusiness();
    await createTestLead(business);
    const { id } = await createTestLead(business, { title: "10% off" });
    expect(await listLeads(business, { search: "%" })).toMatchObject([{ id }]);
  });

  it("reports won leads only in the period in which they closed", async () => {
    const business = await createTestBusiness();
    await moveTestLead(business, await createTestLead(business), "won");
    const june = await getDashboard(business);
    const may = await getDashboard(business, { startDate: "2026-05-01", endDate: "2026-05-31" });
    expect([june, may].map(({ pipeline }) => pipeline.stages[3].count)).toEqual([1, 0]);
  });
});

describe("quoting a lead", () => {
  it("qualifies the lead at the quotation's total", async () => {
    const business = await createTestBusiness();
    const { body } = await postQuotation(business, await createTestLead(business)).expect(200);
    expect(body).toMatchObject({
      stage: "qualified",
      value: "119.99",
      quotationNumber: expect.stringMatching(/-0001$/)
    });
  });

  it("creates one quotation for a repeated id", async () => {
    const business = await createTestBusiness();
    const [lead, id] = [await createTestLead(business), randomUUID()];
    await Promise.all([1, 2].map(() => postQuotation(business, lead, id).expect(200)));
    expect((await getResource(business, "/documents/sales")).items).toHaveLength(1);
  });

  it("refuses a lost lead", async () => {
    const business = await createTestBusiness();
    const lead = await moveTestLead(business, await createTestLead(business), "lost");
    expect(describeResponse(await postQuotation(business, lead))).toBe("409 LEAD_CLOSED");
  });

  it("requires sales.manage", async () => {
    const business = await createTestBusiness();
    const member = await addMemberWithPermissions(business, ["crm.manage"]);
    await postQuotation(business, await createTestLead(business), randomUUID(), member).expect(403);
  });
});
