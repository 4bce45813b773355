import { createOfflineQueue } from "../../src/services/offlineQueue";
import { createMemoryStorage } from "../support/fakeServices";

const PROBLEM = { status: 422, code: "PRODUCT_UNKNOWN", detail: "unknown" };
const stopFunctions = [];

function acceptAll(payloads) {
  return Promise.resolve({ acceptedIds: payloads.map(payload => payload.id), refusals: [] });
}

function createQueue(sendBatch, storage = createMemoryStorage(), ids = []) {
  const queue = createOfflineQueue({ storage, name: "sale", maxBatchSize: 2, sendBatch });
  for (const id of ids) queue.addItem({ id });
  return queue;
}

function startQueue(queue) {
  stopFunctions.push(queue.start());
  return jest.advanceTimersByTimeAsync(0);
}

function getIds(queue) {
  return queue.store.getState().items.map(item => item.payload.id);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  for (const stopQueue of stopFunctions.splice(0)) stopQueue();
  jest.useRealTimers();
});

describe("the offline queue", () => {
  it("restores its items in order after a restart", () => {
    const storage = createMemoryStorage();
    createQueue(acceptAll, storage, ["c", "a", "b"]);
    expect(getIds(createQueue(acceptAll, storage))).toEqual(["c", "a", "b"]);
  });

  it("reads an item in stored format version 1", () => {
    const storage = createMemoryStorage();
    storage.setItem("sale/a", '{"version":1,"sequence":1,"payload":{"id":"a"},"problem":null}');
    expect(getIds(createQueue(acceptAll, storage))).toEqual(["a"]);
  });

  it("queues a reserved item after a restart", () => {
    const storage = createMemoryStorage();
    createQueue(acceptAll, storage).reserveItem({ id: "a" });
    expect(getIds(createQueue(acceptAll, storage))).toEqual(["a"]);
  });

  it("sends items in batches of maxBatchSize", async () => {
    const sendBatch = jest.fn(acceptAll);
    await startQueue(createQueue(sendBatch, undefined, ["a", "b", "c"]));
    expect(sendBatch.mock.calls).toEqual([[[{ id: "a" }, { id: "b" }]], [[{ id: "c" }]]]);
  });

  it("deletes accepted items from storage", async () => {
    const storage = createMemoryStorage();
    await startQueue(createQueue(acceptAll, storage, ["a"]));
    expect(storage.getKeys()).toEqual([]);
  });

  it("keeps a refused item with its reason and sends the others", async () => {
    const sendBatch = jest
      .fn(acceptAll)
      .mockResolvedValueOnce({ acceptedIds: ["a"], refusals: [{ id: "b", problem: PROBLEM }] });
    const queue = createQueue(sendBatch, undefined, ["a", "b", "c"]);
    await startQueue(queue);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(queue.store.getState().items).toMatchObject([
      { payload: { id: "b" }, problem: PROBLEM }
    ]);
  });

  it("sends a refused item again when it is retried", async () => {
    const sendBatch = jest
      .fn(acceptAll)
      .mockResolvedValueOnce({ acceptedIds: [], refusals: [{ id: "a", problem: PROBLEM }] });
    const queue = createQueue(sendBatch, undefined, ["a"]);
    await startQueue(queue);
    queue.retryItem("a");
    await jest.advanceTimersByTimeAsync(0);
    expect(getIds(queue)).toEqual([]);
  });

  it("retries with backoff until a send succeeds", async () => {
    const sendBatch = jest
      .fn(acceptAll)
      .mockRejectedValueOnce(new Error("timeout"))
      .mockRejectedValueOnce(new Error("timeout"));
    const queue = createQueue(sendBatch, undefined, ["a"]);
    await startQueue(queue);
    await jest.advanceTimersByTimeAsync(3000);
    expect(getIds(queue)).toEqual([]);
  });
});
