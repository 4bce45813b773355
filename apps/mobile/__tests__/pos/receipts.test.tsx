import { screen } from "@testing-library/react-native";
import { NO_RESPONSE } from "../support/fakeServer";
import { buildMember, BUSINESS_PATH } from "../support/fixtures";
import { pressButton, renderApp } from "../support/renderApp";
import { buildSale, renderRegister, SALE_ID, SALE_ROUTE } from "./posFixtures";

const path = `receipts/${SALE_ID}`;
const handlers = { [SALE_ROUTE]: buildSale() };

describe("a receipt", () => {
  it("escapes users' text in the printout", async () => {
    const printer = { printHtml: jest.fn() };
    await renderApp({
      path,
      handlers: { [SALE_ROUTE]: buildSale({ contactName: "<script>" }) },
      serviceOverrides: { printer }
    });
    await pressButton("Print");
    expect(printer.printHtml).toHaveBeenCalledWith(
      expect.stringContaining("Customer: &#60;script&#62;")
    );
  });

  it("says when sharing fails", async () => {
    const printer = { shareHtmlAsPdf: jest.fn().mockRejectedValue(new Error("disk full")) };
    await renderApp({ path, handlers, serviceOverrides: { printer } });
    await pressButton("Share");
    expect(
      await screen.findByText("The receipt couldn't be prepared. Try again.")
    ).toBeOnTheScreen();
  });

  it("offers a cashier no refund", async () => {
    await renderApp({
      path,
      handlers: { ...handlers, "GET /me/memberships": [buildMember("cashier")] }
    });
    await screen.findByText("Synced");
    expect(screen.queryByRole("button", { name: "Refund" })).toBeNull();
  });
});

describe("a refund", () => {
  it("needs an open shift", async () => {
    await renderApp({ path: `${path}/refund`, handlers });
    expect(await screen.findByText("Open a shift first")).toBeOnTheScreen();
  });

  it("keeps its id when it is sent again after a lost response", async () => {
    const refundRoute = `POST ${BUSINESS_PATH}/sales/${SALE_ID}/refunds`;
    const app = await renderRegister({ handlers: { ...handlers, [refundRoute]: NO_RESPONSE } });
    app.restartApp(`${path}/refund`);
    await pressButton("Select everything");
    for (let index = 0; index < 2; index++) {
      await pressButton("Refund £24.00");
      await screen.findByText(/^No connection/);
    }
    const [first, second] = app.server.getRequests(refundRoute);
    expect(second.body.id).toBe(first.body.id);
  });
});
