import { pressButtons } from "../../support/buttons";

function createCapture(name, route, path, ...buttonNames) {
  return { name, route, login: "Courier", path, prepare: pressButtons(...buttonNames) };
}

const ACTIVE_RUN = ["/delivery-runs", /^Dev Malhotra/];

export const captures = [
  createCapture("courier-workspace", "Workspace", "/workspace"),
  createCapture("courier-run-list", "DeliveryRunList", "/delivery-runs"),
  createCapture("courier-my-deliveries", "MyDeliveries", "/my-deliveries"),
  createCapture("courier-run-new", "NewDeliveryRun", "/delivery-runs/new"),
  createCapture("courier-run-orders", "NewDeliveryRun", "/delivery-runs/new", "Add orders"),
  createCapture("courier-run", "DeliveryRun", ...ACTIVE_RUN),
  createCapture("courier-run-edit", "EditDeliveryRun", ...ACTIVE_RUN, "Edit run"),
  createCapture("courier-stop", "DeliveryStop", ...ACTIVE_RUN, /^Next stop/),
  createCapture("courier-stop-delivered", "DeliveryStop", ...ACTIVE_RUN, /^Harbour Café/),
  createCapture(
    "courier-stop-failure",
    "DeliveryStop",
    ...ACTIVE_RUN,
    /^Next stop/,
    "Not delivered"
  ),
  createCapture("courier-proof", "DeliveryProof", ...ACTIVE_RUN, /^Next stop/, "Delivered")
];
