import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createFakeScanner } from "../support/fakeScanner";
import { buildPage, BUSINESS_PATH } from "../support/fixtures";
import { buildProduct, PRODUCT_ID } from "../support/productFixtures";
import { pressButton, renderApp, typeText } from "../support/renderApp";

const PRODUCT_PATH = `${BUSINESS_PATH}/products/${PRODUCT_ID}`;

async function openScanner(status) {
  const scanner = createFakeScanner(status);
  await renderApp({ path: "products/new", serviceOverrides: { scanner } });
  await pressButton("Scan barcode");
  return scanner;
}

describe("the barcode field", () => {
  it("takes a scanned code", async () => {
    const scanner = await openScanner("ready");
    await screen.findByText("Point the camera at a barcode");
    await act(async () => scanner.passCode("036000291452"));
    expect(screen.getByLabelText("Barcode")).toHaveDisplayValue("036000291452");
  });

  it("links to the settings when the camera is denied", async () => {
    await openScanner("denied");
    await pressButton("Open settings");
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it("asks for a typed code when there is no camera", async () => {
    await openScanner("unavailable");
    expect(await screen.findByText("Type the barcode or SKU instead.")).toBeOnTheScreen();
  });
});

it.each([
  ["Name", "Soya milk", null],
  ["Cost", "4.50", "4.5"]
])("after editing %s to %j, sends the cost %j", async (label, text, expectedCost) => {
  const product = buildProduct({ cost: "4.00" });
  const { server } = await renderApp({
    path: `products/${PRODUCT_ID}/edit`,
    handlers: { [`GET ${PRODUCT_PATH}`]: product, [`PUT ${PRODUCT_PATH}`]: product }
  });
  await typeText(label, text);
  await pressButton("Save product");
  await waitFor(() =>
    expect(server.getRequests(`PUT ${PRODUCT_PATH}`)).toMatchObject([
      { body: { cost: expectedCost } }
    ])
  );
});

it("opens the low-stock filter from its link", async () => {
  await renderApp({
    path: "products?status=lowStock",
    handlers: {
      [`GET ${BUSINESS_PATH}/products`]: ({ query }) =>
        buildPage(query.status === "lowStock" ? [] : [buildProduct()])
    }
  });
  expect(await screen.findByText("Nothing is running low")).toBeVisible();
});
