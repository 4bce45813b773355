import { randomUUID } from "node:crypto";
import { expect, test } from "@playwright/test";
import {
  createTestBusiness,
  createTestProduct,
  expectCleanLedger,
  getStockQuantity,
  listTestSales
} from "../support/api";
import { API_URL } from "../support/environment";
import { findButton, findField, findText, openAppAs, openSecondDevice } from "../support/device";
import { chargeCart, openShift, payExactCash } from "../support/register";

const UNSTOCKED = { tracksInventory: false, openingQuantity: null, cost: "0" };

/** A pizza at 10.00 takes 250 g of 10 kg of flour, and a glass of wine at 6.00 takes 175 ml of 5 l. */
async function createRestaurant() {
  const business = await createTestBusiness({ industry: "restaurants", pricesIncludeTax: true });
  async function createDish(name, price, ingredientFields, qty, unit) {
    const dish = await createTestProduct(business, { ...UNSTOCKED, name, price });
    const ingredient = await createTestProduct(business, ingredientFields);
    await business.owner.request("PUT", `${business.path}/bills-of-materials/${dish.id}`, {
      yieldQty: "1",
      note: "",
      components: [{ productId: ingredient.id, qty, unit }]
    });
    return [dish, ingredient];
  }
  const [pizza, flour] = await createDish(
    "Pizza",
    "10.00",
    { name: "Flour", unit: "kg", openingQuantity: "10" },
    "250",
    "g"
  );
  const [, wine] = await createDish("House red", "6.00", { name: "Wine", unit: "l" }, "175", "ml");
  return { business, pizza, flour, wine };
}

async function openTabWithPizzas(page, qty, subpath = "") {
  const { business, pizza } = await createRestaurant();
  const { id } = await business.owner.request("POST", `${business.path}/open-orders`, {
    id: randomUUID(),
    locationId: business.locationId,
    seating: { kind: "tab", name: "Sam", coverCount: 2 }
  });
  await business.owner.request("POST", `${business.path}/open-orders/${id}/items`, {
    items: [{ id: randomUUID(), productId: pizza.id, qty, choices: [], note: "" }]
  });
  await openAppAs(page, business.owner, `/open-orders/${id}${subpath}`);
  return business;
}

test("a table orders, the kitchen cooks, and the split bill uses up the ingredients", async ({
  page,
  browser
}) => {
  test.slow();
  const { business, flour, wine } = await createRestaurant();
  const kitchen = await openSecondDevice(browser);
  await openAppAs(kitchen, business.owner, "/kitchen");
  await openAppAs(page, business.owner, "/item-options/new");

  await test.step("set up an option and a table", async () => {
    await findField(page, "Group name").fill("Extras");
    await findButton(page, /^Offered with/).click();
    await page.getByRole("checkbox", { name: "Pizza" }).click();
    await findButton(page, "Done").click();
    await findField(page, "Option name").fill("Olives");
    await findField(page, "Extra charge").fill("1.50");
    await findButton(page, "Save").click();
    await expect(page).not.toHaveTitle("NewOptionGroup");
    await page.goto("/floor");
    await findButton(page, "Set up tables").click();
    await findButton(page, "Add table").first().click();
    await findButton(page, "Save").click();
    await expect(findButton(page, /^Table 1/)).toBeVisible();
    await findButton(page, "Back").click();
  });

  await test.step("take the order", async () => {
    await findButton(page, /^Table 1.*Free/).click();
    await findButton(page, "Start order").click();
    await findButton(page, "Add items").click();
    await findButton(page, /^Pizza/).click();
    await page.getByRole("radio", { name: /^Olives/ }).click();
    await findField(page, /^Note for the kitchen/).fill("No basil");
    await findButton(page, /^Add to order/).click();
    await findButton(page, "Add Pizza").click();
    await findButton(page, "Add House red").click({ clickCount: 2 });
    await expect(findText(kitchen, "Live")).toBeVisible();
    await findButton(page, /^Send to kitchen.*£33.50/).click();
  });

  await test.step("cook and serve", async () => {
    await expect(
      kitchen.getByRole("checkbox", { name: "1 × Pizza Olives No basil" })
    ).toBeVisible();
    await findButton(kitchen, "Mark all ready").click();
    await findButton(page, "Serve 4 ready items").click();
    await expect(findText(kitchen, "All caught up")).toBeVisible();
  });

  await test.step("one guest pays for a glass in cash, with a tip", async () => {
    await findButton(page, "Pay bill").click();
    await openShift(page);
    await page.getByRole("radio", { name: "Split by items" }).click();
    await findButton(page, /House red/)
      .last()
      .click();
    await page.getByRole("radio", { name: "10%" }).click();
    await chargeCart(page);
    await findButton(page, "Exact, £6.60").click();
    await findButton(page, "Done").click();
  });

  await test.step("two guests share the rest", async () => {
    await page.getByRole("radio", { name: "Split equally" }).click();
    await findButton(page, /^Charge.*£27.50/).click();
    await page.getByRole("radio", { name: "Cash" }).first().click();
    await page.getByRole("radio", { name: "Card" }).last().click();
    await findButton(page, "Finish payment").click();
    await findButton(page, "Done").click();
    await expect(findButton(page, /^Table 1.*Free/)).toBeVisible();
  });

  await test.step("the tip is in the drawer until it is paid out", async () => {
    await page.goto("/shifts");
    await findButton(page, /Ada Lovelace/).click();
    await expect(findText(page, "£120.35")).toBeVisible();
    await findButton(page, "Cash out").click();
    await findField(page, "Amount").fill("0.60");
    await findField(page, "What for").fill("Tips");
    await page.getByRole("radio", { name: "Tips to staff" }).click();
    await findButton(page, "Save").click();
    await expect(findText(page, "£119.75")).toBeVisible();
  });

  expect(Number(await getStockQuantity(business, flour))).toBe(9.5);
  expect(Number(await getStockQuantity(business, wine))).toBe(4.65);
  await expectCleanLedger(business);
  await kitchen.context().close();
});

test("a payment whose answer is lost survives a restart and is recorded once", async ({ page }) => {
  const business = await openTabWithPizzas(page, 1, "/bill");
  await openShift(page);
  await page.route(`${API_URL}/**/payments`, route => route.fetch().then(() => route.abort()));
  await payExactCash(page);
  await expect(findText(page, "Payment not confirmed yet")).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await findButton(page, "Retry").click();

  await expect(page).toHaveTitle("Receipt");
  expect(await listTestSales(business)).toHaveLength(1);
  await expectCleanLedger(business);
});

test("a voided item leaves the bill and shows its reason", async ({ page }) => {
  await openTabWithPizzas(page, 3);
  await findButton(page, /^3 × Pizza/).click();
  await findButton(page, /^Void/).click();
  await findField(page, "Reason").fill("Changed their mind");
  await findButton(page, "Void 1 item").click();

  await expect(findButton(page, /^2 × Pizza 1 voided: Changed their mind £20.00/)).toBeVisible();
});
