import { expect, it } from "vitest";
import { createDirectChat, sendText } from "../support/chat";
import { clock } from "../support/test_server";

const MINUTES_PER_DAY = 24 * 60;

it("pages through recent and old matches, newest first", async () => {
  const { ada, ben, conversationId } = await createDirectChat();
  const daysAgo = [90, 30, 29, 3, 2, 1];
  for (const dayCount of daysAgo) {
    clock.advanceMinutes(-dayCount * MINUTES_PER_DAY);
    await sendText(ada, conversationId, `Order ${dayCount}`);
    clock.resetTime();
  }

  const texts = [];
  let cursor;
  do {
    const query = { search: "order", limit: 1, cursor };
    const { body } = await ben.client.get("/messages").query(query).expect(200);
    texts.push(...body.items.map(item => item.text));
    cursor = body.nextCursor;
  } while (cursor);

  expect(texts).toEqual(daysAgo.toReversed().map(dayCount => `Order ${dayCount}`));
});
