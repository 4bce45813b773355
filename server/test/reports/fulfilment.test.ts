import { expect, it } from "vitest";
import { addMemberWithPermissions } from "../support/businesses";
import { advanceOrder, createMarket, placeTestOrder } from "../support/marketplace";
import { getDashboard, JUNE } from "../support/reports";
import { clock } from "../support/test_server";

it("counts marketplace orders by status, with the average hours to ship", async () => {
  const market = await createMarket();
  const { seller } = market;
  clock.advanceMinutes(-3 * 60);
  const orders = [];
  for (let index = 0; index < 4; index++) orders.push(await placeTestOrder(market));
  clock.resetTime();
  await advanceOrder(seller, orders[0], "confirmation");
  await advanceOrder(seller, orders[1], "confirmation", "shipment");
  await advanceOrder(seller, orders[2], "confirmation", "shipment");
  await market.buyer.client.post(`/market-orders/${orders[2].id}/delivery`).expect(200);
  expect((await getDashboard(seller)).fulfilment).toEqual({
    placedCount: 1,
    confirmedCount: 1,
    shippedCount: 1,
    deliveredCount: 1,
    cancelledCount: 0,
    averageHoursToShip: 3
  });
});

it("leaves out the pipeline and fulfilment for a member without their permissions", async () => {
  const { seller } = await createMarket();
  const member = await addMemberWithPermissions(seller, ["reports.view"]);
  expect(await getDashboard(seller, JUNE, member)).toMatchObject({
    pipeline: null,
    fulfilment: null
  });
});
