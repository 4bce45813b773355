import { pressButtons } from "../../support/buttons";
import { openShift } from "../../support/register";

function createCapture(name, route, path, ...steps) {
  return { name, route, login: "Restaurant", path, prepare: pressButtons(...steps) };
}

const chooseChip = name => page => page.getByRole("radio", { name }).first().click();
const MENU_STEPS = [/^Table 2/, "Add items"];
const BILL_STEPS = [/^Table 6/, "Pay bill", openShift];

export const captures = [
  createCapture("restaurant-workspace", "Workspace", "/workspace"),
  createCapture("restaurant-floor", "Floor", "/floor"),
  { name: "restaurant-floor-empty", route: "Floor", login: "Hotel", path: "/floor" },
  createCapture("restaurant-new-tab", "Floor", "/floor", "New tab or takeaway"),
  createCapture("restaurant-order", "OpenOrder", "/floor", /^Table 2/),
  createCapture(
    "restaurant-order-draft",
    "OpenOrder",
    "/floor",
    /^Table 1/,
    "Add items",
    "Add Espresso",
    /^Review/
  ),
  createCapture("restaurant-menu", "OpenOrderMenu", "/floor", ...MENU_STEPS, "Add Espresso"),
  createCapture(
    "restaurant-item",
    "OpenOrderMenu",
    "/floor",
    ...MENU_STEPS,
    /^Margherita/,
    chooseChip("Large")
  ),
  createCapture("restaurant-bill", "OpenOrderBill", "/floor", ...BILL_STEPS, chooseChip("10%")),
  createCapture(
    "restaurant-bill-items",
    "OpenOrderBill",
    "/floor",
    ...BILL_STEPS,
    chooseChip("Split by items")
  ),
  createCapture(
    "restaurant-bill-shares",
    "OpenOrderBill",
    "/floor",
    ...BILL_STEPS,
    chooseChip("Split equally"),
    /^Charge/,
    chooseChip("Card")
  ),
  createCapture("restaurant-kitchen", "Kitchen", "/kitchen"),
  createCapture("restaurant-tables", "DiningTableList", "/tables"),
  createCapture("restaurant-option-list", "OptionGroupList", "/item-options"),
  createCapture("restaurant-option-new", "NewOptionGroup", "/item-options/new"),
  createCapture("restaurant-option-edit", "EditOptionGroup", "/item-options", /^Size/)
];
