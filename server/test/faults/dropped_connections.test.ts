import { expect, it, onTestFinished, vi } from "vitest";
import { startJobRunner } from "../../src/jobs/job_runner";
import { startInstance } from "../support/instances";
import { expectCleanLedger } from "../support/ledger";
import { listTestSales, syncSales } from "../support/sales";
import { clock, context } from "../support/test_server";
import {
  buildProductLock,
  createQueuedSales,
  interruptAtLock,
  listSortedIds
} from "./fault_injection";

function terminateBackend(processId) {
  return context.pool.query("SELECT pg_terminate_backend($1, 5000)", [processId]);
}

async function syncWithDroppedConnection() {
  const queue = await createQueuedSales();
  const { value: results } = await interruptAtLock(
    buildProductLock(queue.middleProduct),
    () => syncSales(queue.business.owner, queue.sales),
    terminateBackend
  );
  return { ...queue, results };
}

it("fails only the sale whose database connection is dropped", async () => {
  const { business, results } = await syncWithDroppedConnection();
  expect(results.map(result => result.status)).toEqual([
    "recorded",
    "recorded",
    "failed",
    "recorded",
    "recorded"
  ]);
  await expectCleanLedger(business);
});

it("records each sale once when the batch is sent again", async () => {
  const { business, sales } = await syncWithDroppedConnection();
  await syncSales(business.owner, sales);
  expect(listSortedIds(await listTestSales(business))).toEqual(listSortedIds(sales));
  await expectCleanLedger(business);
});

it("keeps serving after the database drops every connection of the process", async () => {
  clock.setTime(Date.now());
  const { business, sales } = await createQueuedSales();
  const server = await startInstance({
    ...context.config,
    DATABASE_URL: `${context.config.DATABASE_URL}?application_name=instance`
  });
  onTestFinished(() => server.stop("SIGKILL"));

  await context.pool.query(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'instance'"
  );

  async function countRecordedSales() {
    const { body } = await server.createClient(business.owner).post("/sales/sync").send({ sales });
    return body.results.filter(result => result.status === "recorded").length;
  }
  await expect.poll(countRecordedSales, { timeout: 20_000 }).toBe(sales.length);
  expect(listSortedIds(await listTestSales(business))).toEqual(listSortedIds(sales));
  await expectCleanLedger(business);
}, 120_000);

it("restarts the job runner after it fails to record a job's result", async () => {
  await context.pool.query("DELETE FROM job_runners");
  let finishFirstJob;
  const runJob = vi
    .fn()
    .mockImplementationOnce(() => new Promise(resolve => (finishFirstJob = resolve)));
  const runner = await startJobRunner(context, [{ name: "sample", run: runJob }]);
  onTestFinished(runner.stop);
  const addSampleJob = () => context.pool.query("SELECT graphile_worker.add_job('sample')");
  await addSampleJob();
  await vi.waitUntil(() => finishFirstJob, { timeout: 20_000 });

  await interruptAtLock(
    "SELECT FROM graphile_worker._private_jobs FOR UPDATE",
    finishFirstJob,
    terminateBackend
  );
  const countRunners = async () => (await context.pool.query("SELECT FROM job_runners")).rowCount;
  await expect.poll(countRunners, { timeout: 20_000 }).toBe(2);
  await addSampleJob();

  await expect.poll(() => runJob.mock.calls.length, { timeout: 20_000 }).toBe(2);
}, 120_000);
