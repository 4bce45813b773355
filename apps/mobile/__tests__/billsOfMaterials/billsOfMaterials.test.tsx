import { screen } from "@testing-library/react-native";
import { getDefaultModules } from "@tradehall/shared";
import { buildProblem } from "../support/fakeServer";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { buildProduct, PRODUCT_ID } from "../support/productFixtures";
import { pressButton, renderApp } from "../support/renderApp";

const BILL_PATH = `${BUSINESS_PATH}/bills-of-materials/${PRODUCT_ID}`;

function renderIndustry(industry, path, handlers) {
  const member = buildMember("owner", { industry, activeModules: getDefaultModules(industry) });
  return renderApp({ path, handlers: { "GET /me/memberships": [member], ...handlers } });
}

function renderNewBill(saveResponse?) {
  return renderIndustry("manufacturing", `bills-of-materials/${PRODUCT_ID}/edit`, {
    [`GET ${BUSINESS_PATH}/products/${PRODUCT_ID}`]: buildProduct({ name: "Latte" }),
    [`GET ${BILL_PATH}`]: buildProblem("NOT_FOUND"),
    [`PUT ${BILL_PATH}`]: saveResponse
  });
}

it.each([
  ["restaurants", "No recipes yet"],
  ["manufacturing", "No bills of materials yet"]
])("uses the words of %s in the empty list", async (industry, expectedTitle) => {
  await renderIndustry(industry, "bills-of-materials", {
    [`GET ${BUSINESS_PATH}/bills-of-materials`]: buildPage([])
  });
  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

it("asks for a component before saving", async () => {
  await renderNewBill();
  await pressButton("Save bill of materials");
  expect(await screen.findByText("Add at least one component.")).toBeVisible();
});

it("explains a component that would make the bill contain itself", async () => {
  await renderNewBill(
    buildProblem("BILL_CONTAINS_ITSELF", {
      field: "components.0.qty",
      parameters: { name: "Oat milk" }
    })
  );
  await pressButton("Add a component");
  await pressButton(/^Oat milk/);
  await pressButton("Save bill of materials");
  expect(await screen.findByText(/Oat milk can't be used here/)).toBeVisible();
});
