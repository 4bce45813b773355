import { findField } from "../../support/device";
import { pressButtons } from "../../support/buttons";

const labels = { route: "ShelfLabels", login: "Owner", path: "/shelf-labels" };
const orders = { login: "Owner", path: "/purchases?state=awaited" };
const ORDER = /^Chew Valley Creamery.*PO-/;

export const captures = [
  { name: "retail-today", route: "Workspace", login: "Owner", path: "/workspace" },
  { name: "retail-labels-empty", ...labels },
  { name: "retail-labels", ...labels, prepare: pressButtons("Add a product", /^Croissant/) },
  { name: "retail-cost-change", route: "Document", ...orders, prepare: pressButtons(ORDER) },
  {
    name: "retail-scan-delivery",
    route: "ReceiveGoods",
    ...orders,
    async prepare(page) {
      await pressButtons(ORDER, "Receive goods", "Scan the delivery in")(page);
      await findField(page, "Barcode or SKU").fill("DAI-104");
      await findField(page, "Barcode or SKU").press("Enter");
    }
  }
];
