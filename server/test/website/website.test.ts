import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { setActiveModules } from "../support/businesses";
import {
  buildField,
  createPublishingBusiness,
  createTestForm,
  listResponses,
  postAnswers,
  putForm
} from "../support/forms";
import { uploadPhoto } from "../support/media";
import { createTestProduct } from "../support/products";
import { clock, context, createClient } from "../support/test_server";

const MARKUP = '"><img src=x>';

function putSite(business, slug) {
  return business.owner.client.put(`${business.path}/website`).send({ slug, accent: "blue" });
}

async function createSite() {
  const business = await createPublishingBusiness();
  const slug = randomUUID();
  await putSite(business, slug).expect(204);
  return { ...business, slug, sitePath: `/sites/${slug}` };
}

function putPage(site, page) {
  return site.owner.client.put(`${site.path}/website/pages/${page.id}`).send(page);
}

function buildPage(overrides = {}) {
  return {
    id: randomUUID(),
    title: "Home",
    slug: "home",
    description: "",
    blocks: [{ type: "text", text: "Welcome" }],
    ...overrides
  };
}

function putPublication(site, page, isPublished = true) {
  return site.owner.client
    .put(`${site.path}/website/pages/${page.id}/publication`)
    .send({ isPublished });
}

async function createDraft(site, overrides?) {
  const page = buildPage(overrides);
  await putPage(site, page).expect(204);
  return page;
}

async function publishPage(site, overrides?) {
  const page = await createDraft(site, overrides);
  await putPublication(site, page).expect(204);
  return page;
}

async function readPage(path) {
  return (await createClient().get(path).expect(200)).text;
}

describe("publishing", () => {
  it("returns 404 for a draft", async () => {
    const site = await createSite();
    await createDraft(site);
    expect((await createClient().get(`${site.sitePath}/home`)).status).toBe(404);
  });

  it("keeps the snapshot while the draft changes", async () => {
    const site = await createSite();
    const page = await publishPage(site);
    await putPage(site, {
      ...page,
      slug: "start",
      blocks: [{ type: "text", text: "Secret plan" }]
    }).expect(204);
    const html = await readPage(`${site.sitePath}/home`);
    expect(html).toContain("Welcome");
    expect(html).not.toContain("Secret plan");
  });

  it("freezes a product's price, and reports the change to the editor", async () => {
    const site = await createSite();
    const product = await createTestProduct(site);
    const page = await publishPage(site, {
      blocks: [{ type: "productGrid", productIds: [product.id] }]
    });
    const hasChanges = async () =>
      (await site.owner.client.get(`${site.path}/website/pages/${page.id}`)).body
        .hasUnpublishedChanges;
    expect(await hasChanges()).toBe(false);
    await context.pool.query("UPDATE products SET price = 11 WHERE id = $1", [product.id]);
    expect(await readPage(site.sitePath)).toContain("£10.00 + tax");
    expect(await hasChanges()).toBe(true);
  });

  it("leaves out another business's product", async () => {
    const site = await createSite();
    const product = await createTestProduct(await createPublishingBusiness());
    const page = await createDraft(site, {
      blocks: [{ type: "productGrid", productIds: [product.id] }]
    });
    expect((await putPublication(site, page)).body.code).toBe("PAGE_EMPTY");
  });

  it("returns 404 after unpublishing", async () => {
    const site = await createSite();
    await putPublication(site, await publishPage(site), false).expect(204);
    expect((await createClient().get(site.sitePath)).status).toBe(404);
  });

  it("returns 404 while the module is off", async () => {
    const site = await createSite();
    await publishPage(site);
    await setActiveModules(site, site.activeModules);
    expect((await createClient().get(site.sitePath)).status).toBe(404);
  });

  it("links to published pages only", async () => {
    const site = await createSite();
    await publishPage(site);
    await publishPage(site, { title: "Menu", slug: "menu" });
    await createDraft(site, { title: "Plans", slug: "plans" });
    const html = await readPage(site.sitePath);
    expect(html).toContain(`href="${site.sitePath}/menu"`);
    expect(html).not.toContain("Plans");
  });

  it("shows markup in every field as text", async () => {
    const site = await createSite();
    await context.pool.query("UPDATE businesses SET name = $2 WHERE id = $1", [site.id, MARKUP]);
    await context.pool.query(
      "UPDATE locations SET name = $2, address = $2 WHERE business_id = $1",
      [site.id, MARKUP]
    );
    const fields = ["singleChoice", "checkbox", "longText"].map(type =>
      buildField(type, { label: MARKUP, options: [MARKUP] })
    );
    const form = await createTestForm(site, { title: MARKUP, description: MARKUP, fields });
    const blocks = [
      { type: "heading", text: MARKUP },
      { type: "heading", text: MARKUP },
      { type: "text", text: MARKUP },
      { type: "image", mediaId: (await uploadPhoto(site.owner)).id, altText: MARKUP },
      { type: "productGrid", productIds: [(await createTestProduct(site, { name: MARKUP })).id] },
      { type: "form", formId: form.id }
    ];
    await publishPage(site);
    await publishPage(site, { slug: "other", title: MARKUP, description: MARKUP, blocks });
    expect(await readPage(`${site.sitePath}/other`)).not.toContain("<img src=x");
  });
});

