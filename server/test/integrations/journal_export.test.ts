import { randomUUID } from "node:crypto";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";
import { runInTransaction } from "../../src/db/transaction";
import { sendDueJournals } from "../../src/modules/integrations/journal_export_service";
import {
  creditAccount,
  debitAccount,
  postJournalEntry
} from "../../src/modules/ledger/ledger_service";
import { buildExpense, postExpense } from "../support/finances";
import { createIntegratedBusiness, getIntegrations } from "../support/integrations";
import { createTestProduct } from "../support/products";
import { buildSale, buildSaleLine, buildShift, syncSales } from "../support/sales";
import { context } from "../support/test_server";

async function createExportingBusiness() {
  const business = await createIntegratedBusiness();
  const email = `${randomUUID()}@example.test`;
  await business.owner.client
    .put(`${business.integrationsPath}/journal-export`)
    .send({ email })
    .expect(204);
  return { ...business, email };
}

/** Runs the hourly job at `time`, and returns the attachments that it mailed for `business`. */
async function runExport(business, time) {
  const mails = [];
  await sendDueJournals({
    ...context,
    clock: { getNow: () => new Date(time) },
    mailer: { sendMail: async mail => void mails.push(mail) }
  });
  return mails
    .filter(mail => mail.to === business.email)
    .map(({ attachments: [file] }) => ({
      name: file.filename,
      rows: Papa.parse(file.content.toString(), { header: true }).data
    }));
}

describe("the journal export", () => {
  it("waits until the month has ended in the business's time zone", async () => {
    const business = await createExportingBusiness();
    expect(await runExport(business, "2026-06-30T22:59:00Z")).toEqual([]);
    expect(await runExport(business, "2026-06-30T23:00:00Z")).toMatchObject([
      { name: "journal-2026-06.csv" }
    ]);
  });

  it("sends a month once", async () => {
    const business = await createExportingBusiness();
    await runExport(business, "2026-07-01T08:00:00Z");
    expect(await runExport(business, "2026-07-01T09:00:00Z")).toEqual([]);
  });

  it("sums a day's till sales into one balanced entry", async () => {
    const business = await createExportingBusiness();
    const line = buildSaleLine(await createTestProduct(business));
    const shift = buildShift(business);
    await syncSales(business.owner, [
      buildSale(business, [line], { shift }),
      buildSale(business, [line], { shift })
    ]);
    const [{ rows }] = await runExport(business, "2026-07-01T08:00:00Z");
    expect(
      rows
        .filter(row => row.Source === "Till sales")
        .map(row => [row.Account, row.Debit, row.Credit])
    ).toEqual([
      ["Cash at Main", "24.00", ""],
      ["Cost of goods sold", "8.00", ""],
      ["Tax collected", "", "4.00"],
      ["Inventory", "", "8.00"],
      ["Sales", "", "20.00"]
    ]);
  });

  it("includes an entry that was recorded after its own month was sent", async () => {
    const business = await createExportingBusiness();
    await postExpense(business, buildExpense(business, { description: "On time" })).expect(200);
    await runExport(business, "2026-07-01T08:00:00Z");
    await postExpense(business, buildExpense(business, { description: "Late" })).expect(200);
    const [{ rows }] = await runExport(business, "2026-08-01T08:00:00Z");
    expect(new Set(rows.map(row => row.Reference))).toEqual(new Set(["Late"]));
  });

  it("includes an entry that was uncommitted while its own month was sent", async () => {
    const business = await createExportingBusiness();
    await runInTransaction(context.pool, async transaction => {
      await postJournalEntry(transaction, {
        businessId: business.id,
        locationId: business.locationId,
        sourceKind: "stockAdjustment",
        sourceId: randomUUID(),
        occurredAt: new Date("2026-06-30T12:00:00Z"),
        lines: [debitAccount("inventory", "7"), creditAccount("costOfGoodsSold", "7")]
      });
      await postExpense(business, buildExpense(business)).expect(200);
      await runExport(business, "2026-07-01T08:00:00Z");
    });
    const [{ rows }] = await runExport(business, "2026-08-01T08:00:00Z");
    expect(rows.map(row => row.Debit || row.Credit)).toEqual(["7.00", "7.00"]);
  });

  it("keeps a formula in a description as text", async () => {
    const business = await createExportingBusiness();
    await postExpense(business, buildExpense(business, { description: "=1+1" })).expect(200);
    expect((await runExport(business, "2026-07-01T08:00:00Z"))[0].rows[0].Reference).toBe("'=1+1");
  });

  it("reports a mail failure, and sends that month on the next run", async () => {
    const business = await createExportingBusiness();
    const mailer = { sendMail: () => Promise.reject(new Error("SMTP is down")) };
    await sendDueJournals({
      ...context,
      mailer,
      logger: { error() {} },
      clock: { getNow: () => new Date("2026-07-01T08:00:00Z") }
    });
    expect((await getIntegrations(business)).journalExport.isFailing).toBe(true);
    expect(await runExport(business, "2026-07-01T09:00:00Z")).toMatchObject([
      { name: "journal-2026-06.csv" }
    ]);
  });

  it("sends nothing once it is disconnected", async () => {
    const business = await createExportingBusiness();
    await business.owner.client.delete(`${business.integrationsPath}/journal-export`).expect(204);
    expect(await runExport(business, "2026-07-01T08:00:00Z")).toEqual([]);
  });
});
