import { expect, it } from "vitest";
import { loadDemoDataOnce } from "../dev/demo";
import { expectCleanLedger } from "./support/ledger";
import { context } from "./support/test_server";

it("loads demo businesses whose ledgers are clean", async () => {
  await loadDemoDataOnce(context);
  const { rows: businesses } = await context.pool.query("SELECT id FROM businesses");
  expect(businesses).not.toHaveLength(0);
  for (const business of businesses) await expectCleanLedger(business);
}, 120_000);
