import { expect, it } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { createTestListing } from "../support/marketplace";
import { context } from "../support/test_server";

/** Adds listings titled "Filler 1" and so on, which only mention milk. */
async function insertFillerListings(count) {
  await context.pool.query(
    `WITH product AS (
       INSERT INTO products (id, business_id, sku, name, type, category, icon, unit, price, tax_rate,
         cost, tracks_inventory, created_at)
       SELECT gen_random_uuid(), business_id, number, 'Filler ' || number, type, category, icon, unit,
         price, tax_rate, cost, false, created_at
       FROM products, generate_series(1, $1) number RETURNING id, name, sku
     )
     INSERT INTO listings (business_id, product_id, type, category, price, min_qty, visibility,
       allows_reselling, publisher_user_id, created_at, title, description)
     SELECT business_id, product.id, type, category, price, min_qty, visibility,
       allows_reselling, publisher_user_id, created_at, name, 'Goes with milk'
     FROM listings, product ORDER BY sku::int`,
    [count]
  );
}

it("ranks a title match above thousands of newer description matches, across pages", async () => {
  const dairy = await createTestBusiness();
  await createTestListing(dairy, { title: "Whole milk" });
  await insertFillerListings(3100);
  const getPage = async cursor =>
    (await dairy.owner.client.get("/listings").query({ search: "milk", limit: 1, cursor })).body;

  const firstPage = await getPage(undefined);
  const secondPage = await getPage(firstPage.nextCursor);
  const thirdPage = await getPage(secondPage.nextCursor);

  expect([firstPage, secondPage, thirdPage].map(page => page.items[0].title)).toEqual([
    "Whole milk",
    "Filler 3100",
    "Filler 3099"
  ]);
});
