import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createFakeScanner } from "../support/fakeScanner";
import { buildPage, BUSINESS_PATH } from "../support/fixtures";
import { buildProduct } from "../support/productFixtures";
import { pressButton, typeText } from "../support/renderApp";
import { buildPurchaseOrder, DOCUMENT_ID, renderDocument } from "./purchaseFixtures";

const MILK = buildProduct({ barcode: "036000291452" });
const BREAD = buildProduct({ id: "bread", name: "Bread", sku: "BREAD" });
const TEA = buildProduct({ id: "tea", name: "Tea", sku: "TEA" });

/** Six packs of milk and one of bread are left to receive. */
async function startScanning(cameraStatus = "ready") {
  const [line] = buildPurchaseOrder().lines;
  const lines = [
    { ...line, productId: MILK.id },
    { ...line, lineNumber: 2, productId: BREAD.id, description: "Bread", qty: "5" }
  ];
  const scanner = createFakeScanner(cameraStatus);
  await renderDocument(buildPurchaseOrder({ lines }), {
    path: `purchases/${DOCUMENT_ID}/receive`,
    handlers: {
      [`GET ${BUSINESS_PATH}/catalog`]: { ...buildPage([MILK, BREAD, TEA]), syncToken: "1" }
    },
    serviceOverrides: { scanner }
  });
  await pressButton("Scan the delivery in");
  await waitFor(async () => {
    await submitCode("unknown");
    screen.getByText("No product has the code unknown");
  });
  return code => act(async () => scanner.passCode(code));
}

function submitCode(text) {
  const field = screen.getByLabelText("Barcode or SKU");
  return act(async () => fireEvent(field, "submitEditing", { nativeEvent: { text } }));
}

function getQuantities() {
  return ["Oat milk", "Bread"].map(label => screen.getByLabelText(label).props.value);
}

describe("scanning a delivery in", () => {
  it("counts one pack for each scan, starting from zero", async () => {
    const scanCode = await startScanning();
    await scanCode("0036000291452");
    await scanCode("036000291452");
    expect(getQuantities()).toEqual(["2", "0"]);
  });

  it("keeps a quantity that was typed before the first scan", async () => {
    const scanCode = await startScanning();
    await typeText("Oat milk", "3");
    await scanCode("BREAD");
    expect(getQuantities()).toEqual(["3", "1"]);
  });

  it("refuses more than is left to receive", async () => {
    const scanCode = await startScanning();
    await scanCode("BREAD");
    await scanCode("BREAD");
    expect(screen.getByText(/already counted all the Bread/)).toBeVisible();
  });

  it("names a product that is not on the order", async () => {
    const scanCode = await startScanning();
    await scanCode("TEA");
    expect(screen.getByText("Tea isn't expected on this order")).toBeVisible();
  });

  it("takes a typed SKU when the camera is denied", async () => {
    await startScanning("denied");
    await submitCode("milk-1");
    expect(screen.getByText("Oat milk: pack 1 of 6")).toBeVisible();
  });
});
