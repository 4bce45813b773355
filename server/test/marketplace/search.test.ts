import { beforeAll, describe, expect, it } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { createTestListing } from "../support/marketplace";
import { createTestProduct } from "../support/products";
import { createTestUser } from "../support/users";

let buyer;

beforeAll(async () => {
  buyer = await createTestUser();
  const dairy = await createTestBusiness({ name: "Crèmerie Dubois" });
  await createTestListing(dairy, { title: "Whole milk", price: "1.00" });
  await createTestListing(dairy, { title: "Crème fraîche", price: "2.00" });
  await createTestListing(dairy, {
    title: "Farmhouse cheddar",
    description: "Raw milk",
    price: "5.00"
  });
  await createTestListing(dairy, { title: "Secret milk", visibility: "hidden" });
  await createTestProduct(dairy, { name: "Unlisted milk" });
  const courier = await createTestBusiness({ name: "Swift Couriers" });
  await createTestListing(
    courier,
    { title: "Van hire", category: "transport", price: "40" },
    { type: "service", openingQuantity: null }
  );
  await createTestListing(await createTestBusiness({ name: "Closed Doors" }), {
    title: "Goat milk",
    visibility: "hidden"
  });
});

/** Reads pages of one item, so that every test also covers the cursor. */
async function listNames(path, query) {
  const names = [];
  let cursor;
  do {
    const { body } = await buyer.client
      .get(path)
      .query({ ...query, cursor, limit: 1 })
      .expect(200);
    names.push(...body.items.map(item => item.title ?? item.name));
    cursor = body.nextCursor;
  } while (cursor);
  return names;
}

describe("listing search", () => {
  it("puts title matches first, and leaves out hidden and unlisted products", async () => {
    expect(await listNames("/listings", { search: "milk" })).toEqual([
      "Whole milk",
      "Farmhouse cheddar"
    ]);
  });

  it.each([
    ["creme fraiche", ["Crème fraîche"]],
    ["CHÉDDAR", ["Farmhouse cheddar"]],
    ["farmh", ["Farmhouse cheddar"]],
    ["chedar farmhose", ["Farmhouse cheddar"]],
    ["sheddar", ["Farmhouse cheddar"]],
    ["mlik", ["Whole milk", "Farmhouse cheddar"]],
    ["milk':* | !(\\", ["Whole milk", "Farmhouse cheddar"]],
    ["bicycle", []],
    ["%", []]
  ])("for %j finds %j", async (search, expectedTitles) => {
    expect(await listNames("/listings", { search })).toEqual(expectedTitles);
  });

  it.each([
    [{}, ["Van hire", "Farmhouse cheddar", "Crème fraîche", "Whole milk"]],
    [{ category: "transport" }, ["Van hire"]],
    [{ type: "service" }, ["Van hire"]],
    [{ minPrice: "2", maxPrice: "5" }, ["Farmhouse cheddar", "Crème fraîche"]]
  ])("with filter %j lists %j", async (filter, expectedTitles) => {
    expect(await listNames("/listings", filter)).toEqual(expectedTitles);
  });
});

describe("supplier search", () => {
  it.each([
    [{}, ["Crèmerie Dubois", "Swift Couriers"]],
    [{ search: "cremerie" }, ["Crèmerie Dubois"]],
    [{ search: "swift curiers" }, ["Swift Couriers"]],
    [{ search: "chedar" }, ["Crèmerie Dubois"]],
    [{ search: "secret" }, []],
    [{ category: "transport" }, ["Swift Couriers"]]
  ])("for %j finds %j", async (query, expectedNames) => {
    expect(await listNames("/suppliers", query)).toEqual(expectedNames);
  });
});
