import { describe, expect, it } from "vitest";
import { runInTransaction } from "../../src/db/transaction";
import { allocateDocumentNumber } from "../../src/modules/numbering/number_service";
import { createTestBusiness } from "../support/businesses";
import { clock, context } from "../support/test_server";

function allocateInvoiceNumber(business, issuedAt = clock.getNow()) {
  return runInTransaction(context.pool, transaction =>
    allocateDocumentNumber(transaction, business, "invoice", issuedAt)
  );
}

describe("allocateDocumentNumber", () => {
  it("allocates each number once to 20 concurrent transactions", async () => {
    const business = await createTestBusiness();
    const numbers = await Promise.all(
      Array.from({ length: 20 }, () => allocateInvoiceNumber(business))
    );
    expect(numbers.sort()).toEqual(
      Array.from({ length: 20 }, (_item, index) => `INV-2026-${String(index + 1).padStart(4, "0")}`)
    );
  });

  it("counts each business separately", async () => {
    await allocateInvoiceNumber(await createTestBusiness());
    expect(await allocateInvoiceNumber(await createTestBusiness())).toBe("INV-2026-0001");
  });

  it("restarts in the new year of the business's time zone", async () => {
    const business = await createTestBusiness({ timeZone: "Asia/Jakarta" });
    await allocateInvoiceNumber(business);
    expect(await allocateInvoiceNumber(business, new Date("2026-12-31T23:48:00Z"))).toBe(
      "INV-2027-0001"
    );
  });

  it("leaves no gap after a rollback", async () => {
    const business = await createTestBusiness();
    const rolledBack = runInTransaction(context.pool, async transaction => {
      await allocateDocumentNumber(transaction, business, "invoice", clock.getNow());
      throw new Error("rollback");
    });
    await expect(rolledBack).rejects.toThrow("rollback");
    expect(await allocateInvoiceNumber(business)).toBe("INV-2026-0001");
  });
});
