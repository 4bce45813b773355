import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import {
  listOpenReports,
  removeReportedContent
} from "../../src/modules/moderation/operator_service";
import { addTestMember, createTestBusiness, setActiveModules } from "../support/businesses";
import { createMarket, createTestListing, putListing } from "../support/marketplace";
import { uploadPhoto } from "../support/media";
import { createTestProduct } from "../support/products";
import { clock, context, createClient } from "../support/test_server";

function connectUsers(user, otherUser) {
  return context.pool.query(
    "INSERT INTO connections (from_user_id, to_user_id, status, created_at) VALUES ($1, $2, 'accepted', now())",
    [user.userId, otherUser.userId]
  );
}

async function createPhotoListing(overrides = {}) {
  const { seller, buyer } = await createMarket();
  const photo = await uploadPhoto(seller.owner);
  const listing = await createTestListing(seller, overrides, { photoIds: [photo.id] });
  return { buyer, photo, listing };
}

describe("a listing", () => {
  it("has its own price, apart from the product's", async () => {
    const { listing, buyer } = await createMarket();
    const { body } = await buyer.client.get(`/listings/${listing.id}`).expect(200);
    expect([body.price, listing.product.price]).toEqual(["8.00", "10.00"]);
  });

  it("reveals no cost, stock quantity, SKU or product id", async () => {
    const { seller, buyer } = await createMarket();
    const listing = await createTestListing(
      seller,
      {},
      { cost: "4.321", openingQuantity: "76.5", sku: "SECRET" }
    );
    const detail = await buyer.client.get(`/listings/${listing.id}`).expect(200);
    const page = await buyer.client.get("/listings").query({ sellerId: seller.id }).expect(200);
    expect(detail.text + page.text).not.toMatch(
      new RegExp(`4\\.321|76\\.5|SECRET|${listing.productId}`)
    );
  });

  it.each(["connections", "hidden"])(
    "returns 404 to a stranger when it is %s",
    async visibility => {
      const { seller, buyer } = await createMarket();
      const listing = await createTestListing(seller, { visibility });
      await buyer.client.get(`/listings/${listing.id}`).expect(404);
    }
  );

  it("for connections is visible to a connection of the owner", async () => {
    const { seller, buyer } = await createMarket();
    const listing = await createTestListing(seller, { visibility: "connections" });
    await connectUsers(buyer, seller.owner);
    await buyer.client.get(`/listings/${listing.id}`).expect(200);
  });

  it("for connections is not visible to a connection of a cashier", async () => {
    const { seller, buyer } = await createMarket();
    const listing = await createTestListing(seller, { visibility: "connections" });
    await connectUsers(buyer, await addTestMember(seller, "cashier"));
    await buyer.client.get(`/listings/${listing.id}`).expect(404);
  });

  it("returns 404 once its product is archived", async () => {
    const { seller, listing, buyer } = await createMarket();
    await seller.owner.client
      .put(`${seller.path}/products/${listing.productId}/archived`)
      .send({ isArchived: true })
      .expect(200);
    await buyer.client.get(`/listings/${listing.id}`).expect(404);
  });

  it("returns 404 while the marketplace module is inactive", async () => {
    const { seller, listing, buyer } = await createMarket();
    await setActiveModules(seller, []);
    await buyer.client.get(`/listings/${listing.id}`).expect(404);
  });

  it("cannot be made of another business's product", async () => {
    const product = await createTestProduct(await createTestBusiness());
    const { body } = await putListing(await createTestBusiness(), product);
    expect(body.code).toBe("PRODUCT_UNKNOWN");
  });

  it("cannot be published again after the operator removes it", async () => {
    const { seller, listing, buyer } = await createMarket();
    const report = { subjectKind: "listing", subjectId: listing.id, reason: "scam", note: "" };
    await buyer.client.post("/content-reports").send(report).expect(204);
    const [{ id }] = await listOpenReports(context.pool);
    await removeReportedContent(context.pool, id, clock.getNow());

    expect((await putListing(seller, listing.product)).body.code).toBe("LISTING_REMOVED");
    await buyer.client.get(`/listings/${listing.id}`).expect(404);
  });

  it("cannot be shared into another user's conversation", async () => {
    const [{ seller, listing, buyer }, other] = [await createMarket(), await createMarket()];
    const { body } = await buyer.client.post("/conversations").send({ businessId: seller.id });
    await other.buyer.client
      .post(`/listings/${listing.id}/shares`)
      .send({ id: randomUUID(), conversationId: body.id })
      .expect(404);
  });
});

