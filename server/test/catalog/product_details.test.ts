import { describe, expect, it } from "vitest";
import { addTestLocation, createTestBusiness } from "../support/businesses";
import { createTestContact } from "../support/contacts";
import { uploadPhoto } from "../support/media";
import { buildProductInput, createTestProduct } from "../support/products";

async function listNames(business, query = {}) {
  const { body } = await business.owner.client
    .get(`${business.path}/products`)
    .query(query)
    .expect(200);
  return body.items.map(product => product.name);
}

async function postProduct(business, overrides) {
  return (
    await business.owner.client
      .post(`${business.path}/products`)
      .send(buildProductInput(business, overrides))
  ).body;
}

function setArchived(business, product, isArchived) {
  return business.owner.client
    .put(`${business.path}/products/${product.id}/archived`)
    .send({ isArchived })
    .expect(200);
}

async function getCatalog(business, since?) {
  return (
    await business.owner.client
      .get(`${business.path}/catalog`)
      .query({ locationId: business.locationId, since })
  ).body;
}

describe("a barcode", () => {
  it.each([
    ["036000291452", "0036000291452"],
    ["0036000291452", "036000291452"]
  ])("stored as %s is found by %s", async (barcode, search) => {
    const business = await createTestBusiness();
    await createTestProduct(business, { barcode });
    expect(await listNames(business, { search })).toEqual(["Oat milk"]);
  });

  it("returns 409 DUPLICATE_BARCODE for another form of a used GTIN", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business, { barcode: "036000291452" });
    expect(await postProduct(business, { barcode: "0036000291452" })).toMatchObject({
      code: "DUPLICATE_BARCODE",
      field: "barcode"
    });
  });

  it("may be empty on several products", async () => {
    const business = await createTestBusiness();
    await createTestProduct(business, { barcode: "" });
    expect((await createTestProduct(business, { barcode: "" })).barcode).toBeNull();
  });
});

describe("photos", () => {
  it("give the register the first one as the thumbnail", async () => {
    const business = await createTestBusiness();
    const photoIds = [
      (await uploadPhoto(business.owner)).id,
      (await uploadPhoto(business.owner)).id
    ];
    await createTestProduct(business, { photoIds });
    expect((await getCatalog(business)).items[0].thumbnailUrl).toContain(photoIds[0]);
  });

  it("must be the member's own uploads", async () => {
    const photo = await uploadPhoto((await createTestBusiness()).owner);
    expect((await postProduct(await createTestBusiness(), { photoIds: [photo.id] })).code).toBe(
      "MEDIA_UNAVAILABLE"
    );
  });
});

describe("the preferred supplier", () => {
  it("is returned with its name", async () => {
    const business = await createTestBusiness();
    const { id, name } = await createTestContact(business, { kind: "supplier" });
    expect(
      (await createTestProduct(business, { preferredSupplierId: id })).preferredSupplier
    ).toEqual({ id, name });
  });

  it("returns 422 CONTACT_UNKNOWN for another business's contact", async () => {
    const { id } = await createTestContact(await createTestBusiness());
    expect((await postProduct(await createTestBusiness(), { preferredSupplierId: id })).code).toBe(
      "CONTACT_UNKNOWN"
    );
  });
});

describe("archiving", () => {
  it("moves the product to the archived list", async () => {
    const business = await createTestBusiness();
    await setArchived(business, await createTestProduct(business), true);
    expect([await listNames(business), await listNames(business, { status: "archived" })]).toEqual([
      [],
      ["Oat milk"]
    ]);
  });

  it("reaches a register through incremental sync", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business);
    const { syncToken } = await getCatalog(business);
    await setArchived(business, product, true);
    expect((await getCatalog(business, syncToken)).items).toMatchObject([{ isArchived: true }]);
  });

  it("can be reversed", async () => {
    const business = await createTestBusiness();
    const product = await createTestProduct(business);
    await setArchived(business, product, true);
    await setArchived(business, product, false);
    expect(await listNames(business)).toEqual(["Oat milk"]);
  });
});

describe("the low-stock filter", () => {
  it("lists the products at or below their reorder level at the location", async () => {
    const business = await createTestBusiness();
    await addTestLocation(business);
    await createTestProduct(business, { name: "At level", reorderLevel: "5" });
    await createTestProduct(business, { name: "Above level", reorderLevel: "4" });
    await createTestProduct(business, { name: "No level", openingQuantity: null });
    expect(
      await listNames(business, { status: "lowStock", locationId: business.locationId })
    ).toEqual(["At level"]);
  });
});
