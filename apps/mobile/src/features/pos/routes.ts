import type { RouteTable } from "../../navigation/types";
import { PosScreen } from "./screens/PosScreen";
import { ReceiptListScreen } from "./screens/ReceiptListScreen";
import { ReceiptScreen } from "./screens/ReceiptScreen";

declare module "../../navigation/types" {
  interface RouteParams {
    Pos: undefined;
    ReceiptList: undefined;
    Receipt: { saleId: string; isNewSale?: boolean };
  }
}

export const posRoutes = {
  Pos: { path: "pos", component: PosScreen, access: "pos.sell" },
  ReceiptList: { path: "receipts", component: ReceiptListScreen, access: "pos.sell" },
  Receipt: { path: "receipts/:saleId", component: ReceiptScreen, access: "pos.sell" }
} satisfies RouteTable;
