import { screen } from "@testing-library/react-native";
import { buildMember, BUSINESS_PATH } from "../support/fixtures";
import { buildProduct, PRODUCT_ID } from "../support/productFixtures";
import { pressButton, renderApp } from "../support/renderApp";

function renderForBusiness(path, businessOverrides, handlers = {}) {
  return renderApp({
    path,
    handlers: { "GET /me/memberships": [buildMember("owner", businessOverrides)], ...handlers }
  });
}

describe("a new product", () => {
  it.each([
    ["retail", ["inventory"], true],
    ["restaurants", ["inventory"], false],
    ["other", [], false]
  ])(
    "in %s with the modules %j has tracking set to %s",
    async (industry, activeModules, checked) => {
      await renderForBusiness("products/new", { industry, activeModules });
      expect(await screen.findByRole("switch", { name: "Track stock", checked })).toBeOnTheScreen();
    }
  );

  it("is a service in a professional services business", async () => {
    await renderForBusiness("products/new", { industry: "professionalServices" });
    expect(await screen.findByRole("radio", { name: "Service" })).toBeChecked();
  });
});

it("leads from a tracked product to the modules while inventory is inactive", async () => {
  await renderForBusiness(
    `products/${PRODUCT_ID}`,
    { activeModules: [] },
    { [`GET ${BUSINESS_PATH}/products/${PRODUCT_ID}`]: buildProduct() }
  );
  await pressButton(/Switch on Inventory/);
  expect(await screen.findByRole("switch", { name: "Inventory" })).not.toBeChecked();
});