it("pages through title matches, newest first, before a newer description match", async () => {
  const { seller, buyer } = await createMarket();
  for (const title of ["Quince 1", "Quince 2", "Quince 3"])
    await createTestListing(seller, { title });
  await createTestListing(seller, { title: "Jam", description: "Of quince" });
  const query = { search: "quince", limit: 2 };
  const first = (await buyer.client.get("/listings").query(query)).body;
  const second = (await buyer.client.get("/listings").query({ ...query, cursor: first.nextCursor }))
    .body;
  expect([...first.items, ...second.items].map(item => item.title)).toEqual([
    "Quince 3",
    "Quince 2",
    "Quince 1",
    "Jam"
  ]);
});

describe("a listing's photo", () => {
  it("has an address that needs no token while the listing is public", async () => {
    const { listing } = await createPhotoListing();
    await createClient().get(listing.thumbnailUrl).expect(200).expect("Content-Type", "image/webp");
  });

  it("returns 404 at both addresses while the listing is hidden", async () => {
    const { photo, buyer } = await createPhotoListing({ visibility: "hidden" });
    await createClient().get(`/listing-photos/${photo.id}/original`).expect(404);
    await buyer.client.get(`/media/${photo.id}`).expect(404);
  });
});

describe("an enquiry", () => {
  function postEnquiry(user, listing, id = randomUUID()) {
    return user.client
      .post(`/listings/${listing.id}/enquiries`)
      .send({ id, text: "Do you deliver?" });
  }

  async function listLeads(seller) {
    const { rows } = await context.pool.query(
      "SELECT name, stage, source FROM leads JOIN contacts ON contacts.id = contact_id WHERE leads.business_id = $1",
      [seller.id]
    );
    return rows;
  }

  async function listMessages(conversationId) {
    const { rows } = await context.pool.query(
      "SELECT text, card_kind, card_id FROM messages WHERE conversation_id = $1",
      [conversationId]
    );
    return rows;
  }

  it("creates the seller's contact and lead", async () => {
    const { seller, listing, buyer } = await createMarket();
    await postEnquiry(buyer, listing).expect(200);
    expect(await listLeads(seller)).toEqual([
      { name: "Bea Buyer", stage: "new", source: "enquiry" }
    ]);
  });

  it("sends one message with the listing's card when its id is repeated", async () => {
    const { listing, buyer } = await createMarket();
    const id = randomUUID();
    await postEnquiry(buyer, listing, id).expect(200);
    const { body } = await postEnquiry(buyer, listing, id).expect(200);
    expect(await listMessages(body.conversationId)).toEqual([
      { text: "Do you deliver?", card_kind: "listing", card_id: listing.id }
    ]);
  });

  it("adds to the open lead when the buyer asks again", async () => {
    const { seller, listing, buyer } = await createMarket();
    await postEnquiry(buyer, listing).expect(200);
    await postEnquiry(buyer, await createTestListing(seller)).expect(200);
    expect(await listLeads(seller)).toHaveLength(1);
  });

  it("returns OWN_BUSINESS to a member of the seller", async () => {
    const { seller, listing } = await createMarket();
    const { body } = await postEnquiry(await addTestMember(seller, "staff"), listing);
    expect(body.code).toBe("OWN_BUSINESS");
  });
});
