import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { getBalance } from "../support/ledger";
import { buildShift } from "../support/sales";

it.each([
  ["expense", "expense:other"],
  ["bank", "bank"],
  ["owner", "ownersEquity"]
])("posts cash taken out for counterpart %s to account %s", async (counterpart, accountKey) => {
  const business = await createTestBusiness();
  const { client } = business.owner;
  const shift = buildShift(business);
  await client.post(`${business.path}/shifts`).send(shift).expect(200);
  const movement = {
    id: randomUUID(),
    direction: "out",
    amount: "12.00",
    note: "Windows",
    counterpart
  };
  await client
    .post(`${business.path}/shifts/${shift.id}/cash-movements`)
    .send(movement)
    .expect(204);
  expect(await getBalance(business, accountKey)).toBe("12.00");
});
