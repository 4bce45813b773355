import { beforeEach, expect, it, onTestFinished } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { buildMessageInput, createDirectChat, getHistory } from "../support/chat";
import { listRecords, uploadImportFile } from "../support/imports";
import { startInstance } from "../support/instances";
import { expectCleanLedger } from "../support/ledger";
import { getProductStock } from "../support/products";
import { listTestSales } from "../support/sales";
import { clock, context } from "../support/test_server";
import {
  buildProductLock,
  createQueuedSales,
  interruptAtLock,
  listSortedIds
} from "./fault_injection";

const TIMEOUT_MS = 120_000;

beforeEach(() => void clock.setTime(Date.now()));

async function startServer() {
  const server = await startInstance(context.config);
  onTestFinished(() => server.stop("SIGKILL"));
  return server;
}

it(
  "records each sale once when the server is killed in the middle of a sync",
  async () => {
    const { business, product, middleProduct, sales } = await createQueuedSales();
    const postSales = server =>
      server.createClient(business.owner).post("/sales/sync").send({ sales });
    const server = await startServer();

    await interruptAtLock(
      buildProductLock(middleProduct),
      () => postSales(server),
      () => server.stop("SIGKILL")
    );
    expect(await listTestSales(business)).toHaveLength(2);
    await postSales(await startServer()).expect(200);

    expect(listSortedIds(await listTestSales(business))).toEqual(listSortedIds(sales));
    expect((await getProductStock(business, product)).quantity).toBe("6");
    await expectCleanLedger(business);
  },
  TIMEOUT_MS
);

it(
  "keeps each message once and in order when the server is killed in the middle of a burst",
  async () => {
    const { ada, ben, conversationId } = await createDirectChat();
    const messages = Array.from({ length: 20 }, (_item, index) =>
      buildMessageInput(conversationId, `Message ${index}`)
    );
    const [acknowledged, unacknowledged] = [messages.slice(0, 8), messages.slice(8)];
    const sendAll = (socket, inputs) =>
      Promise.all(inputs.map(input => socket.request("message.send", input)));
    const server = await startServer();
    const socket = await server.connectSocket(ada);
    await sendAll(socket, acknowledged);

    await interruptAtLock(
      "LOCK messages IN SHARE MODE",
      () => sendAll(socket, unacknowledged),
      () => server.stop("SIGKILL")
    );
    // The last acknowledgement is treated as lost too.
    await sendAll(await (await startServer()).connectSocket(ada), messages.slice(7));

    const history = await getHistory(ben, conversationId);
    expect(history.messages.map(message => message.id)).toEqual(
      messages.map(message => message.id)
    );
  },
  TIMEOUT_MS
);

it(
  "finishes a job once when the server is killed halfway through it",
  async () => {
    const business = await createTestBusiness();
    const { body: upload } = await uploadImportFile(
      business,
      "products",
      "Name,Price,Cost,Stock\nTea,2.00,1.00,5\nJam,3.00,1.50,4"
    );
    const path = `${business.path}/imports/${upload.id}`;
    const startImport = () =>
      business.owner.client
        .post(`${path}/start`)
        .send({ mapping: upload.mapping, locationId: business.locationId });
    const server = await startServer();

    // The products are written by the time that the job posts their opening stock.
    await interruptAtLock("LOCK journal_entries IN SHARE MODE", startImport, () =>
      server.stop("SIGKILL")
    );
    await context.pool.query("UPDATE job_runners SET last_seen_at = now() - interval '2 minutes'");
    await startServer();

    await expect
      .poll(async () => (await business.owner.client.get(path)).body.status, { timeout: 60_000 })
      .toBe("done");
    expect((await listRecords(business, "products")).map(product => product.name)).toEqual([
      "Jam",
      "Tea"
    ]);
    await expectCleanLedger(business);
  },
  TIMEOUT_MS
);
