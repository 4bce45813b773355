import { act, screen } from "@testing-library/react-native";
import { ProductPicture } from "../../src/features/products/components/ProductPicture";
import { createFakeScanner } from "../support/fakeScanner";
import { buildProblem } from "../support/fakeServer";
import { buildMember, buildPage, BUSINESS_PATH } from "../support/fixtures";
import { buildProduct } from "../support/productFixtures";
import { pressButton, typeText } from "../support/renderApp";
import { answerSales, renderRegister } from "./posFixtures";

jest.mock("../../src/features/products/components/ProductPicture", () => ({
  ProductPicture: jest.fn(() => null)
}));

async function discountCart(percentage) {
  await pressButton(/^Add Oat milk/);
  await pressButton("Cart, 1 item");
  await pressButton("Add a discount");
  await typeText("Discount", percentage);
  await pressButton("Apply");
}

async function scanCodes(codes) {
  const scanner = createFakeScanner();
  await renderRegister({ serviceOverrides: { scanner } });
  await pressButton("Scan barcodes");
  for (const code of codes) await act(async () => scanner.passCode(code));
}

describe("the register", () => {
  it("re-renders only the tile that was added to the cart", async () => {
    const products = [buildProduct(), buildProduct({ id: "bread", name: "Bread", sku: "B" })];
    await renderRegister({
      handlers: { [`GET ${BUSINESS_PATH}/catalog`]: { ...buildPage(products), syncToken: "1" } }
    });
    await screen.findByText("Bread");
    jest.mocked(ProductPicture).mockClear();
    await pressButton(/^Add Bread/);
    expect(jest.mocked(ProductPicture).mock.calls.map(([props]) => props.product.name)).toEqual([
      "Bread"
    ]);
  });

  it("adds one unit for each scan", async () => {
    await scanCodes(["MILK-1", "MILK-1"]);
    expect(screen.getByRole("button", { name: "Cart, 2 items" })).toBeOnTheScreen();
  });

  it("names a scanned code that no product has", async () => {
    await scanCodes(["999"]);
    expect(await screen.findByText("No product has the code 999.")).toBeOnTheScreen();
  });

  it("refuses a cashier's discount above 10%", async () => {
    await renderRegister({ handlers: { "GET /me/memberships": [buildMember("cashier")] } });
    await discountCart("11");
    expect(await screen.findByText("Discounts above 10% need a manager.")).toBeOnTheScreen();
  });

  it("restores the discount when the server refuses the sale", async () => {
    const problem = buildProblem("PRICE_CHANGED");
    await renderRegister({
      handlers: { "POST /sales/sync": answerSales({ status: "refused", problem }) }
    });
    await discountCart("50");
    await pressButton(/^Charge/);
    await pressButton(/^Exact/);
    await pressButton("OK");
    expect(await screen.findByRole("button", { name: "£6.00" })).toBeOnTheScreen();
  });

  it("names the missing cash in a split payment", async () => {
    await renderRegister();
    await pressButton(/^Add Oat milk/);
    await pressButton(/^Charge/);
    await pressButton(/^Split payment/);
    await typeText("Card", "5");
    await pressButton("Take payment");
    expect(await screen.findByText("Enter at least £7.00")).toBeOnTheScreen();
  });

  it("keeps its shift open when another location is selected", async () => {
    const member = buildMember();
    const branch = { id: "branch", name: "Harbour", address: "", isArchived: false };
    const app = await renderRegister({
      handlers: { "GET /me/memberships": [{ ...member, locations: [...member.locations, branch] }] }
    });
    app.services
      .openStorage(`${member.userId}.state`)
      .setItem("selection", JSON.stringify({ state: { locationId: branch.id }, version: 0 }));
    app.restartApp();
    expect(await screen.findByText("Your shift at High Street is still open")).toBeOnTheScreen();
  });
});
