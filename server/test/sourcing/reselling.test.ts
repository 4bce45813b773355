import { randomUUID } from "node:crypto";
import { calculateResalePrice } from "@tradehall/shared";
import { describe, expect, it } from "vitest";
import { createTestBusiness } from "../support/businesses";
import { createTestListing, putListing } from "../support/marketplace";
import { getTestProduct } from "../support/products";

async function createOffer(listingOverrides = {}, shopOverrides = {}) {
  const seller = await createTestBusiness({ name: "Valley Wholesale" });
  const listing = await createTestListing(seller, { allowsReselling: true, ...listingOverrides });
  return { seller, listing, shop: await createTestBusiness(shopOverrides) };
}

function postResale({ shop, listing }, overrides = {}) {
  return shop.owner.client.post(`${shop.path}/resold-listings`).send({
    id: randomUUID(),
    listingId: listing.id,
    name: "Oat milk",
    unitsPerPack: "4",
    markupPct: "35",
    taxRate: "0.2",
    reorderLevel: "10",
    expectedListingPrice: "8.00",
    ...overrides
  });
}

async function listProposals(shop) {
  const { body } = await shop.owner.client
    .get(`${shop.path}/reorder-proposals`)
    .query({ locationId: shop.locationId })
    .expect(200);
  return body.proposals;
}

describe("calculateResalePrice", () => {
  it.each([
    [false, true, false, "1", "1.50"],
    [false, true, true, "1", "1.80"],
    [false, false, false, "1.2", "1.80"],
    [true, true, false, "0.833333", "1.25"]
  ])(
    "with a listing including tax %s, registered %s and prices including tax %s, costs %s and sells at %s",
    (isListingGross, isTaxRegistered, pricesIncludeTax, cost, price) => {
      const listing = { price: "12.00", taxRate: "0.2", pricesIncludeTax: isListingGross };
      const business = { currency: "GBP", isTaxRegistered, pricesIncludeTax };
      const terms = { unitsPerPack: "12", markupPct: "50", taxRate: "0.2" };
      expect(calculateResalePrice(listing, business, terms)).toEqual({ cost, price });
    }
  );
});

describe("reselling a listing", () => {
  it("adds a product at the unit cost plus the markup", async () => {
    const offer = await createOffer();
    const { body } = await postResale(offer).expect(200);
    const { price, cost } = await getTestProduct(offer.shop, { id: body.productId });
    expect([Number(cost), Number(price)]).toEqual([2, 2.7]);
  });

  it("proposes a reorder in the supplier's packs, at its present price and minimum", async () => {
    const offer = await createOffer();
    await postResale(offer).expect(200);
    await putListing(offer.seller, offer.listing.product, { price: "8.40", minQty: "6" }).expect(
      200
    );
    expect(await listProposals(offer.shop)).toMatchObject([
      {
        supplierName: "Valley Wholesale",
        lines: [{ qty: "6", unitsPerPack: "4", unitPrice: "8.40" }]
      }
    ]);
  });

  it("does not propose the price of a listing that has been hidden", async () => {
    const offer = await createOffer();
    await postResale(offer).expect(200);
    await putListing(offer.seller, offer.listing.product, {
      price: "9.99",
      visibility: "hidden"
    }).expect(200);
    const [{ lines }] = await listProposals(offer.shop);
    expect(Number(lines[0].unitPrice)).toBe(2);
  });

  it("adds one product under two requests at once", async () => {
    const offer = await createOffer();
    const responses = await Promise.all([postResale(offer), postResale(offer)]);
    expect(responses.map(({ body }) => body.code).sort()).toEqual([
      "ALREADY_IN_CATALOGUE",
      undefined
    ]);
  });

  it("returns the first product to a retry", async () => {
    const offer = await createOffer();
    const { body } = await postResale(offer).expect(200);
    expect((await postResale(offer, { id: body.productId })).body).toEqual(body);
  });

  it.each([
    ["RESELLING_NOT_ALLOWED", { allowsReselling: false }, {}],
    ["RESALE_PRICE_CHANGED", { price: "8.50" }, {}],
    ["NOT_FOUND", { visibility: "hidden" }, {}],
    ["CURRENCY_MISMATCH", {}, { currency: "EUR" }]
  ])("returns %s for listing %j and shop %j", async (code, listingOverrides, shopOverrides) => {
    const { body } = await postResale(await createOffer(listingOverrides, shopOverrides));
    expect(body.code).toBe(code);
  });
});