describe("slugs", () => {
  it("refuses another site's slug", async () => {
    expect(
      (await putSite(await createPublishingBusiness(), (await createSite()).slug)).body
    ).toMatchObject({ code: "SLUG_TAKEN", field: "slug" });
  });

  it("refuses another page's slug", async () => {
    const site = await createSite();
    await createDraft(site);
    expect((await putPage(site, buildPage())).body).toMatchObject({
      code: "SLUG_TAKEN",
      field: "slug"
    });
  });
});

describe("pictures", () => {
  async function createImageBlock(site) {
    return { type: "image", mediaId: (await uploadPhoto(site.owner)).id, altText: "" };
  }

  it("serves the social preview image after the draft drops it", async () => {
    const site = await createSite();
    const page = await publishPage(site, { blocks: [await createImageBlock(site)] });
    await putPage(site, { ...page, blocks: [] }).expect(204);
    const [, url] = (await readPage(site.sitePath)).match(/og:image" content="([^"]+)"/);
    expect((await createClient().get(new URL(url).pathname).expect(200)).type).toBe("image/webp");
  });

  it("returns 404 for a picture that is only in the draft", async () => {
    const site = await createSite();
    const block = await createImageBlock(site);
    await putPage(site, { ...(await publishPage(site)), blocks: [block] }).expect(204);
    expect(
      (await createClient().get(`${site.sitePath}/home/${block.mediaId}/original`)).status
    ).toBe(404);
  });
});

describe("previews", () => {
  it("shows the draft for 15 minutes", async () => {
    const site = await createSite();
    const page = await createDraft(site);
    const { pathname, search } = new URL(
      (await site.owner.client.post(`${site.path}/website/pages/${page.id}/preview`)).body.url
    );
    expect(await readPage(pathname + search)).toContain("Welcome");
    clock.advanceMinutes(15);
    expect((await createClient().get(pathname + search)).status).toBe(404);
  });
});

describe("a page's form", () => {
  it("records a visitor's response", async () => {
    const site = await createSite();
    const form = await createTestForm(site);
    await publishPage(site, { blocks: [{ type: "form", formId: form.id }] });
    await postAnswers(site.sitePath, form, ["Grace", "grace@example.test"]).expect(303);
    expect(await listResponses(site, form)).toHaveLength(1);
  });

  it("says that a form has closed since publishing", async () => {
    const site = await createSite();
    const form = await createTestForm(site);
    await publishPage(site, { blocks: [{ type: "form", formId: form.id }] });
    await putForm(site, { ...form, isOpen: false }).expect(204);
    expect(await readPage(site.sitePath)).toContain("no longer taking answers");
  });
});
