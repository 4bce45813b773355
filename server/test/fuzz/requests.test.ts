// FUZZ_SEED and FUZZ_REQUEST_COUNT explore further than the defaults do.
import fc from "fast-check";
import { beforeAll, expect, it } from "vitest";
import { expectCleanLedger } from "../support/ledger";
import { connectSocket } from "../support/sockets";
import { context, runPendingJobs } from "../support/test_server";
import { createArbitrary } from "./arbitraries";
import { createDemoOwners } from "./demo_owners";
import { OPERATIONS, sendOperation, SOCKET_EVENTS } from "./operations";

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 12);
const RESPONSE_TIMEOUT_MS = 20_000;

// These can take an owner's access away, after which other operations would only be refused.
const ACCESS_ENDING_OPERATION_IDS = [
  "setLocationArchived",
  "setModuleActive",
  "changeMemberAccess",
  "removeMember",
  "transferOwnership",
  "leaveBusiness",
  "closeBusiness",
  "requestAccountDeletion",
  "revokeDevice"
];
const METHOD_ORDER = ["get", "post", "put", "patch", "delete"];
const ordinaryOperations = OPERATIONS.filter(
  ({ operationId }) => !ACCESS_ENDING_OPERATION_IDS.includes(operationId)
).sort((a, b) => METHOD_ORDER.indexOf(a.method) - METHOD_ORDER.indexOf(b.method));
const accessEndingOperations = ACCESS_ENDING_OPERATION_IDS.map(id =>
  OPERATIONS.find(operation => operation.operationId === id)
);

let owners;
const acceptedOperationIds = new Set();

beforeAll(async () => void (owners = await createDemoOwners()), 240_000);

/** Prefers the owners who have the records that the path names. */
function sampleInputs(schema, seedOffset) {
  const pathNames = Object.keys(schema.properties?.params?.properties ?? {});
  const countKnownNames = owner => pathNames.filter(name => owner.listIds(name).length > 0).length;
  const maxCount = Math.max(...owners.map(countKnownNames));
  const arbitraries = owners
    .filter(owner => countKnownNames(owner) === maxCount)
    .map(owner => createArbitrary(schema, "", owner.listIds).map(input => ({ owner, input })));
  return fc.sample(fc.noBias(fc.oneof(...arbitraries)), {
    seed: SEED * 10_000 + seedOffset,
    numRuns: REQUEST_COUNT
  });
}

async function listServerErrors(operation) {
  const failures = [];
  for (const { owner, input } of sampleInputs(operation.schema, OPERATIONS.indexOf(operation))) {
    const { status, body } = await sendOperation(owner.client, operation, input).timeout(
      RESPONSE_TIMEOUT_MS
    );
    if (status < 400) acceptedOperationIds.add(operation.operationId);
    // A batch reports an item's server error in a 200 response.
    if (status >= 500 || body.results?.some(result => result.status === "failed"))
      failures.push(input);
  }
  return failures;
}

it.each(SOCKET_EVENTS)("the event $type is acknowledged without a server error", async event => {
  const failures = [];
  for (const { owner, input } of sampleInputs(event.schema, SOCKET_EVENTS.indexOf(event))) {
    const { problem } = await (await connectSocket(owner)).request(event.type, input);
    if (problem?.status >= 500) failures.push(input);
  }
  expect(failures).toEqual([]);
});

it.each([...ordinaryOperations, ...accessEndingOperations])(
  "$operationId answers without a server error",
  async operation => {
    expect(await listServerErrors(operation)).toEqual([]);
  },
  120_000
);

it("gets most operations past their validation and access checks", () => {
  expect(acceptedOperationIds.size).toBeGreaterThan(OPERATIONS.length / 2);
});

it("leaves no job that fails", async () => {
  await runPendingJobs();
  const { rows } = await context.pool.query(
    // The fuzzed webhooks point at a refused address.
    "SELECT task_identifier, last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL AND task_identifier NOT ILIKE '%webhook%'"
  );
  expect(rows).toEqual([]);
}, 120_000);

it("leaves every ledger clean", async () => {
  for (const { businessId } of owners) await expectCleanLedger({ id: businessId });
});
